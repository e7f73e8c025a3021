/** Returns every row of every table, by table name. */
export function dumpDatabase(database) {
  const tables = database.executeSql("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.executeSql(`SELECT * FROM ${name} ORDER BY 1, 2`)]),
  );
}

/** Calls `onStatement` before each statement that `action` issues. If it throws, that one fails. */
async function interceptStatements(database, onStatement, action) {
  const { executeSql } = database;
  database.executeSql = (sql, parameters) => {
    onStatement({ sql, parameters });
    return executeSql(sql, parameters);
  };
  try {
    return await action();
  } finally {
    database.executeSql = executeSql;
  }
}

export async function recordStatements(database, action) {
  const statements = [];
  await interceptStatements(database, (statement) => statements.push(statement), action);
  return statements;
}

/** Runs `action` with an I/O error in place of the statement at the 0-based `failingIndex`. */
export function failStatement(database, failingIndex, action) {
  let statementCount = 0;
  const throwAtIndex = () => {
    statementCount += 1;
    if (statementCount === failingIndex + 1) {
      throw new Error('disk I/O error');
    }
  };
  return interceptStatements(database, throwAtIndex, action);
}

/** Makes SQLite report a full disk once the database has grown by `freePageCount` pages. */
export function setFreePageCount(database, freePageCount) {
  const [{ page_count: pageCount }] = database.executeSql('PRAGMA page_count');
  database.executeSql(`PRAGMA max_page_count = ${pageCount + freePageCount}`);
}
