export type SqlValue = string | number | null;

export type SqlRow = Record<string, unknown>;

/** An open SQLite connection. */
export interface Database {
  /** Runs one statement synchronously and returns its rows. Throws an Error with SQLite's message. */
  executeSql(sql: string, parameters?: SqlValue[]): SqlRow[];
}
