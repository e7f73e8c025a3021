import * as v from 'valibot';
import {
  countSchema,
  createEventTypeSchema,
  isPeriodNumber,
  isTimestamp,
  periodSchema,
  sideSchema,
} from '../../domain/fieldSchemas';
import { addToPeriodCounts, type PeriodCounts } from '../../domain/game/eventCounts';
import type { EventType, StatEvent } from '../../domain/game/events';
import type { Game } from '../../domain/game/game';
import { SIDES, type Side } from '../../domain/game/sides';
import { findEventDefinition } from '../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import type { Database, SqlValue } from '../../services/Database';
import { insertGroupedChildRows, selectChildRows, upsertChildRow } from './childRows';
import { defineTable } from './table';

const EVENTS = defineTable('stat_events', [
  'sequence',
  'side',
  'type',
  'period',
  'occurredAt',
  'isVoided',
  'isCorrection',
  'playerId',
  'assistPlayerId',
]);

type EventRow = [
  number,
  Side,
  EventType,
  number,
  number,
  0 | 1,
  0 | 1,
  string | null,
  string | null,
];

function decodeRow(row: EventRow): StatEvent {
  return {
    sequence: row[0],
    side: row[1],
    type: row[2],
    period: row[3],
    occurredAt: row[4],
    isVoided: row[5] === 1,
    isCorrection: row[6] === 1,
    playerId: row[7],
    assistPlayerId: row[8],
  };
}

function isValid({ side, period, occurredAt }: StatEvent): boolean {
  return SIDES.includes(side) && isPeriodNumber(period) && isTimestamp(occurredAt);
}

function selectEventsWhere(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): StatEvent[] {
  return selectChildRows(database, EVENTS, {
    clauses,
    parameters,
    orderBy: 'sequence',
    decodeRow,
    isValid,
  });
}

export function selectEvents(database: Database, gameId: string): StatEvent[] {
  return selectEventsWhere(database, 'game_id = ?', [gameId]);
}

/** Returns the events that have a player or an assist. */
export function selectAttributedEvents(database: Database, gameId: string): StatEvent[] {
  // Without INDEXED BY, SQLite prefers the primary key and visits every event of the game.
  return selectEventsWhere(
    database,
    `game_id = ? AND sequence IN (
       SELECT sequence FROM stat_events INDEXED BY attributed_events
       WHERE game_id = ? AND coalesce(player_id, assist_player_id) IS NOT NULL)`,
    [gameId, gameId],
  );
}

/** Returns the latest non-voided event. */
export function selectLatestEvent(database: Database, gameId: string): StatEvent | null {
  const clauses = 'game_id = ? AND NOT is_voided ORDER BY sequence DESC LIMIT 1';
  return selectEventsWhere(database, clauses, [gameId])[0] ?? null;
}

/** Returns a side's latest non-voided event of any of `types`. A null `period` matches every period. */
export function selectLatestMatchingEvent(
  database: Database,
  gameId: string,
  { side, types, period }: { side: Side; types: EventType[]; period: number | null },
): StatEvent | null {
  const [event] = selectEventsWhere(
    database,
    `game_id = ? AND side = ? AND type IN (${types.map(() => '?').join(', ')})
     AND period = coalesce(?, period) AND NOT is_voided ORDER BY sequence DESC LIMIT 1`,
    [gameId, side, ...types, period],
  );
  return event ?? null;
}

/** Returns null if the event does not exist or is voided. */
export function selectEvent(
  database: Database,
  gameId: string,
  sequence: number,
): StatEvent | null {
  const clauses = 'game_id = ? AND sequence = ? AND NOT is_voided';
  return selectEventsWhere(database, clauses, [gameId, sequence])[0] ?? null;
}

/** Returns null if the event does not exist or is not voided. */
export function selectVoidedEvent(
  database: Database,
  gameId: string,
  sequence: number,
): StatEvent | null {
  const clauses = 'game_id = ? AND sequence = ? AND is_voided';
  return selectEventsWhere(database, clauses, [gameId, sequence])[0] ?? null;
}

/** Counts a game's events. Throws a ValiError if one has a type that its system lacks. */
export function selectPeriodCounts(
  database: Database,
  game: Pick<Game, 'id' | 'scoringSystemId'>,
): PeriodCounts {
  const rowSchema = v.object({
    period: periodSchema,
    side: sideSchema,
    type: createEventTypeSchema(getScoringSystem(game)),
    count: countSchema,
  });
  const rows = database.executeSql(
    `SELECT period, side, type, sum(NOT is_voided) AS count FROM stat_events
     WHERE game_id = ? GROUP BY period, side, type`,
    [game.id],
  );
  const periodCounts: PeriodCounts = [];
  for (const row of v.parse(v.array(rowSchema), rows).filter(({ count }) => count > 0)) {
    addToPeriodCounts(periodCounts, row, row.count);
  }
  return periodCounts;
}

export function upsertEvent(database: Database, gameId: string, event: StatEvent): void {
  upsertChildRow(database, EVENTS, gameId, event);
}

export function insertEvents(database: Database, gameId: string, events: StatEvent[]): void {
  insertGroupedChildRows(database, EVENTS, gameId, events, {
    varyingField: 'occurredAt',
    getGroupKey: ({ side, type, period, isVoided, isCorrection, playerId, assistPlayerId }) =>
      `${side} ${period} ${isVoided} ${isCorrection} ${playerId} ${assistPlayerId} ${type}`,
  });
}

/** Deletes the voided events whose types the game's new scoring system does not define. */
export function deleteUndefinedEvents(database: Database, game: Game): void {
  const system = getScoringSystem(game);
  database
    .executeSql('SELECT DISTINCT type FROM stat_events WHERE game_id = ?', [game.id])
    .map((row) => String(row.type))
    .filter((type) => findEventDefinition(system, type) === null)
    .forEach((type) =>
      database.executeSql(
        'DELETE FROM stat_events WHERE game_id = ? AND type = ? AND is_voided = 1',
        [game.id, type],
      ),
    );
}
