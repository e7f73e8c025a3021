import { buildListing, buildTeams } from '../../../test/support/builders';
import { groupByMonth, searchListings } from './listings';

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

test.each([
  ['koge', 'Køge'],
  ['lodz', 'Łódź'],
  ['naestved', 'Næstved'],
  ['marys', 'St. Mary’s'],
  ['st marys', 'St. Mary’s'],
  ['besiktas', 'BEŞİKTAŞ'],
  ['giessen', 'Gießen'],
  ['saint etienne', 'Saint-Étienne'],
])('"%s" finds %s', (query, name) => {
  expect(searchListings([buildListing({ teams: buildTeams(name) })], query)).toHaveLength(1);
});

test.each([
  ['Hawks vs Owls', true],
  ['owls v. hawks', true],
  ['Hawks – Owls', true],
  ['Hawks vs Bears', false],
  ['spring', true],
  ['march', true],
  ['mar 2027', true],
  ['april', false],
  ['2026', false],
  ['hawks 7', false],
])('"%s" finds a Spring League game of March 2027: %p', (query, isFound) => {
  const listing = buildListing({ competition: 'Spring League', playedAt: '2027-03-06T15:05:00' });

  expect(searchListings([listing], query)).toEqual(isFound ? [listing] : []);
});
