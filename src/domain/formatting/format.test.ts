import { HOUR, MINUTE, SECOND } from '../../../test/support/createTestPhone';
import {
  formatDuration,
  formatDurationInWords,
  formatDurationSum,
  formatPercentage,
  joinWithAnd,
} from './format';

test.each([
  [0, '0:00'],
  [9_999, '0:09'],
  [59_999, '0:59'],
  [MINUTE, '1:00'],
  [61 * MINUTE + 18 * SECOND, '61:18'],
  [6 * HOUR, '360:00'],
])('%i ms reads %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [25 * MINUTE + 59 * SECOND, '25 minutes'],
  [HOUR + MINUTE, '1 hour 1 minute'],
  [6 * HOUR, '6 hours'],
])('%i ms in words is "%s"', (durationMs, expected) => {
  expect(formatDurationInWords(durationMs)).toBe(expected);
});

test.each([
  [50, '50.0%'],
  [0, '0.0%'],
  [null, '—'],
])('the percentage %p reads %s', (percentage, expected) => {
  expect(formatPercentage(percentage)).toBe(expected);
});

test('a sum of durations agrees with its formatted parts', () => {
  expect(formatDurationSum([60_600, 30_600])).toBe('1:30');
});

test.each([
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('%j joins as "%s"', (items, expected) => {
  expect(joinWithAnd(items)).toBe(expected);
});
