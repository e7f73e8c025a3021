import { buildSetup } from '../../../../test/support/builders';
import {
  addPlayers,
  getLatestEventKey,
  getPlayer,
  listRoster,
  parsePlayer,
  readBoxScore,
  recordPlayerEvent,
} from '../../../../test/support/playerSteps';
import {
  getLiveGame,
  readRecord,
  recordEvents,
  relaunchStores,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { getScore } from '../../../domain/game/score';
import { formatPlayer } from '../../../domain/players/playerNames';
import { listPlayerOptions } from '../../../domain/players/roster';
import { startGame } from '../gameActions';
import { undoLastEvent } from '../live/undoActions';
import { setEventNewPlayer, setEventPlayer, setScoreKind } from './attributionActions';
import { editPlayer } from './rosterActions';

function startGameWithGoal(setup) {
  const stores = startTestGame(setup);
  recordPlayerEvent(stores, 1, 'goal', 'Maya', 'Luca');
  return { stores, key: getLatestEventKey(stores) };
}

function readFirstEvent(stores) {
  return readRecord(stores).events[0];
}

test('making the assist’s player the scorer clears the assist', () => {
  const { stores, key } = startGameWithGoal();

  setEventPlayer(stores, key, 'playerId', getPlayer(stores, 'Luca').id);

  expect(readBoxScore(stores)).toEqual(['Goals', 'Luca 1', 'Total 1']);
});

test('clearing the scorer keeps the goal and its assist', () => {
  const { stores, key } = startGameWithGoal();

  setEventPlayer(stores, key, 'playerId', null);

  expect(readBoxScore(stores).slice(1)).toEqual(['Luca 1 0', 'No player 0 1', 'Total 1 1']);
});

test('an own goal keeps its side and loses its players', () => {
  const { stores, key } = startGameWithGoal();

  setScoreKind(stores, key, 'ownGoal');

  expect(readFirstEvent(stores)).toMatchObject({
    side: 1,
    type: 'ownGoal',
    playerId: null,
    assistPlayerId: null,
  });
});

test('an own goal that gets a scorer is an ordinary goal again', () => {
  const { stores, key } = startGameWithGoal();
  setScoreKind(stores, key, 'ownGoal');

  setEventPlayer(stores, key, 'playerId', getPlayer(stores, 'Maya').id);

  expect(readFirstEvent(stores).type).toBe('goal');
});

test('an empty-net goal keeps its players', () => {
  const { stores, key } = startGameWithGoal();
  const goal = readFirstEvent(stores);

  setScoreKind(stores, key, 'emptyNetGoal');

  expect(readFirstEvent(stores)).toEqual({ ...goal, type: 'emptyNetGoal' });
});

test('a try that becomes a penalty try is worth 7', () => {
  const stores = startTestGame({ scoringSystemId: 'rugbyUnion' });
  recordEvents(stores, 1, 'tryScored');

  setScoreKind(stores, getLatestEventKey(stores), 'penaltyTry');

  expect(getScore(getLiveGame(stores))[1]).toBe(7);
});

test('a new player joins the team of the event', () => {
  const stores = startTestGame();
  recordEvents(stores, 2, 'goal');

  setEventNewPlayer(stores, getLatestEventKey(stores), 'playerId', parsePlayer('Zoe #3'));

  expect(readFirstEvent(stores).playerId).toBe(getPlayer(stores, 'Zoe #3', 'Owls').id);
});

test('an undone event adds no new player', () => {
  const { stores, key } = startGameWithGoal();
  undoLastEvent(stores);

  setEventNewPlayer(stores, key, 'playerId', parsePlayer('Zoe'));

  expect(listRoster(stores)).toEqual(['Maya', 'Luca']);
});

describe('the players on offer', () => {
  function listOptions(stores) {
    const { mainPlayers, otherPlayers } = listPlayerOptions(
      stores.rosterStore.getState(),
      getLiveGame(stores),
      1,
    );
    return { main: mainPlayers.map(formatPlayer), other: otherPlayers.map(formatPlayer) };
  }

  function startSecondSport() {
    const { stores } = startGameWithGoal({ sport: 'Soccer' });
    addPlayers(stores, ['Zoe']);
    startGame(stores, buildSetup({ sport: 'Handball' }));
    return stores;
  }

  test('are in shirt number order, then by name', () => {
    const stores = startTestGame();

    addPlayers(stores, ['Zoe', '#10', '#00', 'Ade', '#9', '#0']);

    expect(listOptions(stores).main).toEqual(['#0', '#00', '#9', '#10', 'Ade', 'Zoe']);
  });

  test('leave out a retired player', () => {
    const { stores } = startGameWithGoal();

    editPlayer(stores, getPlayer(stores, 'Maya'), { isRetired: true });

    expect(listOptions(stores)).toEqual({ main: ['Luca'], other: [] });
  });

  test('keep apart those who have played only another sport, also after a relaunch', () => {
    const stores = startSecondSport();

    expect(listOptions(stores)).toEqual({ main: ['Zoe'], other: ['Luca', 'Maya'] });
    expect(listOptions(relaunchStores(stores))).toEqual(listOptions(stores));
  });

  test('include a player of another sport from their first event in this one', () => {
    const stores = startSecondSport();

    recordPlayerEvent(stores, 1, 'goal', 'Maya');

    expect(listOptions(stores)).toEqual({ main: ['Maya', 'Zoe'], other: ['Luca'] });
  });
});
