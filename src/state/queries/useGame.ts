import { useCallback } from 'react';
import { selectGame } from '../../database/queries/gameQueries';
import type { Game } from '../../domain/game/game';
import type { Database } from '../../services/Database';
import { useFocusedQuery } from './useFocusedQuery';

/** Returns null for a game that is missing or damaged. */
export function useGame(gameId: string): Game | null {
  return useFocusedQuery(
    useCallback((database: Database) => selectGame(database, gameId), [gameId]),
  );
}
