import type { EventCounts, StatEventType } from './events';
import { METRICS } from './metrics';
import type { CountTotals } from './totals';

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
 * For a total above 0, returns the reason it cannot be lowered, or null when it can.
 * It cannot when it consists only of events that belong to another stepper.
 */
export function findDecrementError(
  stepper: Stepper,
  counts: EventCounts,
  teamName: string,
): string | null {
  if (counts[stepper.type] > 0) {
    return null;
  }
  const label = METRICS[stepper.total].label.toLowerCase();
  const blockingLabel = METRICS[getBlockingTotal(stepper, counts)].label;
  return `${teamName} can’t have fewer ${label} than ${blockingLabel.toLowerCase()}. Lower ${blockingLabel} first.`;
}
