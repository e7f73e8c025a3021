import { formatCount } from '../../formatting/format';
import { createCounter, RED_CARD, TACKLE, YELLOW_CARD } from '../counters';
import { createAccuracyMetric, createCountMetric, createSumMetric } from '../eventMetrics';
import type { EventDefinition, IconName, ScoreVariant, ScoringSystem } from '../scoringSystem';

interface RugbyPoints {
  tryScored: number;
  conversion: number;
  penaltyGoal: number;
  dropGoal: number;
}

const KICK_MISS: EventDefinition = {
  type: 'kickMiss',
  role: 'miss',
  points: 0,
  label: 'Missed kick',
  shortLabel: 'Miss',
  icon: 'miss',
  hint: 'Any kick at goal',
  description: 'A conversion, penalty or drop goal that missed.',
  metricKey: 'kickMiss',
  detail: '{kicksScored} of {kickAttempts} kicked',
};

const PENALTY_TRY: ScoreVariant = {
  type: 'penaltyTry',
  baseType: 'tryScored',
  role: 'score',
  points: 7,
  label: 'Penalty try',
  icon: 'rugbyBall',
  description: 'A try that the referee awards. It is worth 7 points and has no conversion.',
  metricKey: 'tryScored',
  hasNoPlayer: true,
};

const PENALTY_CONCEDED = createCounter('penaltyConceded', 'Penalty conceded', {
  pluralLabel: 'Penalties conceded',
  shortLabel: 'Offence',
  abbreviation: 'Pen',
});
const LINEOUT_WON = createCounter('lineoutWon', 'Lineout won', {
  pluralLabel: 'Lineouts won',
  shortLabel: 'Lineout',
  isAdvantage: true,
  abbreviation: 'Lineouts',
});
const SCRUM_WON = createCounter('scrumWon', 'Scrum won', {
  pluralLabel: 'Scrums won',
  shortLabel: 'Scrum',
  isAdvantage: true,
  abbreviation: 'Scrums',
});
const LINE_BREAK = createCounter('lineBreak', 'Line break', {
  shortLabel: 'Break',
  isAdvantage: true,
  abbreviation: 'Breaks',
});
const HANDLING_ERROR = createCounter('handlingError', 'Handling error', {
  shortLabel: 'Error',
  abbreviation: 'Errors',
});

/** Returns what union and league share. They differ in their points. */
function createRugbySystem(
  points: RugbyPoints,
  tryVariants: ScoreVariant[],
): Omit<ScoringSystem, 'id' | 'name' | 'sports'> {
  function createScore(
    type: keyof RugbyPoints,
    label: string,
    icon: IconName,
    description: string,
  ): EventDefinition {
    const hint = formatCount(points[type], 'point');
    return {
      type,
      role: 'score',
      points: points[type],
      label,
      icon,
      hint,
      description: `${description}, worth ${hint}.`,
      metricKey: type,
    };
  }

  const tryScored = createScore('tryScored', 'Try', 'rugbyBall', 'The ball grounded over the line');
  const conversion = {
    ...createScore('conversion', 'Conversion', 'target', 'The kick after a try'),
    shortLabel: 'Convert',
  };
  const penaltyGoal = createScore('penaltyGoal', 'Penalty', 'flag', 'A penalty kicked over');
  const dropGoal = {
    ...createScore('dropGoal', 'Drop goal', 'bolt', 'A drop kick over in open play'),
    shortLabel: 'Drop',
  };
  const kicks = [conversion, penaltyGoal, dropGoal];
  return {
    scoreNoun: 'point',
    attemptNoun: 'kick',
    scoreFormat: { kind: 'total' },
    events: [tryScored, ...kicks, KICK_MISS],
    scoreVariants: tryVariants,
    buttonRows: [['dropGoal', 'kickMiss'], ['penaltyGoal', 'conversion'], ['tryScored']],
    primaryType: 'tryScored',
    metrics: [
      {
        ...createCountMetric(tryScored, 'Tries'),
        types: [tryScored, ...tryVariants].map(({ type }) => type),
      },
      createCountMetric(conversion, 'Conversions'),
      createCountMetric(penaltyGoal, 'Penalty goals'),
      createCountMetric(dropGoal, 'Drop goals'),
      createSumMetric(
        {
          key: 'kicksScored',
          label: 'Kicks scored',
          definition: 'Conversions, penalty goals and drop goals.',
        },
        kicks,
      ),
      createSumMetric(
        {
          key: 'kickAttempts',
          label: 'Kicks at goal',
          definition: 'Kicks scored plus kicks missed.',
        },
        [...kicks, KICK_MISS],
      ),
      createCountMetric(KICK_MISS, 'Kicks missed'),
      createAccuracyMetric(
        { key: 'kickPct', label: 'Kick %', definition: 'Kicks scored out of kicks at goal.' },
        kicks,
        [KICK_MISS],
      ),
    ],
    headlineKeys: ['tryScored', 'possessionPct', 'kickPct', 'conversion', 'penaltyGoal'],
    teamKeys: ['tryScored', 'kickPct', 'possessionPct'],
    playerColumns: [
      { heading: 'Tries', metricKey: 'tryScored' },
      { heading: 'Kicks', metricKey: 'kickPct' },
    ],
  };
}

export const RUGBY_UNION: ScoringSystem = {
  ...createRugbySystem({ tryScored: 5, conversion: 2, penaltyGoal: 3, dropGoal: 3 }, [PENALTY_TRY]),
  id: 'rugbyUnion',
  name: 'Rugby union',
  sports: [
    {
      name: 'Rugby union',
      aliases: ['Rugby sevens', 'Rugby 7s'],
      familyName: 'Rugby',
      icon: 'rugbyBall',
      regulationPeriodCount: 2,
      suggestedCounters: [PENALTY_CONCEDED, LINEOUT_WON, SCRUM_WON, TACKLE, YELLOW_CARD, RED_CARD],
      tablePoints: { win: 4, draw: 2 },
    },
  ],
};

export const RUGBY_LEAGUE: ScoringSystem = {
  ...createRugbySystem({ tryScored: 4, conversion: 2, penaltyGoal: 2, dropGoal: 1 }, []),
  id: 'rugbyLeague',
  name: 'Rugby league',
  sports: [
    {
      name: 'Rugby league',
      familyName: 'Rugby',
      icon: 'rugbyBall',
      regulationPeriodCount: 2,
      suggestedCounters: [TACKLE, LINE_BREAK, HANDLING_ERROR, PENALTY_CONCEDED, YELLOW_CARD],
    },
  ],
};
