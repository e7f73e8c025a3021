import {
  calculateTeamTotals,
  formatCountsAsScore,
  getPointsByType,
} from '../../../../test/support/sportCases';
import { RUGBY_LEAGUE, RUGBY_UNION } from './rugby';

test('rugby union’s released point values are unchanged', () => {
  expect(getPointsByType(RUGBY_UNION)).toEqual({
    tryScored: 5,
    penaltyTry: 7,
    conversion: 2,
    penaltyGoal: 3,
    dropGoal: 3,
    kickMiss: 0,
  });
});

test('rugby league’s released point values are unchanged', () => {
  expect(getPointsByType(RUGBY_LEAGUE)).toEqual({
    tryScored: 4,
    conversion: 2,
    penaltyGoal: 2,
    dropGoal: 1,
    kickMiss: 0,
  });
});

test('2 converted tries and 6 penalties make 32 in union', () => {
  expect(formatCountsAsScore(RUGBY_UNION, { tryScored: 2, conversion: 2, penaltyGoal: 6 })).toBe(
    '32',
  );
});

test('a penalty try is a try with no kick', () => {
  const totals = calculateTeamTotals(RUGBY_UNION, { penaltyTry: 1 });

  expect(totals).toMatchObject({ tryScored: 1, kickAttempts: 0 });
});

test('Kick % covers every kind of kick at goal', () => {
  const totals = calculateTeamTotals(RUGBY_LEAGUE, {
    conversion: 1,
    penaltyGoal: 1,
    dropGoal: 1,
    kickMiss: 1,
  });

  expect(totals).toMatchObject({ kickPct: 75 });
});
