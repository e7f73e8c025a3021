import {
  calculateTeamTotals,
  formatCountsAsScore,
  getPointsByType,
} from '../../../../test/support/sportCases';
import { BASKETBALL } from './basketball';

test('the released point values are unchanged', () => {
  expect(getPointsByType(BASKETBALL)).toEqual({
    twoPointer: 2,
    threePointer: 3,
    freeThrow: 1,
    twoPointerMiss: 0,
    threePointerMiss: 0,
    freeThrowMiss: 0,
  });
});

test('16 twos, 9 threes and 16 free throws make 75', () => {
  expect(formatCountsAsScore(BASKETBALL, { twoPointer: 16, threePointer: 9, freeThrow: 16 })).toBe(
    '75',
  );
});

test('16 of 40 twos, 9 of 23 threes and 16 of 20 free throws give their percentages', () => {
  const totals = calculateTeamTotals(BASKETBALL, {
    twoPointer: 16,
    twoPointerMiss: 24,
    threePointer: 9,
    threePointerMiss: 14,
    freeThrow: 16,
    freeThrowMiss: 4,
  });

  expect(totals).toMatchObject({ fieldGoalPct: 39.7, threePointPct: 39.1, freeThrowPct: 80 });
});
