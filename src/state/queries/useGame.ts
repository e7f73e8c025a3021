import { useCallback } from 'react';
import { selectGame } from '../../database/queries/gameQueries';
import type { Game } from '../../domain/game/game';
import type { Database } from '../../services/Database';
import { useStores } from '../StoresContext';
import { useFocusedQuery } from './useFocusedQuery';

/** Returns null for a game that is missing or damaged. It counts no events. */
export function useGame(gameId: string): Game | null {
  const { gameStore } = useStores();
  return useFocusedQuery(
    useCallback(
      (database: Database) => {
        const { liveGame } = gameStore.getState();
        return liveGame?.id === gameId ? liveGame : selectGame(database, gameId);
      },
      [gameStore, gameId],
    ),
  );
}
