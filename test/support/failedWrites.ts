import { startGame } from '../../src/state/actions/gameActions';
import { hideToast } from '../../src/state/feedback';
import { buildSetup } from './builders';
import { HOUR, MINUTE } from './createTestPhone';
import { dumpDatabase, failStatement, recordStatements } from './databaseProbes';
import {
  advanceTime,
  AUTOMATIC_POSSESSION,
  getToast,
  launchTestStores,
  readAllRecords,
  recordEvents,
  SAVE_ERROR_TOAST,
} from './storeSteps';

const ID_PREFIX = '00000000-0000-4000-8000-';

/** Returns stores that issue ascending ids, so that two databases list their rows in one order. */
export function launchRepeatableStores() {
  const stores = launchTestStores();
  let idCount = 0;
  stores.services.createId = () => {
    idCount += 1;
    return `${ID_PREFIX}${String(idCount).padStart(12, '0')}`;
  };
  return stores;
}

/**
 * Returns stores with a finished game and a running one, and the finished one's id and first rows.
 * Each has a Hawks goal, a pass by each team, and an Owls segment of an hour.
 */
export function createTwoGameFixture() {
  const stores = launchRepeatableStores();
  for (let count = 0; count < 2; count += 1) {
    startGame(stores, buildSetup(AUTOMATIC_POSSESSION));
    recordEvents(stores, 1, 'goal', 'passComplete');
    advanceTime(stores, MINUTE);
    recordEvents(stores, 2, 'passComplete');
    advanceTime(stores, HOUR);
  }
  const [{ game, events, segments }] = readAllRecords(stores);
  return { stores, gameId: game.id, event: events[0], segment: segments[0] };
}

function captureState({ database, gameStore, settingsStore }) {
  return {
    rows: dumpDatabase(database),
    game: gameStore.getState(),
    settings: settingsStore.getState(),
  };
}

/** A failed attempt uses up an id, so its repetition stores another. */
function dumpWithoutIds({ database }) {
  const json = JSON.stringify(dumpDatabase(database));
  return JSON.parse(json.replace(new RegExp(`${ID_PREFIX}\\d{12}`, 'g'), ''));
}

/**
 * Declares the failed-write tests for each of `actions`, which maps a description to a function of
 * the fixture. `createFixture` returns an object whose `stores` come from `launchRepeatableStores`.
 */
export function describeFailedWrites(actions, createFixture = createTwoGameFixture) {
  describe.each(Object.entries(actions))('%s', (_description, runAction) => {
    let expectedRows;
    let statements;

    beforeAll(async () => {
      const reference = createFixture();
      statements = await recordStatements(reference.stores.database, () => runAction(reference));
      expectedRows = dumpWithoutIds(reference.stores);
    });

    test('is one transaction', () => {
      const keywords = statements.map(({ sql }) => sql.trim().split(/\s/)[0]).join(' ');

      expect(keywords).toMatch(/^BEGIN( SELECT| INSERT| UPDATE| DELETE)+ COMMIT$/);
      expect(keywords).toMatch(/INSERT|UPDATE|DELETE/);
    });

    test('shows the error and changes nothing, whichever statement fails', async () => {
      const fixture = createFixture();
      const { stores } = fixture;
      const initialState = captureState(stores);

      for (const index of statements.keys()) {
        hideToast(stores);
        await failStatement(stores.database, index, () => runAction(fixture));

        expect(getToast(stores)).toMatchObject(SAVE_ERROR_TOAST);
        expect(captureState(stores)).toEqual(initialState);
      }
    });

    test('has its usual result when repeated after a failed COMMIT', async () => {
      const fixture = createFixture();
      await failStatement(fixture.stores.database, statements.length - 1, () => runAction(fixture));

      await runAction(fixture);

      expect(dumpWithoutIds(fixture.stores)).toEqual(expectedRows);
    });
  });
}
