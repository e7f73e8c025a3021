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

/** Opens an in-memory SQLite database, empty or a copy of `fileBytes`. It is closed after the test. */
export function openTestDatabase(fileBytes) {
  const connection = new sqlite.oo1.DB(':memory:');
  openConnections.push(connection);
  if (fileBytes) {
    const { capi, wasm } = sqlite;
    const pointer = wasm.alloc(fileBytes.length);
    wasm.heap8u().set(fileBytes, pointer);
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const { length } = fileBytes;
    connection.checkRc(
      capi.sqlite3_deserialize(connection, 'main', pointer, length, length, flags),
    );
  }
  return wrapWasmDatabase(connection);
}

export function closeTestDatabases() {
  openConnections.splice(0).forEach((connection) => connection.close());
}
