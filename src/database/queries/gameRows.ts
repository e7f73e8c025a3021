import * as v from 'valibot';
import {
  buttonLayoutSchema,
  checkAnswersSchema,
  countersSchema,
  countSchema,
  enteredResultSchema,
  idSchema,
  localDateTimeSchema,
  nonEmptyNameSchema,
  periodSchema,
  periodsSchema,
  regulationPeriodCountSchema,
  scoreSchema,
  scoringSystemIdSchema,
  sideSchema,
  teamColorSchema,
  timestampSchema,
} from '../../domain/fieldSchemas';
import { GAME_STATES, type Game } from '../../domain/game/game';
import type { Database, SqlRow } from '../../services/Database';
import { booleanColumnSchema, createJsonColumnSchema, encodeValue, getColumnName } from './columns';
import { defineTable, listFields, type TableRow } from './table';

/** The fields of a game that are stored in its own row. */
export type StoredGame = Omit<Game, 'periodCounts' | 'openSegment' | 'latestEvent'>;

const gameRowSchema = v.object({
  id: idSchema,
  team1Name: nonEmptyNameSchema,
  team2Name: nonEmptyNameSchema,
  team1Color: teamColorSchema,
  team2Color: teamColorSchema,
  sport: v.nullable(nonEmptyNameSchema),
  scoringSystemId: scoringSystemIdSchema,
  hasScoringOverride: booleanColumnSchema,
  regulationPeriodCount: regulationPeriodCountSchema,
  buttonLayout: buttonLayoutSchema,
  isAutomaticPossession: booleanColumnSchema,
  counters: createJsonColumnSchema(countersSchema),
  competition: v.nullable(nonEmptyNameSchema),
  state: v.picklist(GAME_STATES),
  isIncomplete: booleanColumnSchema,
  playedAt: localDateTimeSchema,
  isDateEdited: booleanColumnSchema,
  possessionSide: v.nullable(sideSchema),
  team1PossessionMs: countSchema,
  team2PossessionMs: countSchema,
  currentPeriod: periodSchema,
  periods: createJsonColumnSchema(periodsSchema),
  shootout: v.nullable(createJsonColumnSchema(scoreSchema)),
  enteredResult: v.nullable(createJsonColumnSchema(enteredResultSchema)),
  checkAnswers: createJsonColumnSchema(checkAnswersSchema),
  lastSequence: countSchema,
  lastTapAt: timestampSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  finishedAt: v.nullable(timestampSchema),
  clockReference: v.nullable(
    createJsonColumnSchema(
      v.object({
        wallClockMs: timestampSchema,
        uptimeMs: countSchema,
        bootCount: v.nullable(countSchema),
      }),
    ),
  ),
});

const FIELDS = [...listFields(gameRowSchema), 'isBackedUp' as const];

export const GAMES = defineTable('games', FIELDS);

/** The store's clock fields are newer than the row's if their write failed after a reboot. */
const ALWAYS_UPDATED_FIELDS = ['updatedAt', 'clockReference', 'isBackedUp'];

export function parseGameRow(row: SqlRow): StoredGame {
  const {
    team1Name,
    team2Name,
    team1Color,
    team2Color,
    team1PossessionMs,
    team2PossessionMs,
    ...fields
  } = v.parse(gameRowSchema, row);
  return {
    ...fields,
    teams: { 1: { name: team1Name, color: team1Color }, 2: { name: team2Name, color: team2Color } },
    possessionMs: { 1: team1PossessionMs, 2: team2PossessionMs },
  };
}

export function flattenGame(game: StoredGame): TableRow<(typeof FIELDS)[number]> {
  return {
    ...game,
    team1Name: game.teams[1].name,
    team2Name: game.teams[2].name,
    team1Color: game.teams[1].color,
    team2Color: game.teams[2].color,
    team1PossessionMs: game.possessionMs[1],
    team2PossessionMs: game.possessionMs[2],
    // Any write makes the game newer than the last backup.
    isBackedUp: false,
  };
}

/**
 * Sets only the columns that can differ from `previousGame`, because SQLite compiles the constraints
 * and rewrites the index entries of every column that is set.
 */
export function updateGameRow(
  database: Database,
  previousGame: StoredGame,
  game: StoredGame,
): void {
  const previousRow = flattenGame(previousGame);
  const row = flattenGame(game);
  const fields = FIELDS.filter(
    (field) => row[field] !== previousRow[field] || ALWAYS_UPDATED_FIELDS.includes(field),
  );
  const assignments = fields.map((field) => `${getColumnName(field)} = ?`);
  database.executeSql(`UPDATE games SET ${assignments.join(', ')} WHERE id = ?`, [
    ...fields.map((field) => encodeValue(row[field])),
    game.id,
  ]);
}
