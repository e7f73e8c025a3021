import type { ClosedSegment, PossessionSegment } from '../game/game';
import { closeSegment, getDurationMs, isClosedSegment } from '../game/possession';
import { mapSides, type BySide, type Side } from '../game/sides';
import { calculatePossessionPct } from './totals';

/** Consecutive segments of one side within a period, across pauses. */
interface Possession {
  side: Side;
  period: number;
  durationMs: number;
}

interface SideSums {
  totalMs: number;
  count: number;
  longestMs: number;
}

/** The sums of the closed segments, to which the open one is added in constant time. */
export interface PossessionTally {
  sums: BySide<SideSums>;
  latestPossession: Possession | null;
  openSegment: PossessionSegment | null;
}

export type PossessionStatistics = {
  possessionMs: number;
  possessionPct: number | null;
  possessionCount: number;
  averagePossessionMs: number | null;
  longestPossessionMs: number | null;
};

const NO_SUMS: SideSums = { totalMs: 0, count: 0, longestMs: 0 };

function addSegment(
  { sums, latestPossession, openSegment }: PossessionTally,
  segment: ClosedSegment,
): PossessionTally {
  const { side, period } = segment;
  const segmentMs = getDurationMs(segment);
  const isContinued = latestPossession?.side === side && latestPossession.period === period;
  const durationMs = segmentMs + (isContinued ? latestPossession.durationMs : 0);
  const sideSums = {
    totalMs: sums[side].totalMs + segmentMs,
    count: sums[side].count + (isContinued ? 0 : 1),
    longestMs: Math.max(sums[side].longestMs, durationMs),
  };
  return {
    sums: { ...sums, [side]: sideSums },
    latestPossession: { side, period, durationMs },
    openSegment,
  };
}

export function tallyPossession(segments: PossessionSegment[]): PossessionTally {
  const countedSegments = segments.filter((segment) => !segment.isVoided);
  return countedSegments.filter(isClosedSegment).reduce(addSegment, {
    sums: { 1: NO_SUMS, 2: NO_SUMS },
    latestPossession: null,
    openSegment: countedSegments.find((segment) => !isClosedSegment(segment)) ?? null,
  });
}

export function getPossessionStatistics(
  tally: PossessionTally,
  timestamp: number,
): BySide<PossessionStatistics> {
  const { sums } = tally.openSegment
    ? addSegment(tally, closeSegment(tally.openSegment, timestamp))
    : tally;
  const possessionPct = calculatePossessionPct(mapSides((side) => sums[side].totalMs));
  return mapSides((side) => {
    const { totalMs, count, longestMs } = sums[side];
    return {
      possessionMs: totalMs,
      possessionPct: possessionPct[side],
      possessionCount: count,
      averagePossessionMs: count > 0 ? Math.floor(totalMs / count) : null,
      longestPossessionMs: count > 0 ? longestMs : null,
    };
  });
}
