import { formatCount } from '../../../domain/formatting/format';
import { SIDES, type Side } from '../../../domain/game/sides';
import { getPeriodName } from '../../../domain/periods/periods';
import { getScoringSystem } from '../../../domain/sports/scoringSystems';
import type { GameAnalysis } from '../../../domain/statistics/gameAnalysis';
import { filterByPeriod, type PeriodStatistics } from '../../../domain/statistics/statistics';
import { getDistinctName } from '../../../domain/teams/names';

function describeTeamFlow(
  { game, flows }: GameAnalysis,
  { period, statistics }: PeriodStatistics,
  side: Side,
): string {
  const intervals = flows[period - 1]?.intervals ?? [];
  const leadCount = intervals.filter(({ balance }) =>
    side === 1 ? balance > 0 : balance < 0,
  ).length;
  // The period's total includes the scores that were added later, which the chart cannot place.
  const score = formatCount(statistics[side].points, getScoringSystem(game).scoreNoun);
  return `${getDistinctName(game.teams, side)} had more of the ball in ${leadCount} of ${formatCount(intervals.length, 'spell')} and scored ${score}`;
}

/** Returns the text equivalent of the game flow chart, for `period` or, if null, the full game. */
export function describeGameFlow(analysis: GameAnalysis, period: number | null): string {
  return filterByPeriod(analysis.periods, period)
    .map((scope) => {
      const descriptions = SIDES.map((side) => describeTeamFlow(analysis, scope, side));
      return `${getPeriodName(analysis.game, scope.period)}: ${descriptions.join('; ')}.`;
    })
    .join(' ');
}
