import type { EventCounts } from '../../domain/game/eventCounts';
import type { EventType } from '../../domain/game/events';
import { GOALS } from '../../domain/sports/systems/goals';
import { getMetric, type Metric, type MetricKey } from '../../domain/statistics/metrics';
import { calculateTotals } from '../../domain/statistics/totals';

export interface Stepper {
  total: MetricKey;
  /** The event that + adds and − voids. */
  type: EventType;
}

export const STEPPERS: Stepper[] = [
  { total: 'goals', type: 'goal' },
  { total: 'shotsOnNet', type: 'shotOnNet' },
  { total: 'shotAttempts', type: 'shotMiss' },
  { total: 'passesCompleted', type: 'passComplete' },
  { total: 'passAttempts', type: 'passAttempt' },
];

function getBlockingTotal({ total }: Stepper, counts: EventCounts): MetricKey {
  if (total === 'passAttempts') {
    return 'passesCompleted';
  }
  return counts.shotOnNet ? 'shotsOnNet' : 'goals';
}

/**
 * Returns the message for a total above 0 that cannot be lowered, because all of its events belong
 * to another stepper. Otherwise returns null.
 */
export function findDecrementError(
  stepper: Stepper,
  counts: EventCounts,
  teamName: string,
): string | null {
  if (counts[stepper.type] || getStepperCount(stepper, counts) === 0) {
    return null;
  }
  const label = getStepperMetric(stepper.total).label.toLowerCase();
  const blockingLabel = getStepperMetric(getBlockingTotal(stepper, counts)).label;
  return `${teamName} can’t have fewer ${label} than ${blockingLabel.toLowerCase()}. Lower ${blockingLabel} first.`;
}

const METRIC_SOURCE = { scoringSystemId: GOALS.id, counters: [] };

export function getStepperMetric(key: MetricKey): Metric {
  return getMetric(METRIC_SOURCE, key);
}

export function getStepperCount({ total }: Stepper, counts: EventCounts): number {
  return calculateTotals(METRIC_SOURCE, { 1: counts, 2: {} }, { 1: 0, 2: 0 })[1][total] ?? 0;
}
