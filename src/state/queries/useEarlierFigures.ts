import { useCallback } from 'react';
import { selectEarlierResults } from '../../database/queries/gameQueries';
import { listSameSportGames } from '../../domain/teams/recordSport';
import type { GameFacts } from '../../domain/game/game';
import { mapSides, type BySide, type Side } from '../../domain/game/sides';
import { getNameKey } from '../../domain/teams/names';
import { calculateTeamFigures, type TeamFigure } from '../../domain/teams/teamFigures';
import { listTeamHistories } from '../../domain/teams/teamHistory';
import type { Database } from '../../services/Database';
import { useFocusedQuery } from './useFocusedQuery';

/** Bounds the cost of opening Summary, and keeps the average about the team as it is now. */
const MAX_EARLIER_GAME_COUNT = 30;

function selectEarlierFigures(database: Database, game: GameFacts, side: Side): TeamFigure[] {
  const { name } = game.teams[side];
  const listings = selectEarlierResults(database, name, game.playedAt, MAX_EARLIER_GAME_COUNT);
  const history = listTeamHistories(listSameSportGames(listings, game)).find(
    ({ nameKey }) => nameKey === getNameKey(name),
  );
  return calculateTeamFigures(game, history?.games ?? []);
}

/** Returns each team's figures over its latest results of the same sport before the game. */
export function useEarlierFigures(game: GameFacts): BySide<TeamFigure[]> {
  return useFocusedQuery(
    useCallback(
      (database: Database) => mapSides((side) => selectEarlierFigures(database, game, side)),
      [game],
    ),
  );
}
