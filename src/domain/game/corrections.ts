import type { EventInput, StatEvent } from './events';
import type { ClosedSegment, Game } from './game';
import type { GameChange } from './gameChange';
import { getLastShownPeriod } from './periods';
import { addSegmentTime, getDurationMs, subtractSegmentTime } from './possession';
import { addEvent, updateEvent } from './recording';
import type { Side } from './sides';

export interface SegmentCorrection {
  side: Side;
  durationMs: number;
}

/** Adds an event from a stepper. A null `period` stands for the full game. */
export function addCorrection(
  game: Game,
  { side, type }: EventInput,
  period: number | null,
  timestamp: number,
): GameChange {
  return addEvent(game, {
    side,
    type,
    period: period ?? getLastShownPeriod(game),
    occurredAt: timestamp,
    isCorrection: true,
  });
}

export function correctEvent(game: Game, event: StatEvent, { side, type }: EventInput): GameChange {
  return updateEvent(game, event, { side, type });
}

export function removeSegment(game: Game, segment: ClosedSegment): GameChange {
  const possessionMs = subtractSegmentTime(game.possessionMs, segment);
  return { game: { ...game, possessionMs }, deletedSegments: [segment] };
}

/** Reassigns a segment or shortens it from its end. Shortening it to 0 ms removes it. */
export function correctSegment(
  game: Game,
  segment: ClosedSegment,
  { side, durationMs }: SegmentCorrection,
  isLatestClosedSegment: boolean,
): GameChange {
  if (durationMs === 0 && getDurationMs(segment) > 0) {
    return removeSegment(game, segment);
  }
  const endedAt = Math.min(segment.endedAt, segment.startedAt + durationMs);
  const correctedSegment = { ...segment, side, endedAt };
  const possessionMs = addSegmentTime(
    subtractSegmentTime(game.possessionMs, segment),
    correctedSegment,
  );
  const isLastBeforePause =
    isLatestClosedSegment && game.openSegment === null && segment.period === game.currentPeriod;
  const possessionSide = isLastBeforePause ? side : game.possessionSide;
  return { game: { ...game, possessionMs, possessionSide }, segments: [correctedSegment] };
}
