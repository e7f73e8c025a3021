import { buildListing, buildTeams } from '../../../test/support/builders';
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
    goalsFor: 9,
    goalsAgainst: 4,
  });
});
