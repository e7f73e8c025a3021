import { selectGameList } from '../../src/database/queries/gameQueries';
import { endLiveGame, pausePossession, setPossession } from '../../src/state/actions/liveActions';
import { undoLastEvent } from '../../src/state/actions/undoActions';
import { recordStatements } from '../support/databaseProbes';
import { AUTOMATIC_POSSESSION, recordEvents, startTestGame } from '../support/storeSteps';

let stores;

beforeEach(() => {
  stores = startTestGame(AUTOMATIC_POSSESSION);
  recordEvents(stores, 1, 'passComplete');
  recordEvents(stores, 2, 'passComplete');
});

/** Returns each distinct way in which the statements of `action` look up events and segments. */
async function listRowLookups(action) {
  const { database } = stores;
  const statements = await recordStatements(database, action);
  const details = statements
    .flatMap(({ sql, parameters }) => database.executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters))
    .map(({ detail }) => detail)
    .filter((detail) => /stat_events|possession_segments/.test(detail));
  return [...new Set(details)];
}

test.each([
  ['a stat tap', () => recordEvents(stores, 1, 'goal')],
  ['a pass that takes possession', () => recordEvents(stores, 1, 'passComplete')],
  ['a possession tap', () => setPossession(stores, 1)],
  ['Pause', () => pausePossession(stores)],
])('%s reads nothing from the database', async (_description, runAction) => {
  const statements = await recordStatements(stores.database, runAction);

  expect(statements.filter(({ sql }) => sql.includes('SELECT'))).toEqual([]);
});

test("Undo reads only its own game's rows", async () => {
  expect(await listRowLookups(() => undoLastEvent(stores))).toEqual([
    'SEARCH possession_segments USING PRIMARY KEY (game_id=?)',
    'SEARCH possession_segments USING PRIMARY KEY (game_id=? AND sequence=?)',
    'SEARCH stat_events USING PRIMARY KEY (game_id=?)',
  ]);
});

test('the list of finished games reads no event or segment', async () => {
  endLiveGame(stores);

  expect(await listRowLookups(() => selectGameList(stores.database))).toEqual([]);
});

test("a stat tap does not visit its game's other rows", async () => {
  expect(await listRowLookups(() => recordEvents(stores, 1, 'goal'))).toEqual([]);
});
