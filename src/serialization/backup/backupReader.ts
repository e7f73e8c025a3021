import * as v from 'valibot';
import type { PickedFile } from '../../services/files';
import { mapInBatches, type Task } from '../task';
import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  type Backup,
  type BackupHeader,
} from './backupFormat';
import { readBackupText } from './backupText';
import { parseVersion1Game, parseVersion2Game } from './gameParsing';
import { splitDocument, type SplitDocument } from './jsonSplitter';
import { version1HeaderSchema } from './version1Schema';
import { version2HeaderSchema } from './version2Schema';

const signatureSchema = v.looseObject({ format: v.literal(BACKUP_FORMAT) });
const gameListSchema = v.object({ games: v.array(v.unknown()) });

type Outline = Record<string, unknown>;

/** Throws a BackupError that names the first invalid field. */
export function parseHeaderFields<Fields>(
  schema: v.GenericSchema<unknown, Fields>,
  json: unknown,
): Fields {
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (!result.success) {
    throw new BackupError({ kind: 'invalidHeader', path: v.getDotPath(result.issues[0]) ?? '' });
  }
  return result.output;
}

function parseHeader(outline: Outline, parseItem: SplitDocument['parseItem']): BackupHeader {
  if (outline.formatVersion === 1) {
    const { savedAt } = parseHeaderFields(version1HeaderSchema, outline);
    return { savedAt, autoAskTeamNames: [], competitions: [], players: [] };
  }
  const parseItems = (items: unknown): unknown =>
    Array.isArray(items) ? items.map(parseItem) : items;
  const { savedAt, autoAskTeamNames, competitions, players } = parseHeaderFields(
    version2HeaderSchema,
    {
      ...outline,
      competitions: parseItems(outline.competitions),
      players: parseItems(outline.players),
    },
  );
  return { savedAt, autoAskTeamNames, competitions, players };
}

/** Validates the whole file, one game at a time. Rejects with a BackupError. */
export async function readBackup(file: PickedFile, task: Task): Promise<Backup> {
  const { outline, parseItem } = await splitDocument(await readBackupText(file, task), task);
  if (!v.is(signatureSchema, outline)) {
    throw new BackupError({ kind: 'otherJson' });
  }
  const { formatVersion } = outline;
  if (typeof formatVersion === 'number' && formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError({ kind: 'newerFormat' });
  }
  const header = parseHeader(outline, parseItem);
  const parseGame = formatVersion === 1 ? parseVersion1Game : parseVersion2Game;
  const items = parseHeaderFields(gameListSchema, outline).games;
  const playerIds = new Set(header.players.map(({ id }) => id));
  const gameIds = new Set<string>();

  const games = await mapInBatches(items, task, (item, index) => {
    const gameNumber = index + 1;
    const game = parseGame(parseItem(item), gameNumber);
    if (!game.attributions.every(({ playerId }) => playerIds.has(playerId))) {
      throw new BackupError({ kind: 'invalidField', gameNumber, path: 'attributions' });
    }
    if (gameIds.has(game.id)) {
      throw new BackupError({ kind: 'duplicateId', gameNumber });
    }
    gameIds.add(game.id);
    return game;
  });
  return { ...header, games };
}
