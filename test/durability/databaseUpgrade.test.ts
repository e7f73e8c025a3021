import { format } from 'date-fns/format';
import { selectGameList } from '../../src/database/queries/gameQueries';
import { getScore } from '../../src/domain/game/score';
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
  advanceTime,
  getLiveGame,
  readPossessionMs,
  readRecord,
  recordEvents,
} from '../support/storeSteps';
import { createVersion1Phone, readVersion1Expectations } from '../support/version1Fixtures';

const HISTORY = readVersion1Expectations('history');

function launchUpgradedStores(name = 'history') {
  return launchStores(createVersion1Phone(name));
}

describe.each(
  ['history', 'unstarted'].flatMap((name) =>
    readVersion1Expectations(name).games.map((game) => [game.description, name, game]),
  ),
)('%s', (_description, name, expected) => {
  let record;
  let timestamp;

  beforeEach(() => {
    const stores = launchUpgradedStores(name);
    record = readRecord(stores, expected.fields.id);
    timestamp = readGameTimestamp(stores, record.game);
  });

  test('keeps its setup, state and date, and is scored in goals', () => {
    expect(record.game).toMatchObject({
      ...expected.fields,
      state: expected.state,
      isIncomplete: false,
      scoringSystemId: 'goals',
      playedAt: format(expected.fields.createdAt, "yyyy-MM-dd'T'HH:mm:ss"),
      currentPeriod: expected.currentPeriod,
      periods: expected.periodStartTimestamps.map((startedAt) => ({ startedAt })),
    });
  });

  test('keeps every row', () => {
    expect([record.events.length, record.segments.length]).toEqual([
      expected.eventCount,
      expected.segmentCount,
    ]);
  });

  test('keeps its totals', () => {
    expect(calculateStatistics(record, null, timestamp)).toMatchObject(expected.totals);
  });

  test('keeps the totals of each period', () => {
    const periods = calculateStatisticsByPeriod(record, timestamp);

    expect(periods.map(({ statistics }) => statistics)).toMatchObject(expected.periodTotals);
  });
});

test('the settings are kept', () => {
  expect(launchUpgradedStores().settingsStore.getState()).toMatchObject(HISTORY.settings);
});

test('the migrated totals equal a recount', () => {
  expectStoredTotalsToEqualRecount(launchUpgradedStores());
});

describe('the running game', () => {
  const { totals } = HISTORY.games.at(-1);

  test('keeps counting possession', () => {
    const stores = launchUpgradedStores();

    advanceTime(stores, MINUTE);

    expect(readPossessionMs(stores)[2]).toBe(totals[2].possessionMs + MINUTE);
  });

  test('can undo a pass that took possession in version 1', () => {
    const stores = launchUpgradedStores();

    undoLastEvent(stores);

    expect(getLiveGame(stores)).toMatchObject({ state: 'running', possessionSide: 1 });
  });

  test('can be tracked on and finished', () => {
    const stores = launchUpgradedStores();

    recordEvents(stores, 2, 'goal', 'goal');
    endLiveGame(stores);

    const [listing] = selectGameList(stores.database).listings;
    expect([listing.state, getScore(listing)]).toEqual(['finished', { 1: 1, 2: 2 }]);
  });
});

describe('a damaged game', () => {
  function listChildKeys(database) {
    return database.executeSql(
      `SELECT game_id, sequence FROM stat_events
       UNION ALL SELECT game_id, sequence FROM possession_segments ORDER BY 1, 2`,
    );
  }

  test('is still listed as damaged', () => {
    const { damagedGameIds } = selectGameList(launchUpgradedStores().database);

    expect(damagedGameIds.sort()).toEqual([...HISTORY.damagedGameIds].sort());
  });

  test.each([
    ['as it was saved', 'SELECT 1'],
    ['with a row that breaks a CHECK', "UPDATE games SET team1_name = '' WHERE rowid = 1"],
    ['with an impossible date', 'UPDATE games SET created_at = 9000000000000000 WHERE rowid = 1'],
    ['with periods that are not a list', `UPDATE games SET period_start_timestamps = '{"a":1}'`],
    ['whose own row is missing', 'DELETE FROM games WHERE rowid = 1'],
  ])('%s keeps its events and segments', (_description, sql) => {
    const phone = createVersion1Phone('history');
    phone.database.executeSql('PRAGMA ignore_check_constraints = ON');
    phone.database.executeSql(sql);
    const expectedKeys = listChildKeys(phone.database);

    launchStores(phone);

    expect(listChildKeys(phone.database)).toEqual(expectedKeys);
  });
});
