import { formatDuration, formatPercentage, NO_VALUE } from '../formatting/format';
import { mapSides, SIDES, type BySide, type Side } from '../game/sides';
import { getDistinctName } from '../teams/names';
import type { TeamIdentity } from '../teams/team';
import type { TeamStatistics } from './statistics';
import type { TeamTotals } from './totals';

export type MetricKey = keyof TeamStatistics;
export type MetricGroup = 'possession' | 'shooting' | 'passing' | 'control';
type MetricValues = BySide<number | null>;

export interface Metric {
  label: string;
  /** Replaces `label` beside values that show their own unit. */
  shortLabel?: string;
  group: MetricGroup;
  unit: 'count' | 'percentage' | 'duration';
  definition: string;
  /** Set when the higher value is not an advantage. */
  hasNoLeader?: true;
}

/** Every statistic, in display order. Drives Summary's rows and definitions and the CSV columns. */
export const METRICS: Record<MetricKey, Metric> = {
  goals: { label: 'Goals', group: 'shooting', unit: 'count', definition: 'Every goal counts one.' },
  shotsOnNet: {
    label: 'Shots on net',
    group: 'shooting',
    unit: 'count',
    definition: 'Goals plus shots that were saved.',
  },
  shotAttempts: {
    label: 'Shot attempts',
    group: 'shooting',
    unit: 'count',
    definition: 'Shots on net plus shots missed.',
  },
  shotsMissed: {
    label: 'Shots missed',
    group: 'shooting',
    unit: 'count',
    definition: 'Shots that went wide, hit the post or were blocked.',
    hasNoLeader: true,
  },
  goalPct: {
    label: 'Goal %',
    group: 'shooting',
    unit: 'percentage',
    definition: 'Goals out of shots on net.',
  },
  onNetPct: {
    label: 'On net %',
    group: 'shooting',
    unit: 'percentage',
    definition: 'Shots on net out of shot attempts.',
  },
  saves: {
    label: 'Saves',
    group: 'shooting',
    unit: 'count',
    definition: 'The other team’s shots on net that didn’t go in.',
  },
  savePct: {
    label: 'Save %',
    group: 'shooting',
    unit: 'percentage',
    definition: 'Saves out of the other team’s shots on net.',
  },
  passesCompleted: {
    label: 'Passes completed',
    group: 'passing',
    unit: 'count',
    definition: 'Passes that reached a teammate.',
  },
  passAttempts: {
    label: 'Pass attempts',
    group: 'passing',
    unit: 'count',
    definition: 'Every pass, completed or not.',
  },
  passPct: {
    label: 'Pass %',
    group: 'passing',
    unit: 'percentage',
    definition: 'Passes completed out of pass attempts.',
  },
  passSequenceCount: {
    label: 'Strings of 3+ passes',
    group: 'passing',
    unit: 'count',
    definition:
      'Three or more completed passes in a row. Any other play, a stoppage or a change of possession ends a string.',
  },
  longestPassSequence: {
    label: 'Longest pass string',
    group: 'passing',
    unit: 'count',
    definition: 'The most completed passes in a row.',
  },
  possessionPct: {
    label: 'Possession %',
    shortLabel: 'Possession',
    group: 'possession',
    unit: 'percentage',
    definition: 'A team’s time with the ball out of both teams’ time.',
  },
  possessionMs: {
    label: 'Possession time',
    group: 'possession',
    unit: 'duration',
    definition: 'Time with the ball while the clock was running.',
  },
  possessionCount: {
    label: 'Possessions',
    group: 'control',
    unit: 'count',
    definition: 'Spells with the ball. A pause doesn’t end one; losing the ball or a break does.',
  },
  averagePossessionMs: {
    label: 'Average possession',
    group: 'control',
    unit: 'duration',
    definition: 'Time with the ball divided by possessions.',
  },
  longestPossessionMs: {
    label: 'Longest possession',
    group: 'control',
    unit: 'duration',
    definition: 'The longest spell with the ball, not counting pauses.',
  },
};

export const METRIC_KEYS = Object.keys(METRICS) as MetricKey[];

const HEADLINE_METRIC_KEYS: MetricKey[] = [
  'possessionPct',
  'shotsOnNet',
  'shotAttempts',
  'passesCompleted',
  'passPct',
];

/** The total that is above 0 when a group was tracked for a team. */
const TRACKING_TOTALS = {
  possession: 'possessionMs',
  control: 'possessionMs',
  shooting: 'shotAttempts',
  passing: 'passAttempts',
} as const;

export function listMetricKeys(group: MetricGroup): MetricKey[] {
  return METRIC_KEYS.filter((key) => METRICS[key].group === group);
}

export function isGroupTracked(group: MetricGroup, totals: TeamTotals): boolean {
  return totals[TRACKING_TOTALS[group]] > 0;
}

export function hasGroupData(group: MetricGroup, totals: BySide<TeamTotals>): boolean {
  return SIDES.some((side) => isGroupTracked(group, totals[side]));
}

/** Returns the metrics of a shared picture or text: the main ones tracked for both teams. */
export function listHeadlineMetricKeys(totals: BySide<TeamTotals>): MetricKey[] {
  return HEADLINE_METRIC_KEYS.filter((key) =>
    SIDES.every((side) => isGroupTracked(METRICS[key].group, totals[side])),
  );
}

export function getMetricValues<Key extends MetricKey>(
  statistics: BySide<TeamStatistics>,
  key: Key,
): BySide<TeamStatistics[Key]> {
  return mapSides((side) => statistics[side][key]);
}

export function formatMetricValue(key: MetricKey, value: number | null): string {
  if (value === null) {
    return NO_VALUE;
  }
  switch (METRICS[key].unit) {
    case 'count':
      return String(value);
    case 'percentage':
      return formatPercentage(value);
    case 'duration':
      return formatDuration(value);
  }
}

/** Formats as "Hawks 8, Owls 5", for a screen reader. */
export function describeMetricValues(
  key: MetricKey,
  values: MetricValues,
  teams: BySide<TeamIdentity>,
): string {
  return SIDES.map(
    (side) => `${getDistinctName(teams, side)} ${formatMetricValue(key, values[side])}`,
  ).join(', ');
}

/** Returns the team with the higher displayed value, or null for a tie or a missing value. */
export function getLeadingSide(key: MetricKey, values: MetricValues): Side | null {
  const isTie = formatMetricValue(key, values[1]) === formatMetricValue(key, values[2]);
  if (METRICS[key].hasNoLeader || isTie || values[1] === null || values[2] === null) {
    return null;
  }
  return values[1] > values[2] ? 1 : 2;
}

/** Returns bar lengths from 0 to 1: a percentage on its own scale, otherwise a share of the sum. */
export function getBarFractions(key: MetricKey, values: MetricValues): BySide<number> {
  const amounts = mapSides((side) => values[side] ?? 0);
  const fullScale = METRICS[key].unit === 'percentage' ? 100 : amounts[1] + amounts[2];
  return mapSides((side) => (fullScale === 0 ? 0 : amounts[side] / fullScale));
}
