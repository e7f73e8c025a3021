import { formatCountsAsScore, getPointsByType } from '../../../../test/support/sportCases';
import { POINTS } from './points';

test('the released point values are unchanged', () => {
  expect(getPointsByType(POINTS)).toEqual({ point: 1, twoPointer: 2, threePointer: 3 });
});

test('the score adds up the three values', () => {
  expect(formatCountsAsScore(POINTS, { point: 3, twoPointer: 2, threePointer: 1 })).toBe('10');
});
