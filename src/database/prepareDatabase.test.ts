import { recordStatements, setFreePageCount } from '../../test/support/databaseProbes';
import { openTestDatabase } from '../../test/support/testDatabase';
import { NewerDatabaseError } from './databaseErrors';
import { MIGRATIONS } from './migrations/migrations';
import { prepareDatabase } from './prepareDatabase';

function readSchema(database) {
  const [{ user_version: version }] = database.executeSql('PRAGMA user_version');
  return { version, objects: database.executeSql('SELECT sql FROM sqlite_schema') };
}

test('a new database is migrated to the latest version', () => {
  const database = openTestDatabase();

  prepareDatabase(database);

  expect(readSchema(database).version).toBe(MIGRATIONS.length);
});

test('a database from a newer version is refused after only its version is read', async () => {
  const database = openTestDatabase();
  database.executeSql(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  const statements = await recordStatements(database, () => {
    expect(() => prepareDatabase(database)).toThrow(NewerDatabaseError);
  });

  expect(statements).toEqual([{ sql: 'PRAGMA user_version' }]);
});

test('a migration that runs out of space leaves no partial schema', () => {
  const database = openTestDatabase();
  setFreePageCount(database, 5);

  expect(() => prepareDatabase(database)).toThrow('disk is full');
  expect(readSchema(database)).toEqual({ version: 0, objects: [] });
});
