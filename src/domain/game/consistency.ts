import { isTimedEvent } from './events';
import type { Game, GameRecord } from './game';
import { getPeriodStart } from './periods';
import { MAX_SEGMENT_MS } from './possession';

export type Inconsistency =
  | 'sharedColor'
  | 'stateMismatch'
  | 'periodOrder'
  | 'eventOrder'
  | 'eventOutsidePeriod'
  | 'segmentDuration'
  | 'segmentOverlap'
  | 'segmentOutsidePeriod';

function isNonDecreasing(values: number[]): boolean {
  return values.every((value, index) => value >= (values[index - 1] ?? value));
}

function isWithinPeriod(game: Game, period: number, timestamp: number): boolean {
  const start = getPeriodStart(game, period);
  const end = getPeriodStart(game, period + 1) ?? game.updatedAt;
  return start !== null && timestamp >= start && timestamp <= end;
}

function findGameInconsistency({ game, segments }: GameRecord): Inconsistency | null {
  if (game.teams[1].color === game.teams[2].color) {
    return 'sharedColor';
  }
  const hasUsedClock = segments.length > 0 || game.possessionSide !== null;
  if (
    (game.state === 'finished') !== (game.finishedAt !== null) ||
    (game.finishedAt ?? 0) > game.updatedAt ||
    (game.state === 'setup' && hasUsedClock)
  ) {
    return 'stateMismatch';
  }
  const startedCount = game.periods.length;
  const isCurrentPeriodValid =
    game.currentPeriod === startedCount || game.currentPeriod === startedCount + 1;
  if (
    !isCurrentPeriodValid ||
    !isNonDecreasing([
      game.createdAt,
      ...game.periods.map(({ startedAt }) => startedAt),
      game.updatedAt,
    ])
  ) {
    return 'periodOrder';
  }
  return null;
}

function findEventInconsistency({ game, events }: GameRecord): Inconsistency | null {
  if (!isNonDecreasing([...events.map((event) => event.occurredAt), game.updatedAt])) {
    return 'eventOrder';
  }
  const isEachInPeriod = events.every((event) =>
    isTimedEvent(event)
      ? isWithinPeriod(game, event.period, event.occurredAt)
      : event.isVoided || event.period <= Math.max(game.regulationPeriodCount, game.periods.length),
  );
  return isEachInPeriod ? null : 'eventOutsidePeriod';
}

function findSegmentInconsistency({ game, segments }: GameRecord): Inconsistency | null {
  let previousEnd = 0;
  for (const { period, startedAt, endedAt } of segments) {
    const end = endedAt ?? startedAt;
    if (end < startedAt || end - startedAt > MAX_SEGMENT_MS) {
      return 'segmentDuration';
    }
    if (startedAt < previousEnd) {
      return 'segmentOverlap';
    }
    if (!isWithinPeriod(game, period, startedAt) || !isWithinPeriod(game, period, end)) {
      return 'segmentOutsidePeriod';
    }
    previousEnd = end;
  }
  return null;
}

/** Returns the first violated rule that spans several fields or rows, or null if all hold. */
export function findInconsistency(record: GameRecord): Inconsistency | null {
  return (
    findGameInconsistency(record) ??
    findEventInconsistency(record) ??
    findSegmentInconsistency(record)
  );
}
