import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { isTimedEvent } from '../game/events';
import type { GameRecord } from '../game/game';
import { listCountedSegments } from '../game/possession';
import type { BySide, Side } from '../game/sides';
import { listTypesWithRole } from '../sports/eventDefinitions';
import { getScoringSystem } from '../sports/scoringSystems';

const MAX_INTERVAL_COUNT = 48;
const MAX_GAP_MS = millisecondsInHour;

export interface FlowInterval {
  /** Minutes since the start of the period. */
  startMinute: number;
  endMinute: number;
  /** Team 1's possession time minus team 2's, over the interval's length: from -1 to 1. */
  balance: number;
  goalCounts: BySide<number>;
}

export interface PeriodFlow {
  period: number;
  intervals: FlowInterval[];
}

/** Milliseconds since the start of a period. `endMs` is exclusive. */
interface TimeRange {
  startMs: number;
  endMs: number;
}

interface PeriodActivity {
  possessions: (TimeRange & { side: Side })[];
  goals: (TimeRange & { side: Side })[];
  /** The stretches of play, separated by gaps longer than MAX_GAP_MS. */
  activeRanges: TimeRange[];
}

function mergeRanges(ranges: TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const { startMs, endMs } of [...ranges].sort(
    (first, second) => first.startMs - second.startMs,
  )) {
    const previous = mergedRanges.at(-1);
    if (previous && startMs - previous.endMs <= MAX_GAP_MS) {
      previous.endMs = Math.max(previous.endMs, endMs);
    } else {
      mergedRanges.push({ startMs, endMs });
    }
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
    const possessions = countedSegments
      .filter((segment) => segment.period === index + 1)
      .map((segment) => ({
        side: segment.side,
        startMs: segment.startedAt - periodStart,
        endMs: segment.endedAt - periodStart,
      }));
    // An instant is a range of 1 ms, so that it falls in exactly one interval.
    const timedEvents = events
      .filter((event) => event.period === index + 1 && isTimedEvent(event))
      .map(({ side, type, occurredAt }) => ({
        side,
        type,
        startMs: occurredAt - periodStart,
        endMs: occurredAt - periodStart + 1,
      }));
    return {
      possessions,
      goals: timedEvents.filter((event) => scoreTypes.includes(event.type)),
      activeRanges: mergeRanges([{ startMs: 0, endMs: 1 }, ...possessions, ...timedEvents]),
    };
  });
}

/** Divides a period into intervals of `intervalMs` and returns those that contain play. */
function listActiveIntervals({ activeRanges }: PeriodActivity, intervalMs: number): TimeRange[] {
  const indexes = new Set<number>();
  for (const { startMs, endMs } of activeRanges) {
    for (let index = Math.floor(startMs / intervalMs); index * intervalMs < endMs; index += 1) {
      indexes.add(index);
    }
  }
  return Array.from(indexes, (index) => ({
    startMs: index * intervalMs,
    endMs: (index + 1) * intervalMs,
  }));
}

function chooseIntervalMs(activities: PeriodActivity[]): number {
  const countIntervals = (minutes: number): number =>
    activities.flatMap((activity) => listActiveIntervals(activity, minutes * millisecondsInMinute))
      .length;

  let minutes = 1;
  while (countIntervals(minutes) > MAX_INTERVAL_COUNT) {
    // Steps of 1 minute up to 10, then of 10%, which bounds the search for a game of any length.
    minutes += Math.ceil(minutes / 10);
  }
  return minutes * millisecondsInMinute;
}

function getOverlapMs(first: TimeRange, second: TimeRange): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

function measureInterval(
  { possessions, goals }: PeriodActivity,
  interval: TimeRange,
): FlowInterval {
  const possessionMs = { 1: 0, 2: 0 };
  for (const possession of possessions) {
    possessionMs[possession.side] += getOverlapMs(possession, interval);
  }
  const goalCounts = { 1: 0, 2: 0 };
  for (const goal of goals) {
    if (getOverlapMs(goal, interval) > 0) {
      goalCounts[goal.side] += 1;
    }
  }
  return {
    startMinute: interval.startMs / millisecondsInMinute,
    endMinute: interval.endMs / millisecondsInMinute,
    balance: (possessionMs[1] - possessionMs[2]) / (interval.endMs - interval.startMs),
    goalCounts,
  };
}

/** Returns the game flow of every period that has started, as it stands at `timestamp`. */
export function calculatePossessionByInterval(record: GameRecord, timestamp: number): PeriodFlow[] {
  const activities = listPeriodActivities(record, timestamp);
  const intervalMs = chooseIntervalMs(activities);
  return activities.map((activity, index) => ({
    period: index + 1,
    intervals: listActiveIntervals(activity, intervalMs).map((interval) =>
      measureInterval(activity, interval),
    ),
  }));
}
