import { mapSides, SIDES, type BySide, type Side } from './sides';

export const STAT_EVENT_TYPES = [
  'goal',
  'shotOnNet',
  'shotMiss',
  'passComplete',
  'passAttempt',
] as const;
export type StatEventType = (typeof STAT_EVENT_TYPES)[number];

export const EVENT_LABELS: Record<StatEventType, string> = {
  goal: 'Goal',
  shotOnNet: 'Shot on net',
  shotMiss: 'Shot (miss)',
  passComplete: 'Pass complete',
  passAttempt: 'Pass attempt',
};

/** What happened, and for which team. */
export interface EventInput {
  side: Side;
  type: StatEventType;
}

export interface StatEvent extends EventInput {
  sequence: number;
  period: number;
  occurredAt: number;
  isVoided: boolean;
  /** True when a stepper added the event, so `occurredAt` is not the time of the play. */
  isCorrection: boolean;
}

/** The number of non-voided events of each type. */
export type EventCounts = Record<StatEventType, number>;

export function isPass(type: StatEventType): boolean {
  return type === 'passComplete' || type === 'passAttempt';
}

/** Returns true for an event that counts and whose `occurredAt` is the time of the play. */
export function isTimedEvent(event: StatEvent): boolean {
  return !event.isVoided && !event.isCorrection;
}

export function createEventCounts(): BySide<EventCounts> {
  return mapSides(() => ({ goal: 0, shotOnNet: 0, shotMiss: 0, passComplete: 0, passAttempt: 0 }));
}

export function countEvents(events: StatEvent[]): BySide<EventCounts> {
  const counts = createEventCounts();
  for (const event of events) {
    if (!event.isVoided) {
      counts[event.side][event.type] += 1;
    }
  }
  return counts;
}

export function adjustEventCount(
  counts: BySide<EventCounts>,
  { side, type }: EventInput,
  delta: 1 | -1,
): BySide<EventCounts> {
  return { ...counts, [side]: { ...counts[side], [type]: counts[side][type] + delta } };
}

export function hasAnyEvent(counts: BySide<EventCounts>): boolean {
  return SIDES.some((side) => STAT_EVENT_TYPES.some((type) => counts[side][type] > 0));
}

export function getScore(counts: BySide<EventCounts>): BySide<number> {
  return mapSides((side) => counts[side].goal);
}
