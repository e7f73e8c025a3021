import { buildGame } from '../../../../test/support/builders';
import { MINUTE, START_TIME } from '../../../../test/support/createTestPhone';
import {
  getLiveGame,
  getToast,
  holdPossession,
  recordEvents,
  startTestGame,
} from '../../../../test/support/storeSteps';
import {
  getPeriodName,
  getPeriodStart,
  getShortPeriodName,
  isOvertimeNext,
  listShownPeriods,
  registerLiveTap,
} from '../../../domain/periods/periods';
import { endLiveGame, endLivePeriod } from './liveActions';
import { startLivePeriod } from './periodActions';

function endPeriods(stores, periodCount) {
  for (let count = 0; count < periodCount; count += 1) {
    endLivePeriod(stores);
  }
}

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

test('a half with no tap can end, so that a later goal is in the second half', () => {
  const stores = startTestGame();

  endLivePeriod(stores);
  recordEvents(stores, 1, 'goal');

  expect(getLiveGame(stores).latestEvent.period).toBe(2);
});

test('no overtime follows the last set', () => {
  const stores = startTestGame({ scoringSystemId: 'volleyball', regulationPeriodCount: 3 });

  endPeriods(stores, 3);

  expect(getLiveGame(stores).currentPeriod).toBe(3);
});

describe('the end of the game', () => {
  function startBeforeOvertime() {
    const stores = startTestGame();
    endLivePeriod(stores);
    recordEvents(stores, 1, 'goal');
    endLivePeriod(stores);
    return stores;
  }

  test.each([0, 1])('drops an unstarted overtime and the %i that ended with no tap', (count) => {
    const stores = startBeforeOvertime();
    endPeriods(stores, count);

    endLiveGame(stores);

    expect(getLiveGame(stores).currentPeriod).toBe(2);
    expect(listShownPeriods(getLiveGame(stores))).toEqual([1, 2]);
  });

  test('keeps an overtime that was started', () => {
    const stores = startBeforeOvertime();
    startLivePeriod(stores);

    endLiveGame(stores);

    expect(listShownPeriods(getLiveGame(stores))).toEqual([1, 2, 3]);
  });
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
