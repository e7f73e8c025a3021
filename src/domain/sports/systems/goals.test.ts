import { calculateTeamTotals, getPointsByType } from '../../../../test/support/sportCases';
import { GOALS } from './goals';

test('the released point values are unchanged', () => {
  expect(getPointsByType(GOALS)).toEqual({
    goal: 1,
    ownGoal: 1,
    emptyNetGoal: 1,
    shotOnNet: 0,
    shotMiss: 0,
    passComplete: 0,
    passAttempt: 0,
  });
});

test('an own goal is a goal but not a shot', () => {
  const totals = calculateTeamTotals(GOALS, { ownGoal: 1 });

  expect(totals).toMatchObject({ goals: 1, shotsOnNet: 0, goalPct: null });
});

test('an empty-net goal is a shot on net', () => {
  const totals = calculateTeamTotals(GOALS, { shotOnNet: 18, goal: 2, emptyNetGoal: 1 });

  expect(totals).toMatchObject({ goals: 3, shotsOnNet: 21 });
});

test('empty-net goals and own goals are outside the other team’s Save %', () => {
  const totals = calculateTeamTotals(
    GOALS,
    {},
    { shotOnNet: 18, goal: 2, emptyNetGoal: 1, ownGoal: 1 },
  );

  expect(totals).toMatchObject({ saves: 18, savePct: 90 });
});
