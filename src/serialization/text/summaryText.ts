import { joinDetails } from '../../domain/formatting/format';
import { formatDate, type DateStyle } from '../../domain/formatting/formatDate';
import { formatPeriodScore } from '../../domain/formatting/formatScore';
import { SIDES } from '../../domain/game/sides';
import { getPeriodName } from '../../domain/periods/periods';
import { formatScorerLines } from '../../domain/players/scorerLines';
import type { GameReport } from '../../domain/statistics/gameReport';
import { formatMetricValue } from '../../domain/statistics/metricValues';
import { getDistinctName, isolateName } from '../../domain/teams/names';

/** Formats the score, the scorers, the period scores and the main totals for a chat message. */
export function formatSummaryText(
  { game, heading, scorerLines, scoredPeriods, rows }: GameReport,
  dateStyle: DateStyle,
): string {
  const details = joinDetails(
    heading.status,
    ...[game.competition, game.sport].map((name) => name && isolateName(name)),
    formatDate(game.playedAt, dateStyle),
  );
  const paragraphs = [
    [heading.scoreline, details],
    SIDES.filter((side) => scorerLines[side].length > 0).map(
      (side) => `${getDistinctName(game.teams, side)}: ${formatScorerLines(scorerLines[side])}`,
    ),
    scoredPeriods.map(
      (period) => `${getPeriodName(game, period)}: ${formatPeriodScore(game, period)}`,
    ),
    rows.map(
      ({ metric, values }) =>
        `${metric.shortLabel ?? metric.label}: ${SIDES.map((side) => formatMetricValue(metric, values[side])).join(' – ')}`,
    ),
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
