import { BLOCK, createCounter, FOUL } from '../counters';
import { createCountMetric } from '../eventMetrics';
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
  icon: 'disc',
  hint: 'Tap if caught in the zone',
  description: 'A catch in the end zone.',
  metricKey: 'goals',
};

const COMPLETION: EventDefinition = {
  ...PASS_COMPLETE,
  label: 'Completion',
  hint: 'Tap if caught',
  description: 'A throw that a teammate caught.',
};

const LOST_THROW: EventDefinition = {
  ...PASS_ATTEMPT,
  label: 'Turnover',
  shortLabel: 'Turnover',
  hint: 'Tap if dropped or lost',
  description: 'A throw that was dropped, blocked or thrown away.',
  metricKey: 'passesLost',
  detail: 'of {passAttempts} thrown',
};

const BREAK = createCounter('break', 'Break', { isAdvantage: true });
const HUCK = createCounter('huck', 'Huck', { isAdvantage: true });

export const ULTIMATE: ScoringSystem = {
  id: 'ultimate',
  name: 'Ultimate',
  sports: [
    {
      name: 'Ultimate',
      aliases: ['Frisbee'],
      icon: 'disc',
      regulationPeriodCount: 2,
      suggestedCounters: [BLOCK, BREAK, HUCK, FOUL],
      ballNoun: 'disc',
    },
  ],
  scoreNoun: 'goal',
  scoreFormat: { kind: 'total' },
  events: [GOAL, COMPLETION, LOST_THROW],
  buttonRows: [['goal'], ['passAttempt', 'passComplete']],
  primaryType: 'passComplete',
  metrics: [
    createCountMetric(GOAL, 'Goals'),
    { ...PASSES_COMPLETED, label: 'Completions' },
    { ...PASSES_LOST, label: 'Turnovers' },
    { ...PASS_ATTEMPTS, label: 'Throws', definition: 'Completions plus turnovers.' },
    { ...PASS_PCT, label: 'Completion %', definition: 'Completions out of throws.' },
  ],
  headlineKeys: ['passPct', 'passesLost', 'passesCompleted', 'possessionPct'],
  teamKeys: ['passPct', 'passesLost', 'possessionPct'],
  playerColumns: [],
  assistedTypes: ['goal'],
};
