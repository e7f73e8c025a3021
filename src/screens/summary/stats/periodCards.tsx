import { use, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Crest } from '../../../components/team/Crest';
import { getScore } from '../../../domain/game/score';
import { SIDES, type BySide } from '../../../domain/game/sides';
import { getPeriodName, getPeriodNoun, getShortPeriodName } from '../../../domain/periods/periods';
import { isPlayedInSets } from '../../../domain/sports/scoringSystems';
import type { GameAnalysis } from '../../../domain/statistics/gameAnalysis';
import { createScoreMetric, type Metric, type MetricKey } from '../../../domain/statistics/metrics';
import { formatMetricValue, type MetricValues } from '../../../domain/statistics/metricValues';
import { getStatisticsAt, type ScopeStatistics } from '../../../domain/statistics/statistics';
import { getTrackedValues } from '../../../domain/statistics/tracking';
import { getDistinctName } from '../../../domain/teams/names';
import { ChipChoice } from '../../../ui/controls/Chip';
import { Card } from '../../../ui/layout/Card';
import { Table } from '../../../ui/layout/Table';
import { SPACING } from '../../../ui/theme/tokens';
import { TimestampContext } from './RunningClock';
import { listPeriodMetrics } from './summaryCards';

const CREST_SIZE = 22;

interface PeriodTableProps {
  analysis: GameAnalysis;
  metric: Metric;
  /** Replaces the full game's value in the last column. */
  setsWon?: BySide<number>;
  testIDPrefix: string;
}

/** A row for each team, with a column for each period and one for the full game. */
function PeriodTable({ analysis, metric, setsWon, testIDPrefix }: PeriodTableProps): ReactNode {
  const { game, tracking, periods, fullGame } = analysis;
  const timestamp = metric.group === 'possession' ? use(TimestampContext) : null;
  const getValues = (scope: ScopeStatistics): MetricValues =>
    getTrackedValues(
      metric,
      timestamp === null ? scope.statistics : getStatisticsAt(scope, timestamp),
      tracking,
    );
  const columnValues = [...periods.map(getValues), setsWon ?? getValues(fullGame)];
  return (
    <Table
      columns={[
        ...periods.map(({ period }) => ({
          title: getShortPeriodName(game, period),
          spokenTitle: getPeriodName(game, period),
        })),
        { title: setsWon ? 'Sets' : 'Total' },
      ]}
      rows={SIDES.map((side) => ({
        key: String(side),
        name: game.teams[side].name,
        spokenName: getDistinctName(game.teams, side),
        leading: <Crest identity={game.teams[side]} size={CREST_SIZE} />,
        // The chip already shows the unit.
        values: columnValues.map((values) =>
          formatMetricValue(metric, values[side]).replace('%', ''),
        ),
        testID: `${testIDPrefix}.${side}`,
      }))}
      leadingWidth={CREST_SIZE}
    />
  );
}

export function LineScoreCard({ analysis }: { analysis: GameAnalysis }): ReactNode {
  const { game } = analysis;
  return (
    <Card style={styles.lineScoreCard} testID="summary.card.lineScore">
      <PeriodTable
        analysis={analysis}
        metric={createScoreMetric(game)}
        setsWon={isPlayedInSets(game) ? getScore(game) : undefined}
        testIDPrefix="summary.lineScore"
      />
    </Card>
  );
}

export function PeriodsCard({ analysis }: { analysis: GameAnalysis }): ReactNode {
  const { game, periods } = analysis;
  const [selectedKey, setSelectedKey] = useState<MetricKey | null>(null);
  const metrics = listPeriodMetrics(analysis);
  const metric = metrics.find(({ key }) => key === selectedKey) ?? metrics[0];
  if (!metric) {
    return null;
  }
  const noun = periods.length > game.regulationPeriodCount ? 'period' : getPeriodNoun(game);
  return (
    <Card title={`By ${noun}`} style={styles.periodsCard} testID="summary.card.periods">
      <ChipChoice
        label="Statistic"
        options={metrics.map(({ key, label }) => ({ value: key, label }))}
        value={metric.key}
        onChange={setSelectedKey}
        isOnSurface
        testIDPrefix="summary.periodMetric"
      />
      <PeriodTable analysis={analysis} metric={metric} testIDPrefix="summary.periodRow" />
    </Card>
  );
}

const styles = StyleSheet.create({
  lineScoreCard: { paddingTop: SPACING.sm },
  periodsCard: { paddingBottom: SPACING.xs },
});
