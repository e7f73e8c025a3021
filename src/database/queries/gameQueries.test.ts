import { buildSetup } from '../../../test/support/builders';
import { HOUR, START_TIME } from '../../../test/support/createTestPhone';
import { recordWin, readListings } from '../../../test/support/leagueSteps';
import {
  advanceTime,
  AUTOMATIC_POSSESSION,
  getLiveGame,
  recordEvents,
  relaunchStores,
  startTestGame,
  launchTestStores,
} from '../../../test/support/storeSteps';
import { getScore } from '../../domain/game/score';
import { reopenFinishedGame, startGame } from '../../state/actions/gameActions';
import { undoLastEvent } from '../../state/actions/live/undoActions';
import {
  selectEarlierResults,
  selectGameIds,
  selectGameList,
  selectGameRecord,
} from './gameQueries';

test('the list is newest first', () => {
  const stores = startTestGame();
  advanceTime(stores, HOUR);
  startGame(stores, buildSetup());

  expect(selectGameList(stores.database).listings).toMatchObject([
    { createdAt: START_TIME + HOUR },
    { createdAt: START_TIME },
  ]);
});

test("the list's scores leave out undone goals", () => {
  const stores = startTestGame();
  recordEvents(stores, 2, 'goal', 'shotOnNet', 'goal');
  undoLastEvent(stores);

  expect(selectGameList(stores.database).listings.map(getScore)).toEqual([{ 1: 0, 2: 1 }]);
});

test('a limited list includes the unfinished game, however old', () => {
  const stores = startTestGame();
  const oldestGameId = getLiveGame(stores).id;
  startGame(stores, buildSetup());
  startGame(stores, buildSetup());
  const newestGameId = getLiveGame(stores).id;

  reopenFinishedGame(stores, oldestGameId);

  expect(selectGameList(stores.database, 1).listings.map(({ id }) => id)).toEqual([
    newestGameId,
    oldestGameId,
  ]);
});

test('a team’s earlier results are found in any spelling, without the game itself', () => {
  const stores = launchTestStores();
  recordWin(stores, 'Ünïon', 'Owls');
  recordWin(stores, 'Bears', 'Owls');
  recordWin(stores, 'Bears', 'ÜNÏON');
  recordWin(stores, 'Ünïon', 'Lions');
  const [latest, third, , first] = readListings(stores);

  const results = selectEarlierResults(stores.database, 'ünïon', latest.playedAt, 10);

  expect(results).toEqual([third, first]);
});

describe('a damaged game', () => {
  const DAMAGE_UNFINISHED_GAME = "UPDATE games SET team1_color = 'plaid' WHERE state <> 'finished'";

  test.each([
    DAMAGE_UNFINISHED_GAME,
    "UPDATE games SET periods = '[1,'",
    "UPDATE stat_events SET type = 'touchdown'",
    'UPDATE stat_events SET occurred_at = -1',
    'UPDATE possession_segments SET started_at = -1',
  ])('reads as null after %s', (sql) => {
    const stores = startTestGame(AUTOMATIC_POSSESSION);
    recordEvents(stores, 1, 'passComplete');

    stores.database.executeSql(sql);

    expect(selectGameRecord(stores.database, getLiveGame(stores).id)).toBeNull();
  });

  test('does not hide the others', () => {
    const stores = startTestGame();
    const readableGameId = getLiveGame(stores).id;
    startGame(stores, buildSetup());

    stores.database.executeSql(DAMAGE_UNFINISHED_GAME);

    expect(selectGameList(stores.database)).toMatchObject({
      listings: [{ id: readableGameId }],
      damagedGameIds: [getLiveGame(stores).id],
    });
  });

  test('does not block a new game, and is kept', () => {
    const stores = startTestGame();
    stores.database.executeSql(DAMAGE_UNFINISHED_GAME);

    startGame(relaunchStores(stores), buildSetup());

    expect(selectGameIds(stores.database)).toHaveLength(2);
  });
});
