import { getEventCounts } from '../game/eventCounts';
import type { EventInput, EventType, StatEvent } from '../game/events';
import type { Game, GameFacts } from '../game/game';
import type { GameChange } from '../game/gameChange';
import { addEvent, updateEvent } from '../game/recording';
import { SIDES } from '../game/sides';
import { getLastShownPeriod } from '../periods/periods';
import { getKeptPlayers } from '../players/attribution';
import { getScoringSystem } from '../sports/scoringSystems';

export type EventCorrection = Partial<Pick<StatEvent, 'side' | 'type' | 'period'>>;

/** Returns the last period in which an event can be put: any of regulation, or an overtime played. */
export function getLastEditablePeriod(game: GameFacts): number {
  return Math.max(game.regulationPeriodCount, getLastShownPeriod(game));
}

export function listEditablePeriods(game: GameFacts): number[] {
  return Array.from({ length: getLastEditablePeriod(game) }, (_, index) => index + 1);
}

/** Leaves out a counter that was hidden without tracking anything. See `updateCounterSides`. */
export function listEditableCounterTypes(game: GameFacts): EventType[] {
  const counts = getEventCounts(game);
  return game.counters
    .filter(({ type, sides }) => sides.length > 0 || SIDES.some((side) => type in counts[side]))
    .map(({ type }) => type);
}

/** Returns the period of a stepper's new event. A null `period` stands for the full game. */
export function getCorrectionPeriod(game: GameFacts, period: number | null): number {
  const lastPeriod = getLastShownPeriod(game);
  return (
    period ?? (game.state === 'finished' ? lastPeriod : Math.min(lastPeriod, game.currentPeriod))
  );
}

/** Adds an event from a stepper. */
export function addCorrection(
  game: Game,
  { side, type }: EventInput,
  period: number | null,
  timestamp: number,
): GameChange {
  return addEvent(game, {
    side,
    type,
    period: getCorrectionPeriod(game, period),
    occurredAt: timestamp,
    isCorrection: true,
  });
}

/** An event that moves to another period becomes a correction, because its time is not in that one. */
export function applyCorrection(
  game: GameFacts,
  event: StatEvent,
  { side = event.side, type = event.type, period = event.period }: EventCorrection,
): StatEvent {
  const players = getKeptPlayers(getScoringSystem(game), event, { side, type });
  const isCorrection = event.isCorrection || period !== event.period;
  return { ...event, ...players, side, type, period, isCorrection };
}

export function hasCorrectedField(event: StatEvent, nextEvent: StatEvent): boolean {
  return (
    nextEvent.side !== event.side ||
    nextEvent.type !== event.type ||
    nextEvent.period !== event.period
  );
}

export function correctEvent(
  game: Game,
  event: StatEvent,
  correction: EventCorrection,
): GameChange {
  const nextEvent = applyCorrection(game, event, correction);
  return hasCorrectedField(event, nextEvent) ? updateEvent(game, event, nextEvent) : { game };
}
