import { createCounter, TACKLE } from '../counters';
import { createAccuracyMetric, createCountMetric, createSumMetric } from '../eventMetrics';
import type { EventDefinition, ScoringSystem } from '../scoringSystem';

const GOAL: EventDefinition = {
  type: 'goal',
  role: 'score',
  points: 6,
  label: 'Goal',
  icon: 'rugbyBall',
  hint: '6 points',
  description: 'Kicked between the goal posts, worth 6 points.',
  metricKey: 'goals',
};

const BEHIND: EventDefinition = {
  type: 'behind',
  role: 'score',
  points: 1,
  label: 'Behind',
  icon: 'flag',
  hint: '1 point',
  description: 'Worth 1 point. A rushed behind goes to the team that benefits.',
  metricKey: 'behind',
};

const SHOT_MISS: EventDefinition = {
  type: 'shotMiss',
  role: 'miss',
  points: 0,
  label: 'No score',
  icon: 'miss',
  hint: 'Any shot that missed',
  description: 'A shot that fell short or went out on the full.',
  metricKey: 'shotsMissed',
  detail: 'of {shotAttempts} taken',
};

const INSIDE_50 = createCounter('inside50', 'Inside 50', {
  isAdvantage: true,
  abbreviation: 'I50',
});
const MARK = createCounter('mark', 'Mark', { isAdvantage: true });
const CLEARANCE = createCounter('clearance', 'Clearance', {
  isAdvantage: true,
  abbreviation: 'Clr',
});

export const AUSTRALIAN_RULES: ScoringSystem = {
  id: 'australianRules',
  name: 'Australian rules',
  sports: [
    {
      name: 'Australian rules',
      aliases: ['Aussie rules', 'Australian football', 'AFL'],
      familyName: 'Football',
      icon: 'rugbyBall',
      regulationPeriodCount: 4,
      suggestedCounters: [INSIDE_50, MARK, TACKLE, CLEARANCE],
      tablePoints: { win: 4, draw: 2 },
    },
  ],
  scoreNoun: 'point',
  attemptNoun: 'shot',
  scoreFormat: {
    kind: 'goalsAndPoints',
    goalType: 'goal',
    separator: '.',
    pointDigitCount: 1,
    pointsLabel: 'Behinds',
  },
  events: [GOAL, BEHIND, SHOT_MISS],
  buttonRows: [['shotMiss'], ['behind'], ['goal']],
  primaryType: 'goal',
  metrics: [
    createCountMetric(GOAL, 'Goals'),
    createCountMetric(BEHIND, 'Behinds'),
    createCountMetric(SHOT_MISS, 'Shots missed'),
    createSumMetric(
      { key: 'shotAttempts', label: 'Shot attempts', definition: 'Every shot, scored or not.' },
      [GOAL, BEHIND, SHOT_MISS],
    ),
    createAccuracyMetric(
      {
        key: 'shootingPct',
        label: 'Shooting %',
        definition: 'Goals out of shot attempts, behinds included.',
      },
      [GOAL],
      [BEHIND, SHOT_MISS],
    ),
  ],
  headlineKeys: ['shootingPct', 'shotAttempts', 'possessionPct'],
  teamKeys: ['shootingPct', 'goals', 'behind', 'possessionPct'],
  playerColumns: [
    { heading: 'Goals', metricKey: 'goals' },
    { heading: 'Behinds', metricKey: 'behind' },
  ],
  ranksByScoreRatio: true,
};
