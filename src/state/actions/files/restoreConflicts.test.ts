import { buildSetup, buildTeams } from '../../../../test/support/builders';
import { MINUTE } from '../../../../test/support/createTestPhone';
import { failStatement, recordStatements } from '../../../../test/support/databaseProbes';
import {
  createTestTask,
  exportBackupText,
  getLiveGame,
  holdPossession,
  launchTestStores,
  planRestoreOfText,
  readBackupOfText,
  readRecord,
  recordEvents,
  relaunchStores,
  restoreBackupText,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { formatGameScore } from '../../../domain/formatting/formatScore';
import { getProgressLabel } from '../../../domain/game/gameStatus';
import { reopenFinishedGame, startGame } from '../gameActions';
import { endLiveGame, endLivePeriod } from '../live/liveActions';
import { restoreSelection } from './restoreActions';

let gameId;
let halfTimeText;
let fullTimeText;

function describeGame(game) {
  return `${formatGameScore(game)} ${getProgressLabel(game)}`;
}

function describeStoredGame(stores) {
  return describeGame(readRecord(stores, gameId).game);
}

async function launchWithBackup(text) {
  const stores = launchTestStores();
  await restoreBackupText(stores, text);
  return stores;
}

beforeEach(async () => {
  const source = startTestGame();
  gameId = getLiveGame(source).id;
  recordEvents(source, 1, 'goal');
  endLivePeriod(source);
  halfTimeText = await exportBackupText(source);
  recordEvents(source, 2, 'goal', 'goal', 'goal');
  endLiveGame(source);
  fullTimeText = await exportBackupText(source);
});

describe('a half-time backup that is restored while another game is open', () => {
  let stores;

  beforeEach(async () => {
    stores = startTestGame({ teams: buildTeams('Lions', 'Bears') });
    await restoreBackupText(stores, halfTimeText);
  });

  test('is not a result', () => {
    expect(describeStoredGame(stores)).toBe('1–0 Not finished');
  });

  test('leaves the other game open', () => {
    expect(getLiveGame(relaunchStores(stores)).teams[1].name).toBe('Lions');
  });

  test('is at half-time when it is reopened', () => {
    reopenFinishedGame(stores, gameId);

    expect(describeGame(getLiveGame(stores))).toBe('1–0 Half-time');
  });

  test('does not differ from the same backup', async () => {
    expect(await planRestoreOfText(stores, halfTimeText)).toMatchObject({
      conflicts: [],
      identicalCount: 1,
    });
  });

  test('differs from the full-time backup, with both scores', async () => {
    const { conflicts } = await planRestoreOfText(stores, fullTimeText);

    expect(
      conflicts.map(({ storedGame, backupGame }) => [storedGame, backupGame].map(describeGame)),
    ).toEqual([['1–0 Not finished', '1–3 Final']]);
  });

  test('is kept by default', async () => {
    await restoreBackupText(stores, fullTimeText);

    expect(describeStoredGame(stores)).toBe('1–0 Not finished');
  });

  test('can be replaced by the full-time backup', async () => {
    await restoreBackupText(stores, fullTimeText, [gameId]);

    expect(describeStoredGame(stores)).toBe('1–3 Final');
  });
});

describe('replacing the running game', () => {
  let stores;

  beforeEach(async () => {
    stores = await launchWithBackup(halfTimeText);
    holdPossession(stores, 1, MINUTE);
  });

  test('with a result leaves no live game', async () => {
    await restoreBackupText(stores, fullTimeText, [gameId]);

    expect(getLiveGame(stores)).toBeNull();
  });

  test('with an unfinished copy makes that the live game', async () => {
    await restoreBackupText(stores, halfTimeText, [gameId]);

    expect(describeGame(getLiveGame(stores))).toBe('1–0 Half-time');
    expect(getLiveGame(stores)).toEqual(getLiveGame(relaunchStores(stores)));
  });
});

test.each([
  ['row', `UPDATE games SET team1_color = 'unknown'`],
  ['event', `UPDATE stat_events SET type = 'unknown'`],
])('a game with a damaged %s returns from a good backup by default', async (_description, sql) => {
  const stores = await launchWithBackup(fullTimeText);
  stores.database.executeSql(sql);

  await restoreBackupText(stores, fullTimeText);

  expect(describeStoredGame(stores)).toBe('1–3 Final');
});

test('a damaged unfinished game does not block the one in a backup', async () => {
  const damagedStores = launchTestStores();
  startGame(damagedStores, buildSetup());
  damagedStores.database.executeSql(`UPDATE games SET team1_color = 'unknown'`);
  const stores = relaunchStores(damagedStores);

  await restoreBackupText(stores, halfTimeText);

  expect(describeGame(getLiveGame(stores))).toBe('1–0 Half-time');
});

test('a replacement that fails at any statement keeps the phone’s copy', async () => {
  const backup = await readBackupOfText(fullTimeText);
  const replaceGame = (stores) => restoreSelection(stores, backup, createTestTask());
  const reference = await launchWithBackup(halfTimeText);
  const statements = await recordStatements(reference.database, () => replaceGame(reference));
  const lastCommitIndex = statements.findLastIndex(({ sql }) => sql === 'COMMIT');
  const stores = await launchWithBackup(halfTimeText);
  const expectedRecord = readRecord(stores);

  for (let index = 0; index <= lastCommitIndex; index += 1) {
    await failStatement(stores.database, index, () => replaceGame(stores));

    expect(readRecord(stores)).toEqual(expectedRecord);
  }
});
