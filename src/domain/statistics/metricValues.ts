import {
  formatDuration,
  formatPercentage,
  NO_VALUE,
  roundDownToSeconds,
} from '../formatting/format';
import { getLeader } from '../game/score';
import { mapSides, SIDES, type BySide, type Side } from '../game/sides';
import { getDistinctName } from '../teams/names';
import type { TeamIdentity } from '../teams/team';
import type { Metric } from './metrics';
import type { SideTotals } from './totals';

export type MetricValues = BySide<number | null>;

/** Returns the formula's values, whether or not they were tracked. See `getTrackedValues`. */
export function getMetricValues({ key }: Metric, totals: BySide<SideTotals>): MetricValues {
  return mapSides((side) => totals[side][key] ?? null);
}

export function formatMetricValue({ unit }: Metric, value: number | null): string {
  if (value === null) {
    return NO_VALUE;
  }
  switch (unit) {
    case 'count':
      return String(value);
    case 'percentage':
      return formatPercentage(value);
    case 'duration':
      return formatDuration(value);
  }
}

/** Drops the part of `value` that `formatMetricValue` does not show. */
export function roundMetricValue({ unit }: Metric, value: number | null): number | null {
  return unit === 'duration' && value !== null ? roundDownToSeconds(value) : value;
}

/** Formats as "Hawks 8, Owls 5". */
export function describeMetricValues(
  metric: Metric,
  values: MetricValues,
  teams: BySide<TeamIdentity>,
): string {
  return SIDES.map(
    (side) => `${getDistinctName(teams, side)} ${formatMetricValue(metric, values[side])}`,
  ).join(', ');
}

/** Returns the side with the higher displayed value, or null for a tie or a missing value. */
export function getLeadingSide(metric: Metric, values: MetricValues): Side | null {
  const isTie = formatMetricValue(metric, values[1]) === formatMetricValue(metric, values[2]);
  if (metric.hasNoLeader || isTie || values[1] === null || values[2] === null) {
    return null;
  }
  return getLeader({ 1: values[1], 2: values[2] });
}

/** Returns bar lengths from 0 to 1: a percentage on its own scale, otherwise a share of the sum. */
export function getBarFractions({ unit }: Metric, values: MetricValues): BySide<number> {
  const amounts = mapSides((side) => values[side] ?? 0);
  const fullScale = unit === 'percentage' ? 100 : amounts[1] + amounts[2];
  return mapSides((side) => (fullScale === 0 ? 0 : amounts[side] / fullScale));
}
