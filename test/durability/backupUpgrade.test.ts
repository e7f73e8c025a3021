import { getScore, isResult } from '../../src/domain/game/score';
import {
  calculateStatistics,
  calculateStatisticsByPeriod,
} from '../../src/domain/statistics/statistics';
import { endLiveGame } from '../../src/state/actions/live/liveActions';
import { undoLastEvent } from '../../src/state/actions/live/undoActions';
import { readGameTimestamp } from '../../src/state/clock';
import { launchStores } from '../../src/state/launch';
import { MINUTE } from '../support/createTestPhone';
import { expectStoredTotalsToEqualRecount } from '../support/storedTotals';
import {
  exportBackupText,
  holdPossession,
  launchTestStores,
  planRestoreOfText,
  readPossessionMs,
  readRecord,
  readStatistics,
  recordEvents,
  restoreBackupText,
} from '../support/storeSteps';
import {
  createVersion1Phone,
  readVersion1Expectations,
  readVersion1File,
} from '../support/version1Fixtures';

function readBackupText(name) {
  return readVersion1File(`${name}.backup.json`).toString();
}

async function launchWithBackup(text) {
  const stores = launchTestStores();
  await restoreBackupText(stores, text);
  return stores;
}

function summarizeGame(stores, gameId) {
  const record = readRecord(stores, gameId);
  const { game, events, segments } = record;
  const timestamp = readGameTimestamp(stores, game);
  return {
    fields: game,
    state: game.state,
    currentPeriod: game.currentPeriod,
    periodStartTimestamps: game.periods.map(({ startedAt }) => startedAt),
    eventCount: events.length,
    segmentCount: segments.length,
    totals: calculateStatistics(record, null, timestamp),
    periodTotals: calculateStatisticsByPeriod(record, timestamp).map(
      ({ statistics }) => statistics,
    ),
  };
}

describe.each(
  ['history', 'unstarted'].flatMap((name) =>
    readVersion1Expectations(name).games.map(({ description, state, ...game }) => [
      description,
      name,
      { ...game, state: state === 'running' ? 'paused' : state },
    ]),
  ),
)('%s', (_description, name, expected) => {
  test('is restored from version 1 with its setup, rows and totals', async () => {
    const stores = await launchWithBackup(readBackupText(name));

    expect(summarizeGame(stores, expected.fields.id)).toMatchObject(expected);
  });

  test('is the same in a version 2 backup of the upgraded database', async () => {
    const text = await exportBackupText(launchStores(createVersion1Phone(name)));

    expect(summarizeGame(await launchWithBackup(text), expected.fields.id)).toMatchObject(expected);
  });
});

test('the restored totals equal a recount', async () => {
  expectStoredTotalsToEqualRecount(await launchWithBackup(readBackupText('history')));
});

test.each([
  ['the same time zone', '+0 hours'],
  ['another time zone', '+5 hours'],
])('no finished game differs from the database, upgraded in %s', async (_description, offset) => {
  const stores = launchStores(createVersion1Phone('history'));
  stores.database.executeSql(`UPDATE games SET played_at = strftime('%FT%T', played_at, ?)`, [
    offset,
  ]);

  const plan = await planRestoreOfText(stores, readBackupText('history'));

  expect(plan).toMatchObject({ newGameIds: [], conflicts: [], identicalCount: 8 });
});

describe('the unfinished game', () => {
  const { totals } = readVersion1Expectations('history').games.at(-1);
  let stores;

  beforeEach(async () => {
    stores = await launchWithBackup(readBackupText('history'));
  });

  test('can be tracked on', () => {
    holdPossession(stores, 2, MINUTE);

    expect(readPossessionMs(stores)[2]).toBe(totals[2].possessionMs + MINUTE);
  });

  test('can undo its last pass', () => {
    undoLastEvent(stores);

    expect(readStatistics(stores)[2].passesCompleted).toBe(totals[2].passesCompleted - 1);
  });

  test('can be finished', () => {
    recordEvents(stores, 2, 'goal', 'goal');
    endLiveGame(stores);

    const { game } = readRecord(stores);
    expect([isResult(game), getScore(game)]).toEqual([true, { 1: 1, 2: 2 }]);
  });
});
