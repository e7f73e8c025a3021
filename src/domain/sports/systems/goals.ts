import type { EventMetric } from '../../statistics/metrics';
import {
  PASS_ATTEMPT,
  PASS_ATTEMPTS,
  PASS_COMPLETE,
  PASS_PCT,
  PASSES_COMPLETED,
  PASSES_LOST,
} from '../passes';
import type { EventDefinition, ScoreVariant, ScoringSystem } from '../scoringSystem';
import { GOAL_SPORTS } from './goalSports';

const GOAL: EventDefinition = {
  type: 'goal',
  role: 'score',
  points: 1,
  label: 'Goal',
  icon: 'goal',
  hint: 'Counts the shot too',
  description: 'Counts the shot too. An own goal goes to the team that benefits.',
  metricKey: 'goals',
  detail: '{goalPct} scored',
};

const SHOT_ON_NET: EventDefinition = {
  type: 'shotOnNet',
  role: 'savedShot',
  points: 0,
  label: 'Shot on net',
  shortLabel: 'On net',
  icon: 'target',
  hint: 'Tap if saved',
  description: 'A shot that the keeper saved.',
  metricKey: 'shotsOnNet',
  detail: '{onNetPct}',
};

const SHOT_MISS: EventDefinition = {
  type: 'shotMiss',
  role: 'miss',
  points: 0,
  label: 'Shot (miss)',
  shortLabel: 'Miss',
  icon: 'miss',
  hint: 'Tap if wide or blocked',
  description: 'A shot that went wide, hit the post or was blocked.',
  metricKey: 'shotsMissed',
  stepperMetricKey: 'shotAttempts',
  detail: 'of {shotAttempts} taken',
};

const OWN_GOAL: ScoreVariant = {
  ...GOAL,
  type: 'ownGoal',
  baseType: 'goal',
  label: 'Own goal',
  description: 'A goal for the team that benefits, but not a shot.',
  hasNoPlayer: true,
  isByOpponent: true,
};

const EMPTY_NET_GOAL: ScoreVariant = {
  ...GOAL,
  type: 'emptyNetGoal',
  baseType: 'goal',
  label: 'Empty-net goal',
  shortLabel: 'Empty net',
  description: 'A goal with no keeper in the net. It doesn’t lower their Save %.',
};

const SCORED_SHOT_TYPES = ['goal', 'emptyNetGoal'];
const ON_NET_TYPES = [...SCORED_SHOT_TYPES, 'shotOnNet'];
const SHOT_TYPES = [...ON_NET_TYPES, 'shotMiss'];

const SHOOTING_METRICS: EventMetric[] = [
  {
    key: 'goals',
    label: 'Goals',
    group: 'shooting',
    unit: 'count',
    definition: 'Every goal counts one, own goals too.',
    types: [...SCORED_SHOT_TYPES, 'ownGoal'],
  },
  {
    key: 'shotsOnNet',
    label: 'Shots on net',
    group: 'shooting',
    unit: 'count',
    definition: 'Goals plus shots that were saved. An own goal isn’t a shot.',
    requires: 'shots',
    isShownUntracked: true,
    types: ON_NET_TYPES,
  },
  {
    key: 'shotAttempts',
    label: 'Shot attempts',
    group: 'shooting',
    unit: 'count',
    definition: 'Shots on net plus shots missed.',
    requires: 'misses',
    isShownUntracked: true,
    types: SHOT_TYPES,
  },
  {
    key: 'shotsMissed',
    label: 'Shots missed',
    group: 'shooting',
    unit: 'count',
    definition: 'Shots that went wide, hit the post or were blocked.',
    requires: 'misses',
    isShownUntracked: true,
    hasNoLeader: true,
    types: ['shotMiss'],
  },
  {
    key: 'goalPct',
    label: 'Goal %',
    group: 'shooting',
    unit: 'percentage',
    definition: 'Goals out of shots on net, without own goals.',
    requires: 'shots',
    isShownUntracked: true,
    types: SCORED_SHOT_TYPES,
    outOfTypes: ON_NET_TYPES,
  },
  {
    key: 'onNetPct',
    label: 'On net %',
    group: 'shooting',
    unit: 'percentage',
    definition: 'Shots on net out of shot attempts.',
    requires: 'misses',
    types: ON_NET_TYPES,
    outOfTypes: SHOT_TYPES,
  },
  {
    key: 'saves',
    label: 'Saves',
    group: 'shooting',
    unit: 'count',
    definition: 'The other team’s shots on net that didn’t go in.',
    requires: 'shots',
    isOfOpponent: true,
    types: ['shotOnNet'],
  },
  {
    key: 'savePct',
    label: 'Save %',
    group: 'shooting',
    unit: 'percentage',
    definition:
      'Saves out of the other team’s shots on net, without own goals and empty-net goals.',
    requires: 'shots',
    isOfOpponent: true,
    types: ['shotOnNet'],
    outOfTypes: ['shotOnNet', 'goal'],
  },
  {
    key: 'shotsFaced',
    label: 'Shots faced',
    group: 'unlisted',
    unit: 'count',
    definition: 'The other team’s shots on net.',
    requires: 'shots',
    isOfOpponent: true,
    hasNoLeader: true,
    types: ON_NET_TYPES,
  },
];

export const GOALS: ScoringSystem = {
  id: 'goals',
  name: 'Goals',
  sports: GOAL_SPORTS,
  scoreNoun: 'goal',
  attemptNoun: 'shot',
  scoreFormat: { kind: 'total' },
  events: [GOAL, SHOT_ON_NET, SHOT_MISS, PASS_COMPLETE, PASS_ATTEMPT],
  scoreVariants: [OWN_GOAL, EMPTY_NET_GOAL],
  buttonRows: [['goal'], ['shotMiss', 'shotOnNet'], ['passAttempt', 'passComplete']],
  primaryType: 'passComplete',
  metrics: [
    ...SHOOTING_METRICS,
    { ...PASSES_COMPLETED, isShownUntracked: true },
    { ...PASS_ATTEMPTS, isShownUntracked: true },
    { ...PASS_PCT, isShownUntracked: true },
    { ...PASSES_LOST, group: 'unlisted' },
  ],
  headlineKeys: ['possessionPct', 'shotsOnNet', 'shotAttempts', 'passesCompleted', 'passPct'],
  teamKeys: ['possessionPct', 'passPct', 'goalPct', 'shotsOnNet', 'shotsFaced', 'savePct'],
  playerColumns: [
    { heading: 'Shots', metricKey: 'shotAttempts' },
    { heading: 'On net', metricKey: 'shotsOnNet' },
  ],
  assistedTypes: SCORED_SHOT_TYPES,
};
