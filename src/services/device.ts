export interface Clock {
  /** Returns integer epoch milliseconds. The user and the network can change this clock. */
  getWallClockMs(): number;
  /** Returns integer milliseconds since the device booted, including time asleep. */
  getUptimeMs(): number;
  /** Returns how many times the device has booted, or null if the system has no count (iOS). */
  getBootCount(): number | null;
}

/** The system's regional settings. The user can change them while the app is running. */
export interface Locale {
  is24HourClock(): boolean;
  getDecimalSeparator(): '.' | ',';
}

export type HapticPattern = 'stat' | 'goal' | 'possession' | 'undo' | 'error';

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

export interface BackHandler {
  /**
   * Subscribes to the system Back action and returns the function that unsubscribes.
   * Listeners run newest first until one returns true. If none does, the app exits.
   */
  addListener(listener: () => boolean): () => void;
}

export type ColorScheme = 'light' | 'dark';

export interface SystemBars {
  /** Makes the status bar's icons legible over a background of the given scheme. */
  setStatusBarScheme(backgroundScheme: ColorScheme): void;
  /** Makes Android's navigation bar legible over a background of the given scheme. */
  setNavigationBarScheme(backgroundScheme: ColorScheme): void;
  /** Sets the scheme of system-drawn UI (keyboard, share sheet) and of `useColorScheme`. */
  setAppearance(preference: ColorScheme | 'system'): void;
}
