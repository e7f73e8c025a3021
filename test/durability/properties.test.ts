import fc from 'fast-check';
import { SIDES } from '../../src/domain/game/sides';
import { findFirstActivity } from '../../src/domain/periods/periodClock';
import { hasCurrentPeriodStarted } from '../../src/domain/periods/periods';
import { getSourceSide, listEventMetrics } from '../../src/domain/statistics/metrics';
import {
  calculateStatistics,
  calculateStatisticsByPeriod,
} from '../../src/domain/statistics/statistics';
import { serializeBackupGame } from '../../src/serialization/backup/backupWriter';
import { pausePossession } from '../../src/state/actions/live/liveActions';
import { readGameTimestamp } from '../../src/state/clock';
import { createStores, getUnfinishedGame } from '../../src/state/stores';
import { expectStoredTotalsToEqualRecount } from '../support/storedTotals';
import {
  deleteEverything,
  exportBackupText,
  getLiveGame,
  getToast,
  readAllRecords,
  restoreBackupText,
  SAVE_ERROR_TOAST,
} from '../support/storeSteps';
import { closeTestDatabases } from '../support/testDatabase';
import { runScenario, scenarioArbitrary } from './arbitrarySteps';

const PARAMETERS = { seed: 20241012, numRuns: 25 };

function listCountMetrics(game) {
  return listEventMetrics(game).filter(({ outOfTypes }) => !outOfTypes);
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function expectAfterEveryStep(checkStores) {
  fc.assert(
    fc
      .property(scenarioArbitrary, (scenario) => {
        runScenario(scenario, checkStores);
      })
      .afterEach(closeTestDatabases),
    PARAMETERS,
  );
}

function expectOfEveryGame(checkRecord) {
  expectAfterEveryStep((stores) => {
    for (const record of readAllRecords(stores)) {
      checkRecord(record, readGameTimestamp(stores, record.game));
    }
  });
}

test('no action is refused by the database', () => {
  expectAfterEveryStep((stores) => expect(getToast(stores)).not.toEqual(SAVE_ERROR_TOAST));
});

test('a launch loads the unfinished game exactly as it is shown', () => {
  expectAfterEveryStep((stores) => {
    const loadedGame = getLiveGame(createStores(stores.services, stores.database));

    expect(loadedGame).toEqual(getUnfinishedGame(stores.gameStore.getState()));
  });
});

test('each total equals the number of its non-voided events', () => {
  expectOfEveryGame((record, timestamp) => {
    const statistics = calculateStatistics(record, null, timestamp);
    for (const side of SIDES) {
      const metrics = listCountMetrics(record.game);
      const countRows = (metric) =>
        record.events.filter(
          (event) =>
            event.side === getSourceSide(metric, side) &&
            !event.isVoided &&
            metric.types.includes(event.type),
        ).length;

      expect(metrics.map(({ key }) => statistics[side][key])).toEqual(metrics.map(countRows));
    }
  });
});

test('the stored totals equal a recount', () => {
  expectAfterEveryStep(expectStoredTotalsToEqualRecount);
});

test('the periods sum to the game', () => {
  expectOfEveryGame((record, timestamp) => {
    const periods = calculateStatisticsByPeriod(record, timestamp);
    const totals = calculateStatistics(record, null, timestamp);
    const countKeys = listCountMetrics(record.game).map(({ key }) => key);
    const keys = [...countKeys, 'points', 'possessionMs', 'possessionCount'];
    for (const side of SIDES) {
      const sums = keys.map((key) =>
        sumValues(periods.map(({ statistics }) => statistics[side][key])),
      );

      expect(sums).toEqual(keys.map((key) => totals[side][key]));
    }
  });
});

test('the stored possession times equal the closed segments', () => {
  expectOfEveryGame(({ game, segments }) => {
    for (const side of SIDES) {
      const durations = segments
        .filter((segment) => segment.side === side && segment.endedAt !== null && !segment.isVoided)
        .map(({ startedAt, endedAt }) => endedAt - startedAt);

      expect(game.possessionMs[side]).toBe(sumValues(durations));
    }
  });
});

test('a segment is open exactly while the game runs, for the team in possession', () => {
  expectOfEveryGame(({ game }) => {
    expect(game.openSegment?.side).toBe(game.state === 'running' ? game.possessionSide : undefined);
  });
});

test('a period that a tap started has an event or possession', () => {
  expectOfEveryGame((record) => {
    const emptyPeriods = record.game.periods.filter(
      ({ origin }, index) => origin === 'tap' && findFirstActivity(record, index + 1) === null,
    );

    expect(emptyPeriods).toEqual([]);
  });
});

test('no team has the ball before a period starts', () => {
  expectOfEveryGame(({ game }) => {
    expect(hasCurrentPeriodStarted(game) || game.possessionSide === null).toBe(true);
  });
});

test('the backup writer accepts every reachable game', () => {
  expectOfEveryGame((record, timestamp) => {
    expect(serializeBackupGame(record, timestamp)).not.toBeNull();
  });
});

/** Returns each game without what a backup omits: sequences, clock references and Undo's links. */
function readPortableGames(stores) {
  return readAllRecords(stores).map(({ game, events, segments }) => ({
    game: { ...game, latestEvent: null, lastSequence: null, clockReference: null },
    events: events.map((event) => ({ ...event, sequence: null })),
    segments: segments
      .filter(({ isVoided, openedBy }) => !isVoided || openedBy === null)
      .map((segment) => ({ ...segment, sequence: null, openedBy: null })),
  }));
}

test('a backup, Delete all games and a restore give the same games', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const stores = runScenario(scenario);
    const text = await exportBackupText(stores);
    // A running game is written as paused at the moment of the backup.
    pausePossession(stores);
    const expectedGames = readPortableGames(stores);

    await deleteEverything(stores);
    await restoreBackupText(stores, text);

    expect(readPortableGames(stores)).toEqual(expectedGames);
  });

  await fc.assert(property.afterEach(closeTestDatabases), PARAMETERS);
});
