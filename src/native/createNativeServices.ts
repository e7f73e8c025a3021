import type { Services } from '../services/Services';
import { createBackHandler } from './createBackHandler';
import { createDatabaseOpener } from './createDatabaseOpener';
import { createDateTimePicker } from './createDateTimePicker';
import { createExportDirectory } from './createExportDirectory';
import { createFileService } from './createFileService';
import { createShareService } from './createShareService';
import { createSystemBars } from './createSystemBars';
import { NativeDevice } from './specs/NativeDevice';
import { NativeFileSystem } from './specs/NativeFileSystem';

/** Returns the phone's services. Call it once: it owns the only database connection. */
export function createNativeServices(): Services {
  const exportDirectory = createExportDirectory(NativeFileSystem);
  return {
    openDatabase: createDatabaseOpener(),
    createId: () => NativeDevice.createUuid(),
    logError: console.error,
    clock: {
      getWallClockMs: () => Date.now(),
      getUptimeMs: () => NativeDevice.getUptimeMs(),
      getBootCount: () => NativeDevice.getBootCount(),
    },
    locale: {
      is24HourClock: () => NativeDevice.is24HourClock(),
      getDecimalSeparator: () => (NativeDevice.getDecimalSeparator() === ',' ? ',' : '.'),
    },
    dateTimePicker: createDateTimePicker(),
    haptics: { playPattern: (pattern) => NativeDevice.playHapticPattern(pattern) },
    keepAwake: { setEnabled: (isEnabled) => NativeDevice.setKeepAwakeEnabled(isEnabled) },
    backHandler: createBackHandler(),
    systemBars: createSystemBars(NativeDevice),
    shareService: createShareService(NativeFileSystem, exportDirectory),
    fileService: createFileService(NativeFileSystem, exportDirectory),
  };
}
