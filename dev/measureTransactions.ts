import type { Database } from '../src/services/Database';

/** Records each transaction as a User Timing measure named "transaction", for the benchmark. */
export function measureTransactions(database: Database): Database {
  let start = 0;
  return {
    executeSql(sql, parameters) {
      if (sql === 'BEGIN') {
        start = performance.now();
      }
      const rows = database.executeSql(sql, parameters);
      if (sql === 'COMMIT') {
        performance.measure('transaction', { start });
      }
      return rows;
    },
  };
}
