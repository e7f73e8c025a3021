import { formatDuration } from '../formatting/format';
import { getEventDefinition } from '../sports/eventDefinitions';
import { getScoringSystem } from '../sports/scoringSystems';
import { isPass, type StatEvent } from './events';
import type { GameRecord, PossessionSegment } from './game';
import { getPeriodElapsedMs, listShownPeriods } from './periods';
import type { BySide } from './sides';

export type TimelineFilter = 'shots' | 'passes' | 'possession';

export interface EventEntry extends StatEvent {
  kind: 'event';
  /** The time since the period started, or null for a correction. */
  elapsedMs: number | null;
  /** The score after this event. */
  score: BySide<number>;
}

export interface SegmentEntry extends PossessionSegment {
  kind: 'segment';
  elapsedMs: number;
}

export type TimelineEntry = EventEntry | SegmentEntry;

interface TimelineSection {
  period: number;
  entries: TimelineEntry[];
}

/** Returns the non-voided events, oldest first. A correction is listed within its own period. */
export function listEventEntries({ game, events }: GameRecord): EventEntry[] {
  const orderedEvents = events
    .filter((event) => !event.isVoided)
    .sort((first, second) => first.period - second.period || first.sequence - second.sequence);

  const system = getScoringSystem(game);
  let score: BySide<number> = { 1: 0, 2: 0 };
  return orderedEvents.map((event) => {
    const { points } = getEventDefinition(system, event.type);
    if (points > 0) {
      score = { ...score, [event.side]: score[event.side] + points };
    }
    const elapsedMs = event.isCorrection
      ? null
      : getPeriodElapsedMs(game, event.period, event.occurredAt);
    return { ...event, kind: 'event', elapsedMs, score };
  });
}

function listEntries(record: GameRecord, filter: TimelineFilter): TimelineEntry[] {
  switch (filter) {
    case 'shots':
      return listEventEntries(record).filter((entry) => !isPass(entry.type));
    case 'passes':
      return listEventEntries(record).filter((entry) => isPass(entry.type));
    case 'possession':
      return record.segments
        .filter((segment) => !segment.isVoided)
        .map((segment) => ({
          ...segment,
          kind: 'segment',
          elapsedMs: getPeriodElapsedMs(record.game, segment.period, segment.startedAt),
        }));
  }
}

/** Returns the periods that have entries, with periods and entries newest first. */
export function buildTimeline(record: GameRecord, filter: TimelineFilter): TimelineSection[] {
  const entries = listEntries(record, filter).reverse();
  return listShownPeriods(record.game)
    .reverse()
    .map((period) => ({ period, entries: entries.filter((entry) => entry.period === period) }))
    .filter((section) => section.entries.length > 0);
}

export function formatEntryTime({ elapsedMs }: TimelineEntry): string {
  return elapsedMs === null ? 'Added later' : formatDuration(elapsedMs);
}
