import type { EventType, StatEvent } from './events';
import { mapSides, SIDES, type BySide } from './sides';

/** The number of non-voided events of each type. A type that has none is absent. */
export type EventCounts = Record<EventType, number>;

/** The counts of each period, from period 1 to the last one that has a non-voided event. */
export type PeriodCounts = BySide<EventCounts>[];

function createSideCounts(): BySide<EventCounts> {
  return { 1: {}, 2: {} };
}

/** Adds `count` events to `periodCounts` in place. */
export function addToPeriodCounts(
  periodCounts: PeriodCounts,
  { period, side, type }: Pick<StatEvent, 'period' | 'side' | 'type'>,
  count: number,
): void {
  while (periodCounts.length < period - 1) {
    periodCounts.push(createSideCounts());
  }
  const counts = (periodCounts[period - 1] ??= createSideCounts())[side];
  const total = (counts[type] ?? 0) + count;
  if (total === 0) {
    delete counts[type];
  } else {
    counts[type] = total;
  }
}

export function countEvents(events: StatEvent[]): PeriodCounts {
  const periodCounts: PeriodCounts = [];
  for (const event of events) {
    if (!event.isVoided) {
      addToPeriodCounts(periodCounts, event, 1);
    }
  }
  return periodCounts;
}

function hasAnyEvent(counts: BySide<EventCounts>): boolean {
  return SIDES.some((side) => Object.keys(counts[side]).length > 0);
}

/** Returns a copy of `periodCounts` with `event` added or subtracted. A voided event is 0. */
export function adjustPeriodCounts(
  periodCounts: PeriodCounts,
  event: StatEvent,
  delta: 1 | -1,
): PeriodCounts {
  if (event.isVoided) {
    return periodCounts;
  }
  const nextCounts = periodCounts.map((counts) => mapSides((side) => ({ ...counts[side] })));
  addToPeriodCounts(nextCounts, event, delta);
  return nextCounts.slice(0, nextCounts.map(hasAnyEvent).lastIndexOf(true) + 1);
}

export function sumEventCounts(addends: EventCounts[]): EventCounts {
  const sum: EventCounts = {};
  for (const counts of addends) {
    for (const type of Object.keys(counts)) {
      sum[type] = (sum[type] ?? 0) + (counts[type] ?? 0);
    }
  }
  return sum;
}

/** Returns the counts of one period, or of the full game when `period` is null. */
export function getEventCounts(
  { periodCounts }: { periodCounts: PeriodCounts },
  period: number | null = null,
): BySide<EventCounts> {
  if (period !== null) {
    return periodCounts[period - 1] ?? createSideCounts();
  }
  return mapSides((side) => sumEventCounts(periodCounts.map((counts) => counts[side])));
}

export function countTypes(counts: EventCounts, types: EventType[]): number {
  return types.reduce((sum, type) => sum + (counts[type] ?? 0), 0);
}
