import { wrapWasmDatabase } from '../../dev/wasmDatabase';

let sqlite;
const openConnections = [];

export async function loadSqlite() {
  // Jest's module loader cannot evaluate this ES module, so Node's own loader does.
  const requireWithNode = process.getBuiltinModule('node:module').createRequire(__filename);
  sqlite = await requireWithNode('@sqlite.org/sqlite-wasm').default();
  // A failed statement throws, and would also be logged to the console.
  sqlite.config.warn = () => {};
}

/** Opens an empty in-memory SQLite database, which is closed after the test. */
export function openTestDatabase() {
  const connection = new sqlite.oo1.DB(':memory:');
  openConnections.push(connection);
  return wrapWasmDatabase(connection);
}

export function closeTestDatabases() {
  openConnections.splice(0).forEach((connection) => connection.close());
}
