import { NO_VALUE } from '../../../domain/formatting/format';
import type { EventCounts } from '../../../domain/game/eventCounts';
import type { EventDefinition } from '../../../domain/sports/scoringSystem';
import {
  listEventMetrics,
  type EventMetric,
  type MetricSource,
} from '../../../domain/statistics/metrics';
import { formatMetricValue } from '../../../domain/statistics/metricValues';
import { calculateMetric } from '../../../domain/statistics/totals';

/** The only metrics that one button shows, so that a tap calculates no other. */
export interface ButtonMetrics {
  countMetric: EventMetric;
  detailTemplate: string | null;
  detailMetrics: EventMetric[];
}

export interface StatButtonValues {
  /** The total that the button's name gives. */
  count: number;
  detail: string | null;
}

export function getButtonMetrics(
  game: MetricSource,
  { metricKey, detail }: EventDefinition,
): ButtonMetrics {
  const metrics = listEventMetrics(game);
  const countMetric = metrics.find(({ key }) => key === metricKey);
  if (!countMetric) {
    throw new Error(`Scoring system ${game.scoringSystemId} has no event metric ${metricKey}`);
  }
  return {
    countMetric,
    detailTemplate: detail ?? null,
    detailMetrics: metrics.filter(({ key }) => detail?.includes(`{${key}}`)),
  };
}

/** A percentage with nothing to divide by makes the whole detail a dash. */
function formatDetail(template: string, metrics: EventMetric[], counts: EventCounts): string {
  let detail = template;
  for (const metric of metrics) {
    const value = calculateMetric(metric, counts);
    if (value === null) {
      return NO_VALUE;
    }
    detail = detail.replace(`{${metric.key}}`, formatMetricValue(metric, value));
  }
  return detail;
}

export function getStatButtonValues(
  { countMetric, detailTemplate, detailMetrics }: ButtonMetrics,
  counts: EventCounts,
): StatButtonValues {
  return {
    count: calculateMetric(countMetric, counts) ?? 0,
    detail: detailTemplate === null ? null : formatDetail(detailTemplate, detailMetrics, counts),
  };
}
