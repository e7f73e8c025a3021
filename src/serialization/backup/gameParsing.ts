import * as v from 'valibot';
import { findInconsistency, type Inconsistency } from '../../domain/game/consistency';
import { BackupError } from './BackupError';
import { decodeGame, InvalidFieldError } from './gameEncoding';
import { findVersion1Inconsistency, version1GameSchema } from './version1Schema';
import { upgradeVersion1Game } from './version1Upgrade';
import { version2GameSchema, type BackupGame } from './version2Schema';

// Each parser throws a BackupError that has the 1-based `gameNumber`.

function parseFields<Fields>(
  schema: v.GenericSchema<unknown, Fields>,
  json: unknown,
  gameNumber: number,
): Fields {
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (!result.success) {
    const path = v.getDotPath(result.issues[0]) ?? 'id';
    throw new BackupError({ kind: 'invalidField', gameNumber, path });
  }
  return result.output;
}

function assertConsistent(inconsistency: Inconsistency | null, gameNumber: number): void {
  if (inconsistency) {
    throw new BackupError({ kind: 'inconsistentGame', gameNumber, inconsistency });
  }
}

export function parseVersion1Game(json: unknown, gameNumber: number): BackupGame {
  const game = parseFields(version1GameSchema, json, gameNumber);
  assertConsistent(findVersion1Inconsistency(game), gameNumber);
  return upgradeVersion1Game(game);
}

export function parseVersion2Game(json: unknown, gameNumber: number): BackupGame {
  const game = parseFields(version2GameSchema, json, gameNumber);
  try {
    assertConsistent(findInconsistency(decodeGame(game)), gameNumber);
  } catch (error) {
    throw error instanceof InvalidFieldError
      ? new BackupError({ kind: 'invalidField', gameNumber, path: error.field })
      : error;
  }
  return game;
}
