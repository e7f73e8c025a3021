import { createCounter, INTERCEPTION, PENALTY, TURNOVER } from '../counters';
import { createCountMetric } from '../eventMetrics';
import type { EventDefinition, ScoringSystem } from '../scoringSystem';

const TOUCHDOWN: EventDefinition = {
  type: 'touchdown',
  role: 'score',
  points: 6,
  label: 'Touchdown',
  shortLabel: 'TD',
  icon: 'football',
  hint: '6 points',
  description: 'The ball carried or caught in the end zone, worth 6 points.',
  metricKey: 'touchdown',
};

const EXTRA_POINT: EventDefinition = {
  type: 'extraPoint',
  role: 'score',
  points: 1,
  label: 'Extra point',
  shortLabel: 'Extra pt',
  icon: 'point',
  hint: '1 point',
  description: 'The 1-point try after a touchdown.',
  metricKey: 'extraPoint',
};

const TWO_POINT_CONVERSION: EventDefinition = {
  type: 'twoPointConversion',
  role: 'score',
  points: 2,
  label: '2-point try',
  shortLabel: '2-pt try',
  icon: 'bolt',
  hint: '2 points',
  description: 'The 2-point conversion after a touchdown.',
  metricKey: 'twoPointConversion',
};

const FIELD_GOAL: EventDefinition = {
  type: 'fieldGoal',
  role: 'score',
  points: 3,
  label: 'Field goal',
  shortLabel: 'FG',
  icon: 'target',
  hint: '3 points',
  description: 'A kick through the uprights, worth 3 points.',
  metricKey: 'fieldGoal',
};

const SAFETY: EventDefinition = {
  type: 'safety',
  role: 'score',
  points: 2,
  label: 'Safety',
  icon: 'shield',
  hint: '2 points to the defence',
  description: 'A stop in the other team’s end zone, worth 2 points to the defence.',
  metricKey: 'safety',
};

const FIRST_DOWN = createCounter('firstDown', 'First down', {
  shortLabel: '1st down',
  isAdvantage: true,
  abbreviation: '1st',
});
const SACK = createCounter('sack', 'Sack', { isAdvantage: true });
const FLAG_PULL = createCounter('flagPull', 'Flag pull', {
  isAdvantage: true,
  abbreviation: 'Pulls',
});

export const AMERICAN_FOOTBALL: ScoringSystem = {
  id: 'americanFootball',
  name: 'American football',
  sports: [
    {
      name: 'American football',
      aliases: ['Gridiron'],
      familyName: 'Football',
      icon: 'football',
      regulationPeriodCount: 4,
      suggestedCounters: [FIRST_DOWN, TURNOVER, SACK, PENALTY],
    },
    {
      name: 'Flag football',
      familyName: 'Football',
      icon: 'flag',
      regulationPeriodCount: 2,
      suggestedCounters: [FIRST_DOWN, FLAG_PULL, INTERCEPTION, SACK],
    },
  ],
  scoreNoun: 'point',
  scoreFormat: { kind: 'total' },
  events: [TOUCHDOWN, EXTRA_POINT, TWO_POINT_CONVERSION, FIELD_GOAL, SAFETY],
  buttonRows: [['safety', 'twoPointConversion'], ['fieldGoal', 'extraPoint'], ['touchdown']],
  primaryType: 'touchdown',
  metrics: [
    createCountMetric(TOUCHDOWN, 'Touchdowns'),
    createCountMetric(EXTRA_POINT, 'Extra points'),
    createCountMetric(TWO_POINT_CONVERSION, '2-point conversions'),
    createCountMetric(FIELD_GOAL, 'Field goals'),
    createCountMetric(SAFETY, 'Safeties'),
  ],
  headlineKeys: ['touchdown', 'fieldGoal', 'possessionPct'],
  teamKeys: ['touchdown', 'fieldGoal', 'possessionPct'],
  playerColumns: [
    { heading: 'TD', metricKey: 'touchdown' },
    { heading: 'FG', metricKey: 'fieldGoal' },
    { heading: 'XP', metricKey: 'extraPoint' },
  ],
  idleMinutes: 15,
};
