import { SPORTS } from './sportLabels';
import { suggestSports } from './sportSuggestions';

function listSuggestedNames(label, earlierLabels = []) {
  return suggestSports(
    label,
    earlierLabels.map((sport) => ({ sport })),
  ).map(({ name }) => name);
}

test.each([
  ['Rugby', ['Rugby union', 'Rugby league']],
  ['U12 hockey', ['Ice hockey', 'Field hockey']],
])('"%s" narrows the sports to %j', (label, expected) => {
  expect(listSuggestedNames(label)).toEqual(expected);
});

test('"Football" offers soccer and the other footballs', () => {
  expect(listSuggestedNames('Football')).toEqual(
    expect.arrayContaining(['Soccer', 'American football', 'Gaelic football', 'Australian rules']),
  );
});

test('a partly typed sport comes first', () => {
  expect(listSuggestedNames('net')[0]).toBe('Netball');
});

test('the sports of earlier games precede the featured ones', () => {
  expect(listSuggestedNames('', ['U14 hurling', null, 'Korfball']).slice(0, 2)).toEqual([
    'Hurling',
    'Soccer',
  ]);
});

test('a label that names one sport still offers every sport once', () => {
  expect(listSuggestedNames('Soccer', ['Soccer'])).toHaveLength(SPORTS.length);
});
