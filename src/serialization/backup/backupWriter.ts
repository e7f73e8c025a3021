import type { GameRecord } from '../../domain/game/game';
import type { TextFile } from '../../services/files';
import { getHistoryFileName } from '../fileNames';
import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  MAX_BACKUP_BYTES,
  type BackupHeader,
} from './backupFormat';
import { parseHeaderFields } from './backupReader';
import { encodeGame } from './gameEncoding';
import { parseVersion2Game } from './gameParsing';
import { MAX_ITEM_LENGTH } from './jsonSplitter';
import { version2HeaderSchema } from './version2Schema';

// Everything passes the reader's own checks first, so the app writes no backup that it would refuse.

// Hermes provides TextEncoder, but React Native's type definitions omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const MAX_BYTES_PER_CODE_UNIT = 3;

/**
 * Returns the game's JSON, or null if the game is damaged. An event loses its player if
 * `isPlayerInBackup` is false, as it is for a damaged row of the roster.
 */
export function serializeBackupGame(
  record: GameRecord,
  timestamp: number,
  isPlayerInBackup: (playerId: string) => boolean = () => true,
): string | null {
  const game = encodeGame(record, timestamp);
  const attributions = game.attributions.filter(({ playerId }) => isPlayerInBackup(playerId));
  try {
    const json = JSON.stringify(parseVersion2Game({ ...game, attributions }, 1));
    return json.length <= MAX_ITEM_LENGTH ? json : null;
  } catch (error) {
    if (error instanceof BackupError) {
      return null;
    }
    throw error;
  }
}

function formatArray(serializedItems: string[]): string {
  return serializedItems.length === 0 ? '[]' : `[\n${serializedItems.join(',\n')}\n]`;
}

function checkSize(text: string): void {
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_BACKUP_BYTES) {
    return;
  }
  const sizeBytes = new TextEncoder().encode(text).length;
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError({ kind: 'historyTooLarge', sizeBytes });
  }
}

/** Writes one competition, player or game to a line. Throws a BackupError. */
export function createBackupFile(header: BackupHeader, serializedGames: string[]): TextFile {
  const { formatVersion, savedAt, autoAskTeamNames, competitions, players } = parseHeaderFields(
    version2HeaderSchema,
    { ...header, formatVersion: BACKUP_FORMAT_VERSION },
  );
  const members = [
    `"format":"${BACKUP_FORMAT}"`,
    `"formatVersion":${formatVersion}`,
    `"savedAt":${savedAt}`,
    `"autoAskTeamNames":${JSON.stringify(autoAskTeamNames)}`,
    `"competitions":${formatArray(competitions.map((competition) => JSON.stringify(competition)))}`,
    `"players":${formatArray(players.map((player) => JSON.stringify(player)))}`,
    `"games":${formatArray(serializedGames)}`,
  ];
  const text = `{${members.join(',')}}\n`;
  checkSize(text);
  return {
    fileName: getHistoryFileName('backup', savedAt, 'json'),
    mimeType: 'application/json',
    text,
  };
}
