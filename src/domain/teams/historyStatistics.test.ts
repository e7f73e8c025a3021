import { buildEventCounts, buildListing } from '../../../test/support/builders';
import { MINUTE } from '../../../test/support/createTestPhone';
import { calculateHistoryStatistics, calculateTrend } from './historyStatistics';

function buildTeamGame({ side = 1, team1Counts, team2Counts, possessionMs = { 1: 0, 2: 0 } }) {
  const periodCounts = [buildEventCounts(team1Counts, team2Counts)];
  return { side, listing: buildListing({ periodCounts, possessionMs }) };
}

test('season percentages divide summed totals, whichever side the team was on', () => {
  const statistics = calculateHistoryStatistics([
    buildTeamGame({
      team1Counts: { goal: 1, passComplete: 1 },
      team2Counts: { goal: 1 },
      possessionMs: { 1: 9_000, 2: 1_000 },
    }),
    buildTeamGame({
      side: 2,
      team1Counts: { shotOnNet: 4 },
      team2Counts: { shotOnNet: 3, passAttempt: 9 },
      possessionMs: { 1: 60_000, 2: 30_000 },
    }),
  ]);

  expect(statistics).toMatchObject({ goalPct: 25, passPct: 10, savePct: 80, possessionPct: 39 });
});

test('shot averages leave out games in which shots were not tracked', () => {
  const statistics = calculateHistoryStatistics([
    buildTeamGame({ team1Counts: { shotOnNet: 2, shotMiss: 2 }, team2Counts: { goal: 3 } }),
    buildTeamGame({ team1Counts: { shotMiss: 1 } }),
    buildTeamGame({}),
  ]);

  expect(statistics).toMatchObject({
    averageShotAttempts: 2.5,
    averageShotsOnNet: 1,
    averageShotsFaced: 3,
  });
});

test('a statistic that was tracked only for the opponent is a gap in the trend', () => {
  const game = buildTeamGame({
    team2Counts: { goal: 1, passComplete: 1 },
    possessionMs: { 1: 0, 2: MINUTE },
  });

  expect(calculateTrend([game]).points).toMatchObject([
    { passPct: null, goalPct: null, possessionPct: null, averageShotAttempts: null },
  ]);
});

test('a trend is oldest first', () => {
  const games = [3, 2, 1].map((shotMiss) => buildTeamGame({ team1Counts: { shotMiss } }));

  expect(calculateTrend(games).points.map((point) => point.averageShotAttempts)).toEqual([1, 2, 3]);
});

test.each([
  [0, 0],
  [1, 1],
  [30, 30],
  [31, 16],
  [500, 30],
])('%i games give a trend of %i points', (gameCount, pointCount) => {
  const games = Array(gameCount).fill(buildTeamGame({}));

  expect(calculateTrend(games).points).toHaveLength(pointCount);
});
