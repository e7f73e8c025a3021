import type { BySide } from '../../../domain/game/sides';
import {
  hasGroupData,
  METRICS,
  type MetricGroup,
  type MetricKey,
} from '../../../domain/statistics/metrics';
import type { PeriodStatistics } from '../../../domain/statistics/statistics';
import type { TeamTotals } from '../../../domain/statistics/totals';

export type SummaryCard = MetricGroup | 'periods' | 'gameFlow';

const ALWAYS_SHOWN_GROUPS: MetricGroup[] = ['possession', 'shooting', 'passing'];
const PERIOD_METRIC_KEYS: MetricKey[] = ['goals', 'shotsOnNet', 'passPct', 'possessionPct'];

/** Cards with data come first. A card that is not always shown is left out when it has none. */
export function listSummaryCards(
  totals: BySide<TeamTotals>,
  hasSeveralPeriods: boolean,
): SummaryCard[] {
  const trackedGroups = ALWAYS_SHOWN_GROUPS.filter((group) => hasGroupData(group, totals));
  const cards: SummaryCard[] = [...trackedGroups];
  if (hasSeveralPeriods && trackedGroups.length > 0) {
    cards.push('periods');
  }
  if (trackedGroups.includes('possession')) {
    cards.push('gameFlow', 'control');
  }
  return [...cards, ...ALWAYS_SHOWN_GROUPS.filter((group) => !trackedGroups.includes(group))];
}

/** Returns the rows of the table by period: goals, and the others if any period has data. */
export function listPeriodMetricKeys(periods: PeriodStatistics[]): MetricKey[] {
  return PERIOD_METRIC_KEYS.filter(
    (key) =>
      key === 'goals' ||
      periods.some(({ statistics }) => hasGroupData(METRICS[key].group, statistics)),
  );
}
