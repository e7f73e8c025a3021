import type { EventCounts } from '../../domain/game/eventCounts';
import type { EventType } from '../../domain/game/events';
import type { ScoringSystem } from '../../domain/sports/scoringSystem';
import {
  createCounterMetric,
  type EventMetric,
  type MetricKey,
} from '../../domain/statistics/metrics';

interface Stepper {
  /** The key of the total that it shows. */
  key: MetricKey;
  label: string;
  /** The event that + adds and − voids. */
  type: EventType;
  /** The types that its total counts. */
  countedTypes: EventType[];
}

function createStepper(type: EventType, { key, label, types }: EventMetric): Stepper {
  return { key, label, type, countedTypes: types };
}

/** Returns a stepper for each of the system's buttons, then one for each of `counterTypes`. */
export function listSteppers(system: ScoringSystem, counterTypes: EventType[]): Stepper[] {
  const systemSteppers = system.events.flatMap(
    ({ type, metricKey, stepperMetricKey = metricKey }) =>
      system.metrics
        .filter(({ key }) => key === stepperMetricKey)
        .map((metric) => createStepper(type, metric)),
  );
  return [
    ...systemSteppers,
    ...counterTypes.map((type) => createStepper(type, createCounterMetric(type))),
  ];
}

/**
 * Returns the message for a total above 0 that cannot be lowered, because all of its events belong
 * to another of `steppers`. Otherwise returns null.
 */
export function findDecrementError(
  steppers: Stepper[],
  stepper: Stepper,
  counts: EventCounts,
  teamName: string,
): string | null {
  const presentTypes = stepper.countedTypes.filter((type) => type in counts);
  const blockingStepper = steppers
    .filter(({ type }) => type !== stepper.type && stepper.countedTypes.includes(type))
    .find(({ countedTypes }) => presentTypes.every((type) => countedTypes.includes(type)));
  if (presentTypes.length === 0 || !blockingStepper) {
    return null;
  }
  const { label } = blockingStepper;
  return `${teamName} can’t have fewer ${stepper.label.toLowerCase()} than ${label.toLowerCase()}. Lower ${label} first.`;
}
