import * as v from 'valibot';
import type { SqlValue } from '../../services/Database';

/** SQLite stores a boolean as the integer 0 or 1. */
export const booleanColumnSchema = v.pipe(
  v.picklist([0, 1]),
  v.transform((value) => value === 1),
);

export function createJsonColumnSchema<Value>(
  schema: v.GenericSchema<unknown, Value>,
): v.GenericSchema<string, Value> {
  return v.pipe(v.string(), v.parseJson(), schema);
}

/** A column is named as its field, in snake case. */
export function getColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

export type FieldValue = SqlValue | boolean | object;

export function encodeValue(value: FieldValue): SqlValue {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}
