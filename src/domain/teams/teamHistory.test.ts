import { buildEventCounts, buildListing, buildTeams } from '../../../test/support/builders';
import { buildResult } from '../../../test/support/leagueBuilders';
import { countResults, listTeamHistories } from './teamHistory';

function listGameCounts(listings) {
  return listTeamHistories(listings).map(({ identity, games }) => [identity.name, games.length]);
}

test('"hawks", "Hawks " and "HAWKS" are one team', () => {
  const listings = ['hawks', 'Hawks ', 'HAWKS'].map((name) =>
    buildListing({ teams: buildTeams(name) }),
  );

  expect(listGameCounts(listings)).toEqual([
    ['hawks', 3],
    ['Owls', 3],
  ]);
});

test('a team is shown in its latest spelling and color', () => {
  const listings = [buildListing({ teams: buildTeams('Foxes', 'HAWKS') }), buildListing()];

  expect(listTeamHistories(listings)[0].identity).toEqual({ name: 'HAWKS', color: 'orange' });
});

test.each([
  ['an unfinished game', { state: 'paused' }, []],
  ['an incomplete game', { isIncomplete: true }, []],
  ['a game between identical names', { teams: buildTeams('Hawks', 'hawks') }, []],
  ['a fallback name', { teams: buildTeams('Team 1', 'Owls') }, [['Owls', 1]]],
])('%s is left out', (_description, overrides, expected) => {
  expect(listGameCounts([buildListing(overrides)])).toEqual(expected);
});

test('a record counts results and goals from either side', () => {
  const [hawks] = listTeamHistories([
    buildListing({ score: { 1: 3, 2: 1 } }),
    buildListing({ score: { 1: 2, 2: 2 } }),
    buildListing({ score: { 1: 0, 2: 1 } }),
    buildListing({ teams: buildTeams('Foxes', 'Hawks'), score: { 1: 0, 2: 4 } }),
  ]);

  expect(countResults(hawks.games)).toEqual({
    won: 2,
    drawn: 1,
    lost: 1,
    scored: 9,
    conceded: 4,
  });
});

test('a shootout is a win and adds no goal', () => {
  const [hawks, owls] = listTeamHistories([
    buildListing({ score: { 1: 1, 2: 1 }, shootout: { 1: 4, 2: 3 } }),
  ]);

  expect(countResults(hawks.games)).toEqual({ won: 1, drawn: 0, lost: 0, scored: 1, conceded: 1 });
  expect(countResults(owls.games)).toMatchObject({ lost: 1 });
});

test('an entered result counts in the record', () => {
  const [hawks] = listTeamHistories([buildResult('Hawks', 3, 2, 'Owls')]);

  expect(countResults(hawks.games)).toMatchObject({ won: 1, scored: 3, conceded: 2 });
});

test('25–23, 10–25, 15–13 in volleyball is won 2–1', () => {
  const periodCounts = [
    [25, 23],
    [10, 25],
    [15, 13],
  ].map(([team1Points, team2Points]) =>
    buildEventCounts({ point: team1Points }, { point: team2Points }),
  );

  const [hawks] = listTeamHistories([
    buildListing({ scoringSystemId: 'volleyball', periodCounts }),
  ]);

  expect(countResults(hawks.games)).toMatchObject({ won: 1, scored: 2, conceded: 1 });
});
