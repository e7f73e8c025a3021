import type { Database } from '../services/Database';
import { NewerDatabaseError } from './databaseErrors';
import { MIGRATIONS, runMigration, selectSchemaVersion } from './migrations/migrations';

const STORAGE_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // Must follow journal_mode, which resets it. FULL syncs each commit, which then survives a crash.
  'PRAGMA synchronous = FULL',
  // On iOS a plain sync does not flush the drive's cache, so a power loss can lose the last
  // commits. A full flush at each checkpoint keeps it from corrupting the file.
  'PRAGMA checkpoint_fullfsync = ON',
  // Shrinks the write-ahead log again after a large transaction, such as a migration.
  'PRAGMA journal_size_limit = 8000000',
  // Android has no temporary directory.
  'PRAGMA temp_store = MEMORY',
];

const CONSTRAINT_PRAGMAS = ['PRAGMA foreign_keys = ON', 'PRAGMA ignore_check_constraints = OFF'];

/** Configures a new connection and migrates its schema. A newer schema is refused unmodified. */
export function prepareDatabase(database: Database): void {
  const version = selectSchemaVersion(database);
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(version, MIGRATIONS.length);
  }
  STORAGE_PRAGMAS.forEach((pragma) => database.executeSql(pragma));
  MIGRATIONS.slice(version).forEach((migrate, index) =>
    runMigration(database, migrate, version + index + 1),
  );
  CONSTRAINT_PRAGMAS.forEach((pragma) => database.executeSql(pragma));
}
