import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Returns integer milliseconds since the device booted, including time asleep. */
  getUptimeMs(): number;
  /** Returns Android's `Settings.Global.BOOT_COUNT`, or null on iOS or if it is not set. */
  getBootCount(): number | null;
  is24HourClock(): boolean;
  /** Returns the decimal separator of the system's region. */
  getDecimalSeparator(): string;
  /** Returns a lowercase version 4 UUID. */
  createUuid(): string;
  /** Plays one of the `HapticPattern` values and ignores any other. */
  playHapticPattern(pattern: string): void;
  setKeepAwakeEnabled(isEnabled: boolean): void;
  /** Gives Android's navigation bar dark buttons when `isLight` is true. Does nothing on iOS. */
  setNavigationBarLight(isLight: boolean): void;
}

export const NativeDevice = TurboModuleRegistry.getEnforcing<Spec>('NativeDevice');
