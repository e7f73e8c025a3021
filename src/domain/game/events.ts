import type { Side } from './sides';

/** A type that the game's scoring system defines, or a counter's. See `getEventDefinition`. */
export type EventType = string;

/** What happened, and for which side. */
export interface EventInput {
  side: Side;
  type: EventType;
}

export interface StatEvent extends EventInput {
  sequence: number;
  period: number;
  occurredAt: number;
  isVoided: boolean;
  /** True when it was added later or moved to `period`, so `occurredAt` is not when it happened. */
  isCorrection: boolean;
  playerId: string | null;
  assistPlayerId: string | null;
}

/** Every system that has passes uses these two types. */
export function isPass(type: EventType): boolean {
  return type === 'passComplete' || type === 'passAttempt';
}

/** Returns true for an event that counts and whose `occurredAt` is when it happened. */
export function isTimedEvent(event: StatEvent): boolean {
  return !event.isVoided && !event.isCorrection;
}

/** Returns the last non-voided event of `events`, which are in sequence order. */
export function findLatestEvent(events: StatEvent[]): StatEvent | null {
  return events.filter((event) => !event.isVoided).at(-1) ?? null;
}
