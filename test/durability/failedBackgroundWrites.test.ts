import { selectUnfinishedGame } from '../../src/database/queries/gameQueries';
import { exportBackup, recordSavedBackup } from '../../src/state/actions/files/exportActions';
import { saveWallClockChange } from '../../src/state/actions/live/clockActions';
import { DAY, setReadOnly } from '../support/createTestPhone';
import { dumpDatabase, failStatement, recordStatements } from '../support/databaseProbes';
import { createTwoGameFixture } from '../support/failedWrites';
import { createTestTask, getLiveGame, readPossessionMs, recordEvents } from '../support/storeSteps';

// The user made no tap that they could repeat, so these failures are only logged.

test('a failure to record a saved backup changes nothing, whichever statement fails', async () => {
  const { stores } = createTwoGameFixture();
  const backup = await exportBackup(stores, createTestTask());
  const reference = createTwoGameFixture().stores;
  const statements = await recordStatements(reference.database, () =>
    recordSavedBackup(reference, backup),
  );
  const initialRows = dumpDatabase(stores.database);

  for (const index of statements.keys()) {
    await failStatement(stores.database, index, () => recordSavedBackup(stores, backup));
  }

  expect(stores.services.logError).toHaveBeenCalledTimes(statements.length);
  expect(dumpDatabase(stores.database)).toEqual(initialRows);
  expect(stores.settingsStore.getState().lastBackupAt).toBeNull();
});

test('a change of the wall clock that cannot be saved adds no possession time', () => {
  const { stores } = createTwoGameFixture();
  const expectedMs = readPossessionMs(stores);
  stores.services.clock.shiftWallClock(DAY);
  setReadOnly(stores.services, true);

  saveWallClockChange(stores);

  expect(stores.services.logError).toHaveBeenCalledTimes(1);
  expect(readPossessionMs(stores)).toEqual(expectedMs);
});

test('the next tap stores a change of the wall clock that could not be saved', () => {
  const { stores } = createTwoGameFixture();
  stores.services.clock.shiftWallClock(DAY);
  setReadOnly(stores.services, true);
  saveWallClockChange(stores);
  setReadOnly(stores.services, false);

  recordEvents(stores, 1, 'goal');

  expect(selectUnfinishedGame(stores.database)).toEqual(getLiveGame(stores));
});
