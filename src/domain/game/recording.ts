import { adjustEventCount, isPass, type EventInput, type StatEvent } from './events';
import type { Game } from './game';
import { chainChange, type GameChange } from './gameChange';
import { registerLiveTap } from './periods';
import { givePossession } from './possession';

export function addEvent(game: Game, fields: Omit<StatEvent, 'sequence' | 'isVoided'>): GameChange {
  const event: StatEvent = { ...fields, sequence: game.lastSequence + 1, isVoided: false };
  const eventCounts = adjustEventCount(game.eventCounts, event, 1);
  return { game: { ...game, eventCounts, lastSequence: event.sequence }, event };
}

export function voidEvent(game: Game, event: StatEvent): GameChange {
  const eventCounts = adjustEventCount(game.eventCounts, event, -1);
  return { game: { ...game, eventCounts }, event: { ...event, isVoided: true } };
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
