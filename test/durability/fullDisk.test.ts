import { SIDES } from '../../src/domain/game/sides';
import { SECOND } from '../support/createTestPhone';
import { setFreePageCount } from '../support/databaseProbes';
import {
  advanceTime,
  AUTOMATIC_POSSESSION,
  getLiveGame,
  getToast,
  readRecord,
  recordEvents,
  relaunchStores,
  SAVE_ERROR_TOAST,
  startTestGame,
} from '../support/storeSteps';

const MAX_TAP_COUNT = 2_000;

/** Logs passes, each of which changes possession, until one fails for lack of space. */
function fillDisk() {
  const stores = startTestGame(AUTOMATIC_POSSESSION);
  setFreePageCount(stores.database, 2);
  for (let savedCount = 0; savedCount < MAX_TAP_COUNT; savedCount += 1) {
    advanceTime(stores, SECOND);
    recordEvents(stores, SIDES[savedCount % 2], 'passComplete');
    if (getToast(stores)) {
      return { stores, savedCount };
    }
  }
  throw new Error(`No write failed within ${MAX_TAP_COUNT} taps`);
}

test('a tap on a full disk is reported and leaves no row', () => {
  const { stores, savedCount } = fillDisk();

  const { events, segments } = readRecord(stores);
  expect(getToast(stores)).toEqual(SAVE_ERROR_TOAST);
  expect(events).toHaveLength(savedCount);
  expect(segments).toHaveLength(savedCount);
});

test('the app launches on a full disk and shows the same game', () => {
  const { stores } = fillDisk();

  expect(getLiveGame(relaunchStores(stores))).toEqual(getLiveGame(stores));
});

test('taps are saved again once the disk has free space', () => {
  const { stores, savedCount } = fillDisk();

  setFreePageCount(stores.database, 100);
  recordEvents(stores, SIDES[savedCount % 2], 'passComplete');

  expect(readRecord(stores).events).toHaveLength(savedCount + 1);
});
