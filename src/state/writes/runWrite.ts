import { runInTransaction } from '../../database/transaction';
import { hideToast, playHaptic, showToast } from '../feedback';
import type { Stores } from '../stores';

/** Runs `work` in one transaction and returns its result. On failure, tells the user and returns null. */
export function runWrite<Result>(stores: Stores, work: () => Result): Result | null {
  let result: Result;
  try {
    result = runInTransaction(stores.database, work);
  } catch (error) {
    stores.services.logError(error);
    showToast(stores, { kind: 'error', message: "Couldn't save — try again" });
    playHaptic(stores, 'error');
    return null;
  }
  // A stale "try again" would make the user repeat a tap that was saved.
  if (stores.toastStore.getState().toast?.kind === 'error') {
    hideToast(stores);
  }
  return result;
}

/** Runs `work`, which has no result, as `runWrite` does. Returns true if it was committed. */
export function tryWrite(stores: Stores, work: () => void): boolean {
  return runWrite(stores, work) !== null;
}
