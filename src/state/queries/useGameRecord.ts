import { useCallback } from 'react';
import { selectGameRecord } from '../../database/queries/gameQueries';
import type { GameRecord } from '../../domain/game/game';
import type { Database } from '../../services/Database';
import { useFocusedQuery } from './useFocusedQuery';

/** Returns null for a game that is missing or damaged. */
export function useGameRecord(gameId: string): GameRecord | null {
  return useFocusedQuery(
    useCallback((database: Database) => selectGameRecord(database, gameId), [gameId]),
  );
}
