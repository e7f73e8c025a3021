import Papa from 'papaparse';
import { buildSetup, buildTeams } from '../../../test/support/builders';
import { MINUTE, setReadOnly, START_TIME } from '../../../test/support/createTestPhone';
import { dumpDatabase } from '../../../test/support/databaseProbes';
import {
  exportBackupText,
  getLiveGame,
  holdPossession,
  ignoreProgress,
  launchTestStores,
  recordEvents,
  relaunchStores,
  restoreBackupText,
  startTestGame,
} from '../../../test/support/storeSteps';
import { exportAllTotals, exportBackup } from './exportActions';
import { startGame } from './gameActions';
import { setPossession } from './liveActions';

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

  expect(backup.games).toMatchObject([{ segments: [{ endedAt: START_TIME + MINUTE }] }]);
});

test.each([
  ['an unreadable row', 'UPDATE stat_events SET occurred_at = -1'],
  ['an event outside its period', 'UPDATE stat_events SET period = 5'],
])('a game with %s is counted and left out, so the backup restores', async (_description, sql) => {
  const stores = startTestGame();
  recordEvents(stores, 1, 'goal');
  startGame(stores, buildSetup());
  stores.database.executeSql(sql);

  const { file, damagedCount } = await exportBackup(stores, ignoreProgress);

  expect(damagedCount).toBe(1);
  expect(await restoreBackupText(launchTestStores(), file.text)).toEqual({
    restoredCount: 1,
    failureCause: null,
  });
});

test('the totals of all games have a row for each game and team, oldest first', async () => {
  const stores = startTestGame();
  startGame(stores, buildSetup({ teams: buildTeams('Foxes', 'Bears') }));

  const { file } = await exportAllTotals(stores, ignoreProgress);

  const { data } = Papa.parse(file.text, { header: true, skipEmptyLines: true });
  expect(data.map((row) => row.Team)).toEqual(['Hawks', 'Owls', 'Foxes', 'Bears']);
});
