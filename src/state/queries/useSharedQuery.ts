import { useCallback, useState } from 'react';
import type { Database } from '../../services/Database';
import type { Stores } from '../stores';
import { useStores } from '../StoresContext';
import { useFocusedQuery } from './useFocusedQuery';

type Query<Result> = (database: Database) => Result;

const caches = new WeakMap<Stores, { revision: number; results: Map<Query<unknown>, unknown> }>();

function readSharedResult<Result>(stores: Stores, query: Query<Result>): Result {
  const { revision } = stores.gameStore.getState();
  const cache = caches.get(stores);
  const results = cache?.revision === revision ? cache.results : new Map<Query<unknown>, unknown>();
  caches.set(stores, { revision, results });
  if (!results.has(query)) {
    results.set(query, query(stores.database));
  }
  return results.get(query) as Result;
}

/** As `useFocusedQuery`, for a read of the whole history: screens share its result until a write. */
export function useSharedQuery<Result>(query: Query<Result>): Result {
  const stores = useStores();
  return useFocusedQuery(useCallback(() => readSharedResult(stores, query), [stores, query]));
}

/** Returns the shared result as it was when the screen opened. */
export function useInitialSharedResult<Result>(query: Query<Result>): Result {
  const stores = useStores();
  const [result] = useState(() => readSharedResult(stores, query));
  return result;
}
