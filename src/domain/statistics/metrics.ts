import type { EventType } from '../game/events';
import type { GameSetup } from '../game/game';
import { getOpponent, type Side } from '../game/sides';
import { getCounterDefinition, hasPasses } from '../sports/eventDefinitions';
import { createCountMetric } from '../sports/eventMetrics';
import { getScoringSystem } from '../sports/scoringSystems';
import type { TrackingGroup } from './tracking';

export type MetricKey = string;

/** The card of Summary that shows a metric. An `unlisted` one has no row and no CSV column. */
type MetricGroup =
  'possession' | 'scoring' | 'shooting' | 'passing' | 'counters' | 'control' | 'unlisted';

export interface Metric {
  key: MetricKey;
  label: string;
  /** Replaces `label` beside values that show their own unit. */
  shortLabel?: string;
  group: MetricGroup;
  unit: 'count' | 'percentage' | 'duration';
  definition: string;
  /** What must have been tracked for the value to be true. A score needs nothing. */
  requires?: TrackingGroup | 'counter';
  /** Set when one game's Summary shows the formula's value even if `requires` is not met. */
  isShownUntracked?: true;
  /** Set when it is calculated from the other side's events, as saves are. */
  isOfOpponent?: true;
  /** Set when the higher value is not an advantage. */
  hasNoLeader?: boolean;
}

/** The number of events of `types`, or their percentage of the events of `outOfTypes`. */
export interface EventMetric extends Metric {
  types: EventType[];
  outOfTypes?: EventType[];
}

const PASS_SEQUENCE_METRICS: Metric[] = [
  {
    key: 'passSequenceCount',
    label: 'Strings of 3+ passes',
    group: 'passing',
    unit: 'count',
    definition:
      'Three or more completed passes in a row. Any other play, a stoppage or a change of possession ends a string.',
    requires: 'passes',
  },
  {
    key: 'longestPassSequence',
    label: 'Longest pass string',
    group: 'passing',
    unit: 'count',
    definition: 'The most completed passes in a row.',
    requires: 'passes',
  },
];

export const POSSESSION_PCT: Metric = {
  key: 'possessionPct',
  label: 'Possession %',
  shortLabel: 'Possession',
  group: 'possession',
  unit: 'percentage',
  definition: 'A team’s time with the ball out of both teams’ time.',
  requires: 'possession',
  isShownUntracked: true,
};

export const POSSESSION_TIME: Metric = {
  key: 'possessionMs',
  label: 'Possession time',
  group: 'possession',
  unit: 'duration',
  definition: 'Time with the ball while the clock was running.',
  requires: 'possession',
  isShownUntracked: true,
};

const POSSESSION_METRICS: Metric[] = [
  POSSESSION_PCT,
  POSSESSION_TIME,
  {
    key: 'possessionCount',
    label: 'Possessions',
    group: 'control',
    unit: 'count',
    definition: 'Spells with the ball. A pause doesn’t end one; losing the ball or a break does.',
    requires: 'possession',
  },
  {
    key: 'averagePossessionMs',
    label: 'Average possession',
    group: 'control',
    unit: 'duration',
    definition: 'Time with the ball divided by possessions.',
    requires: 'possession',
  },
  {
    key: 'longestPossessionMs',
    label: 'Longest possession',
    group: 'control',
    unit: 'duration',
    definition: 'The longest spell with the ball, not counting pauses.',
    requires: 'possession',
  },
];

/** What decides which metrics a game has. */
export type MetricSource = Pick<GameSetup, 'scoringSystemId' | 'counters'>;

/** Returns the metric for `SideTotals.points`, which has no row of its own. */
export function createScoreMetric(game: MetricSource): Metric {
  return {
    key: 'points',
    label: getScoringSystem(game).scoreNoun === 'goal' ? 'Goals' : 'Points',
    group: 'unlisted',
    unit: 'count',
    definition: 'The sum of a team’s scores.',
  };
}

export function createCounterMetric(type: EventType): EventMetric {
  const counter = getCounterDefinition(type);
  return {
    ...createCountMetric(counter, counter.pluralLabel),
    group: 'counters',
    requires: 'counter',
    hasNoLeader: !counter.isAdvantage,
  };
}

/** Returns the metrics that need only event counts: the system's, then the counters'. */
export function listEventMetrics(game: MetricSource): EventMetric[] {
  return [
    ...getScoringSystem(game).metrics,
    ...game.counters.map(({ type }) => createCounterMetric(type)),
  ];
}

/** Returns every metric of a game, in display order. */
export function listMetrics(game: MetricSource): Metric[] {
  const system = getScoringSystem(game);
  return [
    ...listEventMetrics(game),
    ...(hasPasses(system) ? PASS_SEQUENCE_METRICS : []),
    ...(system.hasNoPossession ? [] : POSSESSION_METRICS),
  ];
}

export function getMetric(game: MetricSource, key: MetricKey): Metric {
  const metric = listMetrics(game).find((candidate) => candidate.key === key);
  if (!metric) {
    throw new Error(`Scoring system ${game.scoringSystemId} has no metric ${key}`);
  }
  return metric;
}

/** Returns the side whose events give the value of `metric` for `side`. */
export function getSourceSide(metric: Metric, side: Side): Side {
  return metric.isOfOpponent ? getOpponent(side) : side;
}
