import { buildListing } from '../../../test/support/builders';
import { canHaveShootout, findShootoutError, parseShootout } from './shootout';

test('two different whole numbers are a shootout', () => {
  expect(parseShootout({ 1: ' 4', 2: '0' })).toEqual({ 1: 4, 2: 0 });
});

test.each(['', ' ', '-1', '2.5', '1e1', '100', 'four'])('"%s" is an error in its field', (text) => {
  expect(findShootoutError({ 1: '4', 2: text }).sides).toEqual([2]);
});

test('equal numbers are an error', () => {
  expect(findShootoutError({ 1: '3', 2: '03' }).message).toMatch(/needs a winner/);
});

test.each([
  ['a level game', { score: { 1: 1, 2: 1 } }, true],
  ['a game with a leader', { score: { 1: 2, 2: 1 } }, false],
  ['a level game of sets', { scoringSystemId: 'volleyball' }, false],
])('whether %s can have a shootout', (_description, overrides, expectedResult) => {
  expect(canHaveShootout(buildListing(overrides))).toBe(expectedResult);
});
