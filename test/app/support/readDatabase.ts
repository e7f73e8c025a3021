import { recordStatements } from '../../support/databaseProbes';

export function countGames(database) {
  return database.executeSql('SELECT id FROM games').length;
}

/** Runs `action` and returns the first keyword of each SQL statement that it issued. */
export async function recordSqlKeywords(database, action) {
  const statements = await recordStatements(database, action);
  return statements.map(({ sql }) => sql.match(/\w+/)[0]);
}
