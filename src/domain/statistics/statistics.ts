import { getEventCounts } from '../game/eventCounts';
import type { ClosedSegment, GameRecord } from '../game/game';
import { listShownPeriods } from '../game/periods';
import { getDurationMs, listCountedSegments, sumSegmentTimes } from '../game/possession';
import { mapSides, type BySide, type Side } from '../game/sides';
import { listPassSequences } from './passSequences';
import { calculateTotals, type TeamTotals } from './totals';

const MIN_COUNTED_PASS_SEQUENCE = 3;

/** The totals, and the statistics that depend on the order of events and segments. */
export interface TeamStatistics extends TeamTotals {
  passSequenceCount: number;
  longestPassSequence: number;
  possessionCount: number;
  averagePossessionMs: number | null;
  longestPossessionMs: number | null;
}

export interface PeriodStatistics {
  period: number;
  statistics: BySide<TeamStatistics>;
}

interface Possession {
  side: Side;
  period: number;
  durationMs: number;
}

/** Merges consecutive segments of one team within a period, across pauses. */
function listPossessions(segments: ClosedSegment[]): Possession[] {
  const possessions: Possession[] = [];
  for (const segment of segments) {
    const { side, period } = segment;
    const previous = possessions.at(-1);
    if (previous?.side === side && previous.period === period) {
      previous.durationMs += getDurationMs(segment);
    } else {
      possessions.push({ side, period, durationMs: getDurationMs(segment) });
    }
  }
  return possessions;
}

function findMaximum(values: number[]): number {
  return values.reduce((maximum, value) => Math.max(maximum, value), 0);
}

/** Calculates one period, or the full game when `period` is null, as it stands at `timestamp`. */
export function calculateStatistics(
  record: GameRecord,
  period: number | null,
  timestamp: number,
): BySide<TeamStatistics> {
  const isInPeriod = (row: { period: number }): boolean => period === null || row.period === period;
  const events = record.events.filter(isInPeriod);
  const segments = listCountedSegments(record.segments.filter(isInPeriod), timestamp);
  const totals = calculateTotals(
    record.game,
    getEventCounts(record.game, period),
    sumSegmentTimes(segments),
  );
  const passSequences = listPassSequences(events, segments);
  const possessions = listPossessions(segments);

  return mapSides((side) => {
    const passCounts = passSequences
      .filter((sequence) => sequence.side === side)
      .map(({ passCount }) => passCount);
    const durations = possessions
      .filter((possession) => possession.side === side)
      .map(({ durationMs }) => durationMs);
    const hasPossession = durations.length > 0;
    return {
      ...totals[side],
      passSequenceCount: passCounts.filter((count) => count >= MIN_COUNTED_PASS_SEQUENCE).length,
      longestPassSequence: findMaximum(passCounts),
      possessionCount: durations.length,
      averagePossessionMs: hasPossession
        ? Math.floor(totals[side].possessionMs / durations.length)
        : null,
      longestPossessionMs: hasPossession ? findMaximum(durations) : null,
    };
  });
}

export function calculateStatisticsByPeriod(
  record: GameRecord,
  timestamp: number,
): PeriodStatistics[] {
  return listShownPeriods(record.game).map((period) => ({
    period,
    statistics: calculateStatistics(record, period, timestamp),
  }));
}
