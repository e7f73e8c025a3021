import { buildGame } from '../../../test/support/builders';
import { MINUTE, START_TIME } from '../../../test/support/createTestPhone';
import {
  getLiveGame,
  getToast,
  holdPossession,
  recordEvents,
  startTestGame,
} from '../../../test/support/storeSteps';
import { endLivePeriod } from './liveActions';
import {
  getPeriodName,
  getPeriodStart,
  getShortPeriodName,
  isOvertimeNext,
  listShownPeriods,
  registerLiveTap,
} from '../../domain/game/periods';

test.each([
  [1, 1, '1st period', '1st'],
  [2, 2, '2nd half', '2nd'],
  [3, 3, '3rd period', '3rd'],
  [4, 4, '4th quarter', '4th'],
  [3, 2, 'Overtime', 'OT'],
  [4, 2, 'Overtime 2', 'OT2'],
  [12, 1, 'Overtime 11', 'OT11'],
])('period %i of %i is "%s", or "%s"', (period, regulationPeriodCount, name, shortName) => {
  const game = buildGame({ regulationPeriodCount });

  expect(getPeriodName(game, period)).toBe(name);
  expect(getShortPeriodName(game, period)).toBe(shortName);
});

test.each([
  [1, false],
  [2, true],
  [3, true],
])('overtime follows period %i of two halves: %p', (currentPeriod, expected) => {
  expect(isOvertimeNext(buildGame({ currentPeriod }))).toBe(expected);
});

test('a period starts at its first live tap', () => {
  const game = registerLiveTap(registerLiveTap(buildGame(), 5_000), 9_000);

  expect(getPeriodStart(game, 1)).toBe(5_000);
});

test('a period that has not started cannot end', () => {
  const stores = startTestGame();

  endLivePeriod(stores);

  expect(getLiveGame(stores)).toMatchObject({ state: 'setup', currentPeriod: 1 });
});

test('ending a period stops the clock and leaves no team in possession', () => {
  const stores = startTestGame();
  holdPossession(stores, 1, MINUTE);

  endLivePeriod(stores);

  expect(getLiveGame(stores)).toMatchObject({
    state: 'paused',
    possessionSide: null,
    openSegment: null,
    possessionMs: { 1: MINUTE, 2: 0 },
    currentPeriod: 2,
  });
});

test('the next period is not shown during the break', () => {
  const game = buildGame({ currentPeriod: 2, periods: [{ startedAt: START_TIME }] });

  expect(listShownPeriods(game)).toEqual([1]);
});

test('a game has at most 12 periods', () => {
  const stores = startTestGame();

  for (let count = 0; count < 13; count += 1) {
    recordEvents(stores, 1, 'goal');
    endLivePeriod(stores);
  }

  expect(getLiveGame(stores).currentPeriod).toBe(12);
  expect(getToast(stores)).toBeNull();
});
