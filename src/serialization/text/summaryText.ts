import {
  formatDate,
  formatScore,
  formatScoreline,
  joinDetails,
} from '../../domain/formatting/format';
import { getScore } from '../../domain/game/events';
import type { Game, GameRecord } from '../../domain/game/game';
import { getProgressLabel } from '../../domain/game/gameStatus';
import { getPeriodName } from '../../domain/game/periods';
import { SIDES } from '../../domain/game/sides';
import {
  formatMetricValue,
  getMetricValues,
  listHeadlineMetricKeys,
  METRICS,
} from '../../domain/statistics/metrics';
import {
  calculateStatistics,
  calculateStatisticsByPeriod,
} from '../../domain/statistics/statistics';

/** Formats as "Final · Soccer · Sat 12 Oct". */
export function formatShareCaption(game: Game): string {
  return joinDetails(getProgressLabel(game), game.sport, formatDate(game.createdAt));
}

/** Formats the score, the period scores and the main totals for a chat message. */
export function formatSummaryText(record: GameRecord, timestamp: number): string {
  const { game } = record;
  const statistics = calculateStatistics(record, null, timestamp);
  const headerLines = [
    formatScoreline(game.teams, getScore(game.eventCounts)),
    formatShareCaption(game),
  ];
  const periodLines = calculateStatisticsByPeriod(record, timestamp).map(
    (row) =>
      `${getPeriodName(game, row.period)}: ${formatScore(getMetricValues(row.statistics, 'goals'))}`,
  );
  const metricLines = listHeadlineMetricKeys(statistics).map((key) => {
    const values = SIDES.map((side) => formatMetricValue(key, statistics[side][key]));
    return `${METRICS[key].shortLabel ?? METRICS[key].label}: ${values.join(' – ')}`;
  });
  return [headerLines, periodLines.length > 1 ? periodLines : [], metricLines]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
