import { execFileSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { device } from 'detox';

/** The iOS simulator has no airplane mode: it is offline only while its host is. */
export function canRunOffline(): boolean {
  return device.getPlatform() === 'android' || isHostOffline();
}

/** Does nothing on iOS. Detox stays connected on Android, because its socket goes through adb. */
export function setAirplaneMode(isEnabled: boolean): void {
  if (device.getPlatform() === 'android') {
    const command = `cmd connectivity airplane-mode ${isEnabled ? 'enable' : 'disable'}`;
    execFileSync('adb', ['-s', device.id, 'shell', command]);
  }
}

function isHostOffline(): boolean {
  const addresses = Object.values(networkInterfaces()).flat();
  return !addresses.some((address) => address?.family === 'IPv4' && !address.internal);
}
