import { DAY, HOUR, MINUTE } from '../../../../test/support/createTestPhone';
import {
  advanceTime,
  getLiveGame,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { changeLiveGame } from '../../writes/gameChanges';
import { endLiveGame, endLivePeriod, setPossession } from './liveActions';
import { setTimePlayed, startLivePeriod } from './periodActions';
import { undoLastEvent } from './undoActions';

// Each game is set up at 2024-10-12T14:05:00.

function readDate(stores) {
  return readRecord(stores).game.playedAt;
}

function recordGoal(stores) {
  recordEvents(stores, 1, 'goal');
}

test.each([
  ['an event', recordGoal],
  ['possession', (stores) => setPossession(stores, 1)],
  ['the badge', startLivePeriod],
  ['the end of a half with no tap', endLivePeriod],
  ['the end of a game with no tap', endLiveGame],
])('a game that is set up a day early is dated by %s', (_description, runAction) => {
  const stores = startTestGame();
  advanceTime(stores, DAY + HOUR);

  runAction(stores);

  expect(readDate(stores)).toBe('2024-10-13T15:05:00');
});

test('a tap that was undone on the day before does not fix the date', () => {
  const stores = startTestGame();
  recordGoal(stores);
  undoLastEvent(stores);
  advanceTime(stores, DAY);

  recordGoal(stores);

  expect(readDate(stores)).toBe('2024-10-13T14:05:00');
});

test('the date follows a correction of the wall clock before the start', () => {
  const stores = startTestGame();
  stores.services.clock.shiftWallClock(HOUR);

  recordGoal(stores);

  expect(readDate(stores)).toBe('2024-10-12T15:05:00');
});

test('the start of a later period keeps the date', () => {
  const stores = startTestGame();
  recordGoal(stores);
  endLivePeriod(stores);
  advanceTime(stores, DAY);

  recordGoal(stores);

  expect(readDate(stores)).toBe('2024-10-12T14:05:00');
});

test('setting the clock days after the game moves the date only with the start', () => {
  const stores = startTestGame();
  recordGoal(stores);
  endLiveGame(stores);
  advanceTime(stores, 3 * DAY);

  setTimePlayed(stores, getLiveGame(stores).id, 1, 20 * MINUTE);

  expect(readDate(stores)).toBe('2024-10-12T13:45:00');
});

test('removing the only event of an ended first half keeps the date', () => {
  const stores = startTestGame();
  recordGoal(stores);
  advanceTime(stores, HOUR);
  endLivePeriod(stores);

  undoLastEvent(stores);

  expect(readDate(stores)).toBe('2024-10-12T14:05:00');
});

test('an edited date does not follow the start', () => {
  const stores = startTestGame();
  const playedAt = '2024-09-01T10:00:00';
  changeLiveGame(stores, (game) => ({ game: { ...game, playedAt, isDateEdited: true } }));

  recordGoal(stores);

  expect(readDate(stores)).toBe(playedAt);
});
