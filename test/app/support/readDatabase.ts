/** Returns the rows of every table, by table name. */
export function dumpDatabase({ database }) {
  const tables = database.executeSql(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.executeSql(`SELECT * FROM ${name}`)]),
  );
}

export function countGames({ database }) {
  return database.executeSql('SELECT id FROM games').length;
}

/** Runs `action` and returns the first keyword of each SQL statement that it issued. */
export async function recordSqlKeywords({ database }, action) {
  const executeSqlSpy = jest.spyOn(database, 'executeSql');
  await action();
  const keywords = executeSqlSpy.mock.calls.map(([sql]) => sql.match(/\w+/)[0]);
  executeSqlSpy.mockRestore();
  return keywords;
}
