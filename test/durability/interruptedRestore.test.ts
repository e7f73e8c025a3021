import { SIDES } from '../../src/domain/game/sides';
import { restoreSelection } from '../../src/state/actions/files/restoreActions';
import { startGame } from '../../src/state/actions/gameActions';
import { buildSetup } from '../support/builders';
import { SECOND } from '../support/createTestPhone';
import { failStatement, recordStatements, setFreePageCount } from '../support/databaseProbes';
import {
  advanceTime,
  AUTOMATIC_POSSESSION,
  createTestTask,
  exportBackupText,
  launchTestStores,
  readAllRecords,
  readBackupOfText,
  recordEvents,
  relaunchStores,
  restoreBackupText,
} from '../support/storeSteps';

const GAME_COUNT = 3;

let backupText;
let expectedRecords;

beforeEach(async () => {
  const source = launchTestStores();
  for (let gameIndex = 0; gameIndex < GAME_COUNT; gameIndex += 1) {
    startGame(source, buildSetup(AUTOMATIC_POSSESSION));
    for (let eventIndex = 0; eventIndex < 50; eventIndex += 1) {
      recordEvents(source, SIDES[eventIndex % 2], 'passComplete');
      advanceTime(source, SECOND);
    }
  }
  backupText = await exportBackupText(source);
  const reference = launchTestStores();
  await restoreBackupText(reference, backupText);
  expectedRecords = readAllRecords(reference);
});

/** Returns a restore for each of its statements, interrupted at that statement. */
async function interruptAtEachStatement() {
  const reference = launchTestStores();
  const backup = await readBackupOfText(backupText);
  const runRestore = (stores) => restoreSelection(stores, backup, createTestTask());
  const statements = await recordStatements(reference.database, () => runRestore(reference));
  const restores = [];
  const lastCommitIndex = statements.findLastIndex(({ sql }) => sql === 'COMMIT');
  for (let index = 0; index <= lastCommitIndex; index += 1) {
    const stores = launchTestStores();
    const result = await failStatement(stores.database, index, () => runRestore(stores));
    restores.push({ stores, result });
  }
  return restores;
}

async function interruptWithFullDisk() {
  const stores = launchTestStores();
  setFreePageCount(stores.database, 0);
  const result = await restoreBackupText(stores, backupText);
  setFreePageCount(stores.database, 100);
  return [{ stores, result }];
}

describe.each([
  ['a failed statement', interruptAtEachStatement, 'unknown'],
  ['a full disk', interruptWithFullDisk, 'storageFull'],
])('a restore that is interrupted by %s', (_description, interruptRestores, stopCause) => {
  test('keeps whole games and reports how many', async () => {
    for (const { stores, result } of await interruptRestores()) {
      expect(result.stopCause).toBe(stopCause);
      expect(readAllRecords(stores)).toEqual(expectedRecords.slice(0, result.restoredCount));
    }
  });

  test('adds the rest when it is repeated after a relaunch', async () => {
    for (const { stores } of await interruptRestores()) {
      await restoreBackupText(relaunchStores(stores), backupText);

      expect(readAllRecords(stores)).toEqual(expectedRecords);
    }
  });
});
