import { joinDetails } from '../../domain/formatting/format';
import { formatDate, type DateStyle } from '../../domain/formatting/formatDate';
import { formatPeriodScore, formatScoreline } from '../../domain/formatting/formatScore';
import type { Game, GameRecord } from '../../domain/game/game';
import { getProgressLabel } from '../../domain/game/gameStatus';
import { getPeriodName } from '../../domain/game/periods';
import { SIDES } from '../../domain/game/sides';
import { formatMetricValue } from '../../domain/statistics/metricValues';
import {
  calculateStatistics,
  calculateStatisticsByPeriod,
} from '../../domain/statistics/statistics';
import {
  createListing,
  getTrackedValues,
  getTracking,
  listHeadlineMetrics,
} from '../../domain/statistics/tracking';

/** Formats as "Final · Soccer · Sat 12 Oct". */
export function formatShareCaption(game: Game, dateStyle: DateStyle): string {
  return joinDetails(getProgressLabel(game), game.sport, formatDate(game.playedAt, dateStyle));
}

/** Formats the score, the period scores and the main totals for a chat message. */
export function formatSummaryText(
  record: GameRecord,
  timestamp: number,
  dateStyle: DateStyle,
): string {
  const { game } = record;
  const statistics = calculateStatistics(record, null, timestamp);
  const headerLines = [formatScoreline(game), formatShareCaption(game, dateStyle)];
  const periodLines = calculateStatisticsByPeriod(record, timestamp).map(
    (row) => `${getPeriodName(game, row.period)}: ${formatPeriodScore(game, row.period)}`,
  );
  const tracking = getTracking(createListing(record, timestamp));
  const metricLines = listHeadlineMetrics(game, tracking).map((metric) => {
    const values = getTrackedValues(metric, statistics, tracking);
    return `${metric.shortLabel ?? metric.label}: ${SIDES.map((side) => formatMetricValue(metric, values[side])).join(' – ')}`;
  });
  return [headerLines, periodLines.length > 1 ? periodLines : [], metricLines]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
