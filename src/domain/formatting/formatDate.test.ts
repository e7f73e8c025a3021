import { formatDate, formatDateTime } from './formatDate';

const STYLE = { is24HourClock: true, currentYear: 2024 };

test('a date in the current year has no year', () => {
  expect(formatDateTime('2024-10-12T14:05:00', STYLE)).toBe('Sat 12 Oct, 14:05');
});

test('a date in another year has its year', () => {
  expect(formatDate('2023-12-31T23:59:00', STYLE)).toBe('Sun 31 Dec 2023');
});

test.each([
  ['00:05', '12:05 am'],
  ['09:30', '9:30 am'],
  ['12:00', '12:00 pm'],
  ['14:05', '2:05 pm'],
])('%s reads %s on a 12-hour clock', (time, expected) => {
  const text = formatDateTime(`2024-10-12T${time}:00`, { ...STYLE, is24HourClock: false });

  expect(text).toBe(`Sat 12 Oct, ${expected}`);
});
