import { runInTransaction } from '../database/transaction';
import type { HapticPattern } from '../services/device';
import type { Stores, Toast } from './stores';

export function playHaptic({ services, settingsStore }: Stores, pattern: HapticPattern): void {
  if (settingsStore.getState().isHapticsEnabled) {
    services.haptics.playPattern(pattern);
  }
}

export function showToast({ toastStore }: Stores, toast: Toast): void {
  toastStore.setState({ toast });
}

export function hideToast({ toastStore }: Stores): void {
  toastStore.setState({ toast: null });
}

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
  // A stale "try again" would invite a duplicate tap.
  if (stores.toastStore.getState().toast?.kind === 'error') {
    hideToast(stores);
  }
  return true;
}
