import { formatCountsAsScore, getPointsByType } from '../../../../test/support/sportCases';
import { AMERICAN_FOOTBALL } from './americanFootball';

test('the released point values are unchanged', () => {
  expect(getPointsByType(AMERICAN_FOOTBALL)).toEqual({
    touchdown: 6,
    extraPoint: 1,
    twoPointConversion: 2,
    fieldGoal: 3,
    safety: 2,
  });
});

test('three converted touchdowns and a field goal make 24', () => {
  expect(
    formatCountsAsScore(AMERICAN_FOOTBALL, { touchdown: 3, extraPoint: 3, fieldGoal: 1 }),
  ).toBe('24');
});
