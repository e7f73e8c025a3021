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
  return database
    .executeSql(`${COMPETITIONS.selectSql} ORDER BY rowid`)
    .flatMap((row) => readUnlessDamaged(() => v.parse(competitionRowSchema, row)) ?? []);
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
