import { findInconsistency } from '../../domain/game/consistency';
import type { GameRecord } from '../../domain/game/game';
import type { TextFile } from '../../services/files';
import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  convertToBackupGame,
  convertToGameRecord,
  MAX_BACKUP_BYTES,
} from './backupFormat';
import { getHistoryFileName } from '../fileNames';

// Hermes provides TextEncoder, but React Native's type definitions omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Returns the game's JSON, or null for a damaged game that `readBackup` would reject. */
export function serializeBackupGame(record: GameRecord, timestamp: number): string | null {
  const backupGame = convertToBackupGame(record, timestamp);
  return findInconsistency(convertToGameRecord(backupGame)) ? null : JSON.stringify(backupGame);
}

/** Writes one game to a line. Throws a BackupError if the file would be too large to restore. */
export function createBackupFile(serializedGames: string[], savedAt: number): TextFile {
  const header = `"format":"${BACKUP_FORMAT}","formatVersion":${BACKUP_FORMAT_VERSION},"savedAt":${savedAt}`;
  const text = `{${header},"games":[\n${serializedGames.join(',\n')}\n]}\n`;
  const sizeBytes = new TextEncoder().encode(text).length;
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError({ kind: 'historyTooLarge', sizeBytes });
  }
  return {
    fileName: getHistoryFileName('backup', savedAt, 'json'),
    mimeType: 'application/json',
    text,
  };
}
