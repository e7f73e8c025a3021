import {
  formatGameScore,
  formatPeriodScore,
  formatScoreParts,
  getGameScoreParts,
} from '../formatting/formatScore';
import { isPass, type EventType, type StatEvent } from '../game/events';
import type { Game, GameRecord, PossessionSegment } from '../game/game';
import { getProgressLabel } from '../game/gameStatus';
import {
  getLastShownPeriod,
  getPeriodName,
  isHalfTimeAfter,
  listShownPeriods,
} from '../periods/periods';
import { listTypesWithRole } from '../sports/eventDefinitions';
import { getScoringSystem, isPlayedInSets } from '../sports/scoringSystems';
import { forEachCountedEvent, type RunningScore } from './timeline';
import { listTimelineFilters, type TimelineFilter } from './timelineFilters';

interface EventItem {
  kind: 'event';
  event: StatEvent;
  /** The score after the event. Null for a voided one. */
  score: RunningScore | null;
}

interface SegmentItem {
  kind: 'segment';
  segment: PossessionSegment;
}

/** Heads the rows of one period, or states the result of a game of sets. */
export interface DividerItem {
  kind: 'divider';
  /** Null for the result of a game of sets. */
  period: number | null;
  title: string;
  score: string;
}

type RowItem = EventItem | SegmentItem;
export type TimelineItem = RowItem | DividerItem;

function getRow(item: RowItem): StatEvent | PossessionSegment {
  return item.kind === 'event' ? item.event : item.segment;
}

function getTimestamp(item: RowItem): number {
  return item.kind === 'event' ? item.event.occurredAt : item.segment.startedAt;
}

/** In a restored game, an event and a segment can have the same sequence. */
export function getTimelineItemKey(item: TimelineItem): string {
  return `${item.kind}.${item.kind === 'divider' ? item.period : getRow(item).sequence}`;
}

function createSegmentItem(segment: PossessionSegment): SegmentItem {
  return { kind: 'segment', segment };
}

function listEventItems(record: GameRecord, isListed: (type: EventType) => boolean): RowItem[] {
  const items: RowItem[] = [];
  forEachCountedEvent(record, (event, score) => {
    if (isListed(event.type)) {
      items.push({ kind: 'event', event, score });
    }
  });
  return items;
}

/** A segment that Undo voided is left out, because it is put back with its event. */
function listRemovedItems({ events, segments }: GameRecord): RowItem[] {
  const items: RowItem[] = [
    ...events
      .filter((event) => event.isVoided)
      .map((event): EventItem => ({ kind: 'event', event, score: null })),
    ...segments.filter(({ isVoided, openedBy }) => isVoided && !openedBy).map(createSegmentItem),
  ];
  return items.sort(
    (first, second) =>
      getTimestamp(first) - getTimestamp(second) ||
      getRow(first).sequence - getRow(second).sequence,
  );
}

/** Returns the rows of `filter`, oldest first within each period. */
function listRowItems(record: GameRecord, filter: TimelineFilter): RowItem[] {
  switch (filter) {
    case 'main':
      return listEventItems(record, (type) => !isPass(type));
    case 'shots': {
      const types = listTypesWithRole(getScoringSystem(record.game), 'score', 'savedShot', 'miss');
      return listEventItems(record, (type) => types.includes(type));
    }
    case 'passes':
      return listEventItems(record, isPass);
    case 'possession':
      return record.segments.filter((segment) => !segment.isVoided).map(createSegmentItem);
    case 'removed':
      return listRemovedItems(record);
  }
}

function getBreakTitle(game: Game, period: number): string {
  if (period >= game.currentPeriod && game.state !== 'finished') {
    return getPeriodName(game, period);
  }
  if (isHalfTimeAfter(game, period)) {
    return 'Half-time';
  }
  return period === game.regulationPeriodCount
    ? 'Full time'
    : `End of ${getPeriodName(game, period).toLowerCase()}`;
}

function createResultDivider(game: Game, period: number | null): DividerItem {
  return { kind: 'divider', period, title: getProgressLabel(game), score: formatGameScore(game) };
}

function createPeriodDivider(game: Game, period: number): DividerItem {
  const lastPeriod = getLastShownPeriod(game);
  if (isPlayedInSets(game)) {
    const title = getPeriodName(game, period);
    return { kind: 'divider', period, title, score: formatPeriodScore(game, period) };
  }
  if (game.state === 'finished' && period === lastPeriod) {
    return createResultDivider(game, period);
  }
  const parts = getGameScoreParts({ ...game, periodCounts: game.periodCounts.slice(0, period) });
  const title = period > lastPeriod ? getPeriodName(game, period) : getBreakTitle(game, period);
  return { kind: 'divider', period, title, score: formatScoreParts(parts[1], parts[2]) };
}

/** Returns the rows of `filter` under their periods' dividers, newest first. */
export function buildTimeline(record: GameRecord, filter: TimelineFilter): TimelineItem[] {
  const { game } = record;
  // Only a game's main list has dividers for its empty periods, as the way to their clocks.
  const hasEveryDivider = filter === listTimelineFilters(game)[0].value && game.currentPeriod > 1;
  const rowsByPeriod: RowItem[][] = hasEveryDivider ? listShownPeriods(game).map(() => []) : [];
  for (const item of listRowItems(record, filter)) {
    (rowsByPeriod[getRow(item).period - 1] ??= []).push(item);
  }
  // flatMap skips the holes of a sparse array.
  const items = rowsByPeriod.flatMap<TimelineItem>((rows, index) => [
    ...rows,
    createPeriodDivider(game, index + 1),
  ]);
  if (items.length > 0 && isPlayedInSets(game) && game.state === 'finished') {
    items.push(createResultDivider(game, null));
  }
  return items.reverse();
}
