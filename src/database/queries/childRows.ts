import * as v from 'valibot';
import type { Database, SqlValue } from '../../services/Database';
import { getColumnName } from './columns';
import type { Table, TableRow } from './table';

// A child table is keyed by `(game_id, sequence)`, and its `Table` lists every column but
// `game_id`. A game's rows cross the native boundary as one JSON string of arrays, which is several
// times faster than a statement or an object for each row.

interface ChildQuery<Row, Value> {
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
  const values = columnNames.map((_, index) => `fields ->> ${index}`);
  // Materialized as JSONB, a row is parsed once rather than once for each column.
  database.executeSql(
    `INSERT INTO ${name} (game_id, ${columnNames.join(', ')})
     WITH parsed AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?))
     SELECT ?, ${values.join(', ')} FROM parsed`,
    [JSON.stringify(rows.map(encodeRow)), gameId],
  );
}

/**
 * As `insertChildRows`, and twice as fast for many rows that are alike. Rows with the same
 * `getGroupKey` must differ only in `sequence` and `varyingField`.
 */
export function insertGroupedChildRows<
  Field extends string,
  Row extends TableRow<Field> & { sequence: number },
>(
  database: Database,
  { name, columnNames, encodeRow }: Table<Field>,
  gameId: string,
  rows: Row[],
  { varyingField, getGroupKey }: { varyingField: Field; getGroupKey(row: Row): string },
): void {
  const groups = new Map<string, { shared: SqlValue[]; bySequence: Record<number, unknown> }>();
  for (const row of rows) {
    const key = getGroupKey(row);
    const group = groups.get(key) ?? { shared: encodeRow(row), bySequence: {} };
    group.bySequence[row.sequence] = row[varyingField];
    groups.set(key, group);
  }
  const sharedColumns = columnNames.map(
    (column, index) => `value ->> '$.shared[${index}]' AS ${column}`,
  );
  const varyingValues: Record<string, string> = {
    sequence: 'CAST(key AS INTEGER)',
    [getColumnName(varyingField)]: 'value',
  };
  const values = columnNames.map((column) => varyingValues[column] ?? `row_groups.${column}`);
  database.executeSql(
    `INSERT INTO ${name} (game_id, ${columnNames.join(', ')})
     WITH row_groups AS MATERIALIZED (
       SELECT ${sharedColumns.join(', ')}, value ->> 'bySequence' AS by_sequence FROM json_each(?))
     SELECT ?, ${values.join(', ')} FROM row_groups, json_each(by_sequence)
     ORDER BY ${varyingValues.sequence}`,
    [JSON.stringify(Array.from(groups.values())), gameId],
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
