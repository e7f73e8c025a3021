import { useMemo } from 'react';
import { selectEventCountsByGame } from '../../database/queries/eventQueries';
import { createEventCounts } from '../../domain/game/events';
import type { CountedSeasonGame } from '../../domain/teams/historyStatistics';
import type { Season } from '../../domain/teams/teamHistory';
import type { Database } from '../../services/Database';
import { useStores } from '../StoresContext';

function selectCountedGames(database: Database, season: Season): CountedSeasonGame[] {
  const countsByGame = selectEventCountsByGame(
    database,
    season.games.map((game) => game.listing.id),
  );
  return season.games.map((game) => ({
    ...game,
    eventCounts: countsByGame.get(game.listing.id) ?? createEventCounts(),
  }));
}

export function useCountedGames(season: Season): CountedSeasonGame[] {
  const { database } = useStores();
  return useMemo(() => selectCountedGames(database, season), [database, season]);
}
