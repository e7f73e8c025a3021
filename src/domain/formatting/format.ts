import { format } from 'date-fns/format';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import type { BySide } from '../game/sides';
import { getDistinctName } from '../teams/names';
import type { TeamIdentity } from '../teams/team';

export const NO_VALUE = '—';

/** Formats as m:ss, rounded down. Minutes run past 59. */
export function formatDuration(durationMs: number): string {
  const seconds = millisecondsToSeconds(durationMs) % 60;
  return `${millisecondsToMinutes(durationMs)}:${String(seconds).padStart(2, '0')}`;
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

export function formatDateTime(timestamp: number): string {
  return format(timestamp, 'EEE d MMM, HH:mm');
}

export function formatDate(timestamp: number): string {
  return format(timestamp, 'EEE d MMM');
}

export function formatScore(score: BySide<number>): string {
  return `${score[1]}–${score[2]}`;
}

/** Formats as "Hawks 2–1 Owls". */
export function formatScoreline(teams: BySide<TeamIdentity>, score: BySide<number>): string {
  return `${getDistinctName(teams, 1)} ${formatScore(score)} ${getDistinctName(teams, 2)}`;
}

/** Joins the non-null parts with a middle dot. */
export function joinDetails(...parts: (string | null)[]): string {
  return parts.filter((part) => part !== null).join(' · ');
}
