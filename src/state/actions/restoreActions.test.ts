import {
  buildGame,
  buildSetup,
  buildTeams,
  SPECIAL_CHARACTER_NAMES,
} from '../../../test/support/builders';
import { DAY, MINUTE, START_TIME } from '../../../test/support/createTestPhone';
import { dumpDatabase } from '../../../test/support/databaseProbes';
import {
  AUTOMATIC_POSSESSION,
  exportBackupText,
  getLiveGame,
  holdPossession,
  launchTestStores,
  planRestoreOfText,
  readAllRecords,
  readRecord,
  recordEvents,
  restoreBackupText,
  startTestGame,
} from '../../../test/support/storeSteps';
import { readLiveTimestamp } from '../clock';
import { removeGame, startGame } from './gameActions';
import { setPossession } from './liveActions';
import { restoreGames } from './restoreActions';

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

test('an unfinished game arrives finished when the phone already has one', async () => {
  const stores = startTestGame();

  await restoreBackupText(stores, await exportBackupText(startRunningGame()));

  expect(readAllRecords(stores).map(({ game }) => game.state)).toEqual(['setup', 'finished']);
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

    expect(plan).toMatchObject({ newRecords: [{}], existingCount: 2, differingCount: 1 });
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

test('a long restore reports its progress', async () => {
  const finishedFields = { state: 'finished', finishedAt: START_TIME, clockReference: null };
  const records = Array.from({ length: 25 }, () => ({
    game: buildGame(finishedFields),
    events: [],
    segments: [],
  }));
  const onProgress = jest.fn();

  await restoreGames(launchTestStores(), records, onProgress);

  expect(onProgress.mock.calls).toEqual([
    [10, 25],
    [20, 25],
    [25, 25],
  ]);
});
