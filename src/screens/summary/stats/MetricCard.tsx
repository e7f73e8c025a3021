import { use, type ReactNode } from 'react';
import type { BySide } from '../../../domain/game/sides';
import type { GameAnalysis } from '../../../domain/statistics/gameAnalysis';
import type { Metric } from '../../../domain/statistics/metrics';
import { getMetricValues, roundMetricValue } from '../../../domain/statistics/metricValues';
import { getStatisticsAt, type SideStatistics } from '../../../domain/statistics/statistics';
import { getTrackedValues } from '../../../domain/statistics/tracking';
import { Card } from '../../../ui/layout/Card';
import { ComparisonRow } from '../ComparisonRow';
import { CardNote } from './CardNote';
import { DefinitionsButton } from './DefinitionsButton';
import { TimestampContext } from './RunningClock';
import type { ScopeProps } from './ScopeProps';
import { listShootingNotes } from './shootingNotes';
import { getGroupTitle, listRowMetrics, type RowGroup } from './summaryCards';

interface MetricRowsProps {
  analysis: GameAnalysis;
  metrics: Metric[];
  statistics: BySide<SideStatistics>;
}

function MetricRows({
  analysis: { game, tracking },
  metrics,
  statistics,
}: MetricRowsProps): ReactNode {
  return metrics.map((metric) => {
    const values = metric.isShownUntracked
      ? getMetricValues(metric, statistics)
      : getTrackedValues(metric, statistics, tracking);
    return (
      <ComparisonRow
        key={metric.key}
        metric={metric}
        team1Value={roundMetricValue(metric, values[1])}
        team2Value={roundMetricValue(metric, values[2])}
        teams={game.teams}
        testIDPrefix="summary"
      />
    );
  });
}

function RunningRows({ analysis, scope, metrics }: ScopeProps & { metrics: Metric[] }): ReactNode {
  return (
    <MetricRows
      analysis={analysis}
      metrics={metrics}
      statistics={getStatisticsAt(scope, use(TimestampContext))}
    />
  );
}

interface MetricCardProps extends ScopeProps {
  group: RowGroup;
}

export function MetricCard({ analysis, scope, group }: MetricCardProps): ReactNode {
  const title = getGroupTitle(analysis.game, group);
  const metrics = listRowMetrics(analysis, group);
  const notes = group === 'shooting' ? listShootingNotes(analysis, scope.period) : [];
  return (
    <Card
      title={title}
      accessory={<DefinitionsButton title={title} definitions={metrics} />}
      testID={`summary.card.${group}`}
    >
      {notes.map((note) => (
        <CardNote key={note} text={note} />
      ))}
      {group === 'control' ? (
        <RunningRows analysis={analysis} metrics={metrics} scope={scope} />
      ) : (
        <MetricRows analysis={analysis} metrics={metrics} statistics={scope.statistics} />
      )}
    </Card>
  );
}
