import { getEventCounts } from '../../domain/game/eventCounts';
import type { EventInput } from '../../domain/game/events';
import type { Game } from '../../domain/game/game';
import { getEventDefinition } from '../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import { getMetric } from '../../domain/statistics/metrics';
import { formatMetricValue } from '../../domain/statistics/metricValues';
import { calculateTotals } from '../../domain/statistics/totals';

export interface StatButtonValues {
  /** The total that the button's name gives. */
  count: number;
  detail: string;
}

export function getStatButtonValues(game: Game, { side, type }: EventInput): StatButtonValues {
  const { metricKey, detail = '' } = getEventDefinition(getScoringSystem(game), type);
  const totals = calculateTotals(game, getEventCounts(game), game.possessionMs)[side];
  return {
    count: totals[metricKey] ?? 0,
    detail: detail.replace(/\{(\w+)\}/g, (_, key) =>
      formatMetricValue(getMetric(game, key), totals[key] ?? null),
    ),
  };
}
