import {
  calculateTeamTotals,
  formatCountsAsScore,
  getPointsByType,
} from '../../../../test/support/sportCases';
import { AUSTRALIAN_RULES } from './australianRules';

test('the released point values are unchanged', () => {
  expect(getPointsByType(AUSTRALIAN_RULES)).toEqual({ goal: 6, behind: 1, shotMiss: 0 });
});

test('12 goals and 18 behinds read 12.18 (90)', () => {
  expect(formatCountsAsScore(AUSTRALIAN_RULES, { goal: 12, behind: 18 })).toBe('12.18 (90)');
});

test('behinds have no leading zero', () => {
  expect(formatCountsAsScore(AUSTRALIAN_RULES, { goal: 13, behind: 8 })).toBe('13.8 (86)');
});

test('a behind lowers Shooting %', () => {
  const totals = calculateTeamTotals(AUSTRALIAN_RULES, { goal: 10, behind: 6, shotMiss: 4 });

  expect(totals).toMatchObject({ shootingPct: 50 });
});
