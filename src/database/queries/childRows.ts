import * as v from 'valibot';
import type { Database, SqlValue } from '../../services/Database';
import type { Table, TableRow } from './table';

// A child table is keyed by `(game_id, sequence)`, and its `Table` lists every column but
// `game_id`. A game's rows cross the native boundary as one JSON string of arrays, which is several
// times faster than a statement or an object for each row.

export interface ChildQuery<Row, Value> {
  /** SQL after WHERE. */
  clauses: string;
  parameters: SqlValue[];
  orderBy: string;
  /** `row` has the values in the order of the table's columns. */
  decodeRow(row: Row): Value;
  /** One predicate for a row is several times faster than a schema for each of its values. */
  isValid(value: Value): boolean;
}

/** Returns the matching rows. Throws a ValiError for an invalid row. */
export function selectChildRows<Row, Value, Field extends string>(
  database: Database,
  { name, columnNames }: Table<Field>,
  { clauses, parameters, orderBy, decodeRow, isValid }: ChildQuery<Row, Value>,
): Value[] {
  const [result] = database.executeSql(
    `SELECT json_group_array(json_array(${columnNames.join(', ')}) ORDER BY ${orderBy}) AS json
     FROM (SELECT * FROM ${name} WHERE ${clauses})`,
    parameters,
  );
  // The table is STRICT, so each value has its column's type.
  const rows: Row[] = JSON.parse(String(result?.json));
  return v.parse(
    v.pipe(v.custom<Value[]>(Array.isArray), v.everyItem(isValid)),
    rows.map(decodeRow),
  );
}

export function insertChildRows<Field extends string>(
  database: Database,
  { name, columnNames, encodeRow }: Table<Field>,
  gameId: string,
  rows: TableRow<Field>[],
): void {
  const values = columnNames.map((_, index) => `value ->> ${index}`);
  database.executeSql(
    `INSERT INTO ${name} (game_id, ${columnNames.join(', ')}) SELECT ?, ${values.join(', ')} FROM json_each(?)`,
    [gameId, JSON.stringify(rows.map(encodeRow))],
  );
}

export function upsertChildRow<Field extends string>(
  database: Database,
  { name, columnNames, encodeRow }: Table<Field>,
  gameId: string,
  row: TableRow<Field>,
): void {
  const assignments = columnNames
    .filter((column) => column !== 'sequence')
    .map((column) => `${column} = excluded.${column}`);
  database.executeSql(
    `INSERT INTO ${name} (game_id, ${columnNames.join(', ')}) VALUES (?${', ?'.repeat(columnNames.length)})
     ON CONFLICT (game_id, sequence) DO UPDATE SET ${assignments.join(', ')}`,
    [gameId, ...encodeRow(row)],
  );
}
