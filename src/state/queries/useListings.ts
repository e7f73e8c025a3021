import { selectGameList } from '../../database/queries/gameQueries';
import type { GameListing } from '../../domain/game/game';
import { useInitialSharedResult, useSharedQuery } from './useSharedQuery';

/** Returns every readable game, newest first. */
export function useListings(): GameListing[] {
  return useSharedQuery(selectGameList).listings;
}

/** As `useListings`, but as the games were when the screen opened. */
export function useInitialListings(): GameListing[] {
  return useInitialSharedResult(selectGameList).listings;
}
