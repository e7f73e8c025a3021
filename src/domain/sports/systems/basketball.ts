import { BLOCK, FOUL, REBOUND, STEAL, TURNOVER } from '../counters';
import { createAccuracyMetric, createCountMetric } from '../eventMetrics';
import type { EventDefinition, ScoringSystem } from '../scoringSystem';

const TWO_POINTER: EventDefinition = {
  type: 'twoPointer',
  role: 'score',
  points: 2,
  label: '2 points',
  icon: 'basketball',
  hint: 'Tap if it went in',
  description: 'A basket from inside the arc.',
  metricKey: 'twoPointer',
  detail: '{twoPointPct}',
};

const THREE_POINTER: EventDefinition = {
  type: 'threePointer',
  role: 'score',
  points: 3,
  label: '3 points',
  icon: 'basketball',
  hint: 'Tap if it went in',
  description: 'A basket from beyond the arc.',
  metricKey: 'threePointer',
  detail: '{threePointPct}',
};

const FREE_THROW: EventDefinition = {
  type: 'freeThrow',
  role: 'score',
  points: 1,
  label: 'Free throw',
  icon: 'target',
  hint: 'Tap if it went in',
  description: 'A made free throw, worth 1 point.',
  metricKey: 'freeThrow',
  detail: '{freeThrowPct}',
};

const TWO_POINTER_MISS: EventDefinition = {
  type: 'twoPointerMiss',
  role: 'miss',
  points: 0,
  label: '2-point miss',
  shortLabel: '2 miss',
  icon: 'miss',
  hint: 'Tap if it stayed out',
  description: 'A missed or blocked shot from inside the arc.',
  metricKey: 'twoPointerMiss',
};

const THREE_POINTER_MISS: EventDefinition = {
  type: 'threePointerMiss',
  role: 'miss',
  points: 0,
  label: '3-point miss',
  shortLabel: '3 miss',
  icon: 'miss',
  hint: 'Tap if it stayed out',
  description: 'A missed or blocked shot from beyond the arc.',
  metricKey: 'threePointerMiss',
};

const FREE_THROW_MISS: EventDefinition = {
  type: 'freeThrowMiss',
  role: 'miss',
  points: 0,
  label: 'Free throw miss',
  shortLabel: 'FT miss',
  icon: 'miss',
  hint: 'Tap if it stayed out',
  description: 'A missed free throw.',
  metricKey: 'freeThrowMiss',
};

const FIELD_GOALS = [TWO_POINTER, THREE_POINTER];
const FIELD_GOAL_MISSES = [TWO_POINTER_MISS, THREE_POINTER_MISS];

export const BASKETBALL: ScoringSystem = {
  id: 'basketball',
  name: 'Basketball',
  sports: [
    {
      name: 'Basketball',
      icon: 'basketball',
      isFeatured: true,
      regulationPeriodCount: 4,
      suggestedCounters: [REBOUND, TURNOVER, STEAL, FOUL, BLOCK],
    },
  ],
  scoreNoun: 'point',
  attemptNoun: 'shot',
  scoreFormat: { kind: 'total' },
  events: [...FIELD_GOALS, FREE_THROW, ...FIELD_GOAL_MISSES, FREE_THROW_MISS],
  buttonRows: [
    ['freeThrow', 'freeThrowMiss'],
    ['threePointer', 'threePointerMiss'],
    ['twoPointer', 'twoPointerMiss'],
  ],
  primaryType: 'twoPointer',
  metrics: [
    createCountMetric(TWO_POINTER, '2-pointers'),
    createCountMetric(THREE_POINTER, '3-pointers'),
    createCountMetric(FREE_THROW, 'Free throws'),
    createAccuracyMetric(
      {
        key: 'fieldGoalPct',
        label: 'Field goal %',
        definition: '2- and 3-pointers made out of those attempted.',
      },
      FIELD_GOALS,
      FIELD_GOAL_MISSES,
    ),
    createAccuracyMetric(
      { key: 'twoPointPct', label: '2-point %', definition: '2-pointers made out of attempts.' },
      [TWO_POINTER],
      [TWO_POINTER_MISS],
    ),
    createAccuracyMetric(
      { key: 'threePointPct', label: '3-point %', definition: '3-pointers made out of attempts.' },
      [THREE_POINTER],
      [THREE_POINTER_MISS],
    ),
    createAccuracyMetric(
      {
        key: 'freeThrowPct',
        label: 'Free throw %',
        definition: 'Free throws made out of attempts.',
      },
      [FREE_THROW],
      [FREE_THROW_MISS],
    ),
    createCountMetric(TWO_POINTER_MISS, '2-point misses'),
    createCountMetric(THREE_POINTER_MISS, '3-point misses'),
    createCountMetric(FREE_THROW_MISS, 'Free throw misses'),
  ],
  headlineKeys: ['fieldGoalPct', 'threePointer', 'freeThrowPct', 'threePointPct', 'possessionPct'],
  teamKeys: [
    'fieldGoalPct',
    'threePointPct',
    'freeThrowPct',
    'twoPointer',
    'threePointer',
    'possessionPct',
  ],
  playerColumns: [
    { heading: 'FG', metricKey: 'fieldGoalPct' },
    { heading: '3PT', metricKey: 'threePointPct' },
    { heading: 'FT', metricKey: 'freeThrowPct' },
  ],
  assistedTypes: ['twoPointer', 'threePointer'],
  isHighScoring: true,
};
