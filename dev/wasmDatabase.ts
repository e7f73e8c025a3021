import type { Database as WasmDatabase } from '@sqlite.org/sqlite-wasm';
import type { Database } from '../src/services/Database';

export function wrapWasmDatabase(connection: WasmDatabase): Database {
  return {
    // sqlite-wasm rejects an empty array for a statement that has no parameters.
    executeSql: (sql, parameters = []) =>
      connection.selectObjects(sql, parameters.length > 0 ? parameters : undefined),
  };
}
