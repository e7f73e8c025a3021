import type { SqlValue } from '../../services/Database';
import { encodeValue, getColumnName, type FieldValue } from './columns';

export type TableRow<Field extends string> = Record<Field, FieldValue>;

/** The SQL that lists a table's columns, built once from the fields of its rows. */
export interface Table<Field extends string> {
  name: string;
  columnNames: string[];
  /** Selects every column under its field's name. */
  selectSql: string;
  insertSql: string;
  /** Sets every column and has no WHERE clause. */
  updateSql: string;
  /** Returns the parameters of `insertSql` and `updateSql`. */
  encodeRow(row: TableRow<Field>): SqlValue[];
}

export function defineTable<Field extends string>(name: string, fields: Field[]): Table<Field> {
  const columnNames = fields.map(getColumnName);
  const aliases = fields.map((field) => `${getColumnName(field)} AS ${field}`);
  return {
    name,
    columnNames,
    selectSql: `SELECT ${aliases.join(', ')} FROM ${name}`,
    insertSql: `INSERT INTO ${name} (${columnNames.join(', ')}) VALUES (${fields.map(() => '?').join(', ')})`,
    updateSql: `UPDATE ${name} SET ${columnNames.map((column) => `${column} = ?`).join(', ')}`,
    encodeRow: (row) => fields.map((field) => encodeValue(row[field])),
  };
}

export function listFields<Field extends string>(schema: {
  entries: Record<Field, unknown>;
}): Field[] {
  return Object.keys(schema.entries) as Field[];
}
