import { INTERCEPTION, PENALTY, REBOUND, TURNOVER } from '../counters';
import { createAccuracyMetric, createCountMetric, createSumMetric } from '../eventMetrics';
import {
  PASS_ATTEMPT,
  PASS_ATTEMPTS,
  PASS_COMPLETE,
  PASS_PCT,
  PASSES_COMPLETED,
  PASSES_LOST,
} from '../passes';
import type { EventDefinition, ScoringSystem } from '../scoringSystem';

const GOAL: EventDefinition = {
  type: 'goal',
  role: 'score',
  points: 1,
  label: 'Goal',
  icon: 'goal',
  hint: 'Counts the shot too',
  description: 'A shot that went in. Counts the shot too.',
  metricKey: 'goals',
  detail: '{shootingPct} scored',
};

const SHOT_MISS: EventDefinition = {
  type: 'shotMiss',
  role: 'miss',
  points: 0,
  label: 'Shot (miss)',
  shortLabel: 'Miss',
  icon: 'miss',
  hint: 'Tap if it stayed out',
  description: 'A shot that stayed out.',
  metricKey: 'shotsMissed',
  detail: 'of {shotAttempts} taken',
};

export const NETBALL: ScoringSystem = {
  id: 'netball',
  name: 'Netball',
  sports: [
    {
      name: 'Netball',
      icon: 'ball',
      regulationPeriodCount: 4,
      suggestedCounters: [INTERCEPTION, REBOUND, TURNOVER, PENALTY],
    },
  ],
  scoreNoun: 'goal',
  attemptNoun: 'shot',
  scoreFormat: { kind: 'total' },
  events: [GOAL, SHOT_MISS, PASS_COMPLETE, PASS_ATTEMPT],
  buttonRows: [
    ['shotMiss', 'goal'],
    ['passAttempt', 'passComplete'],
  ],
  primaryType: 'passComplete',
  metrics: [
    { ...createCountMetric(GOAL, 'Goals'), group: 'shooting' },
    createCountMetric(SHOT_MISS, 'Shots missed'),
    createSumMetric(
      { key: 'shotAttempts', label: 'Shot attempts', definition: 'Every shot, scored or not.' },
      [GOAL, SHOT_MISS],
    ),
    createAccuracyMetric(
      { key: 'shootingPct', label: 'Shooting %', definition: 'Goals out of shot attempts.' },
      [GOAL],
      [SHOT_MISS],
    ),
    PASSES_COMPLETED,
    PASS_ATTEMPTS,
    PASS_PCT,
    { ...PASSES_LOST, group: 'unlisted' },
  ],
  headlineKeys: ['shootingPct', 'shotAttempts', 'possessionPct', 'passPct'],
  teamKeys: ['shootingPct', 'goals', 'shotAttempts', 'possessionPct', 'passPct'],
  playerColumns: [{ heading: 'Shooting', metricKey: 'shootingPct' }],
  assistedTypes: ['goal'],
  isHighScoring: true,
};
