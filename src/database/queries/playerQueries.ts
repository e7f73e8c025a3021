import * as v from 'valibot';
import {
  idSchema,
  nonEmptyNameSchema,
  shirtNumberSchema,
  teamColorSchema,
} from '../../domain/fieldSchemas';
import type { Player, PlayerSport, Rosters } from '../../domain/players/player';
import { getNameKey } from '../../domain/teams/names';
import type { TeamColor } from '../../domain/teams/team';
import type { Database } from '../../services/Database';
import { readUnlessDamaged } from '../databaseErrors';
import { booleanColumnSchema } from './columns';
import { defineTable, listFields } from './table';

const playerRowSchema = v.object({
  id: idSchema,
  teamName: nonEmptyNameSchema,
  shirtNumber: v.nullable(shirtNumberSchema),
  name: v.nullable(nonEmptyNameSchema),
  isRetired: booleanColumnSchema,
});

const PLAYERS = defineTable('players', listFields(playerRowSchema));
const PLAYER_UPDATES = defineTable('players', listFields(v.omit(playerRowSchema, ['id'])));

/** Returns every team's players in the order in which they were added, without damaged rows. */
export function selectPlayers(database: Database): Player[] {
  return PLAYERS.selectRows(database, 'ORDER BY rowid').flatMap(
    (row) => readUnlessDamaged(() => v.parse(playerRowSchema, row)) ?? [],
  );
}

/** Reads only the two partial indexes, so events without a player cost nothing. */
function selectPlayerSports(database: Database): PlayerSport[] {
  const rows = database.executeSql(
    `SELECT DISTINCT player_id, sport, scoring_system_id, has_scoring_override
     FROM (
       SELECT DISTINCT player_id, game_id FROM stat_events WHERE player_id IS NOT NULL
       UNION ALL
       SELECT DISTINCT assist_player_id, game_id FROM stat_events WHERE assist_player_id IS NOT NULL
     ) CROSS JOIN games ON games.id = game_id`,
  );
  return rows.map((row) => ({
    playerId: String(row.player_id),
    sport: row.sport === null ? null : String(row.sport),
    scoringSystemId: String(row.scoring_system_id),
    hasScoringOverride: row.has_scoring_override === 1,
  }));
}

export function selectRosters(database: Database): Rosters {
  const players = selectPlayers(database);
  return { players, playerSports: players.length > 0 ? selectPlayerSports(database) : [] };
}

export function insertPlayer(database: Database, player: Player): void {
  database.executeSql(PLAYERS.insertSql, PLAYERS.encodeRow(player));
}

export function updatePlayer(database: Database, player: Player): void {
  database.executeSql(`${PLAYER_UPDATES.updateSql} WHERE id = ?`, [
    ...PLAYER_UPDATES.encodeRow(player),
    player.id,
  ]);
}

/** Returns the games in which the player has an event or an assist, voided or not. */
export function selectPlayerGameIds(database: Database, playerId: string): string[] {
  const rows = database.executeSql(
    `SELECT game_id FROM stat_events WHERE player_id = ?
     UNION SELECT game_id FROM stat_events WHERE assist_player_id = ?`,
    [playerId, playerId],
  );
  return rows.map((row) => String(row.game_id));
}

/** Returns the team's newest game, finished or not, and its color in it. */
export function selectLatestTeamGame(
  database: Database,
  teamName: string,
): { gameId: string; color: TeamColor } | null {
  const teamKey = getNameKey(teamName);
  const rows = database.executeSql(
    `SELECT id, played_at, team1_name AS name, team1_color AS color FROM games
     UNION ALL SELECT id, played_at, team2_name, team2_color FROM games
     ORDER BY played_at DESC`,
  );
  for (const { id, name, color } of rows) {
    if (getNameKey(String(name)) === teamKey && v.is(teamColorSchema, color)) {
      return { gameId: String(id), color };
    }
  }
  return null;
}
