import { isTimedEvent, type StatEvent } from '../game/events';
import type { PossessionSegment } from '../game/game';
import type { Side } from '../game/sides';

export interface PassSequence {
  side: Side;
  period: number;
  passCount: number;
}

/**
 * Returns the first timestamp after each start and each stop of the clock, in ascending order.
 * An event at a segment's first or last millisecond is inside that segment.
 */
function listClockBoundaries(segments: PossessionSegment[]): number[] {
  const boundaries: number[] = [];
  for (const { startedAt, endedAt } of segments.filter((segment) => !segment.isVoided)) {
    // A segment that starts as the previous one ends makes one boundary.
    if (boundaries.at(-1) === startedAt + 1) {
      boundaries.pop();
    }
    boundaries.push(startedAt, (endedAt ?? Infinity) + 1);
  }
  return boundaries;
}

/**
 * Returns the runs of consecutive completed passes by one team. Any other event, a start or a stop
 * of the clock, or a new period ends a run.
 */
export function listPassSequences(
  events: StatEvent[],
  segments: PossessionSegment[],
): PassSequence[] {
  const boundaries = listClockBoundaries(segments);
  const sequences: PassSequence[] = [];
  let openSequence: PassSequence | null = null;
  let boundaryIndex = 0;

  for (const { side, type, period, occurredAt } of events.filter(isTimedEvent)) {
    while ((boundaries[boundaryIndex] ?? Infinity) <= occurredAt) {
      boundaryIndex += 1;
      openSequence = null;
    }
    if (type !== 'passComplete') {
      openSequence = null;
    } else if (openSequence && openSequence.side === side && openSequence.period === period) {
      openSequence.passCount += 1;
    } else {
      openSequence = { side, period, passCount: 1 };
      sequences.push(openSequence);
    }
  }
  return sequences;
}
