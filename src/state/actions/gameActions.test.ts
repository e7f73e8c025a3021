import { buildSetup } from '../../../test/support/builders';
import { MINUTE } from '../../../test/support/createTestPhone';
import { dumpDatabase } from '../../../test/support/databaseProbes';
import {
  AUTOMATIC_POSSESSION,
  getLiveGame,
  holdPossession,
  readAllRecords,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../test/support/storeSteps';
import { getProgressLabel } from '../../domain/game/gameStatus';
import { isResult } from '../../domain/game/score';
import { changeGameSetup, removeGame, reopenFinishedGame, startGame } from './gameActions';
import { endLiveGame } from './live/liveActions';
import { startLivePeriod } from './live/periodActions';
import { undoLastEvent } from './live/undoActions';

function readStates(stores) {
  return readAllRecords(stores).map(({ game }) => game.state);
}

test('starting a game finishes the unfinished one', () => {
  const stores = startTestGame();
  holdPossession(stores, 1, MINUTE);

  startGame(stores, buildSetup());

  expect(readAllRecords(stores)).toMatchObject([
    { game: { state: 'finished', possessionMs: { 1: MINUTE, 2: 0 } } },
    { game: { state: 'setup', id: getLiveGame(stores).id } },
  ]);
});

describe('a game that is closed to start another', () => {
  function closeAfter(runAction) {
    const stores = startTestGame();
    runAction(stores);
    startGame(stores, buildSetup());
    return { stores, game: readAllRecords(stores)[0].game };
  }

  function undoOnlyGoal(stores) {
    recordEvents(stores, 1, 'goal');
    undoLastEvent(stores);
  }

  test.each([
    ['Not played', 'no tap', () => {}],
    ['Not played', 'a tap that was undone', undoOnlyGoal],
    ['Final', 'an event', (stores) => recordEvents(stores, 1, 'shotMiss')],
    ['Final', 'a started period', startLivePeriod],
  ])('reads "%s" after %s', (expected, _description, runAction) => {
    expect(getProgressLabel(closeAfter(runAction).game)).toBe(expected);
  });

  test('with no tap is not a result', () => {
    expect(isResult(closeAfter(() => {}).game)).toBe(false);
  });

  test('with no tap is a 0–0 result once it is reopened and ended', () => {
    const { stores, game } = closeAfter(() => {});

    reopenFinishedGame(stores, game.id);
    endLiveGame(stores);

    expect(isResult(readRecord(stores, game.id).game)).toBe(true);
  });
});

test('reopening a game pauses it and finishes the unfinished one', () => {
  const stores = startTestGame();
  const gameId = getLiveGame(stores).id;
  startGame(stores, buildSetup());

  reopenFinishedGame(stores, gameId);

  expect(readStates(stores)).toEqual(['paused', 'finished']);
  expect(getLiveGame(stores).id).toBe(gameId);
});

test('reopening a game twice leaves it paused', () => {
  const stores = startTestGame();
  endLiveGame(stores);

  reopenFinishedGame(stores, getLiveGame(stores).id);
  reopenFinishedGame(stores, getLiveGame(stores).id);

  expect(readStates(stores)).toEqual(['paused']);
});

test('editing a finished game leaves the live game in place', () => {
  const stores = startTestGame();
  const finishedGameId = getLiveGame(stores).id;
  startGame(stores, buildSetup());
  const liveGame = getLiveGame(stores);

  changeGameSetup(stores, finishedGameId, { sport: 'Futsal' });

  expect(readRecord(stores, finishedGameId).game.sport).toBe('Futsal');
  expect(getLiveGame(stores)).toEqual(liveGame);
});

test('deleting a game leaves the rows of the others only', () => {
  const stores = startTestGame();
  recordEvents(stores, 1, 'goal');
  endLiveGame(stores);
  const rows = dumpDatabase(stores.database);
  startGame(stores, buildSetup(AUTOMATIC_POSSESSION));
  recordEvents(stores, 1, 'passComplete');

  removeGame(stores, getLiveGame(stores).id);

  expect(dumpDatabase(stores.database)).toEqual(rows);
  expect(getLiveGame(stores)).toBeNull();
});
