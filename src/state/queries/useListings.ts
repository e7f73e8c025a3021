import { selectGameList } from '../../database/queries/gameQueries';
import type { GameListing } from '../../domain/game/game';
import { useSharedQuery } from './useSharedQuery';

/** Returns every readable game, newest first. */
export function useListings(): GameListing[] {
  return useSharedQuery(selectGameList).listings;
}
