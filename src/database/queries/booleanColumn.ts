import * as v from 'valibot';

/** SQLite stores a boolean as the integer 0 or 1. */
export const booleanColumnSchema = v.pipe(
  v.picklist([0, 1]),
  v.transform((value) => value === 1),
);
