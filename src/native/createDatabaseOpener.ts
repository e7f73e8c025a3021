import { NitroSQLite, open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { Database, SqlRow, SqlValue } from '../services/Database';

const DATABASE_NAME = 'team-stats.sqlite';

/** The backup rules in AppDelegate.swift and data_extraction_rules.xml name this directory too. */
const DATABASE_DIRECTORY = 'database';

/** Returns an `openDatabase` that replaces its previous connection: nitro-sqlite allows only one. */
export function createDatabaseOpener(): () => Database {
  let previousConnection: NitroSQLiteConnection | null = null;

  return function openDatabase(): Database {
    previousConnection?.close();
    previousConnection = null;

    const connection = openConnection();
    previousConnection = connection;
    return {
      executeSql(sql: string, parameters?: SqlValue[]): SqlRow[] {
        return connection.execute(sql, parameters).rows._array;
      },
    };
  };
}

function openConnection(): NitroSQLiteConnection {
  const options = { name: DATABASE_NAME, location: DATABASE_DIRECTORY };
  try {
    return open(options);
  } catch (error) {
    if (!isAlreadyOpenError(error)) {
      throw error;
    }
    // The native connection outlives a JavaScript reload, which discards its handle.
    NitroSQLite.native.close(DATABASE_NAME);
    return open(options);
  }
}

function isAlreadyOpenError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('already open');
}
