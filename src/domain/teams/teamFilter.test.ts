import { buildListing, buildTrackedListing } from '../../../test/support/builders';
import { listHawksGames } from '../../../test/support/leagueBuilders';
import {
  DEFAULT_TEAM_FILTER,
  filterTeamGames,
  listFilterOptions,
  narrowFilter,
} from './teamFilter';
import { countResults } from './teamHistory';

const BASKETBALL = { sport: 'Basketball', scoringSystemId: 'basketball' };
const NETBALL = { sport: 'Netball', scoringSystemId: 'netball' };
const IN_2026 = { playedAt: '2026-05-02T10:00:00' };
const IN_2027 = { playedAt: '2027-03-06T10:00:00' };

/** `overrides` describe the games, newest first. */
function buildGames(...overrides) {
  return listHawksGames(overrides.map((fields) => buildListing(fields)));
}

function listSportLabels(...overrides) {
  return buildGames(...overrides).map(({ sport }) => sport.label);
}

describe('sports', () => {
  test('a team with several opens on its latest', () => {
    const games = buildGames(NETBALL, { sport: 'Soccer' }, NETBALL);

    expect(filterTeamGames(games, DEFAULT_TEAM_FILTER)).toEqual([games[0], games[2]]);
  });

  test('two sports of one scoring system are not added up', () => {
    const games = buildGames({ sport: 'Futsal' }, { sport: 'Soccer' });

    expect(filterTeamGames(games, DEFAULT_TEAM_FILTER)).toEqual([games[0]]);
  });

  test('labels that name one sport are one sport', () => {
    const games = buildGames({ sport: 'U10 soccer' }, { sport: 'SOCCER' }, { sport: 'Football' });

    expect(filterTeamGames(games, DEFAULT_TEAM_FILTER)).toEqual(games);
  });

  test('a game with no label counts with the latest sport of its scoring system', () => {
    const labels = listSportLabels({}, NETBALL, { sport: 'Futsal' }, { sport: 'Soccer' });

    expect(labels[0]).toBe('Futsal');
  });

  test('a game with no label stays apart from sports of other scoring systems', () => {
    expect(listSportLabels({}, NETBALL)).toEqual(['No sport (Goals)', 'Netball']);
  });

  test('a game labelled "Basketball" that kept Goals counts in basketball’s record', () => {
    const games = listHawksGames([
      buildTrackedListing({ threePointer: 10 }, { twoPointer: 10 }, BASKETBALL),
      buildTrackedListing({ goal: 12 }, { goal: 15 }, { sport: 'Basketball' }),
    ]);

    const counts = countResults(filterTeamGames(games, DEFAULT_TEAM_FILTER));

    expect(counts).toEqual({ won: 1, drawn: 0, lost: 1, scored: 42, conceded: 35 });
  });

  test('a game labelled "Volleyball" that kept Goals stays apart from games in sets', () => {
    const labels = listSportLabels(
      { sport: 'Volleyball', scoringSystemId: 'volleyball' },
      { sport: 'Volleyball' },
    );

    expect(labels).toEqual(['Volleyball', 'Volleyball (Goals)']);
  });

  test('a game for which the user chose another scoring system stays apart', () => {
    const labels = listSportLabels(BASKETBALL, { sport: 'Basketball', hasScoringOverride: true });

    expect(labels).toEqual(['Basketball', 'Basketball (Goals)']);
  });
});

describe('the options', () => {
  test('are empty when every game has the same sport, competition and year', () => {
    const games = buildGames({ competition: 'League' }, { competition: 'League' });

    expect(listFilterOptions(games, null)).toEqual({ sports: [], competitions: [], years: [] });
  });

  test('offer a lone competition beside friendlies', () => {
    const games = buildGames({ competition: 'League' }, {});

    expect(listFilterOptions(games, null).competitions).toEqual(['League']);
  });

  test('offer only the competitions and years of the chosen sport', () => {
    const games = buildGames({ ...NETBALL, ...IN_2027 }, { competition: 'Cup', ...IN_2026 });

    expect(listFilterOptions(games, null)).toMatchObject({ competitions: [], years: [] });
  });
});

describe('a competition and a year', () => {
  const games = buildGames(
    { competition: 'League', ...IN_2027 },
    { competition: 'League', ...IN_2026 },
    { competition: 'Cup', ...IN_2026 },
  );

  test('combine', () => {
    const filter = narrowFilter(
      games,
      { ...DEFAULT_TEAM_FILTER, competition: 'League' },
      { year: 2026 },
    );

    expect(filterTeamGames(games, filter)).toEqual([games[1]]);
  });

  test('that share no game keep the newer choice', () => {
    const filter = narrowFilter(
      games,
      { ...DEFAULT_TEAM_FILTER, competition: 'Cup' },
      { year: 2027 },
    );

    expect(filter).toMatchObject({ competition: null, year: 2027 });
  });

  test('are ignored once no game has them', () => {
    const filter = { ...DEFAULT_TEAM_FILTER, competition: 'Deleted' };

    expect(filterTeamGames(games, filter)).toEqual(games);
  });
});

test('a competition’s filter selects its sport', () => {
  const games = buildGames(NETBALL, { sport: 'Soccer', competition: 'League' });

  expect(filterTeamGames(games, { ...DEFAULT_TEAM_FILTER, competition: 'League' })).toEqual([
    games[1],
  ]);
});
