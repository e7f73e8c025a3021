import * as v from 'valibot';
import { hasLongIdleSpell } from '../../domain/checks/idleSpells';
import { countSchema, createBySideSchema, sideSchema } from '../../domain/fieldSchemas';
import type { Game } from '../../domain/game/game';
import { LONG_IDLE_MS } from '../../domain/game/possession';
import { countPlayerEvents, type PlayerCounts } from '../../domain/players/playerCounts';
import type { Database } from '../../services/Database';
import { readUnlessDamaged } from '../databaseErrors';
import { booleanColumnSchema, createJsonColumnSchema } from './columns';
import { selectAttributedEvents, selectEvents } from './eventQueries';
import { selectSegmentsLongerThan } from './segmentQueries';
import { defineTable, listFields } from './table';

// Each finished game has a row of totals, so that a list scans no events. An unfinished game has
// none, so that a tap writes none.

const eventCountsSchema = v.record(v.string(), countSchema);

const listTotalsSchema = v.object({
  periodCounts: createJsonColumnSchema(v.array(createBySideSchema(eventCountsSchema))),
  hasLongIdleSpell: booleanColumnSchema,
});

const playerCountsSchema = createJsonColumnSchema(
  v.array(
    v.object({
      playerId: v.string(),
      side: sideSchema,
      eventCounts: eventCountsSchema,
      assistCount: countSchema,
    }),
  ),
);

const LIST_FIELDS = ['gameId' as const, ...listFields(listTotalsSchema)];
const LIST_TOTALS = defineTable('game_totals', LIST_FIELDS);
const TOTALS = defineTable('game_totals', [...LIST_FIELDS, 'playerCounts']);

export type ListTotals = v.InferOutput<typeof listTotalsSchema>;

/** Returns the totals of each of `gameIds` that has a row. A damaged row is null. */
export function selectListTotals(
  database: Database,
  gameIds: string[],
): Map<string, ListTotals | null> {
  const rows = LIST_TOTALS.selectRows(
    database,
    'WHERE game_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(gameIds)],
  );
  return new Map(
    rows.map((row) => [
      String(row.gameId),
      readUnlessDamaged(() => v.parse(listTotalsSchema, row)),
    ]),
  );
}

/** Returns the players' counts of each finished game that has any, by game id. */
export function selectPlayerCountsByGame(database: Database): Map<string, PlayerCounts[]> {
  const rows = database.executeSql(
    `SELECT game_id, player_counts FROM game_totals WHERE player_counts <> '[]'`,
  );
  return new Map(
    rows.map((row) => [
      String(row.game_id),
      readUnlessDamaged(() => v.parse(playerCountsSchema, row.player_counts)) ?? [],
    ]),
  );
}

/** Reads the events only if a segment is long enough to hold a long idle spell, which is rare. */
function selectHasLongIdleSpell(database: Database, game: Game): boolean {
  const segments = selectSegmentsLongerThan(database, game.id, LONG_IDLE_MS);
  return (
    segments.length > 0 &&
    hasLongIdleSpell({ game, segments, events: selectEvents(database, game.id) }, game.updatedAt)
  );
}

export function deleteGameTotals(database: Database, gameId: string): void {
  database.executeSql('DELETE FROM game_totals WHERE game_id = ?', [gameId]);
}

/** Call after any write to the rows of a finished game, in the same transaction. */
export function writeGameTotals(database: Database, game: Game): void {
  const totals = {
    gameId: game.id,
    periodCounts: game.periodCounts,
    hasLongIdleSpell: selectHasLongIdleSpell(database, game),
    playerCounts: countPlayerEvents(selectAttributedEvents(database, game.id)),
  };
  deleteGameTotals(database, game.id);
  database.executeSql(TOTALS.insertSql, TOTALS.encodeRow(totals));
}

/** Recounts only the players of a game. An unfinished game has no row, and a damaged one no players. */
export function writePlayerCounts(database: Database, gameId: string): void {
  const events = readUnlessDamaged(() => selectAttributedEvents(database, gameId)) ?? [];
  database.executeSql('UPDATE game_totals SET player_counts = ? WHERE game_id = ?', [
    JSON.stringify(countPlayerEvents(events)),
    gameId,
  ]);
}
