import type { Database } from '../services/Database';

function rollBackTransaction(database: Database): void {
  try {
    database.executeSql('ROLLBACK');
  } catch {
    // On a full disk SQLite has already rolled back. The caller rethrows the original error.
  }
}

/** Commits everything that `work` writes, or rolls it all back and rethrows. */
export function runInTransaction<Result>(database: Database, work: () => Result): Result {
  try {
    database.executeSql('BEGIN');
    const result = work();
    database.executeSql('COMMIT');
    return result;
  } catch (error) {
    rollBackTransaction(database);
    throw error;
  }
}
