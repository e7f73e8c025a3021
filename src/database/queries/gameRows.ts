import * as v from 'valibot';
import {
  buttonLayoutSchema,
  countSchema,
  gameIdSchema,
  nonEmptyNameSchema,
  periodSchema,
  regulationPeriodCountSchema,
  teamColorSchema,
  sideSchema,
  timestampSchema,
} from '../../domain/fieldSchemas';
import { GAME_STATES, type Game, type GameListing, type GameSetup } from '../../domain/game/game';
import type { SqlRow, SqlValue } from '../../services/Database';
import { booleanColumnSchema } from './booleanColumn';

/** The fields of a game that are stored in its own row. */
type StoredGame = Omit<Game, 'eventCounts' | 'openSegment'>;

const commonColumnsSchema = v.object({
  id: gameIdSchema,
  team1_name: nonEmptyNameSchema,
  team2_name: nonEmptyNameSchema,
  team1_color: teamColorSchema,
  team2_color: teamColorSchema,
  sport: v.nullable(nonEmptyNameSchema),
  state: v.picklist(GAME_STATES),
  team1_possession_ms: countSchema,
  team2_possession_ms: countSchema,
  created_at: timestampSchema,
});

const scoreColumnsSchema = v.object({ team1_goals: countSchema, team2_goals: countSchema });

const trackingColumnsSchema = v.object({
  regulation_period_count: regulationPeriodCountSchema,
  button_layout: buttonLayoutSchema,
  is_automatic_possession: booleanColumnSchema,
  possession_team: v.nullable(sideSchema),
  current_period: periodSchema,
  period_start_timestamps: v.pipe(v.string(), v.parseJson(), v.array(timestampSchema)),
  last_sequence: countSchema,
  last_tap_at: timestampSchema,
  updated_at: timestampSchema,
  finished_at: v.nullable(timestampSchema),
  reference_wall_clock_ms: v.nullable(timestampSchema),
  reference_uptime_ms: v.nullable(countSchema),
});

/** The columns that a game and its listing share. */
export const COMMON_COLUMNS = Object.keys(commonColumnsSchema.entries);

function parseCommonColumns(row: SqlRow): Omit<GameListing, 'score'> {
  const columns = v.parse(commonColumnsSchema, row);
  return {
    id: columns.id,
    teams: {
      1: { name: columns.team1_name, color: columns.team1_color },
      2: { name: columns.team2_name, color: columns.team2_color },
    },
    sport: columns.sport,
    state: columns.state,
    possessionMs: { 1: columns.team1_possession_ms, 2: columns.team2_possession_ms },
    createdAt: columns.created_at,
  };
}

export function parseListingRow(row: SqlRow): GameListing {
  const columns = v.parse(scoreColumnsSchema, row);
  return { ...parseCommonColumns(row), score: { 1: columns.team1_goals, 2: columns.team2_goals } };
}

export function parseGameRow(row: SqlRow): StoredGame {
  const columns = v.parse(trackingColumnsSchema, row);
  const wallClockMs = columns.reference_wall_clock_ms;
  const uptimeMs = columns.reference_uptime_ms;
  return {
    ...parseCommonColumns(row),
    regulationPeriodCount: columns.regulation_period_count,
    buttonLayout: columns.button_layout,
    isAutomaticPossession: columns.is_automatic_possession,
    possessionSide: columns.possession_team,
    currentPeriod: columns.current_period,
    periodStartTimestamps: columns.period_start_timestamps,
    lastSequence: columns.last_sequence,
    lastTapAt: columns.last_tap_at,
    updatedAt: columns.updated_at,
    finishedAt: columns.finished_at,
    clockReference: wallClockMs === null || uptimeMs === null ? null : { wallClockMs, uptimeMs },
  };
}

export function getSetupColumns(setup: GameSetup): Record<string, SqlValue> {
  return {
    team1_name: setup.teams[1].name,
    team2_name: setup.teams[2].name,
    team1_color: setup.teams[1].color,
    team2_color: setup.teams[2].color,
    sport: setup.sport,
    regulation_period_count: setup.regulationPeriodCount,
    button_layout: setup.buttonLayout,
    is_automatic_possession: Number(setup.isAutomaticPossession),
  };
}

/** Returns the columns that a tap can change. */
export function getProgressColumns(game: StoredGame): Record<string, SqlValue> {
  return {
    state: game.state,
    possession_team: game.possessionSide,
    team1_possession_ms: game.possessionMs[1],
    team2_possession_ms: game.possessionMs[2],
    current_period: game.currentPeriod,
    period_start_timestamps: JSON.stringify(game.periodStartTimestamps),
    last_sequence: game.lastSequence,
    last_tap_at: game.lastTapAt,
    updated_at: game.updatedAt,
    finished_at: game.finishedAt,
    reference_wall_clock_ms: game.clockReference?.wallClockMs ?? null,
    reference_uptime_ms: game.clockReference?.uptimeMs ?? null,
  };
}
