import type { Database as WasmDatabase } from '@sqlite.org/sqlite-wasm';
import type { Database } from '../src/services/Database';

export function wrapWasmDatabase(connection: WasmDatabase): Database {
  return {
    // sqlite-wasm rejects an empty array for a statement that has no parameters.
    executeSql: (sql, parameters = []) =>
      connection.selectObjects(sql, parameters.length > 0 ? parameters : undefined),
  };
}

/** localStorage holds about 5 million characters, and SQLite writes two for each byte. */
const MAX_LOCAL_DATABASE_BYTES = 2_400_000;

/** Keeps the database within the quota of localStorage, so that a full one can still delete rows. */
export function wrapLocalStorageDatabase(connection: WasmDatabase): Database {
  // A journal in localStorage needs free space even for a DELETE.
  connection.exec('PRAGMA journal_mode = MEMORY');
  const pageBytes = Number(connection.selectValue('PRAGMA page_size'));
  connection.exec(`PRAGMA max_page_count = ${Math.floor(MAX_LOCAL_DATABASE_BYTES / pageBytes)}`);
  return wrapWasmDatabase(connection);
}
