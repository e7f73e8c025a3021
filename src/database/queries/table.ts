import type { Database, SqlRow, SqlValue } from '../../services/Database';
import { encodeValue, getColumnName, type FieldValue } from './columns';

export type TableRow<Field extends string> = Record<Field, FieldValue>;

/** The SQL that lists a table's columns, built once from the fields of its rows. */
export interface Table<Field extends string> {
  name: string;
  columnNames: string[];
  insertSql: string;
  /** Sets every column and has no WHERE clause. */
  updateSql: string;
  /** Returns the parameters of `insertSql` and `updateSql`. */
  encodeRow(row: TableRow<Field>): SqlValue[];
  /** Returns every column under its field's name. `clauses` is the SQL after the table's name. */
  selectRows(database: Database, clauses?: string, parameters?: SqlValue[]): SqlRow[];
}

export function defineTable<Field extends string>(name: string, fields: Field[]): Table<Field> {
  const columnNames = fields.map(getColumnName);
  // A row crosses the native boundary as one JSON string, because each value has a fixed cost there.
  const members = fields.map((field) => `'${field}', ${getColumnName(field)}`);
  const selectSql = `SELECT json_object(${members.join(', ')}) AS json FROM ${name}`;
  return {
    name,
    columnNames,
    insertSql: `INSERT INTO ${name} (${columnNames.join(', ')}) VALUES (${fields.map(() => '?').join(', ')})`,
    updateSql: `UPDATE ${name} SET ${columnNames.map((column) => `${column} = ?`).join(', ')}`,
    encodeRow: (row) => fields.map((field) => encodeValue(row[field])),
    selectRows: (database, clauses = '', parameters = []) =>
      database
        .executeSql(`${selectSql} ${clauses}`, parameters)
        .map(({ json }) => JSON.parse(String(json))),
  };
}

export function listFields<Field extends string>(schema: {
  entries: Record<Field, unknown>;
}): Field[] {
  return Object.keys(schema.entries) as Field[];
}
