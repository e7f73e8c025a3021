import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A local date-time is text such as "2027-03-06T15:05:00". It has no time zone and sorts as text.

export interface DateStyle {
  is24HourClock: boolean;
  /** A date in any other year shows its year. */
  currentYear: number;
}

/** Returns the local date-time that the phone's time zone gives to epoch milliseconds. */
export function convertToLocalDateTime(wallClockMs: number): string {
  return format(wallClockMs, "yyyy-MM-dd'T'HH:mm:ss");
}

export function getLocalYear(localDateTime: string): number {
  return Number(localDateTime.slice(0, 4));
}

/** Formats the date with a date-fns `pattern` that has no time fields. */
export function formatLocalDate(localDateTime: string, pattern: string): string {
  return format(parseISO(localDateTime.slice(0, 10)), pattern);
}

/** Formats as "Sat 6 Mar 2027". */
export function formatFullDate(localDateTime: string): string {
  return formatLocalDate(localDateTime, 'EEE d MMM yyyy');
}

/** Formats as "Sat 6 Mar" or "Sat 6 Mar 2027". */
export function formatDate(localDateTime: string, { currentYear }: DateStyle): string {
  const isCurrentYear = getLocalYear(localDateTime) === currentYear;
  return isCurrentYear
    ? formatLocalDate(localDateTime, 'EEE d MMM')
    : formatFullDate(localDateTime);
}

/** Uses no Date, which would move a time that daylight saving skips in the phone's time zone. */
function formatTime(localDateTime: string, { is24HourClock }: DateStyle): string {
  const time = localDateTime.slice(11, 16);
  const hour = Number(time.slice(0, 2));
  return is24HourClock ? time : `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Formats as "Sat 6 Mar, 15:05" or "Sat 6 Mar 2027, 3:05 pm". */
export function formatDateTime(localDateTime: string, style: DateStyle): string {
  return `${formatDate(localDateTime, style)}, ${formatTime(localDateTime, style)}`;
}
