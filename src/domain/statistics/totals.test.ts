import { buildTotals } from '../../../test/support/builders';
import { calculatePossessionPct } from './totals';

test('a goal counts as a shot on net, and a shot on net as an attempt', () => {
  const totals = buildTotals({ goal: 1, shotOnNet: 1, shotMiss: 1 });

  expect(totals[1]).toMatchObject({ goals: 1, shotsOnNet: 2, shotAttempts: 3, shotsMissed: 1 });
});

test('a completed pass counts as a pass attempt', () => {
  const totals = buildTotals({ passComplete: 3, passAttempt: 1 });

  expect(totals[1]).toMatchObject({ passesCompleted: 3, passAttempts: 4, passPct: 75 });
});

test('goal % divides by shots on net', () => {
  expect(buildTotals({ goal: 1, shotOnNet: 1, shotMiss: 1 })[1].goalPct).toBe(50);
});

test('on net % divides by shot attempts', () => {
  expect(buildTotals({ goal: 1, shotOnNet: 1, shotMiss: 1 })[1].onNetPct).toBe(66.7);
});

test("saves are the opponent's shots on net that were not goals", () => {
  const totals = buildTotals({ shotOnNet: 9 }, { goal: 1, shotOnNet: 3, shotMiss: 5 });

  expect(totals[1]).toMatchObject({ saves: 3, savePct: 75 });
});

test.each(['goalPct', 'onNetPct', 'passPct', 'savePct', 'possessionPct'])(
  '%s is null when its denominator is 0',
  (key) => {
    expect(buildTotals()[1][key]).toBeNull();
  },
);

test.each([
  [0, 5, 0],
  [1, 3, 33.3],
  [1, 16, 6.3],
  [23, 80, 28.8],
  [201, 400, 50.3],
  [5, 5, 100],
])('%i of %i rounds half up to %d percent', (completedCount, attemptCount, expected) => {
  const counts = { passComplete: completedCount, passAttempt: attemptCount - completedCount };

  expect(buildTotals(counts)[1].passPct).toBe(expected);
});

test.each([
  [30_000, 10_000, 75, 25],
  [5_000, 75_000, 6.3, 93.7],
  [75_000, 5_000, 93.8, 6.2],
  [0, 1, 0, 100],
])('%i ms against %i ms is a split of %d and %d', (team1Ms, team2Ms, team1Pct, team2Pct) => {
  expect(calculatePossessionPct({ 1: team1Ms, 2: team2Ms })).toEqual({ 1: team1Pct, 2: team2Pct });
});
