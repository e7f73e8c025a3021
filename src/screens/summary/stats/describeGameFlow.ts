import { formatCount } from '../../../domain/formatting/format';
import type { Game } from '../../../domain/game/game';
import { getPeriodName } from '../../../domain/game/periods';
import { SIDES, type Side } from '../../../domain/game/sides';
import type { FlowInterval, PeriodFlow } from '../../../domain/statistics/gameFlow';
import { getDistinctName } from '../../../domain/teams/names';

function describeTeamFlow(game: Game, side: Side, intervals: FlowInterval[]): string {
  const leadCount = intervals.filter(({ balance }) =>
    side === 1 ? balance > 0 : balance < 0,
  ).length;
  const goalCount = intervals.reduce((sum, { goalCounts }) => sum + goalCounts[side], 0);
  return `${getDistinctName(game.teams, side)} had more of the ball in ${leadCount} of ${formatCount(intervals.length, 'spell')} and scored ${formatCount(goalCount, 'goal')}`;
}

/** Returns the text equivalent of the game flow chart. */
export function describeGameFlow(game: Game, flows: PeriodFlow[]): string {
  return flows
    .map(
      ({ period, intervals }) =>
        `${getPeriodName(game, period)}: ${SIDES.map((side) => describeTeamFlow(game, side, intervals)).join('; ')}.`,
    )
    .join(' ');
}
