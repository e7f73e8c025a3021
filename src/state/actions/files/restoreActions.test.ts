import { buildSetup, buildTeams, SPECIAL_CHARACTER_NAMES } from '../../../../test/support/builders';
import { DAY, MINUTE, START_TIME } from '../../../../test/support/createTestPhone';
import { dumpDatabase } from '../../../../test/support/databaseProbes';
import { launchScenarioStores } from '../../../../test/support/launchScenarioStores';
import {
  AUTOMATIC_POSSESSION,
  createTestTask,
  exportBackupText,
  getLiveGame,
  holdPossession,
  launchTestStores,
  planRestoreOfText,
  readAllRecords,
  readBackupOfText,
  readRecord,
  recordEvents,
  restoreBackupText,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { selectDataCounts } from '../../../database/queries/backupQueries';
import { SCORING_SYSTEMS } from '../../../domain/sports/scoringSystems';
import { readLiveTimestamp } from '../../clock';
import { removeGame, startGame } from '../gameActions';
import { setPossession } from '../live/liveActions';
import { restoreSelection } from './restoreActions';

function startRunningGame() {
  const stores = startTestGame();
  holdPossession(stores, 2, MINUTE);
  return stores;
}

test.each(SPECIAL_CHARACTER_NAMES)('the name %s survives a backup', async (name) => {
  const setup = { teams: buildTeams(name), sport: name };
  const stores = launchTestStores();

  await restoreBackupText(stores, await exportBackupText(startTestGame(setup)));

  expect(readRecord(stores).game).toMatchObject(setup);
});

test('a game of every system is the same in a backup of its restored copy', async () => {
  const text = await exportBackupText(launchScenarioStores('sports'));
  const stores = launchTestStores();

  const { restoredCount } = await restoreBackupText(stores, text);

  expect(restoredCount).toBeGreaterThanOrEqual(SCORING_SYSTEMS.length);
  expect(await exportBackupText(stores)).toBe(text);
});

test('a running game is restored as paused at the moment of the backup', async () => {
  const text = await exportBackupText(startRunningGame());
  const stores = launchTestStores();
  stores.services.clock.rebootDevice(3 * DAY);

  await restoreBackupText(stores, text);

  expect(getLiveGame(stores)).toMatchObject({
    state: 'paused',
    possessionSide: 2,
    possessionMs: { 1: 0, 2: MINUTE },
  });
  expect(readLiveTimestamp(stores)).toBe(START_TIME + MINUTE);
});

test('taps on a restored game overwrite none of its rows', async () => {
  const source = startRunningGame();
  recordEvents(source, 2, 'goal', 'goal');
  const stores = launchTestStores();
  await restoreBackupText(stores, await exportBackupText(source));

  recordEvents(stores, 1, 'goal');
  setPossession(stores, 1);

  expect(readRecord(stores)).toMatchObject({
    events: [{ side: 2 }, { side: 2 }, { side: 1 }],
    segments: [{ side: 2 }, { side: 1 }],
  });
});

test('only one of several unfinished games in a file stays unfinished', async () => {
  const backup = JSON.parse(await exportBackupText(startRunningGame()));
  const stores = launchTestStores();
  backup.games.push({ ...backup.games[0], id: stores.services.createId() });

  await restoreBackupText(stores, JSON.stringify(backup));

  expect(readAllRecords(stores).map(({ game }) => game.state)).toEqual(['paused', 'finished']);
});

describe('a backup of three games, one of them since deleted and one changed', () => {
  let stores;
  let text;

  beforeEach(async () => {
    stores = startRunningGame();
    const deletedGameId = getLiveGame(stores).id;
    startGame(stores, buildSetup(AUTOMATIC_POSSESSION));
    recordEvents(stores, 1, 'passComplete', 'goal');
    startGame(stores, buildSetup());
    text = await exportBackupText(stores);
    removeGame(stores, deletedGameId);
    recordEvents(stores, 1, 'goal');
  });

  test('has one new game and two existing ones, of which one differs', async () => {
    const plan = await planRestoreOfText(stores, text);

    expect(plan).toMatchObject({
      newGameIds: [expect.any(String)],
      identicalCount: 1,
      conflicts: [{}],
    });
  });

  test('writes nothing until the restore is confirmed', async () => {
    const rows = dumpDatabase(stores.database);

    await planRestoreOfText(stores, text);

    expect(dumpDatabase(stores.database)).toEqual(rows);
  });

  test('adds the deleted game and replaces none', async () => {
    const records = readAllRecords(stores);

    await restoreBackupText(stores, text);

    expect(readAllRecords(stores)).toEqual([expect.anything(), ...records]);
  });
});

test('on a new phone, the restored backup is the last one and no game is newer', async () => {
  const stores = launchTestStores();

  await restoreBackupText(stores, await exportBackupText(startRunningGame()));

  expect(stores.settingsStore.getState().lastBackupAt).toBe(START_TIME + MINUTE);
  expect(selectDataCounts(stores.database).newerGameCount).toBe(0);
});

describe('a long restore', () => {
  let backup;

  beforeEach(async () => {
    const source = launchScenarioStores('season&games=25&plays=10');
    backup = await readBackupOfText(await exportBackupText(source));
  });

  test('reports its progress', async () => {
    const onProgress = jest.fn();

    await restoreSelection(launchTestStores(), backup, createTestTask({ onProgress }));

    expect(onProgress.mock.calls).toEqual([
      [10, 25],
      [20, 25],
      [25, 25],
    ]);
  });

  test('keeps the games that it wrote before it was cancelled', async () => {
    const stores = launchTestStores();
    const controller = new AbortController();
    const task = createTestTask({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    const result = await restoreSelection(stores, backup, task);

    expect(result).toEqual({ restoredCount: 10, stopCause: 'cancelled' });
    expect(readAllRecords(stores)).toHaveLength(10);
  });
});
