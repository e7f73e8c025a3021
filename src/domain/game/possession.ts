import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { sumBy } from '../collections';
import { registerLiveTap } from '../periods/periods';
import type { ClosedSegment, Game, PossessionSegment, TimeRange } from './game';
import { chainChange, type GameChange } from './gameChange';
import type { BySide, Side } from './sides';

export const MAX_SEGMENT_MS = 6 * millisecondsInHour;
export const LONG_IDLE_MS = 10 * millisecondsInMinute;

type PossessionClock = Pick<Game, 'possessionMs' | 'openSegment'>;

export function isClosedSegment(segment: PossessionSegment): segment is ClosedSegment {
  return segment.endedAt !== null;
}

/** Ends an open segment at `timestamp`, or at the cap if that is earlier. */
export function closeSegment(segment: PossessionSegment, timestamp: number): ClosedSegment {
  if (isClosedSegment(segment)) {
    return segment;
  }
  return { ...segment, endedAt: Math.min(timestamp, segment.startedAt + MAX_SEGMENT_MS) };
}

/** Returns the non-voided segments, with the open one closed at `timestamp`. */
export function listCountedSegments(
  segments: PossessionSegment[],
  timestamp: number,
): ClosedSegment[] {
  return segments
    .filter((segment) => !segment.isVoided)
    .map((segment) => closeSegment(segment, timestamp));
}

export function getDurationMs({ startedAt, endedAt }: TimeRange): number {
  return endedAt - startedAt;
}

export function sumDurations(ranges: TimeRange[]): number {
  return sumBy(ranges, getDurationMs);
}

export function addSegmentTime(
  possessionMs: BySide<number>,
  segment: ClosedSegment,
): BySide<number> {
  return { ...possessionMs, [segment.side]: possessionMs[segment.side] + getDurationMs(segment) };
}

export function subtractSegmentTime(
  possessionMs: BySide<number>,
  segment: ClosedSegment,
): BySide<number> {
  return { ...possessionMs, [segment.side]: possessionMs[segment.side] - getDurationMs(segment) };
}

export function sumSegmentTimes(segments: ClosedSegment[]): BySide<number> {
  return segments.reduce(addSegmentTime, { 1: 0, 2: 0 });
}

/** Returns each team's possession time at `timestamp`, the open segment included. */
export function getPossessionMs(
  { possessionMs, openSegment }: PossessionClock,
  timestamp: number,
): BySide<number> {
  return openSegment
    ? addSegmentTime(possessionMs, closeSegment(openSegment, timestamp))
    : possessionMs;
}

export function pauseClock(game: Game, timestamp: number): GameChange {
  if (game.openSegment === null) {
    return { game };
  }
  const segment = closeSegment(game.openSegment, timestamp);
  const possessionMs = addSegmentTime(game.possessionMs, segment);
  return {
    game: { ...game, state: 'paused', openSegment: null, possessionMs },
    segments: [segment],
  };
}

/** Returns the time from which the open segment has run with no tap. */
export function getIdleStart({ lastTapAt, openSegment }: Game): number {
  return Math.max(lastTapAt, openSegment?.startedAt ?? 0);
}

/** Pauses the clock and reports a segment that ends more than 10 minutes after the last tap. */
export function pauseClockAndDetectIdle(game: Game, timestamp: number): GameChange {
  if (game.openSegment === null) {
    return { game };
  }
  const change = pauseClock(game, timestamp);
  const segment = closeSegment(game.openSegment, timestamp);
  const idleMs = segment.endedAt - getIdleStart(game);
  return idleMs > LONG_IDLE_MS ? { ...change, idleClock: { segment, idleMs } } : change;
}

export function applySegmentCap(game: Game, timestamp: number): GameChange {
  const hasReachedCap =
    game.openSegment !== null && timestamp - game.openSegment.startedAt >= MAX_SEGMENT_MS;
  return hasReachedCap ? pauseClockAndDetectIdle(game, timestamp) : { game };
}

export function givePossession(
  game: Game,
  side: Side,
  timestamp: number,
  openedBy: PossessionSegment['openedBy'] = null,
): GameChange {
  if (game.state === 'finished' || game.openSegment?.side === side) {
    return { game };
  }
  const openSegment: PossessionSegment = {
    sequence: game.lastSequence + 1,
    side,
    period: game.currentPeriod,
    startedAt: timestamp,
    endedAt: null,
    isVoided: false,
    openedBy,
  };
  return chainChange(pauseClock(game, timestamp), (pausedGame) => ({
    game: {
      ...registerLiveTap(pausedGame, timestamp),
      state: 'running',
      possessionSide: side,
      openSegment,
      lastSequence: openSegment.sequence,
    },
    segments: [openSegment],
  }));
}

export function resumeClock(game: Game, timestamp: number): GameChange {
  return game.possessionSide === null
    ? { game }
    : givePossession(game, game.possessionSide, timestamp);
}
