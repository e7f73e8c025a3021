import type { GameFacts } from '../../../domain/game/game';
import { SIDES } from '../../../domain/game/sides';
import { getScoringSystem, isPlayedInSets } from '../../../domain/sports/scoringSystems';
import type { GameAnalysis } from '../../../domain/statistics/gameAnalysis';
import { hasLeadChart } from '../../../domain/statistics/lead';
import {
  createScoreMetric,
  listMetrics,
  type Metric,
  type MetricKey,
} from '../../../domain/statistics/metrics';
import type { ScopeStatistics } from '../../../domain/statistics/statistics';
import { isTrackedForEitherSide, listHeadlineMetrics } from '../../../domain/statistics/tracking';

const EVENT_GROUPS = ['scoring', 'shooting', 'passing', 'counters'] as const;

export type RowGroup = (typeof EVENT_GROUPS)[number] | 'control';

export type SummaryCard = RowGroup | 'lineScore' | 'lead' | 'possession' | 'periods' | 'gameFlow';

export function getGroupTitle(game: GameFacts, group: RowGroup): string {
  return {
    scoring: 'Scoring',
    shooting: getScoringSystem(game).attemptNoun === 'kick' ? 'Kicking' : 'Shooting',
    passing: 'Passing',
    counters: 'Counters',
    control: 'Control',
  }[group];
}

/** Returns the rows of a card. One that was tracked for neither side is left out. */
export function listRowMetrics({ game, tracking }: GameAnalysis, group: RowGroup): Metric[] {
  return listMetrics(game).filter(
    (metric) =>
      metric.group === group &&
      (metric.isShownUntracked || isTrackedForEitherSide(metric, tracking)),
  );
}

/** A game with many scores gets its period scores as a card of their own, below the header. */
function hasLineScore({ game, periods }: GameAnalysis): boolean {
  const isHighScoring = getScoringSystem(game).scoreNoun === 'point' || hasLeadChart(game);
  return isPlayedInSets(game) || (periods.length > 1 && isHighScoring);
}

/** Returns the metrics that the table by period offers. */
export function listPeriodMetrics(analysis: GameAnalysis): Metric[] {
  const { game, tracking } = analysis;
  const headlineMetrics = listHeadlineMetrics(game, tracking);
  return [
    ...(hasLineScore(analysis) ? [] : [createScoreMetric(game)]),
    ...headlineMetrics.filter(({ group }) => group !== 'possession'),
    // Not first, because a table of possession re-renders each second while the clock runs.
    ...headlineMetrics.filter(({ group }) => group === 'possession'),
    ...listRowMetrics(analysis, 'counters'),
  ];
}

/** Cards with data come first, then those whose rows are all zero or "—". */
export function listSummaryCards(analysis: GameAnalysis, scope: ScopeStatistics): SummaryCard[] {
  const { game, tracking, periods } = analysis;
  const hasValue = (key: MetricKey): boolean => SIDES.some((side) => scope.statistics[side][key]);
  const hasData = (group: RowGroup): boolean =>
    listRowMetrics(analysis, group).some(({ key }) => hasValue(key));
  const groups = EVENT_GROUPS.filter((group) => listRowMetrics(analysis, group).length > 0);
  // A game keeps the time that it had before its scoring system changed.
  const hasPossessionTime = hasValue('possessionMs') && !getScoringSystem(game).hasNoPossession;
  const hasAnyData = game.periodCounts.length > 0 || tracking[1].possession;
  const showsUntrackedRows = getScoringSystem(game).metrics.some((row) => row.isShownUntracked);

  const cards: (SummaryCard | false)[] = [
    hasLineScore(analysis) && 'lineScore',
    hasLeadChart(game) && hasValue('points') && 'lead',
    hasPossessionTime && 'possession',
    ...groups.filter(hasData),
    periods.length > 1 && hasAnyData && listPeriodMetrics(analysis).length > 0 && 'periods',
    hasPossessionTime && tracking[1].possession && 'gameFlow',
    hasPossessionTime && tracking[1].possession && 'control',
    !hasPossessionTime && (showsUntrackedRows || game.state === 'running') && 'possession',
    ...groups.filter((group) => !hasData(group)),
  ];
  return cards.filter((card) => card !== false);
}
