import { device } from 'detox';

// Detox waits for short timers before each action, and a running clock always has one pending. So
// synchronization is off, and the functions in elements.ts wait explicitly.
const launchArgs = { detoxEnableSynchronization: 0 };

export async function launchFreshInstall(): Promise<void> {
  await device.launchApp({ delete: true, newInstance: true, launchArgs });
}

export async function relaunchApp(): Promise<void> {
  await device.launchApp({ newInstance: true, launchArgs });
}
