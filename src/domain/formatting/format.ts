import { millisecondsInSecond } from 'date-fns/constants';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { sumBy } from '../collections';

export const NO_VALUE = '—';

/** Formats as m:ss, rounded down. Minutes run past 59. */
export function formatDuration(durationMs: number): string {
  const seconds = millisecondsToSeconds(durationMs) % 60;
  return `${millisecondsToMinutes(durationMs)}:${String(seconds).padStart(2, '0')}`;
}

export function roundDownToSeconds(durationMs: number): number {
  return millisecondsToSeconds(durationMs) * millisecondsInSecond;
}

/** Rounds each duration down before adding, so that the sum agrees with its formatted parts. */
export function formatDurationSum(durationsMs: number[]): string {
  return formatDuration(sumBy(durationsMs, roundDownToSeconds));
}

/** Formats a count with a noun that has a regular plural: "1 game", "2 games". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats as "25 minutes", "6 hours" or "1 hour 5 minutes", rounded down. */
export function formatDurationInWords(durationMs: number): string {
  const totalMinutes = millisecondsToMinutes(durationMs);
  const hoursText = formatCount(Math.floor(totalMinutes / 60), 'hour');
  const minutesText = formatCount(totalMinutes % 60, 'minute');
  if (totalMinutes < 60) {
    return minutesText;
  }
  return totalMinutes % 60 === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

export function formatDecimal(value: number | null): string {
  return value === null ? NO_VALUE : value.toFixed(1);
}

export function formatPercentage(percentage: number | null): string {
  return percentage === null ? NO_VALUE : `${percentage.toFixed(1)}%`;
}

/** Joins the non-null parts with a middle dot. */
export function joinDetails(...parts: (string | null)[]): string {
  return parts.filter((part) => part !== null).join(' · ');
}

/** Formats as "a", "a and b" or "a, b and c". */
export function joinWithAnd(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
