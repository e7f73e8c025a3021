import type { EventMetric, Metric } from '../statistics/metrics';
import type { EventDefinition } from './scoringSystem';

/** Returns the metric that counts the events of `definition` and nothing else. */
export function createCountMetric(definition: EventDefinition, label: string): EventMetric {
  const { type, role, metricKey, description } = definition;
  const metric: EventMetric = {
    key: metricKey,
    label,
    group: 'scoring',
    unit: 'count',
    definition: description,
    types: [type],
  };
  return role === 'miss'
    ? { ...metric, group: 'shooting', requires: 'misses', hasNoLeader: true }
    : metric;
}

/** Returns the metric for the share of attempts that scored. */
export function createAccuracyMetric(
  names: Pick<Metric, 'key' | 'label' | 'definition'>,
  scores: EventDefinition[],
  misses: EventDefinition[],
): EventMetric {
  return {
    ...names,
    group: 'shooting',
    unit: 'percentage',
    requires: 'misses',
    types: scores.map(({ type }) => type),
    outOfTypes: [...scores, ...misses].map(({ type }) => type),
  };
}

/** Returns the metric that counts several kinds of attempt together. */
export function createSumMetric(
  names: Pick<Metric, 'key' | 'label' | 'definition'>,
  attempts: EventDefinition[],
): EventMetric {
  return {
    ...names,
    group: 'shooting',
    unit: 'count',
    requires: attempts.some(({ role }) => role === 'miss') ? 'misses' : undefined,
    types: attempts.map(({ type }) => type),
  };
}
