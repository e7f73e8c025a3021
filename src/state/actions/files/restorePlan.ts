import { selectCompetitions } from '../../../database/queries/competitionQueries';
import { selectGameIds, selectGameRecord } from '../../../database/queries/gameQueries';
import { selectPlayers } from '../../../database/queries/playerQueries';
import type { Game } from '../../../domain/game/game';
import { closeAsIncomplete } from '../../../domain/game/lifecycle';
import type { Player } from '../../../domain/players/player';
import { isSameName } from '../../../domain/teams/names';
import type { Backup } from '../../../serialization/backup/backupFormat';
import {
  matchBackupCompetitions,
  matchBackupPlayers,
} from '../../../serialization/backup/backupMatching';
import { decodeGame, encodeGame, hasSameContent } from '../../../serialization/backup/gameEncoding';
import type { BackupGame } from '../../../serialization/backup/version2Schema';
import { mapInBatches, type Task } from '../../../serialization/task';
import type { Database } from '../../../services/Database';
import { readGameTimestamp } from '../../clock';
import type { Stores } from '../../stores';

/** A game that is on the phone and in the backup, and differs. */
export interface GameConflict {
  backupGame: Game;
  /** Null if the phone's copy is damaged. */
  storedGame: Game | null;
}

/**
 * A backup in this phone's terms. Its games refer to the phone's own players and competitions where
 * those match, and `players` and `competitions` are only the ones that would have to be written.
 */
interface MatchedBackup extends Backup {
  /** The names given to competitions whose own name the phone uses for another scoring system. */
  alternativeNames: string[];
}

export interface RestorePlan extends MatchedBackup {
  newGameIds: string[];
  /** Newest first. */
  conflicts: GameConflict[];
  identicalCount: number;
}

/** Returns the player to write: a new one, or a match that gains its missing name or number. */
function getPlayerToWrite(player: Player, match: Player | undefined): Player | null {
  if (!match) {
    return player;
  }
  const name = match.name ?? player.name;
  const shirtNumber = match.shirtNumber ?? player.shirtNumber;
  const isCompleted = name !== match.name || shirtNumber !== match.shirtNumber;
  return isCompleted && match.id !== player.id ? { ...match, name, shirtNumber } : null;
}

function matchBackup(database: Database, backup: Backup): MatchedBackup {
  const playerMatches = matchBackupPlayers(backup.players, selectPlayers(database));
  const storedCompetitions = selectCompetitions(database);
  const names = matchBackupCompetitions(backup.competitions, storedCompetitions);
  const getName = (name: string): string => names.get(name) ?? name;
  return {
    ...backup,
    players: backup.players.flatMap(
      (player) => getPlayerToWrite(player, playerMatches.get(player.id)) ?? [],
    ),
    competitions: backup.competitions
      .map((competition) => ({ ...competition, name: getName(competition.name) }))
      .filter(({ name }) => !storedCompetitions.some((stored) => stored.name === name)),
    alternativeNames: backup.competitions
      .filter(({ name }) => !isSameName(name, getName(name)))
      .map(({ name }) => getName(name)),
    games: backup.games.map((game) => ({
      ...game,
      competition: game.competition && getName(game.competition),
      attributions: game.attributions.map((attribution) => ({
        ...attribution,
        playerId: playerMatches.get(attribution.playerId)?.id ?? attribution.playerId,
      })),
    })),
  };
}

/** Returns null if the stored game equals `backupGame`, or is what restoring it left before. */
function findConflict(stores: Stores, backupGame: BackupGame): GameConflict | null {
  const storedRecord = selectGameRecord(stores.database, backupGame.id);
  const storedCopy =
    storedRecord && encodeGame(storedRecord, readGameTimestamp(stores, storedRecord.game));
  if (storedCopy && hasSameContent(storedCopy, backupGame)) {
    return null;
  }
  const record = decodeGame(backupGame);
  if (storedCopy?.isIncomplete && backupGame.state !== 'finished') {
    const { game } = closeAsIncomplete(record.game, backupGame.updatedAt);
    if (hasSameContent(storedCopy, encodeGame({ ...record, game }, game.updatedAt))) {
      return null;
    }
  }
  return { backupGame: record.game, storedGame: storedRecord?.game ?? null };
}

/** Compares a validated backup with the database. Writes nothing. */
export async function planRestore(
  stores: Stores,
  backup: Backup,
  task: Task,
): Promise<RestorePlan> {
  const matchedBackup = matchBackup(stores.database, backup);
  const storedIds = new Set(selectGameIds(stores.database));
  const existingGames = matchedBackup.games.filter(({ id }) => storedIds.has(id));
  const comparisons = await mapInBatches(existingGames, task, (game) => findConflict(stores, game));
  const conflicts = comparisons.filter((conflict) => conflict !== null).reverse();
  return {
    ...matchedBackup,
    newGameIds: backup.games.map(({ id }) => id).filter((id) => !storedIds.has(id)),
    conflicts,
    identicalCount: existingGames.length - conflicts.length,
  };
}

/** The phone's copy is kept unless it is damaged. */
export function listDefaultReplacedIds({ conflicts }: RestorePlan): string[] {
  return conflicts.filter(({ storedGame }) => !storedGame).map(({ backupGame }) => backupGame.id);
}

function listPlayerIds(games: BackupGame[]): Set<string> {
  return new Set(games.flatMap((game) => game.attributions.map(({ playerId }) => playerId)));
}

function listCompetitionNames(games: BackupGame[]): Set<string | null> {
  return new Set(games.map(({ competition }) => competition));
}

/**
 * Returns what to write: the new games and those of `replacedIds`. A player or a competition that
 * only the other games have is left out: the user has since merged, renamed or deleted it.
 */
export function createRestoreSelection(plan: RestorePlan, replacedIds: string[]): Backup {
  const gameIds = new Set([...plan.newGameIds, ...replacedIds]);
  const games = plan.games.filter(({ id }) => gameIds.has(id));

  function createFilter<Key>(listKeys: (games: BackupGame[]) => Set<Key>): (key: Key) => boolean {
    const selectedKeys = listKeys(games);
    const usedKeys = listKeys(plan.games);
    return (key) => selectedKeys.has(key) || !usedKeys.has(key);
  }

  const isPlayerSelected = createFilter(listPlayerIds);
  const isCompetitionSelected = createFilter(listCompetitionNames);
  return {
    savedAt: plan.savedAt,
    autoAskTeamNames: plan.autoAskTeamNames,
    competitions: plan.competitions.filter(({ name }) => isCompetitionSelected(name)),
    players: plan.players.filter(({ id }) => isPlayerSelected(id)),
    games,
  };
}
