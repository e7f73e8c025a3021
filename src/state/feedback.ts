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

/** Does nothing if `toast` was withdrawn or replaced, so a late or repeated press has no effect. */
export function runToastAction(stores: Stores, toast: Toast): void {
  if (stores.toastStore.getState().toast === toast) {
    hideToast(stores);
    toast.action?.onPress();
  }
}
