import { runInTransaction } from '../../database/transaction';
import { hideToast, playHaptic, showToast } from './feedback';
import type { Stores } from '../stores';

/** Runs `work` in one transaction. On failure, tells the user and returns false. */
export function runWrite(stores: Stores, work: () => void): boolean {
  try {
    runInTransaction(stores.database, work);
  } catch (error) {
    stores.services.logError(error);
    showToast(stores, { kind: 'error', message: "Couldn't save — try again" });
    playHaptic(stores, 'error');
    return false;
  }
  // A stale "try again" would make the user repeat a tap that was saved.
  if (stores.toastStore.getState().toast?.kind === 'error') {
    hideToast(stores);
  }
  return true;
}
