import { isTimedEvent } from '../game/events';
import type { Game, GameRecord, Period, TimeRange } from '../game/game';
import type { GameChange } from '../game/gameChange';
import { listCountedSegments } from '../game/possession';
import { getPeriodElapsedMs, replacePeriod } from './periods';

/** The time played in a period, and the range in which it can be set. */
export interface PeriodClock {
  playedMs: number;
  /** The time since the period's first event or possession. */
  minPlayedMs: number;
  /** The time since the last activity of an earlier period, or Infinity if there was none. */
  maxPlayedMs: number;
}

/** Returns the time of each timed event and counted segment. */
function listActivity(
  { events, segments }: GameRecord,
  timestamp: number,
): (TimeRange & { period: number })[] {
  return [
    ...events
      .filter(isTimedEvent)
      .map(({ period, occurredAt }) => ({ period, startedAt: occurredAt, endedAt: occurredAt })),
    ...listCountedSegments(segments, timestamp),
  ];
}

/** Returns the time of the first event or possession of `period` from `earliestAt` on, or null. */
export function findFirstActivity(
  record: GameRecord,
  period: number,
  earliestAt: number = 0,
): number | null {
  const firstAt = listActivity(record, record.game.updatedAt)
    .filter((activity) => activity.period === period && activity.startedAt >= earliestAt)
    .reduce((earliest, { startedAt }) => Math.min(earliest, startedAt), Infinity);
  return firstAt === Infinity ? null : firstAt;
}

/** Returns the time of the last start, event or possession before `period`, or -Infinity. */
function getPreviousActivityEnd(record: GameRecord, period: number, timestamp: number): number {
  const periodStarts = record.game.periods
    .slice(0, period - 1)
    .filter(({ origin }) => origin !== 'skipped')
    .map(({ startedAt }) => startedAt);
  return listActivity(record, timestamp)
    .filter((activity) => activity.period < period)
    .reduce((latest, { endedAt }) => Math.max(latest, endedAt), Math.max(...periodStarts));
}

function getPeriodEnd(game: Game, period: number, timestamp: number): number {
  return game.periods[period - 1]?.endedAt ?? timestamp;
}

export function getPeriodClock(record: GameRecord, period: number, timestamp: number): PeriodClock {
  const endedAt = getPeriodEnd(record.game, period, timestamp);
  return {
    playedMs: getPeriodElapsedMs(record.game, period, endedAt),
    minPlayedMs: endedAt - (findFirstActivity(record, period) ?? endedAt),
    maxPlayedMs: endedAt - getPreviousActivityEnd(record, period, timestamp),
  };
}

function endPeriodBy(period: Period, latestAt: number): Period {
  return {
    ...period,
    startedAt: Math.min(period.startedAt, latestAt),
    endedAt: Math.min(period.endedAt ?? latestAt, latestAt),
  };
}

/**
 * Moves the start of `period` so that `playedMs`, clamped to its limits, have been played. It starts
 * the current period if necessary. An earlier period that was ended late now ends at that start.
 */
export function setPeriodClock(
  record: GameRecord,
  period: number,
  playedMs: number,
  timestamp: number,
): GameChange {
  const { game } = record;
  if (period > game.currentPeriod) {
    return { game };
  }
  const { minPlayedMs, maxPlayedMs } = getPeriodClock(record, period, timestamp);
  const startedAt =
    getPeriodEnd(game, period, timestamp) - Math.min(Math.max(playedMs, minPlayedMs), maxPlayedMs);
  const endedAt = game.periods[period - 1]?.endedAt ?? game.finishedAt;
  const periods = replacePeriod(game, period, { startedAt, endedAt, origin: 'manual' }).map(
    (entry, index) => (index + 1 < period ? endPeriodBy(entry, startedAt) : entry),
  );
  // While the possession clock runs, `lastTapAt` measures an idle spell, which this does not end.
  const lastTapAt = endedAt === null && game.openSegment === null ? timestamp : game.lastTapAt;
  return { game: { ...game, periods, lastTapAt } };
}
