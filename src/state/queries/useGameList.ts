import { useCallback } from 'react';
import { selectGameList } from '../../database/queries/gameQueries';
import type { GameList } from '../../domain/game/game';
import type { Database } from '../../services/Database';
import { useFocusedQuery } from './useFocusedQuery';

/** Returns the unfinished game and the newest `limit` games, or every game without a `limit`. */
export function useGameList(limit?: number): GameList {
  return useFocusedQuery(
    useCallback((database: Database) => selectGameList(database, limit), [limit]),
  );
}
