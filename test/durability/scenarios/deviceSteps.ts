import { selectGameIds } from '../../../src/database/queries/gameQueries';
import { exportBackup, recordSavedBackup } from '../../../src/state/actions/files/exportActions';
import { saveWallClockChange } from '../../../src/state/actions/live/clockActions';
import {
  advanceTime,
  createTestTask,
  deleteEverything,
  exportBackupText,
  relaunchStores,
  restoreBackupText,
} from '../../support/storeSteps';

// These handlers also take the state of the run, whose `stores` and `backupText` they replace.

function relaunchApp(stores, _step, runState) {
  runState.stores = relaunchStores(stores);
}

function rebootDevice(stores, step, runState) {
  stores.services.clock.rebootDevice(step.deltaMs);
  relaunchApp(stores, step, runState);
}

async function saveBackup(stores, _step, runState) {
  const backup = await exportBackup(stores, createTestTask());
  recordSavedBackup(stores, backup);
  runState.backupText = backup.file.text;
}

/** Restores the last saved backup, and keeps or replaces the games that have changed since. */
async function restoreSavedBackup(stores, { isEnabled }, { backupText }) {
  if (backupText) {
    await restoreBackupText(stores, backupText, isEnabled ? selectGameIds(stores.database) : []);
  }
}

async function restoreAfterDeletion(stores) {
  const text = await exportBackupText(stores);
  await deleteEverything(stores);
  await restoreBackupText(stores, text);
}

export const DEVICE_STEPS = {
  advanceTime: [4, (stores, { durationMs }) => advanceTime(stores, durationMs)],
  shiftWallClock: [2, ({ services }, { deltaMs }) => services.clock.shiftWallClock(deltaMs)],
  saveWallClockChange: [1, saveWallClockChange],
  reboot: [1, rebootDevice],
  relaunch: [2, relaunchApp],
  saveBackup: [3, saveBackup],
  restoreSavedBackup: [2, restoreSavedBackup],
  restoreAfterDeletion: [1, restoreAfterDeletion],
};
