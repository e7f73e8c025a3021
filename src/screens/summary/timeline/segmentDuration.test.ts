import { MINUTE } from '../../../../test/support/createTestPhone';
import { createDurationInput, parseDurationInput } from './segmentDuration';

const RECORDED_MS = 2 * MINUTE + 5_400;

test.each([
  ['1', '30', 90_000],
  ['', ' 45 ', 45_000],
  ['0', '90', 90_000],
  ['', '', 0],
])('"%s" minutes and "%s" seconds are %i ms', (minutes, seconds, durationMs) => {
  expect(parseDurationInput({ minutes, seconds }, RECORDED_MS)).toEqual({
    durationMs,
    error: null,
  });
});

test('an unchanged length keeps its milliseconds', () => {
  const input = createDurationInput(RECORDED_MS);

  expect(parseDurationInput(input, RECORDED_MS).durationMs).toBe(RECORDED_MS);
});

test.each([
  ['2', '6', 'Enter 2:05 or less'],
  ['1.5', '0', 'whole minutes and seconds'],
  ['1', '-5', 'whole minutes and seconds'],
])('"%s" minutes and "%s" seconds are rejected with "%s"', (minutes, seconds, expected) => {
  expect(parseDurationInput({ minutes, seconds }, RECORDED_MS).error).toContain(expected);
});
