import type { ReactNode } from 'react';
import type { BySide } from '../../../domain/game/sides';
import { listMetricKeys, METRICS, type MetricGroup } from '../../../domain/statistics/metrics';
import type { TeamStatistics } from '../../../domain/statistics/statistics';
import type { TeamIdentity } from '../../../domain/teams/team';
import { Card } from '../../../ui/layout/Card';
import { ComparisonRow } from '../ComparisonRow';
import { DefinitionsButton } from './DefinitionsButton';

interface MetricCardProps {
  title: string;
  group: MetricGroup;
  teams: BySide<TeamIdentity>;
  statistics: BySide<TeamStatistics>;
}

export function MetricCard({ title, group, teams, statistics }: MetricCardProps): ReactNode {
  const metricKeys = listMetricKeys(group);
  return (
    <Card
      title={title}
      accessory={
        <DefinitionsButton title={title} definitions={metricKeys.map((key) => METRICS[key])} />
      }
      testID={`summary.card.${group}`}
    >
      {metricKeys.map((key) => (
        <ComparisonRow
          key={key}
          metricKey={key}
          team1Value={statistics[1][key]}
          team2Value={statistics[2][key]}
          teams={teams}
          testIDPrefix="summary"
        />
      ))}
    </Card>
  );
}
