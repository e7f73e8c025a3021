import { getEventCounts } from '../game/eventCounts';
import type { GameRecord } from '../game/game';
import { mapSides, type BySide } from '../game/sides';
import { listShownPeriods } from '../periods/periods';
import { listPassSequences, type PassSequence } from './passSequences';
import {
  getPossessionStatistics,
  tallyPossession,
  type PossessionStatistics,
  type PossessionTally,
} from './possessionTally';
import { calculateTotals, type SideTotals } from './totals';

const MIN_COUNTED_PASS_SEQUENCE = 3;

/** The totals, and the statistics that depend on the order of events and segments. */
export interface SideStatistics extends SideTotals, PossessionStatistics {
  passSequenceCount: number;
  longestPassSequence: number;
}

/** The statistics of a scope: one period, or the full game. */
export interface ScopeStatistics {
  /** Null for the full game. */
  period: number | null;
  statistics: BySide<SideStatistics>;
  /** See `getStatisticsAt`. */
  possessionTally: PossessionTally;
}

export interface PeriodStatistics extends ScopeStatistics {
  period: number;
}

export interface GameStatistics {
  fullGame: ScopeStatistics;
  periods: PeriodStatistics[];
}

/** Returns the rows of `period`, or all of them when it is null. */
export function filterByPeriod<Row extends { period: number }>(
  rows: Row[],
  period: number | null,
): Row[] {
  return period === null ? rows : rows.filter((row) => row.period === period);
}

function calculateScope<Period extends number | null>(
  { game, segments }: GameRecord,
  passSequences: PassSequence[],
  period: Period,
  timestamp: number,
): ScopeStatistics & { period: Period } {
  const possessionTally = tallyPossession(filterByPeriod(segments, period));
  const possession = getPossessionStatistics(possessionTally, timestamp);
  const totals = calculateTotals(
    game,
    getEventCounts(game, period),
    mapSides((side) => possession[side].possessionMs),
  );
  const scopeSequences = filterByPeriod(passSequences, period);
  const statistics = mapSides((side) => {
    const passCounts = scopeSequences
      .filter((sequence) => sequence.side === side)
      .map(({ passCount }) => passCount);
    return {
      ...totals[side],
      ...possession[side],
      passSequenceCount: passCounts.filter((count) => count >= MIN_COUNTED_PASS_SEQUENCE).length,
      longestPassSequence: passCounts.reduce((longest, count) => Math.max(longest, count), 0),
    };
  });
  return { period, statistics, possessionTally };
}

/** Returns the statistics at a later `timestamp` of the same record, in constant time. */
export function getStatisticsAt(
  { statistics, possessionTally }: ScopeStatistics,
  timestamp: number,
): BySide<SideStatistics> {
  const possession = getPossessionStatistics(possessionTally, timestamp);
  return mapSides((side) => ({ ...statistics[side], ...possession[side] }));
}

/** Calculates the full game and each period, as they stand at `timestamp`. */
export function calculateGameStatistics(record: GameRecord, timestamp: number): GameStatistics {
  const passSequences = listPassSequences(record.events, record.segments);
  return {
    fullGame: calculateScope(record, passSequences, null, timestamp),
    periods: listShownPeriods(record.game).map((period) =>
      calculateScope(record, passSequences, period, timestamp),
    ),
  };
}

/** Calculates one period, or the full game when `period` is null, as it stands at `timestamp`. */
export function calculateStatistics(
  record: GameRecord,
  period: number | null,
  timestamp: number,
): BySide<SideStatistics> {
  const passSequences = listPassSequences(record.events, record.segments);
  return calculateScope(record, passSequences, period, timestamp).statistics;
}

export function calculateStatisticsByPeriod(
  record: GameRecord,
  timestamp: number,
): PeriodStatistics[] {
  return calculateGameStatistics(record, timestamp).periods;
}
