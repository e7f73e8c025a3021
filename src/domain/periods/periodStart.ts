import { getEventCounts } from '../game/eventCounts';
import { isTimedEvent } from '../game/events';
import type { Game, GameRecord, Period } from '../game/game';
import type { GameChange } from '../game/gameChange';
import { listCountedSegments, pauseClock, subtractSegmentTime } from '../game/possession';
import { SIDES } from '../game/sides';
import { getEventDefinition } from '../sports/eventDefinitions';
import { getScoringSystem } from '../sports/scoringSystems';
import {
  createSkippedPeriod,
  hasCurrentPeriodStarted,
  listShownPeriods,
  replacePeriod,
} from './periods';

/** Starts the current period's clock. It changes neither `state` nor possession. */
export function startPeriod(game: Game, timestamp: number): GameChange {
  if (game.state === 'finished' || hasCurrentPeriodStarted(game)) {
    return { game };
  }
  const period: Period = { startedAt: timestamp, endedAt: null, origin: 'manual' };
  return { game: { ...game, periods: [...game.periods, period], lastTapAt: timestamp } };
}

/** Makes a period that has no timed event and no counted segment one that never started. */
export function clearPeriodStart(game: Game, period: number): Game {
  const endedAt = game.periods[period - 1]?.endedAt ?? null;
  return period === game.currentPeriod || endedAt === null
    ? { ...game, periods: replacePeriod(game, period), possessionSide: null }
    : { ...game, periods: replacePeriod(game, period, createSkippedPeriod(endedAt)) };
}

function countPeriodEvents(game: Game, period: number): number {
  const counts = getEventCounts(game, period);
  return SIDES.flatMap((side) => Object.values(counts[side])).reduce(
    (sum, count) => sum + count,
    0,
  );
}

/** Returns the periods that a tap started and from which `change` took an event or a segment. */
export function listReducedTapPeriods(previousGame: Game, change: GameChange): number[] {
  const { game, events = [], segments = [] } = change;
  const removedRows = [
    ...events.filter((event) => !isTimedEvent(event)),
    ...segments.filter((segment) => segment.isVoided),
  ];
  if (removedRows.length === 0) {
    return [];
  }
  // A moved event names only its new period, so the counts show which one it left.
  const isReduced = (period: number): boolean =>
    removedRows.some((row) => row.period === period) ||
    countPeriodEvents(game, period) < countPeriodEvents(previousGame, period);
  return listShownPeriods(game).filter(
    (period) => game.periods[period - 1]?.origin === 'tap' && isReduced(period),
  );
}

/** Returns true while the period in play has no timed event, which would need its start. */
export function canCancelPeriodStart({ game, events }: GameRecord): boolean {
  return (
    game.state !== 'finished' &&
    hasCurrentPeriodStarted(game) &&
    !events.some((event) => event.period === game.currentPeriod && isTimedEvent(event))
  );
}

/** Voids the current period's possession and returns to the break before it. */
export function cancelPeriodStart(record: GameRecord, timestamp: number): GameChange {
  const { game, segments } = record;
  if (!canCancelPeriodStart(record)) {
    return { game };
  }
  const removedSegments = listCountedSegments(segments, timestamp).filter(
    (segment) => segment.period === game.currentPeriod,
  );
  const pausedGame = pauseClock(game, timestamp).game;
  const possessionMs = removedSegments.reduce(subtractSegmentTime, pausedGame.possessionMs);
  return {
    game: clearPeriodStart({ ...pausedGame, possessionMs }, game.currentPeriod),
    segments: removedSegments.map((segment) => ({ ...segment, isVoided: true })),
  };
}

/** Returns false when a score started `period`: nobody knows when it began until its clock is set. */
export function hasKnownStart({ game, events, segments }: GameRecord, period: number): boolean {
  const entry = game.periods[period - 1];
  if (entry?.origin !== 'tap') {
    return entry?.origin === 'manual';
  }
  const firstEvent = events.find(
    (event) =>
      event.period === period && !event.isCorrection && event.occurredAt >= entry.startedAt,
  );
  if (firstEvent?.occurredAt !== entry.startedAt) {
    return true;
  }
  return (
    getEventDefinition(getScoringSystem(game), firstEvent.type).role !== 'score' ||
    segments.some(
      ({ startedAt, sequence }) => startedAt === entry.startedAt && sequence < firstEvent.sequence,
    )
  );
}
