import { getEventDefinition } from '../sports/eventDefinitions';
import { getScoringSystem } from '../sports/scoringSystems';
import { getDistinctName } from '../teams/names';
import type { StatEvent } from './events';
import type { ClosedSegment, Game } from './game';
import { chainChange, type GameChange } from './gameChange';
import { getPeriodName, getPeriodStart } from './periods';
import { subtractSegmentTime } from './possession';
import { voidEvent } from './recording';

/** The stored rows that decide what Undo does. */
export interface UndoTarget {
  /** The latest non-voided event. */
  event: StatEvent;
  isOnlyEventInPeriod: boolean;
  latestClosedSegment: ClosedSegment | null;
}

/** Removes the open segment if the undone event opened it, and restores the clock before it. */
function revertAutomaticPossession(game: Game, target: UndoTarget): GameChange {
  const removedSegment = game.openSegment;
  if (removedSegment?.openedBy?.eventSequence !== target.event.sequence) {
    return { game };
  }
  const { previousState } = removedSegment.openedBy;
  const previousSegment =
    target.latestClosedSegment?.period === game.currentPeriod ? target.latestClosedSegment : null;
  const possessionSide = previousSegment?.side ?? null;

  // A previous segment that was shortened or removed in the timeline is not reopened.
  if (previousState === 'running' && previousSegment?.endedAt === removedSegment.startedAt) {
    const openSegment = { ...previousSegment, endedAt: null };
    const possessionMs = subtractSegmentTime(game.possessionMs, previousSegment);
    return {
      game: { ...game, possessionSide, openSegment, possessionMs },
      deletedSegments: [removedSegment],
      segments: [openSegment],
    };
  }
  const state = previousState === 'setup' ? 'setup' : 'paused';
  return {
    game: { ...game, state, possessionSide, openSegment: null },
    deletedSegments: [removedSegment],
  };
}

/** Stops the period clock if the undone event started it and the period is now empty. */
function revertPeriodStart(game: Game, target: UndoTarget): GameChange {
  const { event, isOnlyEventInPeriod, latestClosedSegment } = target;
  const hasStartedPeriod =
    event.period === game.currentPeriod && event.occurredAt === getPeriodStart(game, event.period);
  const hasSegment = game.openSegment !== null || latestClosedSegment?.period === event.period;
  if (!hasStartedPeriod || !isOnlyEventInPeriod || hasSegment) {
    return { game };
  }
  const periods = game.periods.slice(0, -1);
  return { game: { ...game, periods, possessionSide: null } };
}

export function undoEvent(game: Game, target: UndoTarget, timestamp: number): GameChange {
  if (game.state === 'finished') {
    return { game };
  }
  const voidChange = voidEvent({ ...game, lastTapAt: timestamp }, target.event);
  const possessionChange = chainChange(voidChange, (nextGame) =>
    revertAutomaticPossession(nextGame, target),
  );
  return chainChange(possessionChange, (nextGame) => revertPeriodStart(nextGame, target));
}

export function formatUndoMessage(game: Game, event: StatEvent): string {
  const message = `Undid ${getDistinctName(game.teams, event.side)} ${getEventDefinition(getScoringSystem(game), event.type).label}`;
  return event.period < game.currentPeriod
    ? `${message} (${getPeriodName(game, event.period)})`
    : message;
}
