import type { EventMetric } from '../../statistics/metrics';
import { BLOCK, createCounter, RED_CARD, TURNOVER, YELLOW_CARD } from '../counters';
import { createAccuracyMetric, createCountMetric, createSumMetric } from '../eventMetrics';
import type { EventDefinition, ScoringSystem } from '../scoringSystem';

const GOAL: EventDefinition = {
  type: 'goal',
  role: 'score',
  points: 3,
  label: 'Goal',
  icon: 'goal',
  hint: '3 points',
  description: 'Under the bar, worth 3 points.',
  metricKey: 'goals',
};

const TWO_POINTER: EventDefinition = {
  type: 'twoPointer',
  role: 'score',
  points: 2,
  label: 'Two-pointer',
  shortLabel: '2 points',
  icon: 'bolt',
  hint: 'From outside the arc',
  description: 'Over the bar from outside the arc, worth 2 points.',
  metricKey: 'twoPointer',
};

const POINT: EventDefinition = {
  type: 'point',
  role: 'score',
  points: 1,
  label: 'Point',
  icon: 'flag',
  hint: 'Tap if over the bar',
  description: 'Over the bar, worth 1 point.',
  metricKey: 'point',
};

const WIDE: EventDefinition = {
  type: 'shotMiss',
  role: 'miss',
  points: 0,
  label: 'Wide',
  icon: 'miss',
  hint: 'Any shot that missed',
  description: 'A shot that went wide, dropped short or was saved.',
  metricKey: 'wides',
  detail: 'of {shotAttempts} taken',
};

const FREE_CONCEDED = createCounter('freeConceded', 'Free conceded', {
  pluralLabel: 'Frees conceded',
  shortLabel: 'Free',
  abbreviation: 'Frees',
});
const KICK_OUT_WON = createCounter('kickOutWon', 'Kick-out won', {
  pluralLabel: 'Kick-outs won',
  shortLabel: 'Kick-out',
  isAdvantage: true,
  abbreviation: 'KO won',
});
const PUCK_OUT_WON = createCounter('puckOutWon', 'Puck-out won', {
  pluralLabel: 'Puck-outs won',
  shortLabel: 'Puck-out',
  isAdvantage: true,
  abbreviation: 'PO won',
});
const BLACK_CARD = createCounter('blackCard', 'Black card', {
  shortLabel: 'Black',
  icon: 'blackCard',
  abbreviation: 'BC',
});
const HURLING_COUNTERS = [PUCK_OUT_WON, FREE_CONCEDED, BLOCK, YELLOW_CARD, RED_CARD];

function listShootingMetrics(scores: EventDefinition[]): EventMetric[] {
  return [
    createCountMetric(WIDE, 'Wides'),
    createSumMetric(
      { key: 'shotAttempts', label: 'Shot attempts', definition: 'Every shot, scored or not.' },
      [...scores, WIDE],
    ),
    createAccuracyMetric(
      { key: 'shootingPct', label: 'Shooting %', definition: 'Scores out of shot attempts.' },
      scores,
      [WIDE],
    ),
  ];
}

export const HURLING: ScoringSystem = {
  id: 'hurling',
  name: 'Hurling',
  sports: [
    {
      name: 'Hurling',
      icon: 'stick',
      regulationPeriodCount: 2,
      suggestedCounters: HURLING_COUNTERS,
    },
    {
      name: 'Camogie',
      icon: 'stick',
      regulationPeriodCount: 2,
      suggestedCounters: HURLING_COUNTERS,
    },
  ],
  scoreNoun: 'point',
  attemptNoun: 'shot',
  scoreFormat: {
    kind: 'goalsAndPoints',
    goalType: 'goal',
    separator: '-',
    pointDigitCount: 2,
    pointsLabel: 'Points',
  },
  events: [GOAL, POINT, WIDE],
  buttonRows: [['goal'], ['shotMiss'], ['point']],
  primaryType: 'point',
  metrics: [
    createCountMetric(GOAL, 'Goals'),
    createCountMetric(POINT, 'Points'),
    ...listShootingMetrics([GOAL, POINT]),
  ],
  headlineKeys: ['shootingPct', 'wides', 'possessionPct'],
  teamKeys: ['shootingPct', 'goals', 'point', 'wides', 'possessionPct'],
  playerColumns: [
    { heading: 'Goals', metricKey: 'goals' },
    { heading: 'Points', metricKey: 'point' },
    { heading: 'Shooting', metricKey: 'shootingPct' },
  ],
};

export const GAELIC_FOOTBALL: ScoringSystem = {
  ...HURLING,
  id: 'gaelicFootball',
  name: 'Gaelic football',
  sports: [
    {
      name: 'Gaelic football',
      aliases: ['Gaelic'],
      familyName: 'Football',
      icon: 'ball',
      regulationPeriodCount: 2,
      suggestedCounters: [KICK_OUT_WON, FREE_CONCEDED, TURNOVER, YELLOW_CARD, BLACK_CARD, RED_CARD],
    },
  ],
  events: [GOAL, TWO_POINTER, POINT, WIDE],
  buttonRows: [
    ['goal', 'twoPointer'],
    ['shotMiss', 'point'],
  ],
  metrics: [
    createCountMetric(GOAL, 'Goals'),
    createCountMetric(TWO_POINTER, '2-pointers'),
    createCountMetric(POINT, 'Points'),
    ...listShootingMetrics([GOAL, TWO_POINTER, POINT]),
  ],
  playerColumns: [
    { heading: 'Goals', metricKey: 'goals' },
    { heading: '2-pt', metricKey: 'twoPointer' },
    { heading: 'Points', metricKey: 'point' },
    { heading: 'Shooting', metricKey: 'shootingPct' },
  ],
};
