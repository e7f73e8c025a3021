import { joinDetails } from '../../domain/formatting/format';
import { formatDate, type DateStyle } from '../../domain/formatting/formatDate';
import { formatPeriodScore } from '../../domain/formatting/formatScore';
import type { GameFacts } from '../../domain/game/game';
import { SIDES } from '../../domain/game/sides';
import { getPeriodName } from '../../domain/periods/periods';
import { formatScorerLines } from '../../domain/players/scorerLines';
import type { GameReport } from '../../domain/statistics/gameReport';
import type { Metric } from '../../domain/statistics/metrics';
import {
  describeMetricValues,
  formatMetricValue,
  type MetricValues,
} from '../../domain/statistics/metricValues';
import { getDistinctName, isolateName } from '../../domain/teams/names';

/** Names the teams when a value is missing, because "2 – —" reads as a typing error. */
function formatBothValues({ teams }: GameFacts, metric: Metric, values: MetricValues): string {
  return SIDES.some((side) => values[side] === null)
    ? describeMetricValues(metric, values, teams)
    : SIDES.map((side) => formatMetricValue(metric, values[side])).join(' – ');
}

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
        `${metric.shortLabel ?? metric.label}: ${formatBothValues(game, metric, values)}`,
    ),
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
