import { isValiError } from 'valibot';

export type DatabaseErrorCause = 'newerVersion' | 'storageFull' | 'damaged' | 'unknown';

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`user_version ${version} is greater than the supported version ${supportedVersion}`);
  }
}

/** Classifies by SQLite's message, because nitro-sqlite errors have no result code. */
export function classifyDatabaseError(error: unknown): DatabaseErrorCause {
  if (error instanceof NewerDatabaseError) {
    return 'newerVersion';
  }
  if (/disk is full|no space left/i.test(String(error))) {
    return 'storageFull';
  }
  if (
    isValiError(error) ||
    /malformed|not a database|no such (table|column)/i.test(String(error))
  ) {
    return 'damaged';
  }
  return 'unknown';
}

/** Returns null when `read` meets damaged data, so that one game cannot hide the others. */
export function readUnlessDamaged<Result>(read: () => Result): Result | null {
  try {
    return read();
  } catch (error) {
    if (classifyDatabaseError(error) === 'damaged') {
      return null;
    }
    throw error;
  }
}
