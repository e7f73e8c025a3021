import * as v from 'valibot';
import { idSchema, nonEmptyNameSchema, shirtNumberSchema } from '../../domain/fieldSchemas';
import type { Player } from '../../domain/players/player';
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

export function insertPlayer(database: Database, player: Player): void {
  database.executeSql(PLAYERS.insertSql, PLAYERS.encodeRow(player));
}
