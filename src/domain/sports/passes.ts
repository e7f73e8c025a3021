import type { EventMetric } from '../statistics/metrics';
import type { EventDefinition } from './scoringSystem';

export const PASS_COMPLETE: EventDefinition = {
  type: 'passComplete',
  role: 'completePass',
  points: 0,
  label: 'Pass complete',
  shortLabel: 'Complete',
  icon: 'pass',
  hint: 'Counts the attempt too',
  description: 'It reached a teammate. Counts the attempt too.',
  metricKey: 'passesCompleted',
  detail: '{passPct}',
};

export const PASS_ATTEMPT: EventDefinition = {
  type: 'passAttempt',
  role: 'incompletePass',
  points: 0,
  label: 'Pass attempt',
  shortLabel: 'Attempt',
  icon: 'lostPass',
  hint: 'Tap if it didn’t arrive',
  description: 'It didn’t arrive.',
  metricKey: 'passAttempts',
  detail: '{passesLost} lost',
};

export const PASSES_COMPLETED: EventMetric = {
  key: 'passesCompleted',
  label: 'Passes completed',
  group: 'passing',
  unit: 'count',
  definition: 'Passes that reached a teammate.',
  requires: 'passes',
  types: ['passComplete'],
};

export const PASS_ATTEMPTS: EventMetric = {
  key: 'passAttempts',
  label: 'Pass attempts',
  group: 'passing',
  unit: 'count',
  definition: 'Every pass, completed or not.',
  requires: 'passes',
  types: ['passComplete', 'passAttempt'],
};

export const PASSES_LOST: EventMetric = {
  key: 'passesLost',
  label: 'Passes lost',
  group: 'passing',
  unit: 'count',
  definition: 'Passes that didn’t arrive.',
  requires: 'lostPasses',
  hasNoLeader: true,
  types: ['passAttempt'],
};

export const PASS_PCT: EventMetric = {
  key: 'passPct',
  label: 'Pass %',
  group: 'passing',
  unit: 'percentage',
  definition: 'Passes completed out of pass attempts.',
  requires: 'lostPasses',
  types: ['passComplete'],
  outOfTypes: ['passComplete', 'passAttempt'],
};
