import type { Database, SqlValue } from '../../services/Database';

// A game's rows cross the native boundary as one JSON string of arrays, which is several times
// faster than a statement or an object for each row.

/** A table keyed by `(game_id, sequence)`. */
export interface ChildTable {
  name: 'stat_events' | 'possession_segments';
  /** Every column except `game_id`, in the order of a row's values. */
  columns: string[];
}

/** Returns the rows that match `clauses` (SQL after WHERE) as arrays of values, by sequence. */
export function selectChildRows(
  database: Database,
  { name, columns }: ChildTable,
  clauses: string,
  parameters: SqlValue[],
): unknown {
  const [row] = database.executeSql(
    `SELECT json_group_array(json_array(${columns.join(', ')}) ORDER BY sequence) AS json
     FROM (SELECT * FROM ${name} WHERE ${clauses})`,
    parameters,
  );
  return JSON.parse(String(row?.json));
}

export function insertChildRows(
  database: Database,
  { name, columns }: ChildTable,
  gameId: string,
  rows: SqlValue[][],
): void {
  const values = columns.map((_, index) => `value ->> ${index}`);
  database.executeSql(
    `INSERT INTO ${name} (game_id, ${columns.join(', ')}) SELECT ?, ${values.join(', ')} FROM json_each(?)`,
    [gameId, JSON.stringify(rows)],
  );
}
