import { Appearance, StatusBar } from 'react-native';
import type { ColorScheme, SystemBars } from '../services/device';
import type { Spec as DeviceModule } from './specs/NativeDevice';

export function createSystemBars(device: Pick<DeviceModule, 'setNavigationBarLight'>): SystemBars {
  return {
    setStatusBarScheme(backgroundScheme: ColorScheme): void {
      StatusBar.setBarStyle(backgroundScheme === 'light' ? 'dark-content' : 'light-content');
    },

    setNavigationBarScheme(backgroundScheme: ColorScheme): void {
      device.setNavigationBarLight(backgroundScheme === 'light');
    },

    setAppearance(preference: ColorScheme | 'system'): void {
      Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
    },
  };
}
