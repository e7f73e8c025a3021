import { getScoringSystem } from '../../domain/sports/scoringSystems';
import {
  createCounterMetric,
  type Metric,
  type MetricSource,
} from '../../domain/statistics/metrics';
import type { TrackingGroup } from '../../domain/statistics/tracking';
import { LEADING_HEADERS, RESULT_HEADERS } from './gameColumns';

/** By metric key. Programs read these columns by position, so every file has them in this order. */
export const FIXED_METRIC_HEADERS = {
  goals: 'Goals',
  shotsOnNet: 'Shots on net',
  shotAttempts: 'Shot attempts',
  shotsMissed: 'Shots missed',
  goalPct: 'Goal %',
  onNetPct: 'On net %',
  saves: 'Saves',
  savePct: 'Save %',
  passesCompleted: 'Passes completed',
  passAttempts: 'Pass attempts',
  passPct: 'Pass %',
  passSequenceCount: 'Strings of 3+ passes',
  longestPassSequence: 'Longest pass string',
  possessionPct: 'Possession %',
  possessionMs: 'Possession time (s)',
  possessionCount: 'Possessions',
  averagePossessionMs: 'Average possession (s)',
  longestPossessionMs: 'Longest possession (s)',
};

export const TRACKING_HEADERS: Record<TrackingGroup, string> = {
  shots: 'Shots tracked',
  misses: 'Misses tracked',
  passes: 'Passes tracked',
  lostPasses: 'Lost passes tracked',
  possession: 'Possession tracked',
  scoreKinds: 'Kinds of point tracked',
};

/** The columns that depend on the games in the file. They follow the fixed ones. */
export interface TotalsColumns {
  systemMetrics: Metric[];
  /** Each has two columns: its count, and whether it was tracked. */
  counterMetrics: Metric[];
}

function removeDuplicateKeys(metrics: Metric[]): Metric[] {
  return Array.from(new Map(metrics.map((metric) => [metric.key, metric])).values());
}

export function getTotalsColumns(games: MetricSource[]): TotalsColumns {
  const systems = Array.from(new Set(games.map(getScoringSystem)));
  const counterTypes = new Set(games.flatMap(({ counters }) => counters.map(({ type }) => type)));
  return {
    systemMetrics: removeDuplicateKeys(
      systems
        .flatMap(({ metrics }) => metrics)
        .filter(({ key, group }) => group !== 'unlisted' && !(key in FIXED_METRIC_HEADERS)),
    ),
    counterMetrics: Array.from(counterTypes, createCounterMetric),
  };
}

export function listTotalsHeaders({ systemMetrics, counterMetrics }: TotalsColumns): string[] {
  const headers = [
    ...LEADING_HEADERS,
    ...Object.values(FIXED_METRIC_HEADERS),
    'Period score',
    ...RESULT_HEADERS,
    ...Object.values(TRACKING_HEADERS),
    ...systemMetrics.map(({ label }) => label),
  ];
  for (const { label } of counterMetrics) {
    // The user can give a counter the name of any other column.
    let header = label;
    while (headers.includes(header) || headers.includes(`${header} tracked`)) {
      header += ' (counter)';
    }
    headers.push(header, `${header} tracked`);
  }
  return headers;
}
