import { MINUTE, setReadOnly, START_TIME } from '../../../../test/support/createTestPhone';
import {
  advanceTime,
  getLiveGame,
  holdPossession,
  readPossessionMs,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { getWinner } from '../../../domain/game/score';
import { GOALS } from '../../../domain/sports/systems/goals';
import { reopenFinishedGame } from '../gameActions';
import { endLiveGame, endLivePeriod, resumePossession, setPossession } from './liveActions';
import { undoLastEvent } from './undoActions';

test('100 taps in the same millisecond are 100 events, in order', () => {
  const stores = startTestGame();
  const types = Array(20).fill(GOALS.buttonRows.flat()).flat();

  recordEvents(stores, 1, ...types);

  expect(readRecord(stores).events.map(({ type }) => type)).toEqual(types);
});

test('End Game works before the first tap', () => {
  const stores = startTestGame();

  endLiveGame(stores);

  expect(readRecord(stores).game).toMatchObject({ state: 'finished', finishedAt: START_TIME });
});

test('End Game stops the clock', () => {
  const stores = startTestGame();
  holdPossession(stores, 1, MINUTE);

  endLiveGame(stores);
  advanceTime(stores, MINUTE);

  expect(readPossessionMs(stores)).toEqual({ 1: MINUTE, 2: 0 });
});

test.each([
  ['a possession tap', (stores) => setPossession(stores, 2)],
  ['Resume', resumePossession],
  ['Undo', undoLastEvent],
  ['the end of a period', endLivePeriod],
])('a finished game ignores %s', (_description, runAction) => {
  const stores = startTestGame();
  setPossession(stores, 1);
  recordEvents(stores, 1, 'goal');
  endLiveGame(stores);
  const record = readRecord(stores);

  runAction(stores);

  expect(readRecord(stores)).toEqual(record);
});

test.each([
  ['stat', (stores) => recordEvents(stores, 1, 'shotMiss')],
  ['goal', (stores) => recordEvents(stores, 1, 'goal')],
  ['possession', (stores) => setPossession(stores, 1)],
  ['undo', undoLastEvent],
])('the %s action has its own haptic', (pattern, runAction) => {
  const stores = startTestGame();
  recordEvents(stores, 1, 'passComplete');
  const playPattern = stores.services.haptics.playPattern.mockClear();

  runAction(stores);

  expect(playPattern.mock.calls).toEqual([[pattern]]);
});

test('a failed write plays only the error haptic', () => {
  const stores = startTestGame();
  setReadOnly(stores.services, true);

  recordEvents(stores, 1, 'goal');

  expect(stores.services.haptics.playPattern.mock.calls).toEqual([['error']]);
});

describe('a shootout', () => {
  test('gives a level game a winner', () => {
    const stores = startTestGame();

    endLiveGame(stores, { 1: 3, 2: 4 });

    expect(getWinner(readRecord(stores).game)).toBe(2);
  });

  test('is kept when the game is reopened and ended again', () => {
    const stores = startTestGame();
    endLiveGame(stores, { 1: 3, 2: 4 });
    reopenFinishedGame(stores, getLiveGame(stores).id);

    endLiveGame(stores);

    expect(readRecord(stores).game.shootout).toEqual({ 1: 3, 2: 4 });
  });
});
