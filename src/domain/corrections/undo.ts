import type { StatEvent } from '../game/events';
import type { Game, PossessionSegment } from '../game/game';
import { chainChange, type GameChange } from '../game/gameChange';
import { closeSegment, MAX_SEGMENT_MS } from '../game/possession';
import { voidEvent } from '../game/recording';
import { getPossessionSide, replaceSegment } from './segmentCorrections';

/** Returns false when the running clock shows that Undo has no change of possession to revert. */
export function canRevertPossession({ openSegment, latestEvent }: Game): boolean {
  return latestEvent !== null && (openSegment === null || isOpenedBy(openSegment, latestEvent));
}

export function isOpenedBy(segment: PossessionSegment, event: StatEvent): boolean {
  return segment.openedBy?.eventSequence === event.sequence;
}

/**
 * Voids `segment` and returns its time to the segment that it interrupted, if any. It keeps
 * `openedBy`, so that it is put back with its event.
 */
function revertSegment(
  game: Game,
  segment: PossessionSegment,
  previousSegment: PossessionSegment | undefined,
  timestamp: number,
): GameChange {
  const previousState = segment.openedBy?.previousState;
  const voidChange = replaceSegment(game, segment, {
    ...closeSegment(segment, timestamp),
    isVoided: true,
  });
  // A previous segment that was shortened or removed in the timeline is not extended.
  const wasInterrupted =
    previousState === 'running' &&
    previousSegment?.period === segment.period &&
    previousSegment.endedAt === segment.startedAt;

  return chainChange(voidChange, (nextGame) => {
    const possessionSide = getPossessionSide(game, previousSegment);
    if (wasInterrupted) {
      const capTimestamp = previousSegment.startedAt + MAX_SEGMENT_MS;
      const endedAt = segment.endedAt === null ? null : Math.min(segment.endedAt, capTimestamp);
      return replaceSegment({ ...nextGame, possessionSide }, previousSegment, {
        ...previousSegment,
        endedAt,
      });
    }
    const isUnstarted = previousState === 'setup' && !previousSegment && game.currentPeriod === 1;
    return { game: { ...nextGame, possessionSide, state: isUnstarted ? 'setup' : 'paused' } };
  });
}

/**
 * Voids the latest event, and reverts its automatic change of possession while that segment is the
 * latest. `latestSegments` are the last two non-voided ones, oldest first.
 */
export function undoEvent(
  game: Game,
  latestSegments: PossessionSegment[],
  timestamp: number,
): GameChange {
  const event = game.latestEvent;
  if (!event || game.state === 'finished') {
    return { game };
  }
  const change = voidEvent({ ...game, lastTapAt: timestamp }, event);
  const segment = latestSegments.at(-1);
  if (!segment || !isOpenedBy(segment, event)) {
    return change;
  }
  return chainChange(change, (nextGame) =>
    revertSegment(nextGame, segment, latestSegments.at(-2), timestamp),
  );
}
