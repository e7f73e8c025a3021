import { buildTeams, buildTrackedListing } from '../../../test/support/builders';
import { MINUTE } from '../../../test/support/createTestPhone';
import { buildResult, listHawksGames } from '../../../test/support/leagueBuilders';
import { SCORING_SYSTEMS } from '../sports/scoringSystems';
import { calculateTeamStatistics, calculateTrend } from './teamStatistics';

const FULLY_TRACKED_GAME = buildTrackedListing(
  { goal: 1, shotOnNet: 3, shotMiss: 2, passComplete: 3, passAttempt: 1 },
  { goal: 1, shotOnNet: 4 },
  { possessionMs: { 1: 6 * MINUTE, 2: 4 * MINUTE } },
);

function buildPossessionGame(team1Minutes, team2Minutes, overrides = {}) {
  const possessionMs = { 1: team1Minutes * MINUTE, 2: team2Minutes * MINUTE };
  return buildTrackedListing({}, {}, { possessionMs, ...overrides });
}

function calculateHawksStatistics(listings, scoringSystemId = 'goals') {
  return calculateTeamStatistics(scoringSystemId, listHawksGames(listings));
}

/** Returns each tile's value and number of games, by metric key. */
function readTiles(listings, scoringSystemId) {
  const { tiles } = calculateHawksStatistics(listings, scoringSystemId);
  return Object.fromEntries(
    tiles.map(({ metric, value, samples }) => [metric.key, { value, gameCount: samples.length }]),
  );
}

function readTrend(listings, key) {
  const statistics = calculateHawksStatistics(listings);
  const figure = statistics.trends.find(({ metric }) => metric.key === key);
  return calculateTrend(figure, statistics.listings).values;
}

describe('the tiles', () => {
  test('divide summed totals, whichever side the team was on', () => {
    const tiles = readTiles([
      FULLY_TRACKED_GAME,
      buildTrackedListing(
        { shotOnNet: 5 },
        { shotOnNet: 4, passAttempt: 6 },
        { teams: buildTeams('Owls', 'Hawks'), possessionMs: { 1: 60 * MINUTE, 2: 30 * MINUTE } },
      ),
    ]);

    expect(tiles).toMatchObject({
      goalPct: { value: 12.5 },
      passPct: { value: 30 },
      savePct: { value: 90 },
      possessionPct: { value: 36 },
    });
  });

  test.each([
    ['a goals-only game', buildTrackedListing({ goal: 3 }, { goal: 1 })],
    ['an entered result', buildResult('Hawks', 3, 1, 'Owls')],
    ['an incomplete game', { ...FULLY_TRACKED_GAME, isIncomplete: true }],
  ])('are unchanged by %s', (_description, listing) => {
    expect(readTiles([listing, FULLY_TRACKED_GAME])).toEqual(readTiles([FULLY_TRACKED_GAME]));
  });

  test('average 4, 6 and 0 shots on net as 3.3', () => {
    const listings = [{ shotOnNet: 4 }, { shotOnNet: 6 }, {}].map((counts) =>
      buildTrackedListing(counts, { shotOnNet: 2 }, { buttonLayout: 'bothTeams' }),
    );

    expect(readTiles(listings).shotsOnNet).toEqual({ value: 3.3, gameCount: 3 });
  });

  test('have no Save % when only the other team’s goals were logged', () => {
    const tiles = readTiles([buildTrackedListing({ shotOnNet: 4 }, { goal: 2 })]);

    expect(tiles.savePct).toEqual({ value: null, gameCount: 0 });
  });

  test.each([
    ['only one team’s clock ran', buildPossessionGame(0, 170)],
    ['a long idle spell is unanswered', buildPossessionGame(30, 210, { hasLongIdleSpell: true })],
  ])('keep possession at 60.0% beside a game in which %s', (_description, listing) => {
    const tiles = readTiles([buildPossessionGame(6, 4), buildPossessionGame(6, 4), listing]);

    expect(tiles.possessionPct).toEqual({ value: 60, gameCount: 2 });
  });

  test('round team 2’s possession of one game as its Summary does', () => {
    const listing = buildPossessionGame(1, 15, { teams: buildTeams('Owls', 'Hawks') });

    expect(readTiles([listing]).possessionPct.value).toBe(93.7);
  });

  test('average a counter over the games that had its button for the team', () => {
    const buildCornerGame = (counts, sides) =>
      buildTrackedListing(counts, {}, { counters: [{ type: 'corner', isHidden: false, sides }] });

    const tiles = readTiles([
      buildCornerGame({ corner: 5 }, [1, 2]),
      buildCornerGame({}, [1, 2]),
      buildCornerGame({}, [2]),
      buildTrackedListing(),
    ]);

    expect(tiles.corner).toEqual({ value: 2.5, gameCount: 2 });
  });

  test('leave out a game labelled with the sport that kept Goals', () => {
    const tiles = readTiles(
      [
        buildTrackedListing(
          { goal: 12, shotMiss: 8 },
          {},
          { sport: 'Netball', scoringSystemId: 'netball' },
        ),
        buildTrackedListing({ goal: 30, shotMiss: 1 }, {}, { sport: 'Netball' }),
      ],
      'netball',
    );

    expect(tiles.shootingPct).toEqual({ value: 60, gameCount: 1 });
  });

  test.each(SCORING_SYSTEMS)('of $name are its teamKeys', ({ id, teamKeys }) => {
    const tiles = readTiles([buildTrackedListing({}, {}, { scoringSystemId: id })], id);

    expect(Object.keys(tiles)).toEqual(teamKeys);
  });
});

describe('a trend', () => {
  test('is oldest first', () => {
    const listings = [3, 2, 1].map((shotMiss) => buildTrackedListing({ shotMiss }));

    expect(readTrend(listings, 'shotAttempts')).toEqual([1, 2, 3]);
  });

  test('has a zero for a tracked zero and a gap for an untracked game', () => {
    const listings = [buildTrackedListing({ goal: 2 }), buildTrackedListing({ shotMiss: 1 })];

    expect(readTrend(listings, 'shotsOnNet')).toEqual([0, null]);
  });

  test.each([
    [30, 30],
    [31, 16],
    [500, 30],
  ])('of %i games has %i points', (gameCount, pointCount) => {
    const listings = Array.from({ length: gameCount }, () => buildTrackedListing());

    expect(readTrend(listings, 'passPct')).toHaveLength(pointCount);
  });
});
