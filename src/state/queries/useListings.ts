import { useCallback } from 'react';
import { selectGameList } from '../../database/queries/gameQueries';
import type { GameListing } from '../../domain/game/game';
import type { Stores } from '../stores';
import { useStores } from '../StoresContext';
import { useFocusedQuery } from './useFocusedQuery';

// Teams, a team's page and a competition each need every game. They share one read until a write.
const snapshots = new WeakMap<Stores, { revision: number; listings: GameListing[] }>();

function readListings(stores: Stores): GameListing[] {
  const { revision } = stores.gameStore.getState();
  const snapshot = snapshots.get(stores);
  if (snapshot?.revision === revision) {
    return snapshot.listings;
  }
  const { listings } = selectGameList(stores.database);
  snapshots.set(stores, { revision, listings });
  return listings;
}

/** Returns every readable game, newest first. */
export function useListings(): GameListing[] {
  const stores = useStores();
  return useFocusedQuery(useCallback(() => readListings(stores), [stores]));
}
