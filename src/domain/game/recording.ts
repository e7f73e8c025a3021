import { registerLiveTap } from '../periods/periods';
import { adjustPeriodCounts } from './eventCounts';
import { isPass, type EventInput, type StatEvent } from './events';
import type { Game } from './game';
import { chainChange, type GameChange } from './gameChange';
import { givePossession } from './possession';

export function addEvent(
  game: Game,
  fields: Pick<StatEvent, 'side' | 'type' | 'period' | 'occurredAt' | 'isCorrection'>,
): GameChange {
  const sequence = game.lastSequence + 1;
  const event = { ...fields, sequence, isVoided: false, playerId: null, assistPlayerId: null };
  const periodCounts = adjustPeriodCounts(game.periodCounts, event, 1);
  return {
    game: { ...game, periodCounts, latestEvent: event, lastSequence: sequence },
    events: [event],
  };
}

/**
 * Changes a stored event and keeps the counts in step. If that voids `game.latestEvent`,
 * `writeTransition` reads the next one from the database.
 */
export function updateEvent(
  game: Game,
  event: StatEvent,
  changes: Partial<Omit<StatEvent, 'sequence'>>,
): GameChange {
  const nextEvent = { ...event, ...changes };
  const periodCounts = adjustPeriodCounts(
    adjustPeriodCounts(game.periodCounts, event, -1),
    nextEvent,
    1,
  );
  const isLatest = event.sequence >= (game.latestEvent?.sequence ?? 0);
  const latestEvent = isLatest ? nextEvent : game.latestEvent;
  return { game: { ...game, periodCounts, latestEvent }, events: [nextEvent] };
}

export function voidEvent(game: Game, event: StatEvent): GameChange {
  return updateEvent(game, event, { isVoided: true });
}

/** Logs a tap on a stat button. With automatic possession, a pass also takes possession. */
export function addLiveEvent(
  game: Game,
  { side, type }: EventInput,
  timestamp: number,
): GameChange {
  if (game.state === 'finished') {
    return { game };
  }
  const change = addEvent(registerLiveTap(game, timestamp), {
    side,
    type,
    period: game.currentPeriod,
    occurredAt: timestamp,
    isCorrection: false,
  });
  const takesPossession =
    game.buttonLayout === 'bothTeams' && game.isAutomaticPossession && isPass(type);
  if (!takesPossession) {
    return change;
  }
  const openedBy = { eventSequence: change.game.lastSequence, previousState: game.state };
  return chainChange(change, (nextGame) => givePossession(nextGame, side, timestamp, openedBy));
}
