import { useMemo } from 'react';
import { selectEventCountsByGame } from '../../database/queries/eventQueries';
import { createEventCounts } from '../../domain/game/events';
import type { CountedTeamGame } from '../../domain/teams/historyStatistics';
import type { TeamHistory } from '../../domain/teams/teamHistory';
import type { Database } from '../../services/Database';
import { useStores } from '../StoresContext';

function selectCountedGames(database: Database, history: TeamHistory): CountedTeamGame[] {
  const countsByGame = selectEventCountsByGame(
    database,
    history.games.map((game) => game.listing.id),
  );
  return history.games.map((game) => ({
    ...game,
    eventCounts: countsByGame.get(game.listing.id) ?? createEventCounts(),
  }));
}

export function useCountedGames(history: TeamHistory): CountedTeamGame[] {
  const { database } = useStores();
  return useMemo(() => selectCountedGames(database, history), [database, history]);
}
