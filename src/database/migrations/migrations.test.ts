import {
  dumpDatabase,
  failStatement,
  recordStatements,
  setFreePageCount,
} from '../../../test/support/databaseProbes';
import { openTestDatabase } from '../../../test/support/testDatabase';
import { readVersion1File } from '../../../test/support/version1Fixtures';
import { prepareDatabase } from '../prepareDatabase';
import { runMigration, selectSchemaVersion } from './migrations';

function captureDatabase(database) {
  return {
    version: selectSchemaVersion(database),
    schema: database.executeSql('SELECT sql FROM sqlite_schema'),
    rows: dumpDatabase(database),
  };
}

function openVersion1Database() {
  return openTestDatabase(readVersion1File('history.sqlite'));
}

function openUpgradedDatabase() {
  const database = openVersion1Database();
  prepareDatabase(database);
  return database;
}

function catchError(action) {
  try {
    action();
  } catch (error) {
    return error;
  }
}

/** Returns an upgrade for each of its statements up to COMMIT, failed at that statement. */
async function failAtEachStatement() {
  const reference = openVersion1Database();
  const statements = await recordStatements(reference, () => prepareDatabase(reference));
  const commitIndex = statements.findIndex(({ sql }) => sql === 'COMMIT');
  const upgrades = [];
  for (let index = 0; index <= commitIndex; index += 1) {
    const database = openVersion1Database();
    const error = await failStatement(database, index, () =>
      catchError(() => prepareDatabase(database)),
    );
    upgrades.push({ database, error });
  }
  return upgrades;
}

function failWithFullDisk() {
  return [0, 3, 6].map((freePageCount) => {
    const database = openVersion1Database();
    setFreePageCount(database, freePageCount);
    const error = catchError(() => prepareDatabase(database));
    setFreePageCount(database, 100);
    return { database, error };
  });
}

describe.each([
  ['at any statement', failAtEachStatement, 'disk I/O error'],
  ['on a full disk', failWithFullDisk, 'disk is full'],
])('an upgrade that fails %s', (_description, failUpgrades, message) => {
  test('throws the original error', async () => {
    for (const { error } of await failUpgrades()) {
      expect(error.message).toContain(message);
    }
  });

  test('leaves version 1 untouched', async () => {
    const expected = captureDatabase(openVersion1Database());

    for (const { database } of await failUpgrades()) {
      expect(captureDatabase(database)).toEqual(expected);
    }
  });

  test('succeeds on retry', async () => {
    const expected = captureDatabase(openUpgradedDatabase());

    for (const { database } of await failUpgrades()) {
      prepareDatabase(database);

      expect(captureDatabase(database)).toEqual(expected);
    }
  });
});

test('an upgrade on a connection with foreign keys on deletes no child row', () => {
  const database = openVersion1Database();
  database.executeSql('PRAGMA foreign_keys = ON');

  prepareDatabase(database);

  expect(dumpDatabase(database)).toEqual(dumpDatabase(openUpgradedDatabase()));
});

test('a migration that leaves orphan rows is refused', () => {
  const database = openUpgradedDatabase();
  const deleteGames = () => database.executeSql('DELETE FROM games');

  expect(() => runMigration(database, deleteGames, 3)).toThrow('orphan rows');
});
