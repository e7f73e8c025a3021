import * as v from 'valibot';
import {
  countSchema,
  eventTypeSchema,
  periodSchema,
  sideSchema,
  timestampSchema,
} from '../../domain/fieldSchemas';
import {
  createEventCounts,
  STAT_EVENT_TYPES,
  type EventCounts,
  type EventInput,
  type StatEvent,
} from '../../domain/game/events';
import type { BySide } from '../../domain/game/sides';
import type { Database, SqlValue } from '../../services/Database';
import { booleanColumnSchema } from './booleanColumn';
import { insertChildRows, selectChildRows, type ChildTable } from './childRows';

const TABLE: ChildTable = {
  name: 'stat_events',
  columns: ['sequence', 'team', 'type', 'period', 'occurred_at', 'is_voided', 'is_correction'],
};

const eventRowsSchema = v.array(
  v.tuple([
    countSchema,
    sideSchema,
    eventTypeSchema,
    periodSchema,
    timestampSchema,
    booleanColumnSchema,
    booleanColumnSchema,
  ]),
);

const countRowsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.tuple([v.string(), sideSchema, eventTypeSchema, countSchema])),
);

function getEventValues(event: StatEvent): SqlValue[] {
  const { sequence, side, type, period, occurredAt, isVoided, isCorrection } = event;
  return [sequence, side, type, period, occurredAt, Number(isVoided), Number(isCorrection)];
}

function selectEventsWhere(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): StatEvent[] {
  const rows = v.parse(eventRowsSchema, selectChildRows(database, TABLE, clauses, parameters));
  return rows.map(([sequence, side, type, period, occurredAt, isVoided, isCorrection]) => ({
    sequence,
    side,
    type,
    period,
    occurredAt,
    isVoided,
    isCorrection,
  }));
}

export function selectEvents(database: Database, gameId: string): StatEvent[] {
  return selectEventsWhere(database, 'game_id = ?', [gameId]);
}

/** Returns the latest non-voided event. */
export function selectLatestEvent(database: Database, gameId: string): StatEvent | null {
  const clauses = 'game_id = ? AND NOT is_voided ORDER BY sequence DESC LIMIT 1';
  return selectEventsWhere(database, clauses, [gameId])[0] ?? null;
}

/** Returns the latest non-voided event of a team and type. A null `period` matches every period. */
export function selectLatestMatchingEvent(
  database: Database,
  gameId: string,
  { side, type }: EventInput,
  period: number | null,
): StatEvent | null {
  const [event] = selectEventsWhere(
    database,
    `game_id = ? AND team = ? AND type = ? AND period = coalesce(?, period) AND is_voided = 0
     ORDER BY sequence DESC LIMIT 1`,
    [gameId, side, type, period],
  );
  return event ?? null;
}

/** Returns true if the period of `event` has another non-voided event. */
export function hasOtherEventInPeriod(
  database: Database,
  gameId: string,
  event: StatEvent,
): boolean {
  // Listing every team and type lets SQLite seek to the period in the counted_events index.
  const rows = database.executeSql(
    `SELECT 1 FROM stat_events
     WHERE game_id = ? AND team IN (1, 2) AND type IN (${STAT_EVENT_TYPES.map(() => '?').join(', ')})
       AND period = ? AND sequence <> ? AND is_voided = 0
     LIMIT 1`,
    [gameId, ...STAT_EVENT_TYPES, event.period, event.sequence],
  );
  return rows.length > 0;
}

/** Returns null if the event does not exist or is voided. */
export function selectEvent(
  database: Database,
  gameId: string,
  sequence: number,
): StatEvent | null {
  const [event] = selectEventsWhere(database, 'game_id = ? AND sequence = ? AND NOT is_voided', [
    gameId,
    sequence,
  ]);
  return event ?? null;
}

/**
 * Counts the events of one period, or of the full game when `period` is null.
 * A game that has no such event is absent from the result.
 */
export function selectEventCountsByGame(
  database: Database,
  gameIds: string[],
  period: number | null = null,
): Map<string, BySide<EventCounts>> {
  const [row] = database.executeSql(
    `SELECT json_group_array(json_array(game_id, team, type, count)) AS json FROM (
       SELECT game_id, team, type, count(*) AS count FROM stat_events
       WHERE game_id IN (SELECT value FROM json_each(?1))
         AND is_voided = 0 AND (?2 IS NULL OR period = ?2)
       GROUP BY game_id, team, type
     )`,
    [JSON.stringify(gameIds), period],
  );
  const countsByGame = new Map<string, BySide<EventCounts>>();
  for (const [gameId, side, type, count] of v.parse(countRowsSchema, row?.json)) {
    const counts = countsByGame.get(gameId) ?? createEventCounts();
    counts[side][type] = count;
    countsByGame.set(gameId, counts);
  }
  return countsByGame;
}

export function selectEventCounts(
  database: Database,
  gameId: string,
  period: number | null = null,
): BySide<EventCounts> {
  return selectEventCountsByGame(database, [gameId], period).get(gameId) ?? createEventCounts();
}

export function upsertEvent(database: Database, gameId: string, event: StatEvent): void {
  database.executeSql(
    `INSERT INTO stat_events (game_id, ${TABLE.columns.join(', ')}) VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (game_id, sequence)
     DO UPDATE SET team = excluded.team, type = excluded.type, is_voided = excluded.is_voided`,
    [gameId, ...getEventValues(event)],
  );
}

export function insertEvents(database: Database, gameId: string, events: StatEvent[]): void {
  insertChildRows(database, TABLE, gameId, events.map(getEventValues));
}
