import { buildGame } from '../../../../test/support/builders';
import { parseDuration } from './durationInput';
import { findTimePlayedError } from './timePlayedError';

const CLOCK = { playedMs: 125_900, minPlayedMs: 125_900, maxPlayedMs: 1_025_900 };

function findError(minutes, seconds) {
  return findTimePlayedError(buildGame(), 2, CLOCK, parseDuration({ minutes, seconds }));
}

test.each([
  ['2', '05'],
  ['17', '05'],
  ['12', ''],
])('%p minutes and %p seconds are accepted', (minutes, seconds) => {
  expect(findError(minutes, seconds)).toBeNull();
});

test.each([
  ['2', '04', 'Enter 2:05 or more'],
  ['17', '06', 'Enter 17:05 or less'],
  ['-3', '0', 'Enter whole minutes'],
  ['2.5', '0', 'Enter whole minutes'],
])('%p minutes and %p seconds give "%s"', (minutes, seconds, expected) => {
  expect(findError(minutes, seconds)).toContain(expected);
});
