import { useState } from 'react';
import type { Database } from '../../services/Database';
import { useIsFocused } from '../FocusContext';
import { useGameStore, useStores } from '../StoresContext';

interface Snapshot<Result> {
  query: (database: Database) => Result;
  revision: number;
  result: Result;
}

/**
 * Returns the result of `query`, which must be a stable function. The query reruns after a write,
 * but only while the screen is focused, so a covered screen adds nothing to the cost of a tap.
 */
export function useFocusedQuery<Result>(query: (database: Database) => Result): Result {
  const { database, gameStore } = useStores();
  const isFocused = useIsFocused();
  const revision = useGameStore((state) => (isFocused ? state.revision : null));

  function takeSnapshot(): Snapshot<Result> {
    return { query, revision: gameStore.getState().revision, result: query(database) };
  }

  const [snapshot, setSnapshot] = useState(takeSnapshot);
  if (isFocused && (snapshot.revision !== revision || snapshot.query !== query)) {
    const nextSnapshot = takeSnapshot();
    setSnapshot(nextSnapshot);
    return nextSnapshot.result;
  }
  return snapshot.result;
}
