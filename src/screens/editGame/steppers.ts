import type { EventCounts, StatEventType } from '../../domain/game/events';
import { METRICS } from '../../domain/statistics/metrics';
import { calculateEventTotals, type CountTotals } from '../../domain/statistics/totals';

export interface Stepper {
  total: keyof CountTotals;
  /** The event that + adds and − voids. */
  type: StatEventType;
}

export const STEPPERS: Stepper[] = [
  { total: 'goals', type: 'goal' },
  { total: 'shotsOnNet', type: 'shotOnNet' },
  { total: 'shotAttempts', type: 'shotMiss' },
  { total: 'passesCompleted', type: 'passComplete' },
  { total: 'passAttempts', type: 'passAttempt' },
];

function getBlockingTotal({ total }: Stepper, counts: EventCounts): keyof CountTotals {
  if (total === 'passAttempts') {
    return 'passesCompleted';
  }
  return counts.shotOnNet > 0 ? 'shotsOnNet' : 'goals';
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
  if (counts[stepper.type] > 0 || calculateEventTotals(counts)[stepper.total] === 0) {
    return null;
  }
  const label = METRICS[stepper.total].label.toLowerCase();
  const blockingLabel = METRICS[getBlockingTotal(stepper, counts)].label;
  return `${teamName} can’t have fewer ${label} than ${blockingLabel.toLowerCase()}. Lower ${blockingLabel} first.`;
}
