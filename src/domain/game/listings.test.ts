import { buildListing, buildTeams } from '../../../test/support/builders';
import { groupByMonth, listRecentTeams, searchListings, suggestTeams } from './listings';

test.each([
  ['', ['Hawks', 'Ünïon']],
  ['  ', ['Hawks', 'Ünïon']],
  ['OWL', ['Hawks', 'Ünïon']],
  ['hockey', ['Hawks']],
  ['union', ['Ünïon']],
  [' owls  hawks ', ['Hawks']],
  ['(b)', ['Ünïon']],
  ['null', []],
])('the search "%s" finds the games of %j', (query, expected) => {
  const listings = [
    buildListing({ sport: 'Ice hockey' }),
    buildListing({ teams: buildTeams('Ünïon', 'Owls (B)') }),
  ];

  expect(searchListings(listings, query).map(({ teams }) => teams[1].name)).toEqual(expected);
});

test('games are grouped by local month and year', () => {
  const listings = [
    '2024-11-01T00:00',
    '2024-10-31T23:59',
    '2024-10-01T00:00',
    '2023-10-15T12:00',
  ].map((localTime) => buildListing({ playedAt: `${localTime}:00` }));

  expect(groupByMonth(listings).map((group) => [group.title, group.listings.length])).toEqual([
    ['November 2024', 1],
    ['October 2024', 2],
    ['October 2023', 1],
  ]);
});

test('each named team is recent once, with its last color', () => {
  const listings = [buildListing({ teams: buildTeams('Team 1', 'HAWKS') }), buildListing()];

  expect(listRecentTeams(listings)).toEqual([
    { name: 'HAWKS', color: 'orange' },
    { name: 'Owls', color: 'orange' },
  ]);
});

test.each([
  ['', ['Hawks', 'Foxes']],
  ['fo', ['Foxes']],
  ['hawks', ['Foxes']],
])('typing "%s" against Owls suggests %j', (typedName, expected) => {
  const recentTeams = ['Hawks', 'Owls', 'Foxes'].map((name) => ({ name, color: 'red' }));

  const suggestions = suggestTeams(recentTeams, buildTeams(typedName, 'Owls'), 1);

  expect(suggestions.map(({ name }) => name)).toEqual(expected);
});
