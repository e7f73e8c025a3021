import * as v from 'valibot';
import { createCompetition, type Competition } from '../../domain/competitions/competition';
import {
  nonEmptyNameSchema,
  scoringSystemIdSchema,
  tableRulesSchema,
} from '../../domain/fieldSchemas';
import type { GameSetup } from '../../domain/game/game';
import { isSameName } from '../../domain/teams/names';
import type { Database } from '../../services/Database';
import { readUnlessDamaged } from '../databaseErrors';
import { createJsonColumnSchema } from './columns';
import { defineTable, listFields } from './table';

const competitionRowSchema = v.object({
  name: nonEmptyNameSchema,
  sport: v.nullable(nonEmptyNameSchema),
  scoringSystemId: scoringSystemIdSchema,
  rules: createJsonColumnSchema(tableRulesSchema),
});

const COMPETITIONS = defineTable('competitions', listFields(competitionRowSchema));

/** Returns the competitions in the order in which they were created, without damaged rows. */
export function selectCompetitions(database: Database): Competition[] {
  return COMPETITIONS.selectRows(database, 'ORDER BY rowid').flatMap(
    (row) => readUnlessDamaged(() => v.parse(competitionRowSchema, row)) ?? [],
  );
}

/** Inserts `competition` unless one has its name, in any spelling. Returns the stored one. */
export function ensureCompetition(database: Database, competition: Competition): Competition {
  const storedCompetition = selectCompetitions(database).find(({ name }) =>
    isSameName(name, competition.name),
  );
  if (storedCompetition) {
    return storedCompetition;
  }
  database.executeSql(COMPETITIONS.insertSql, COMPETITIONS.encodeRow(competition));
  return competition;
}

/**
 * Returns `game` with its competition in the stored spelling, and creates the competition if it is
 * new. Call before writing a game whose competition the user chose, in the same transaction.
 */
export function linkCompetition<Setup extends GameSetup>(database: Database, game: Setup): Setup {
  if (game.competition === null) {
    return game;
  }
  const { name } = ensureCompetition(database, createCompetition(game.competition, game));
  return { ...game, competition: name };
}

/** A change to a competition changes what a backup of its games holds. */
function markGamesNotBackedUp(database: Database, name: string): void {
  database.executeSql('UPDATE games SET is_backed_up = 0 WHERE competition = ?', [name]);
}

/** Replaces the competition stored as `name`. Its games follow a new name by their foreign key. */
export function updateCompetition(
  database: Database,
  name: string,
  competition: Competition,
): void {
  markGamesNotBackedUp(database, name);
  database.executeSql(`${COMPETITIONS.updateSql} WHERE name = ?`, [
    ...COMPETITIONS.encodeRow(competition),
    name,
  ]);
}

/** Its games stay, and their foreign key becomes null. */
export function deleteCompetition(database: Database, name: string): void {
  markGamesNotBackedUp(database, name);
  database.executeSql('DELETE FROM competitions WHERE name = ?', [name]);
}

/** `name` is in its stored spelling, or null for none. */
export function updateCompetitionOfGames(
  database: Database,
  gameIds: string[],
  name: string | null,
): void {
  database.executeSql(
    `UPDATE games SET competition = ?, is_backed_up = 0
     WHERE id IN (SELECT value FROM json_each(?))`,
    [name, JSON.stringify(gameIds)],
  );
}
