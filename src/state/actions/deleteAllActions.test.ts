import { buildSetup } from '../../../test/support/builders';
import { createClubStores } from '../../../test/support/clubFixture';
import { START_TIME } from '../../../test/support/createTestPhone';
import {
  dumpDatabase,
  failStatement,
  recordStatements,
  setFreePageCount,
} from '../../../test/support/databaseProbes';
import {
  AUTOMATIC_POSSESSION,
  deleteEverything,
  getLiveGame,
  launchTestStores,
  recordEvents,
  relaunchStores,
} from '../../../test/support/storeSteps';
import { startGame } from './gameActions';
import { saveSettings } from './settingsActions';

function createUsedStores() {
  const stores = createClubStores();
  startGame(stores, buildSetup(AUTOMATIC_POSSESSION));
  recordEvents(stores, 1, 'passComplete');
  saveSettings(stores, { mirroredGameId: getLiveGame(stores).id, lastBackupAt: START_TIME });
  return stores;
}

function readStoreStates(stores) {
  return [
    getLiveGame(stores),
    stores.settingsStore.getState(),
    stores.rosterStore.getState().players,
  ];
}

test('it leaves the rows of a new installation', async () => {
  const stores = createUsedStores();

  await deleteEverything(stores);

  expect(dumpDatabase(stores.database)).toEqual(dumpDatabase(launchTestStores().database));
});

test('it leaves the stores of a new installation', async () => {
  const stores = createUsedStores();

  await deleteEverything(stores);

  expect(readStoreStates(stores)).toEqual(readStoreStates(launchTestStores()));
});

test('it keeps the preferences', async () => {
  const stores = createUsedStores();
  const preferences = { theme: 'dark', isHapticsEnabled: false, arePlayerNamesShared: false };
  saveSettings(stores, preferences);

  await deleteEverything(stores);

  expect(relaunchStores(stores).settingsStore.getState()).toMatchObject(preferences);
});

test('it succeeds on a full disk', async () => {
  const stores = createUsedStores();
  setFreePageCount(stores.database, 0);

  expect(await deleteEverything(stores)).toBe(true);
});

test('whichever statement fails, it reports that and the stores agree with the database', async () => {
  const reference = createUsedStores();
  const statements = await recordStatements(reference.database, () => deleteEverything(reference));

  for (const index of statements.keys()) {
    const stores = createUsedStores();

    const isDeleted = await failStatement(stores.database, index, () => deleteEverything(stores));

    expect(isDeleted).toBe(false);
    expect(readStoreStates(stores)).toEqual(readStoreStates(relaunchStores(stores)));
  }
});
