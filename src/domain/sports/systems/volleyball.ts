import { createCounter } from '../counters';
import { createCountMetric } from '../eventMetrics';
import type { EventDefinition, ScoringSystem } from '../scoringSystem';

const POINT: EventDefinition = {
  type: 'point',
  role: 'score',
  points: 1,
  label: 'Point',
  icon: 'volleyball',
  hint: 'Any other rally won',
  description: 'A rally won by the other team’s error, or any point when you only keep score.',
  metricKey: 'otherPoints',
};

const KILL: EventDefinition = {
  type: 'kill',
  role: 'score',
  points: 1,
  label: 'Kill',
  icon: 'bolt',
  hint: 'Counts the point too',
  description: 'An attack that won the rally. Counts the point too.',
  metricKey: 'kill',
};

const ACE: EventDefinition = {
  type: 'ace',
  role: 'score',
  points: 1,
  label: 'Ace',
  icon: 'target',
  hint: 'Counts the point too',
  description: 'A serve that won the rally. Counts the point too.',
  metricKey: 'ace',
};

const BLOCK_POINT: EventDefinition = {
  type: 'blockPoint',
  role: 'score',
  points: 1,
  label: 'Block',
  icon: 'shield',
  hint: 'Counts the point too',
  description: 'A block that won the rally. Counts the point too.',
  metricKey: 'blockPoint',
};

const DIG = createCounter('dig', 'Dig', { isAdvantage: true });
const SERVE_ERROR = createCounter('serveError', 'Serve error', {
  shortLabel: 'Serve err',
  abbreviation: 'SE',
});
const ATTACK_ERROR = createCounter('attackError', 'Attack error', {
  shortLabel: 'Attack err',
  abbreviation: 'AE',
});
const TIMEOUT = createCounter('timeout', 'Timeout');

export const VOLLEYBALL: ScoringSystem = {
  id: 'volleyball',
  name: 'Volleyball',
  sports: [
    {
      name: 'Volleyball',
      icon: 'volleyball',
      isFeatured: true,
      regulationPeriodCount: 3,
      suggestedCounters: [DIG, SERVE_ERROR, ATTACK_ERROR, TIMEOUT],
    },
  ],
  scoreNoun: 'point',
  scoreFormat: { kind: 'sets', setPoints: 25, decidingSetPoints: 15, winningMargin: 2 },
  events: [POINT, KILL, ACE, BLOCK_POINT],
  buttonRows: [['ace', 'blockPoint'], ['kill'], ['point']],
  keepsButtonPairs: true,
  primaryType: 'point',
  defaultLayout: 'bothTeams',
  metrics: [
    { ...createCountMetric(KILL, 'Kills'), requires: 'scoreKinds' },
    { ...createCountMetric(ACE, 'Aces'), requires: 'scoreKinds' },
    { ...createCountMetric(BLOCK_POINT, 'Blocks'), requires: 'scoreKinds' },
    { ...createCountMetric(POINT, 'Other points'), requires: 'scoreKinds' },
  ],
  headlineKeys: ['kill', 'ace', 'blockPoint'],
  teamKeys: ['kill', 'ace', 'blockPoint'],
  playerColumns: [
    { heading: 'Kills', metricKey: 'kill' },
    { heading: 'Aces', metricKey: 'ace' },
    { heading: 'Blocks', metricKey: 'blockPoint' },
  ],
  isHighScoring: true,
  hasNoPossession: true,
};
