import { useCallback, useState } from 'react';
import { selectGameList } from '../../database/queries/gameQueries';
import type { GameList, GameListing } from '../../domain/game/game';
import type { Database } from '../../services/Database';
import { useStores } from '../StoresContext';
import { useFocusedQuery } from './useFocusedQuery';

/** Returns the unfinished game and the newest `limit` games, or every game without a `limit`. */
export function useGameList(limit?: number): GameList {
  return useFocusedQuery(
    useCallback((database: Database) => selectGameList(database, limit), [limit]),
  );
}

/** Returns every readable game as it was when the screen opened, newest first. */
export function useInitialListings(): GameListing[] {
  const { database } = useStores();
  const [listings] = useState(() => selectGameList(database).listings);
  return listings;
}
