import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Returns integer milliseconds since the device booted, including time asleep. */
  getUptimeMs(): number;
  /** Returns a lowercase version 4 UUID. */
  createUuid(): string;
  /** Plays one of the `HapticPattern` values and ignores any other. */
  playHapticPattern(pattern: string): void;
  setKeepAwakeEnabled(isEnabled: boolean): void;
  /** Gives Android's navigation bar dark buttons when `isLight` is true. Does nothing on iOS. */
  setNavigationBarLight(isLight: boolean): void;
}

export const NativeDevice = TurboModuleRegistry.getEnforcing<Spec>('NativeDevice');
