import type { Game } from '../../domain/game/game';
import { SIDES, type BySide, type Side } from '../../domain/game/sides';
import type { Player } from '../../domain/players/player';
import { canHaveRoster, listTeamPlayers, matchPlayers } from '../../domain/players/roster';
import { isSameName } from '../../domain/teams/names';
import type { TeamIdentity } from '../../domain/teams/team';
import type { Database, SqlValue } from '../../services/Database';
import { selectAttributedEvents } from './eventQueries';
import {
  insertPlayer,
  selectLatestTeamGame,
  selectPlayerGameIds,
  selectPlayers,
  updatePlayer,
} from './playerQueries';
import { selectSettings, updateSettings } from './settingsQueries';
import { writePlayerCounts } from './totalsQueries';

// The caller wraps these functions in a transaction. They keep the stored totals current.

/** Makes the player's games, and their team's newest one, newer than the last backup. */
function markGamesChanged(database: Database, { id, teamName }: Player): void {
  const gameIds = [
    ...selectPlayerGameIds(database, id),
    selectLatestTeamGame(database, teamName)?.gameId,
  ];
  database.executeSql(
    'UPDATE games SET is_backed_up = 0 WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(gameIds)],
  );
}

export function writeNewPlayer(database: Database, player: Player): void {
  insertPlayer(database, player);
  markGamesChanged(database, player);
}

export function writePlayerChange(database: Database, player: Player): void {
  updatePlayer(database, player);
  markGamesChanged(database, player);
}

/** Gives a player's events that match `clause` to `nextPlayerId`. Nobody assists their own score. */
function reassignEvents(
  database: Database,
  playerId: string,
  nextPlayerId: string | null,
  clause: string = 'TRUE',
  parameters: SqlValue[] = [],
): void {
  for (const column of ['player_id', 'assist_player_id']) {
    database.executeSql(`UPDATE stat_events SET ${column} = ? WHERE ${column} = ? AND ${clause}`, [
      nextPlayerId,
      playerId,
      ...parameters,
    ]);
  }
  database.executeSql(
    `UPDATE stat_events SET assist_player_id = NULL
     WHERE assist_player_id = ? AND player_id = assist_player_id`,
    [nextPlayerId],
  );
}

/** Deletes `player`. Their events go to `successorId`, or have no player if that is null. */
export function deletePlayer(database: Database, player: Player, successorId: string | null): void {
  const gameIds = selectPlayerGameIds(database, player.id);
  markGamesChanged(database, player);
  reassignEvents(database, player.id, successorId);
  database.executeSql('DELETE FROM players WHERE id = ?', [player.id]);
  gameIds.forEach((gameId) => writePlayerCounts(database, gameId));
}

/**
 * Gives a team's players and its "Ask after every play" to `newName`. A player with the number and
 * the name of one who is already there is merged into that one.
 */
export function moveRoster(database: Database, oldName: string, newName: string): void {
  const players = selectPlayers(database);
  const existingPlayers = isSameName(oldName, newName) ? [] : listTeamPlayers(players, newName);
  for (const [player, match] of matchPlayers(listTeamPlayers(players, oldName), existingPlayers)) {
    if (match) {
      updatePlayer(database, { ...match, isRetired: match.isRetired && player.isRetired });
      deletePlayer(database, player, match.id);
    } else {
      updatePlayer(database, { ...player, teamName: newName });
    }
  }
  const settings = selectSettings(database);
  const names = settings.autoAskTeamNames.map((name) =>
    isSameName(name, oldName) ? newName : name,
  );
  updateSettings(database, { ...settings, autoAskTeamNames: Array.from(new Set(names)) });
}

/** Gives the side's events of other teams' players to the same players in its own roster. */
function copyPlayersToSide(
  database: Database,
  game: Game,
  side: Side,
  createId: () => string,
): void {
  const teamName = game.teams[side].name;
  const players = selectPlayers(database);
  const roster = listTeamPlayers(players, teamName);
  const usedIds = new Set(
    selectAttributedEvents(database, game.id)
      .filter((event) => event.side === side)
      .flatMap((event) => [event.playerId, event.assistPlayerId]),
  );
  const foreignPlayers = players.filter(
    (player) => usedIds.has(player.id) && !roster.includes(player),
  );
  for (const [player, match] of matchPlayers(foreignPlayers, roster)) {
    const successor = match ?? { ...player, id: createId(), teamName };
    if (!match) {
      insertPlayer(database, successor);
    }
    reassignEvents(database, player.id, successor.id, 'game_id = ? AND side = ?', [game.id, side]);
  }
}

/**
 * Call after the names of one game have changed. A roster follows a team that has no game left
 * under its old name. Otherwise the old team keeps it, and the new one gets this game's players.
 */
export function transferGamePlayers(
  database: Database,
  previousTeams: BySide<TeamIdentity>,
  game: Game,
  createId: () => string,
): void {
  for (const side of SIDES.filter((anySide) => canHaveRoster(game.teams, anySide))) {
    const oldName = previousTeams[side].name;
    if (!selectLatestTeamGame(database, oldName)) {
      moveRoster(database, oldName, game.teams[side].name);
    }
    copyPlayersToSide(database, game, side, createId);
  }
  writePlayerCounts(database, game.id);
}

export function deleteAllRosters(database: Database): void {
  database.executeSql('DELETE FROM players');
  updateSettings(database, { ...selectSettings(database), autoAskTeamNames: [] });
}
