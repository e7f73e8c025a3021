import { selectGameIds, selectGameRecord } from '../../src/database/queries/gameQueries';
import { getPossessionMs } from '../../src/domain/game/possession';
import { calculateStatistics } from '../../src/domain/statistics/statistics';
import { readBackup } from '../../src/serialization/backup/backupReader';
import { deleteAllData } from '../../src/state/actions/deleteAllActions';
import { exportBackup } from '../../src/state/actions/files/exportActions';
import { restoreSelection } from '../../src/state/actions/files/restoreActions';
import {
  createRestoreSelection,
  listDefaultReplacedIds,
  planRestore,
} from '../../src/state/actions/files/restorePlan';
import { startGame } from '../../src/state/actions/gameActions';
import { recordEvent, setPossession } from '../../src/state/actions/live/liveActions';
import { readLiveTimestamp } from '../../src/state/clock';
import { launchStores } from '../../src/state/launch';
import { buildSetup } from './builders';
import { createPickedFile, createTestPhone } from './createTestPhone';

// These steps drive the stores and a real database without rendering anything.

export const AUTOMATIC_POSSESSION = { buttonLayout: 'bothTeams', isAutomaticPossession: true };
export const SAVE_ERROR_TOAST = { kind: 'error', message: "Couldn't save — try again" };

export function launchTestStores() {
  return launchStores(createTestPhone());
}

/** Returns new stores on the same database and clock. */
export function relaunchStores(stores) {
  return launchStores(stores.services);
}

/** Returns the stores of a new installation with one game, Hawks against Owls by default. */
export function startTestGame(setupOverrides = {}) {
  const stores = launchTestStores();
  startGame(stores, buildSetup(setupOverrides));
  return stores;
}

export function advanceTime(stores, durationMs) {
  stores.services.clock.advanceTime(durationMs);
}

export function holdPossession(stores, side, durationMs) {
  setPossession(stores, side);
  advanceTime(stores, durationMs);
}

export function recordEvents(stores, side, ...types) {
  types.forEach((type) => recordEvent(stores, { side, type }));
}

export function getLiveGame(stores) {
  return stores.gameStore.getState().liveGame;
}

export function getToast(stores) {
  return stores.toastStore.getState().toast;
}

export function getIdleClockNotice(stores) {
  return stores.gameStore.getState().idleClockNotice;
}

export function readPossessionMs(stores) {
  return getPossessionMs(getLiveGame(stores), readLiveTimestamp(stores));
}

export function readRecord(stores, gameId = getLiveGame(stores).id) {
  return selectGameRecord(stores.database, gameId);
}

/** Returns every game, oldest first. */
export function readAllRecords(stores) {
  return selectGameIds(stores.database).map((gameId) => readRecord(stores, gameId));
}

export function readStatistics(stores, period = null) {
  return calculateStatistics(readRecord(stores), period, readLiveTimestamp(stores));
}

export function createTestTask(overrides = {}) {
  return {
    clock: { getUptimeMs: () => 0 },
    signal: new AbortController().signal,
    onProgress() {},
    ...overrides,
  };
}

export async function exportBackupText(stores) {
  const { file } = await exportBackup(stores, createTestTask());
  return file.text;
}

export function readBackupOfText(text) {
  return readBackup(createPickedFile(text), createTestTask());
}

export async function planRestoreOfText(stores, text) {
  return planRestore(stores, await readBackupOfText(text), createTestTask());
}

/** `replacedIds` defaults to what the restore sheet preselects. */
export async function restoreBackupText(stores, text, replacedIds) {
  const plan = await planRestoreOfText(stores, text);
  const selection = createRestoreSelection(plan, replacedIds ?? listDefaultReplacedIds(plan));
  return restoreSelection(stores, selection, createTestTask());
}

/** Runs Delete all games. */
export function deleteEverything(stores) {
  return deleteAllData(stores, createTestTask());
}
