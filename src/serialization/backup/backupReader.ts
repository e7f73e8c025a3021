import * as v from 'valibot';
import { findInconsistency } from '../../domain/game/consistency';
import { timestampSchema } from '../../domain/fieldSchemas';
import type { GameRecord } from '../../domain/game/game';
import type { PickedFile } from '../../services/files';
import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  backupGameSchema,
  convertToGameRecord,
  MAX_BACKUP_BYTES,
} from './backupFormat';
import { mapInBatches, type ProgressListener } from '../batches';

export interface Backup {
  savedAt: number;
  records: GameRecord[];
}

const signatureSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const newerVersionSchema = v.object({
  formatVersion: v.pipe(v.number(), v.gtValue(BACKUP_FORMAT_VERSION)),
});
const headerSchema = v.object({
  formatVersion: v.literal(BACKUP_FORMAT_VERSION),
  savedAt: timestampSchema,
  games: v.array(v.unknown()),
});

function parseJson(fileText: string): unknown {
  // trim() also removes a byte-order mark.
  const text = fileText.trim();
  if (text === '') {
    throw new BackupError({ kind: 'empty' });
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError({ kind: text.startsWith('{') ? 'truncated' : 'notJson' });
  }
}

function parseHeader(json: unknown): v.InferOutput<typeof headerSchema> {
  if (!v.is(signatureSchema, json)) {
    throw new BackupError({ kind: 'otherJson' });
  }
  if (v.is(newerVersionSchema, json)) {
    throw new BackupError({ kind: 'newerFormat' });
  }
  const result = v.safeParse(headerSchema, json);
  if (!result.success) {
    throw new BackupError({
      kind: 'invalidHeader',
      path: v.getDotPath(result.issues[0]) ?? 'games',
    });
  }
  return result.output;
}

function parseGame(json: unknown, gameNumber: number): GameRecord {
  const result = v.safeParse(backupGameSchema, json, { abortEarly: true });
  if (!result.success) {
    throw new BackupError({
      kind: 'invalidField',
      gameNumber,
      path: v.getDotPath(result.issues[0]) ?? 'id',
    });
  }
  const record = convertToGameRecord(result.output);
  const inconsistency = findInconsistency(record);
  if (inconsistency) {
    throw new BackupError({ kind: 'inconsistentGame', gameNumber, inconsistency });
  }
  return record;
}

/** Validates the whole file, checking its size before reading it. Rejects with a BackupError. */
export async function readBackup(file: PickedFile, onProgress: ProgressListener): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError({ kind: 'fileTooLarge', sizeBytes: file.sizeBytes });
  }
  const { savedAt, games } = parseHeader(parseJson(await file.readText()));
  const gameIds = new Set<string>();
  const records = await mapInBatches(games, onProgress, (json, index) => {
    const record = parseGame(json, index + 1);
    if (gameIds.has(record.game.id)) {
      throw new BackupError({ kind: 'duplicateId', gameNumber: index + 1 });
    }
    gameIds.add(record.game.id);
    return record;
  });
  return { savedAt, records };
}
