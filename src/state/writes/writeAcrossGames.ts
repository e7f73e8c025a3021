import type { Stores } from '../stores';
import { runWrite } from './runWrite';
import { publishStoreSnapshot, readStoreSnapshot } from './storeSnapshot';

/**
 * Commits `write`, which can change any game, and publishes what the stores hold as it left it.
 * `write` returns false when it refuses, before any change. Returns true if it was applied.
 */
export function writeAcrossGames(stores: Stores, write: () => boolean): boolean {
  const snapshot = runWrite(stores, () => {
    const isApplied = write();
    return isApplied ? readStoreSnapshot(stores) : null;
  });
  if (snapshot) {
    publishStoreSnapshot(stores, snapshot);
  }
  return snapshot !== null;
}
