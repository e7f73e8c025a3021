import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { isTimedEvent } from '../game/events';
import type { GameRecord } from '../game/game';
import { listCountedSegments } from '../game/possession';
import { mapSides, type BySide, type Side } from '../game/sides';
import { listTypesWithRole } from '../sports/eventDefinitions';
import { getScoringSystem } from '../sports/scoringSystems';
import { filterByPeriod } from './statistics';

const MAX_INTERVAL_COUNT = 48;
const MAX_GAP_MS = millisecondsInHour;

interface FlowInterval {
  /** Minutes since the start of the period. */
  startMinute: number;
  endMinute: number;
  /** Team 1's possession time minus team 2's, over the interval's length: from -1 to 1. */
  balance: number;
  /** The scoring events whose time is known. */
  scoreCounts: BySide<number>;
}

export interface PeriodFlow {
  period: number;
  intervals: FlowInterval[];
}

/** Milliseconds since the start of a period. `endMs` is exclusive. */
interface ElapsedRange {
  startMs: number;
  endMs: number;
}

interface PeriodActivity {
  possessions: (ElapsedRange & { side: Side })[];
  scores: { side: Side; elapsedMs: number }[];
  /** The stretches of play, separated by gaps longer than MAX_GAP_MS. */
  activeRanges: ElapsedRange[];
}

/** Extends the last of `ranges` if the new range starts in it or within MAX_GAP_MS of its end. */
function appendRange(ranges: ElapsedRange[], startMs: number, endMs: number): void {
  const lastRange = ranges.at(-1);
  if (lastRange && startMs >= lastRange.startMs && startMs - lastRange.endMs <= MAX_GAP_MS) {
    lastRange.endMs = Math.max(lastRange.endMs, endMs);
  } else {
    ranges.push({ startMs, endMs });
  }
}

function mergeRanges(ranges: ElapsedRange[]): ElapsedRange[] {
  const mergedRanges: ElapsedRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.startMs - second.startMs)) {
    appendRange(mergedRanges, range.startMs, range.endMs);
  }
  return mergedRanges;
}

function listPeriodActivities(
  { game, events, segments }: GameRecord,
  timestamp: number,
): PeriodActivity[] {
  const scoreTypes = listTypesWithRole(getScoringSystem(game), 'score');
  const countedSegments = listCountedSegments(segments, timestamp);
  return game.periods.map(({ startedAt: periodStart }, index) => {
    const possessions = filterByPeriod(countedSegments, index + 1).map((segment) => ({
      side: segment.side,
      startMs: segment.startedAt - periodStart,
      endMs: segment.endedAt - periodStart,
    }));
    const scores: PeriodActivity['scores'] = [];
    // An instant is a range of 1 ms, so that it falls in exactly one interval.
    const eventRanges = [{ startMs: 0, endMs: 1 }];
    for (const event of events) {
      if (event.period === index + 1 && isTimedEvent(event)) {
        const elapsedMs = event.occurredAt - periodStart;
        appendRange(eventRanges, elapsedMs, elapsedMs + 1);
        if (scoreTypes.includes(event.type)) {
          scores.push({ side: event.side, elapsedMs });
        }
      }
    }
    return { possessions, scores, activeRanges: mergeRanges([...eventRanges, ...possessions]) };
  });
}

/** Divides a period into intervals of `intervalMs` and returns the indexes of those with play. */
function listActiveIndexes({ activeRanges }: PeriodActivity, intervalMs: number): number[] {
  return [...new Set(activeRanges.flatMap((range) => listOverlappedIndexes(range, intervalMs)))];
}

function listOverlappedIndexes({ startMs, endMs }: ElapsedRange, intervalMs: number): number[] {
  const indexes = [];
  for (let index = Math.floor(startMs / intervalMs); index * intervalMs < endMs; index += 1) {
    indexes.push(index);
  }
  return indexes;
}

function chooseIntervalMinutes(activities: PeriodActivity[]): number {
  const countIntervals = (minutes: number): number =>
    activities.flatMap((activity) => listActiveIndexes(activity, minutes * millisecondsInMinute))
      .length;

  let minutes = 1;
  while (countIntervals(minutes) > MAX_INTERVAL_COUNT) {
    // Steps of 1 minute up to 10, then of 10%, which bounds the search for a game of any length.
    minutes += Math.ceil(minutes / 10);
  }
  return minutes;
}

function measureIntervals(activity: PeriodActivity, intervalMinutes: number): FlowInterval[] {
  const intervalMs = intervalMinutes * millisecondsInMinute;
  const balanceMsByIndex = new Map<number, number>();
  for (const possession of activity.possessions) {
    for (const index of listOverlappedIndexes(possession, intervalMs)) {
      const overlapMs =
        Math.min(possession.endMs, (index + 1) * intervalMs) -
        Math.max(possession.startMs, index * intervalMs);
      const changeMs = possession.side === 1 ? overlapMs : -overlapMs;
      balanceMsByIndex.set(index, (balanceMsByIndex.get(index) ?? 0) + changeMs);
    }
  }
  return listActiveIndexes(activity, intervalMs).map((index) => {
    const scores = activity.scores.filter(
      ({ elapsedMs }) => Math.floor(elapsedMs / intervalMs) === index,
    );
    return {
      startMinute: index * intervalMinutes,
      endMinute: (index + 1) * intervalMinutes,
      balance: (balanceMsByIndex.get(index) ?? 0) / intervalMs,
      scoreCounts: mapSides((side) => scores.filter((score) => score.side === side).length),
    };
  });
}

/** Returns the game flow of every period that has started, as it stands at `timestamp`. */
export function calculatePossessionByInterval(record: GameRecord, timestamp: number): PeriodFlow[] {
  const activities = listPeriodActivities(record, timestamp);
  const intervalMinutes = chooseIntervalMinutes(activities);
  return activities.map((activity, index) => ({
    period: index + 1,
    intervals: measureIntervals(activity, intervalMinutes),
  }));
}
