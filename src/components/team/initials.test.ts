import { getInitials } from './initials';

test.each([
  ['hawks', 'H'],
  ['Lakeview Lions', 'LL'],
  ['Riverside United U12 Red', 'RU'],
  ['Brighton & Hove', 'BH'],
  ['🦅 Eagles', 'E'],
  ['E\u0301toile', 'É'],
  ['🇩🇰🦅', '🇩🇰'],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
