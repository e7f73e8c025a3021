import * as v from 'valibot';
import type { Competition } from '../../domain/competitions/competition';
import { countSchema } from '../../domain/fieldSchemas';
import type { Player } from '../../domain/players/player';
import type { Database } from '../../services/Database';
import { ensureCompetition, updateCompetition } from './competitionQueries';
import { insertPlayer, updatePlayer } from './playerQueries';

const dataCountsSchema = v.object({
  gameCount: countSchema,
  /** The games that were added or changed after the last backup. */
  newerGameCount: countSchema,
  playerCount: countSchema,
  competitionCount: countSchema,
});

export type DataCounts = v.InferOutput<typeof dataCountsSchema>;

export function selectDataCounts(database: Database): DataCounts {
  const [row] = database.executeSql(
    `SELECT count(*) AS gameCount, count(*) FILTER (WHERE NOT is_backed_up) AS newerGameCount,
       (SELECT count(*) FROM players) AS playerCount,
       (SELECT count(*) FROM competitions) AS competitionCount
     FROM games`,
  );
  return v.parse(dataCountsSchema, row);
}

export function markGamesBackedUp(database: Database, gameIds: string[]): void {
  database.executeSql(
    'UPDATE games SET is_backed_up = 1 WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(gameIds)],
  );
}

// A damaged row is not listed, so its key looks free. These two functions overwrite it.

export function upsertPlayer(database: Database, player: Player): void {
  if (database.executeSql('SELECT 1 FROM players WHERE id = ?', [player.id]).length > 0) {
    updatePlayer(database, player);
  } else {
    insertPlayer(database, player);
  }
}

export function upsertCompetition(database: Database, competition: Competition): void {
  const { name } = competition;
  if (database.executeSql('SELECT 1 FROM competitions WHERE name = ?', [name]).length > 0) {
    updateCompetition(database, name, competition);
  } else {
    ensureCompetition(database, competition);
  }
}

export function deleteAllCompetitions(database: Database): void {
  database.executeSql('DELETE FROM competitions');
}
