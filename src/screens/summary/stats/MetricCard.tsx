import type { ReactNode } from 'react';
import { listMetricKeys, METRICS, type MetricGroup } from '../../../domain/statistics/metrics';
import type { TeamStatistics } from '../../../domain/statistics/statistics';
import type { ByTeam, TeamIdentity } from '../../../domain/teams/team';
import { Card } from '../../../ui/layout/Card';
import { ComparisonRow } from '../ComparisonRow';
import { DefinitionsButton } from './DefinitionsButton';

interface MetricCardProps {
  title: string;
  group: MetricGroup;
  teams: ByTeam<TeamIdentity>;
  statistics: ByTeam<TeamStatistics>;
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
