import {
  BLOCK,
  createCounter,
  FOUL,
  PENALTY,
  RED_CARD,
  STEAL,
  TURNOVER,
  YELLOW_CARD,
} from '../counters';
import type { Sport } from '../scoringSystem';

const CORNER = createCounter('corner', 'Corner', { isAdvantage: true });
const OFFSIDE = createCounter('offside', 'Offside');
const FACE_OFF_WON = createCounter('faceOffWon', 'Face-off won', {
  pluralLabel: 'Face-offs won',
  shortLabel: 'Face-off',
  isAdvantage: true,
  abbreviation: 'FOW',
});
const HIT = createCounter('hit', 'Hit', { isAdvantage: true });
const PENALTY_CORNER = createCounter('penaltyCorner', 'Penalty corner', {
  shortLabel: 'Corner',
  isAdvantage: true,
  abbreviation: 'PC',
});
const CIRCLE_ENTRY = createCounter('circleEntry', 'Circle entry', {
  pluralLabel: 'Circle entries',
  shortLabel: 'Entry',
  isAdvantage: true,
  abbreviation: 'Entries',
});
const GREEN_CARD = createCounter('greenCard', 'Green card', {
  shortLabel: 'Green',
  icon: 'greenCard',
  abbreviation: 'GC',
});
const SUSPENSION = createCounter('suspension', 'Suspension', {
  shortLabel: '2 min',
  abbreviation: '2 min',
});
const SEVEN_METER_THROW = createCounter('sevenMeterThrow', '7 m throw', {
  shortLabel: '7 m',
  isAdvantage: true,
  abbreviation: '7 m',
});
const GROUND_BALL = createCounter('groundBall', 'Ground ball', {
  shortLabel: 'Ground',
  isAdvantage: true,
  abbreviation: 'GB',
});
const EXCLUSION = createCounter('exclusion', 'Exclusion', { abbreviation: 'Excl' });

export const GOAL_SPORTS: Sport[] = [
  {
    name: 'Soccer',
    aliases: ['Association football'],
    familyName: 'Football',
    icon: 'soccerBall',
    isFeatured: true,
    regulationPeriodCount: 2,
    suggestedCounters: [CORNER, FOUL, YELLOW_CARD, RED_CARD, OFFSIDE],
    tablePoints: { win: 3 },
    shootoutNoun: 'pens',
  },
  {
    name: 'Ice hockey',
    familyName: 'Hockey',
    icon: 'iceHockey',
    isFeatured: true,
    regulationPeriodCount: 3,
    suggestedCounters: [FACE_OFF_WON, PENALTY, BLOCK, HIT],
    tablePoints: { overtimeWin: 2, overtimeLoss: 1 },
    ballNoun: 'puck',
  },
  {
    name: 'Field hockey',
    familyName: 'Hockey',
    icon: 'stick',
    regulationPeriodCount: 4,
    suggestedCounters: [PENALTY_CORNER, CIRCLE_ENTRY, GREEN_CARD, YELLOW_CARD, RED_CARD],
    tablePoints: { win: 3 },
  },
  {
    name: 'Futsal',
    icon: 'soccerBall',
    regulationPeriodCount: 2,
    suggestedCounters: [CORNER, FOUL, YELLOW_CARD, RED_CARD],
    tablePoints: { win: 3 },
    shootoutNoun: 'pens',
  },
  {
    name: 'Handball',
    icon: 'soccerBall',
    regulationPeriodCount: 2,
    suggestedCounters: [TURNOVER, SEVEN_METER_THROW, SUSPENSION, BLOCK, YELLOW_CARD],
  },
  {
    name: 'Lacrosse',
    icon: 'goal',
    regulationPeriodCount: 4,
    suggestedCounters: [GROUND_BALL, FACE_OFF_WON, TURNOVER, PENALTY],
  },
  {
    name: 'Water polo',
    icon: 'water',
    regulationPeriodCount: 4,
    suggestedCounters: [EXCLUSION, STEAL, BLOCK, TURNOVER],
  },
  {
    name: 'Floorball',
    icon: 'stick',
    regulationPeriodCount: 3,
    suggestedCounters: [FACE_OFF_WON, PENALTY, BLOCK],
  },
];
