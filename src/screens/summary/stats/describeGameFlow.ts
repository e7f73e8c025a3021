import { formatCount } from '../../../domain/formatting/format';
import type { Game } from '../../../domain/game/game';
import type { FlowInterval, PeriodFlow } from '../../../domain/statistics/gameFlow';
import { getDistinctName } from '../../../domain/teams/names';
import { getPeriodName } from '../../../domain/game/periods';
import { TEAMS, type Team } from '../../../domain/teams/team';

function describeTeamFlow(game: Game, team: Team, intervals: FlowInterval[]): string {
  const leadCount = intervals.filter(({ balance }) =>
    team === 1 ? balance > 0 : balance < 0,
  ).length;
  const goalCount = intervals.reduce((sum, { goalCounts }) => sum + goalCounts[team], 0);
  return `${getDistinctName(game.teams, team)} had more of the ball in ${leadCount} of ${formatCount(intervals.length, 'spell')} and scored ${formatCount(goalCount, 'goal')}`;
}

/** Returns the text equivalent of the game flow chart. */
export function describeGameFlow(game: Game, flows: PeriodFlow[]): string {
  return flows
    .map(
      ({ period, intervals }) =>
        `${getPeriodName(game, period)}: ${TEAMS.map((team) => describeTeamFlow(game, team, intervals)).join('; ')}.`,
    )
    .join(' ');
}
