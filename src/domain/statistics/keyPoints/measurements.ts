import { millisecondsInMinute } from 'date-fns/constants';
import { countTypes, getEventCounts } from '../../game/eventCounts';
import { mapSides, SIDES, type Side } from '../../game/sides';
import { PASSES_COMPLETED } from '../../sports/passes';
import { getScoringSystem } from '../../sports/scoringSystems';
import type { GameAnalysis } from '../gameAnalysis';
import {
  getSourceSide,
  listEventMetrics,
  POSSESSION_PCT,
  type EventMetric,
  type Metric,
} from '../metrics';
import type { PeriodStatistics, ScopeStatistics } from '../statistics';
import { getTrackedValues, getTracking, isMetricTracked } from '../tracking';
import {
  getCountEffect,
  getPercentageEffect,
  getPossessionEffect,
  type PercentageSample,
} from './effects';

const MIN_ATTEMPT_COUNT = 20;
const MIN_POSSESSION_MS = 5 * millisecondsInMinute;

/** Possession %, or a metric of event counts. */
export type ComparedMetric = Metric | EventMetric;

/** A metric's value for one side. `attemptCount` is 0 unless it is a percentage of events. */
type Measurement = PercentageSample;

/** Returns the system's main metrics, then the game's counters. */
export function listComparedMetrics({ game, tracking }: GameAnalysis): ComparedMetric[] {
  const metrics = [POSSESSION_PCT, ...listEventMetrics(game)];
  const headlineMetrics = getScoringSystem(game)
    // The number of passes only restates possession.
    .headlineKeys.filter((key) => !(key === PASSES_COMPLETED.key && tracking[1].possession))
    .flatMap((key) => metrics.filter((metric) => metric.key === key));
  return [...headlineMetrics, ...metrics.filter(({ group }) => group === 'counters')];
}

/** See `KeyPoint.sources`. */
export function listSources(metric: ComparedMetric): string[] {
  if (!('types' in metric)) {
    return [metric.key];
  }
  // The parts of a score depend on one another, as conversions do on tries.
  const isScorePart = metric.requires === undefined;
  return [...(metric.outOfTypes ?? metric.types), ...(isScorePart ? ['scoreParts'] : [])];
}

/** Returns null unless the value was tracked, has enough data and is settled. */
export function measureMetric(
  { game, tracking, hasIdleSpell }: GameAnalysis,
  { period, statistics, possessionTally }: ScopeStatistics,
  metric: ComparedMetric,
  side: Side,
): Measurement | null {
  const value = getTrackedValues(metric, statistics, tracking)[side];
  if (value === null) {
    return null;
  }
  if (!('types' in metric)) {
    const isLongEnough =
      SIDES.every((timedSide) => statistics[timedSide].possessionMs > 0) &&
      statistics[1].possessionMs + statistics[2].possessionMs >= MIN_POSSESSION_MS;
    const isSettled = !possessionTally.openSegment && !hasIdleSpell;
    return isLongEnough && isSettled ? { value, attemptCount: 0 } : null;
  }
  const counts = getEventCounts(game, period)[getSourceSide(metric, side)];
  const attemptCount = countTypes(counts, metric.outOfTypes ?? []);
  return metric.outOfTypes && attemptCount < MIN_ATTEMPT_COUNT ? null : { value, attemptCount };
}

/** Applies the tracking rules to one period alone, to tell a zero from a tracker who stopped. */
export function isTrackedInPeriod(
  { game }: GameAnalysis,
  { period, statistics }: PeriodStatistics,
  metric: Metric,
  side: Side,
): boolean {
  if (metric.requires === 'counter') {
    return SIDES.some((eitherSide) => statistics[eitherSide][metric.key]);
  }
  const periodTracking = getTracking({
    ...game,
    periodCounts: [getEventCounts(game, period)],
    possessionMs: mapSides((timedSide) => statistics[timedSide].possessionMs),
  });
  return isMetricTracked(metric, periodTracking, side);
}

export function getEffect(metric: Metric, first: Measurement, second: Measurement): number {
  if (metric === POSSESSION_PCT) {
    return getPossessionEffect(first.value, second.value);
  }
  return metric.unit === 'count'
    ? getCountEffect(first.value, second.value)
    : getPercentageEffect(first, second);
}
