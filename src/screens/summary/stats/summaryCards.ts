import { SIDES, type BySide } from '../../../domain/game/sides';
import { GOALS } from '../../../domain/sports/systems/goals';
import { getMetric, type MetricKey } from '../../../domain/statistics/metrics';
import type { PeriodStatistics } from '../../../domain/statistics/statistics';
import type { TeamTotals } from '../../../domain/statistics/totals';

const GROUP_TOTALS = {
  possession: 'possessionMs',
  control: 'possessionMs',
  shooting: 'shotAttempts',
  passing: 'passAttempts',
};
type CardGroup = keyof typeof GROUP_TOTALS;

function hasGroupData(group: CardGroup, totals: BySide<TeamTotals>): boolean {
  return SIDES.some((side) => totals[side][GROUP_TOTALS[group]]);
}

export type SummaryCard = CardGroup | 'periods' | 'gameFlow';

const ALWAYS_SHOWN_GROUPS: CardGroup[] = ['possession', 'shooting', 'passing'];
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
      periods.some(({ statistics }) =>
        hasGroupData(
          getMetric({ scoringSystemId: GOALS.id, counters: [] }, key).group as CardGroup,
          statistics,
        ),
      ),
  );
}
