import * as v from 'valibot';
import { idSchema, nonEmptyNameSchema, shirtNumberSchema } from '../../domain/fieldSchemas';
import type { Player, PlayerSport, Rosters } from '../../domain/players/player';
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

/** Returns every team's players in the order in which they were added, without damaged rows. */
export function selectPlayers(database: Database): Player[] {
  return database
    .executeSql(`${PLAYERS.selectSql} ORDER BY rowid`)
    .flatMap((row) => readUnlessDamaged(() => v.parse(playerRowSchema, row)) ?? []);
}

/** Reads only the two partial indexes, so events without a player cost nothing. */
function selectPlayerSports(database: Database): PlayerSport[] {
  const rows = database.executeSql(
    `SELECT DISTINCT player_id, sport, scoring_system_id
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
  }));
}

export function selectRosters(database: Database): Rosters {
  const players = selectPlayers(database);
  return { players, playerSports: players.length > 0 ? selectPlayerSports(database) : [] };
}

export function insertPlayer(database: Database, player: Player): void {
  database.executeSql(PLAYERS.insertSql, PLAYERS.encodeRow(player));
}
