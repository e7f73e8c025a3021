import { buildSetup, buildTeams } from '../../../../test/support/builders';
import { createClubStores } from '../../../../test/support/clubFixture';
import { MINUTE, setReadOnly, START_TIME } from '../../../../test/support/createTestPhone';
import { dumpDatabase } from '../../../../test/support/databaseProbes';
import { listCsvCells } from '../../../../test/support/readCsv';
import {
  createTestTask,
  exportBackupText,
  getLiveGame,
  holdPossession,
  launchTestStores,
  recordEvents,
  relaunchStores,
  restoreBackupText,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { selectDataCounts } from '../../../database/queries/backupQueries';
import { createCounters } from '../../../domain/setup/gameCounters';
import { startGame } from '../gameActions';
import { setPossession } from '../live/liveActions';
import { exportAllTotals, exportBackup, recordSavedBackup } from './exportActions';

test('a backup leaves a running game running', async () => {
  const stores = startTestGame();
  holdPossession(stores, 1, MINUTE);
  const rows = dumpDatabase(stores.database);

  await exportBackupText(stores);

  expect(dumpDatabase(stores.database)).toEqual(rows);
});

test('a backup holds no uptime', async () => {
  const stores = startTestGame();
  setPossession(stores, 1);

  const text = await exportBackupText(stores);

  expect(text).not.toContain(String(getLiveGame(stores).clockReference.uptimeMs));
});

test('a backup after a reboot is right while the database cannot be written', async () => {
  const stores = startTestGame();
  setPossession(stores, 1);
  stores.services.clock.rebootDevice(MINUTE);
  setReadOnly(stores.services, true);

  const backup = JSON.parse(await exportBackupText(relaunchStores(stores)));

  expect(backup.games).toMatchObject([{ segments: [0, START_TIME, MINUTE] }]);
});

test.each([
  ['an unreadable row', 'UPDATE stat_events SET occurred_at = -1'],
  ['an event outside its period', 'UPDATE stat_events SET period = 5'],
])('a game with %s is counted and left out, so the backup restores', async (_description, sql) => {
  const stores = startTestGame();
  recordEvents(stores, 1, 'goal');
  startGame(stores, buildSetup());
  stores.database.executeSql(sql);

  const { file, damagedCount } = await exportBackup(stores, createTestTask());

  expect(damagedCount).toBe(1);
  expect(await restoreBackupText(launchTestStores(), file.text)).toEqual({
    restoredCount: 1,
    stopCause: null,
  });
});

test.each([
  ['player', `UPDATE players SET shirt_number = 'x'`],
  ['competition', `UPDATE competitions SET rules = ''`],
])('a game with a damaged %s is in a backup that restores', async (_description, sql) => {
  const source = createClubStores();
  source.database.executeSql(sql);

  const result = await restoreBackupText(launchTestStores(), await exportBackupText(source));

  expect(result).toEqual({ restoredCount: 1, stopCause: null });
});

describe('a saved backup', () => {
  let stores;

  beforeEach(async () => {
    stores = startTestGame();
    startGame(stores, buildSetup());
    recordSavedBackup(stores, await exportBackup(stores, createTestTask()));
  });

  test('has its time stored', () => {
    expect(relaunchStores(stores).settingsStore.getState().lastBackupAt).toBe(START_TIME);
  });

  test('leaves no game newer', () => {
    expect(selectDataCounts(stores.database).newerGameCount).toBe(0);
  });

  test('is older than a game that changes afterwards', () => {
    recordEvents(stores, 1, 'goal');

    expect(selectDataCounts(stores.database).newerGameCount).toBe(1);
  });
});

test('the totals of all games have the columns of every system and counter in them', async () => {
  const stores = startTestGame({ counters: createCounters(['corner'], buildSetup()) });
  recordEvents(stores, 1, 'goal', 'corner');
  startGame(stores, buildSetup({ scoringSystemId: 'rugbyUnion' }));
  recordEvents(stores, 2, 'tryScored');

  const { file } = await exportAllTotals(stores, createTestTask());

  expect(listCsvCells(file, ['Period score', 'Goals', 'Tries', 'Corners'])).toEqual([
    ['1', '1', '', '1'],
    ['0', '0', '', '0'],
    ['0', '', '0', ''],
    ['5', '', '1', ''],
  ]);
});

test('the totals of all games have a row for each game and team, oldest first', async () => {
  const stores = startTestGame();
  startGame(stores, buildSetup({ teams: buildTeams('Foxes', 'Bears') }));

  const { file } = await exportAllTotals(stores, createTestTask());

  expect(listCsvCells(file, ['Team']).flat()).toEqual(['Hawks', 'Owls', 'Foxes', 'Bears']);
});
