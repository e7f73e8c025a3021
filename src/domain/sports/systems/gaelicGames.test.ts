import {
  calculateTeamTotals,
  formatCountsAsScore,
  getPointsByType,
} from '../../../../test/support/sportCases';
import { GAELIC_FOOTBALL, HURLING } from './gaelicGames';

test('Gaelic football’s released point values are unchanged', () => {
  expect(getPointsByType(GAELIC_FOOTBALL)).toEqual({
    goal: 3,
    twoPointer: 2,
    point: 1,
    shotMiss: 0,
  });
});

test('hurling’s released point values are unchanged', () => {
  expect(getPointsByType(HURLING)).toEqual({ goal: 3, point: 1, shotMiss: 0 });
});

test('a two-pointer adds 2 to the points of the score', () => {
  expect(formatCountsAsScore(GAELIC_FOOTBALL, { goal: 1, twoPointer: 5, point: 16 })).toBe(
    '1-26 (29)',
  );
});

test('a score with no goal starts with 0', () => {
  expect(formatCountsAsScore(GAELIC_FOOTBALL, { point: 19 })).toBe('0-19 (19)');
});

test('points have two digits', () => {
  expect(formatCountsAsScore(HURLING, { goal: 1, point: 8 })).toBe('1-08 (11)');
});

test('Shooting % counts each score once, whatever its value', () => {
  const totals = calculateTeamTotals(GAELIC_FOOTBALL, {
    goal: 1,
    twoPointer: 1,
    point: 4,
    shotMiss: 4,
  });

  expect(totals).toMatchObject({ shootingPct: 60 });
});
