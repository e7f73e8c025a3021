import type { Database as WasmDatabase, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { MIGRATIONS, selectSchemaVersion } from '../src/database/migrations/migrations';
import { prepareDatabase } from '../src/database/prepareDatabase';
import { wrapWasmDatabase } from './wasmDatabase';

const LOCAL_STORAGE_URI = 'file:local?vfs=kvvfs';
/** The default file system of sqlite-wasm is in memory. */
const COPY_PATH = '/upgrade.sqlite';

/** Returns null when the stored database is empty or needs no migration. */
function copyOutdatedDatabase(sqlite: Sqlite3Static): WasmDatabase | null {
  const stored = new sqlite.oo1.JsStorageDb('local');
  try {
    const version = selectSchemaVersion(wrapWasmDatabase(stored));
    if (version === 0 || version >= MIGRATIONS.length) {
      return null;
    }
    sqlite.capi.sqlite3_js_posix_create_file(COPY_PATH, sqlite.capi.sqlite3_js_db_export(stored));
    return new sqlite.oo1.DB(COPY_PATH);
  } finally {
    stored.close();
  }
}

function replaceStoredDatabase(source: WasmDatabase): void {
  const previousEntries = Object.entries<string>(localStorage);
  localStorage.clear();
  try {
    source.exec(`VACUUM INTO '${LOCAL_STORAGE_URI}'`);
  } catch (error) {
    localStorage.clear();
    previousEntries.forEach(([key, value]) => localStorage.setItem(key, value));
    throw error;
  }
}

/**
 * Migrates a copy in memory, because a migration needs space for a second copy of each table and
 * localStorage cannot grow. A failure changes nothing, so the app's own migration reports it.
 */
export function upgradeLocalStorage(sqlite: Sqlite3Static): void {
  let copy: WasmDatabase | null = null;
  try {
    copy = copyOutdatedDatabase(sqlite);
    if (copy) {
      prepareDatabase(wrapWasmDatabase(copy));
      replaceStoredDatabase(copy);
    }
  } catch (error) {
    console.error(error);
  } finally {
    copy?.close();
  }
}
