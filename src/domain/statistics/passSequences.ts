import { isTimedEvent, type StatEvent } from '../game/events';
import type { PossessionSegment } from '../game/game';
import type { Side } from '../game/sides';

interface PassSequence {
  side: Side;
  period: number;
  passCount: number;
}

/**
 * Returns the runs of consecutive completed passes by one team. Any other event, a new segment or
 * a new period ends a run. A segment that starts at an event's timestamp precedes that event.
 */
export function listPassSequences(
  events: StatEvent[],
  segments: PossessionSegment[],
): PassSequence[] {
  const sequences: PassSequence[] = [];
  let isSequenceOpen = false;
  let segmentIndex = 0;

  for (const { side, type, period, occurredAt } of events.filter(isTimedEvent)) {
    while ((segments[segmentIndex]?.startedAt ?? Infinity) <= occurredAt) {
      segmentIndex += 1;
      isSequenceOpen = false;
    }
    const sequence = sequences.at(-1);
    if (type !== 'passComplete') {
      isSequenceOpen = false;
    } else if (isSequenceOpen && sequence?.side === side && sequence.period === period) {
      sequence.passCount += 1;
    } else {
      sequences.push({ side, period, passCount: 1 });
      isSequenceOpen = true;
    }
  }
  return sequences;
}
