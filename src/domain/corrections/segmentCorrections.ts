import { millisecondsInSecond } from 'date-fns/constants';
import { keepIdleSpells } from '../checks/idleAnswers';
import { listSegmentSpells } from '../checks/idleSpells';
import type { ClosedSegment, Game, GameRecord, PossessionSegment } from '../game/game';
import type { GameChange } from '../game/gameChange';
import {
  addSegmentTime,
  getDurationMs,
  isClosedSegment,
  MAX_SEGMENT_MS,
  subtractSegmentTime,
} from '../game/possession';
import type { Side } from '../game/sides';

export const MIN_SEGMENT_MS = millisecondsInSecond;

export interface SegmentCorrection {
  side: Side;
  durationMs: number;
}

function isCountedClosedSegment(segment: PossessionSegment): segment is ClosedSegment {
  return !segment.isVoided && isClosedSegment(segment);
}

export function findClosedSegment(
  { segments }: GameRecord,
  sequence: number,
): ClosedSegment | null {
  const segment = segments.find((candidate) => candidate.sequence === sequence);
  return segment && isClosedSegment(segment) ? segment : null;
}

/**
 * Stores `nextSegment` in place of `segment`, which is null for a new one, and keeps
 * `possessionMs`, `openSegment` and `state` in step.
 */
export function replaceSegment(
  game: Game,
  segment: PossessionSegment | null,
  nextSegment: PossessionSegment,
): GameChange {
  let { possessionMs, openSegment, state } = game;
  if (segment?.endedAt === null) {
    openSegment = null;
  } else if (segment && isCountedClosedSegment(segment)) {
    possessionMs = subtractSegmentTime(possessionMs, segment);
  }
  if (nextSegment.endedAt === null) {
    openSegment = nextSegment;
  } else if (isCountedClosedSegment(nextSegment)) {
    possessionMs = addSegmentTime(possessionMs, nextSegment);
  }
  if (state !== 'finished') {
    state = openSegment ? 'running' : 'paused';
  }
  return { game: { ...game, possessionMs, openSegment, state }, segments: [nextSegment] };
}

/** Returns the side that has the ball when `latestSegment` is the last non-voided one. */
export function getPossessionSide(
  game: Game,
  latestSegment: PossessionSegment | undefined,
): Side | null {
  return latestSegment?.period === game.currentPeriod ? latestSegment.side : null;
}

interface Neighbors {
  previous: PossessionSegment | undefined;
  next: PossessionSegment | undefined;
}

/** Returns the non-voided segments that start before and after `segment`. */
export function findNeighbors({ segments }: GameRecord, segment: PossessionSegment): Neighbors {
  const ordered = segments.filter(
    ({ isVoided, sequence }) => !isVoided || sequence === segment.sequence,
  );
  const index = ordered.findIndex(({ sequence }) => sequence === segment.sequence);
  return { previous: ordered[index - 1], next: ordered[index + 1] };
}

/** Returns the time from the start of `segment` to the next one or the end of its period. */
export function getMaxDurationMs(
  record: GameRecord,
  segment: ClosedSegment,
  timestamp: number,
): number {
  const latestEnd = Math.min(
    findNeighbors(record, segment).next?.startedAt ?? timestamp,
    record.game.periods[segment.period - 1]?.endedAt ?? timestamp,
    segment.startedAt + MAX_SEGMENT_MS,
  );
  return Math.max(latestEnd, segment.endedAt) - segment.startedAt;
}

/** Reassigns a segment or moves its end. A changed `durationMs` is clamped to its valid range. */
export function correctSegment(
  record: GameRecord,
  segment: ClosedSegment,
  { side, durationMs }: SegmentCorrection,
  timestamp: number,
): GameChange {
  let { game } = record;
  const openedBy = side === segment.side ? segment.openedBy : null;
  let nextSegment = { ...segment, side, openedBy };
  if (durationMs !== getDurationMs(segment)) {
    const maxDurationMs = getMaxDurationMs(record, segment, timestamp);
    const validDurationMs = Math.min(Math.max(durationMs, MIN_SEGMENT_MS), maxDurationMs);
    nextSegment = { ...nextSegment, endedAt: segment.startedAt + validDurationMs };
    // The user has stated how long it lasted, so no game check asks about it.
    game = keepIdleSpells(game, listSegmentSpells(record, nextSegment, timestamp), timestamp).game;
  }
  if (!findNeighbors(record, segment).next) {
    game = { ...game, possessionSide: getPossessionSide(game, nextSegment) };
  }
  return replaceSegment(game, segment, nextSegment);
}

/** Voids a segment. It loses `openedBy`, so that putting back its event does not restore it. */
export function voidSegment(record: GameRecord, segment: ClosedSegment): GameChange {
  const { game } = record;
  const { previous, next } = findNeighbors(record, segment);
  const possessionSide = next ? game.possessionSide : getPossessionSide(game, previous);
  return replaceSegment({ ...game, possessionSide }, segment, {
    ...segment,
    isVoided: true,
    openedBy: null,
  });
}
