import { createCountMetric } from '../eventMetrics';
import type { EventDefinition, ScoringSystem } from '../scoringSystem';

const ONE_POINTER: EventDefinition = {
  type: 'point',
  role: 'score',
  points: 1,
  label: '1 point',
  icon: 'point',
  hint: 'Adds 1 to the score',
  description: 'Any score worth 1 point.',
  metricKey: 'onePointer',
};

const TWO_POINTER: EventDefinition = {
  type: 'twoPointer',
  role: 'score',
  points: 2,
  label: '2 points',
  icon: 'target',
  hint: 'Adds 2 to the score',
  description: 'Any score worth 2 points.',
  metricKey: 'twoPointer',
};

const THREE_POINTER: EventDefinition = {
  type: 'threePointer',
  role: 'score',
  points: 3,
  label: '3 points',
  icon: 'bolt',
  hint: 'Adds 3 to the score',
  description: 'Any score worth 3 points.',
  metricKey: 'threePointer',
};

/** For a sport that has no system of its own. */
export const POINTS: ScoringSystem = {
  id: 'points',
  name: 'Points',
  sports: [],
  scoreNoun: 'point',
  scoreFormat: { kind: 'total' },
  events: [ONE_POINTER, TWO_POINTER, THREE_POINTER],
  buttonRows: [['threePointer'], ['twoPointer'], ['point']],
  primaryType: 'point',
  metrics: [
    createCountMetric(ONE_POINTER, '1-pointers'),
    createCountMetric(TWO_POINTER, '2-pointers'),
    createCountMetric(THREE_POINTER, '3-pointers'),
  ],
  headlineKeys: ['possessionPct'],
  teamKeys: ['possessionPct'],
  playerColumns: [],
};
