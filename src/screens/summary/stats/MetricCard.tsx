import type { ReactNode } from 'react';
import type { Game } from '../../../domain/game/game';
import type { BySide } from '../../../domain/game/sides';
import { listMetrics, type MetricGroup } from '../../../domain/statistics/metrics';
import { getMetricValues } from '../../../domain/statistics/metricValues';
import type { TeamStatistics } from '../../../domain/statistics/statistics';
import { Card } from '../../../ui/layout/Card';
import { ComparisonRow } from '../ComparisonRow';
import { DefinitionsButton } from './DefinitionsButton';

interface MetricCardProps {
  title: string;
  group: MetricGroup;
  game: Game;
  statistics: BySide<TeamStatistics>;
}

export function MetricCard({ title, group, game, statistics }: MetricCardProps): ReactNode {
  const metrics = listMetrics(game).filter((metric) => metric.group === group);
  return (
    <Card
      title={title}
      accessory={<DefinitionsButton title={title} definitions={metrics} />}
      testID={`summary.card.${group}`}
    >
      {metrics.map((metric) => (
        <ComparisonRow
          key={metric.key}
          metric={metric}
          team1Value={getMetricValues(metric, statistics)[1]}
          team2Value={getMetricValues(metric, statistics)[2]}
          teams={game.teams}
          testIDPrefix="summary"
        />
      ))}
    </Card>
  );
}
