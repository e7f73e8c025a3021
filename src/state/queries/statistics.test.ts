import { readAnalysis } from '../../../test/support/analysisSteps';
import { MINUTE, SECOND } from '../../../test/support/createTestPhone';
import {
  advanceTime,
  holdPossession,
  readStatistics,
  recordEvents,
  startTestGame,
} from '../../../test/support/storeSteps';
import { getStatisticsAt } from '../../domain/statistics/statistics';
import { endLivePeriod, pausePossession } from '../actions/live/liveActions';
import { readLiveTimestamp } from '../clock';

test("a possession merges one team's segments across pauses", () => {
  const stores = startTestGame();
  holdPossession(stores, 1, 10 * SECOND);
  pausePossession(stores);
  advanceTime(stores, MINUTE);
  holdPossession(stores, 1, 20 * SECOND);
  holdPossession(stores, 2, 5 * SECOND);
  holdPossession(stores, 1, 10 * SECOND);

  expect(readStatistics(stores)[1]).toMatchObject({
    possessionCount: 2,
    averagePossessionMs: 20 * SECOND,
    longestPossessionMs: 30 * SECOND,
  });
});

test('a new period ends a possession', () => {
  const stores = startTestGame();
  holdPossession(stores, 1, SECOND);
  endLivePeriod(stores);
  holdPossession(stores, 1, SECOND);

  expect(readStatistics(stores)[1].possessionCount).toBe(2);
});

test('a team without a possession has no average and no longest', () => {
  expect(readStatistics(startTestGame())[1]).toMatchObject({
    possessionCount: 0,
    averagePossessionMs: null,
    longestPossessionMs: null,
  });
});

test('only pass sequences of three or more are counted', () => {
  const stores = startTestGame();
  for (const passCount of [2, 3, 5]) {
    recordEvents(stores, 1, ...Array(passCount).fill('passComplete'), 'passAttempt');
  }

  expect(readStatistics(stores)[1]).toMatchObject({ passSequenceCount: 2, longestPassSequence: 5 });
});

test.each([
  [1, { goals: 1, possessionMs: MINUTE }],
  [2, { goals: 2, possessionMs: SECOND }],
  [null, { goals: 3, possessionMs: MINUTE + SECOND }],
])('the period filter %p gives %j', (period, expected) => {
  const stores = startTestGame();
  holdPossession(stores, 1, MINUTE);
  recordEvents(stores, 1, 'goal');
  endLivePeriod(stores);
  recordEvents(stores, 1, 'goal', 'goal');
  holdPossession(stores, 1, SECOND);

  expect(readStatistics(stores, period)[1]).toMatchObject(expected);
});

test('two passes, Pause and two passes are two sequences', () => {
  const stores = startTestGame();
  holdPossession(stores, 1, SECOND);
  recordEvents(stores, 1, 'passComplete', 'passComplete');
  pausePossession(stores);
  advanceTime(stores, SECOND);
  recordEvents(stores, 1, 'passComplete', 'passComplete');

  expect(readStatistics(stores)[1].longestPassSequence).toBe(2);
});

test('statistics advanced to a later timestamp equal a new calculation', () => {
  const stores = startTestGame();
  holdPossession(stores, 2, 20 * SECOND);
  holdPossession(stores, 1, 10 * SECOND);
  pausePossession(stores);
  holdPossession(stores, 1, SECOND);
  const { fullGame } = readAnalysis(stores);

  advanceTime(stores, MINUTE);

  expect(getStatisticsAt(fullGame, readLiveTimestamp(stores))).toEqual(readStatistics(stores));
});
