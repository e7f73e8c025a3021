import type { Database } from '../src/services/Database';
import type { BackHandler, Clock, Locale } from '../src/services/device';
import type { Services } from '../src/services/Services';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileService, browserShareService } from './browserFiles';
import { createRandomUuid } from './random';

/** A reload resets the uptime, so the app treats it as a reboot. */
export const browserClock: Clock = {
  getWallClockMs: () => Date.now(),
  getUptimeMs: () => Math.round(performance.now()),
  getBootCount: () => null,
};

const browserLocale: Locale = {
  is24HourClock: () =>
    !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
  getDecimalSeparator: () => ((0.5).toLocaleString(navigator.language).includes(',') ? ',' : '.'),
};

/** The Escape key stands in for Android's Back. */
function createBrowserBackHandler(): BackHandler {
  const listeners = new Set<() => boolean>();
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape') {
      [...listeners].reverse().some((listener) => listener());
    }
  }
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Shows the state of hardware that a browser lacks as a data attribute of the html element. */
function showDeviceState(name: string, value: string | boolean): void {
  document.documentElement.dataset[name] = String(value);
}

export function createBrowserServices(openDatabase: () => Database): Services {
  return {
    openDatabase,
    // crypto.randomUUID is missing when a phone opens the preview over plain HTTP.
    createId: () => createRandomUuid(Math.random),
    logError: console.error,
    clock: browserClock,
    locale: browserLocale,
    dateTimePicker: { kind: 'inline', Component: BrowserDateTimePicker },
    haptics: { playPattern: (pattern) => showDeviceState('lastHaptic', pattern) },
    keepAwake: { setEnabled: (isEnabled) => showDeviceState('keepAwake', isEnabled) },
    backHandler: createBrowserBackHandler(),
    systemBars: {
      setStatusBarScheme: (scheme) => showDeviceState('statusBar', scheme),
      setNavigationBarScheme: (scheme) => showDeviceState('navigationBar', scheme),
      setAppearance: (preference) => showDeviceState('appearance', preference),
    },
    shareService: browserShareService,
    fileService: browserFileService,
  };
}
