import { selectAttributedEvents } from '../../src/database/queries/eventQueries';
import { selectGame, selectGameList } from '../../src/database/queries/gameQueries';
import {
  decrementCount,
  incrementCount,
} from '../../src/state/actions/corrections/correctionActions';
import {
  endLiveGame,
  pausePossession,
  setPossession,
} from '../../src/state/actions/live/liveActions';
import { undoLastEvent } from '../../src/state/actions/live/undoActions';
import { recordStatements } from '../support/databaseProbes';
import {
  AUTOMATIC_POSSESSION,
  getLiveGame,
  recordEvents,
  relaunchStores,
  startTestGame,
} from '../support/storeSteps';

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
  const lookups = await listRowLookups(() => undoLastEvent(stores));

  expect(lookups).toContain('SEARCH stat_events USING PRIMARY KEY (game_id=?)');
  expect(lookups.filter((lookup) => !lookup.includes('(game_id=?'))).toEqual([]);
});

/** Returns the statements of `action` that read the events without a limit or an index on players. */
async function listFullEventReads(action) {
  const statements = await recordStatements(stores.database, action);
  return statements
    .map(({ sql }) => sql)
    .filter((sql) => /^SELECT[^]*stat_events/.test(sql))
    .filter((sql) => !/LIMIT 1|sequence = \?|coalesce\(player_id/.test(sql));
}

test.each([
  ['+', incrementCount],
  ['−', decrementCount],
])(
  "%s on a finished game's stepper does not read all of its events",
  async (_sign, changeCount) => {
    const gameId = getLiveGame(stores).id;
    endLiveGame(stores);
    stores = relaunchStores(stores);

    const fullReads = await listFullEventReads(() => {
      changeCount(stores, gameId, { side: 1, type: 'passComplete' }, null);
      selectGame(stores.database, gameId);
    });

    expect(fullReads).toEqual([]);
  },
);

test('the events that have a player are read through their index', async () => {
  const lookups = await listRowLookups(() =>
    selectAttributedEvents(stores.database, getLiveGame(stores).id),
  );

  expect(lookups).toEqual([
    'SEARCH stat_events USING PRIMARY KEY (game_id=? AND sequence=?)',
    'SEARCH stat_events USING COVERING INDEX attributed_events (game_id=?)',
  ]);
});

test('the list of finished games reads no event or segment', async () => {
  endLiveGame(stores);

  expect(await listRowLookups(() => selectGameList(stores.database))).toEqual([]);
});

test("a stat tap does not visit its game's other rows", async () => {
  expect(await listRowLookups(() => recordEvents(stores, 1, 'goal'))).toEqual([]);
});

test('a pass by the team in possession sets no indexed column of its game', async () => {
  const statements = await recordStatements(stores.database, () =>
    recordEvents(stores, 2, 'passComplete'),
  );

  const update = statements.find(({ sql }) => sql.startsWith('UPDATE games'));
  expect(update.sql).not.toMatch(/played_at|created_at|state/);
});
