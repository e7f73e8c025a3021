import type { CompetitionSetup } from '../../domain/competitions/gameCompetition';
import type { Game } from '../../domain/game/game';
import { getMinRegulationPeriodCount } from '../../domain/game/lifecycle';
import { isResult } from '../../domain/game/score';
import { canHaveShootout } from '../../domain/game/shootout';
import { canChangeScoringSystem } from '../../domain/setup/setupChanges';

/** Everything about a game that Edit Game's details depend on. It has no event counts. */
export interface GameDetails
  extends
    CompetitionSetup,
    Pick<Game, 'id' | 'regulationPeriodCount' | 'counters' | 'playedAt' | 'shootout'> {
  minPeriodCount: number;
  isScoringLocked: boolean;
  isShootoutEditable: boolean;
}

export function getGameDetails(game: Game): GameDetails {
  return {
    id: game.id,
    teams: game.teams,
    sport: game.sport,
    scoringSystemId: game.scoringSystemId,
    hasScoringOverride: game.hasScoringOverride,
    competition: game.competition,
    regulationPeriodCount: game.regulationPeriodCount,
    counters: game.counters,
    playedAt: game.playedAt,
    shootout: game.shootout,
    minPeriodCount: getMinRegulationPeriodCount(game),
    isScoringLocked: !canChangeScoringSystem(game),
    isShootoutEditable: isResult(game) && canHaveShootout(game),
  };
}
