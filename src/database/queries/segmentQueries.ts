import * as v from 'valibot';
import { countSchema, periodSchema, sideSchema, timestampSchema } from '../../domain/fieldSchemas';
import { GAME_STATES, type ClosedSegment, type PossessionSegment } from '../../domain/game/game';
import { isClosedSegment } from '../../domain/game/possession';
import type { Database, SqlValue } from '../../services/Database';
import { insertChildRows, selectChildRows, type ChildTable } from './childRows';

const TABLE: ChildTable = {
  name: 'possession_segments',
  columns: [
    'sequence',
    'team',
    'period',
    'started_at',
    'ended_at',
    'opening_event_sequence',
    'previous_state',
  ],
};

const segmentRowsSchema = v.array(
  v.tuple([
    countSchema,
    sideSchema,
    periodSchema,
    timestampSchema,
    v.nullable(timestampSchema),
    v.nullable(countSchema),
    v.nullable(v.picklist(GAME_STATES)),
  ]),
);

function getSegmentValues(segment: PossessionSegment): SqlValue[] {
  const { sequence, side, period, startedAt, endedAt, openedBy } = segment;
  const { eventSequence = null, previousState = null } = openedBy ?? {};
  return [sequence, side, period, startedAt, endedAt, eventSequence, previousState];
}

function selectSegmentsWhere(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): PossessionSegment[] {
  const rows = v.parse(segmentRowsSchema, selectChildRows(database, TABLE, clauses, parameters));
  return rows.map(([sequence, side, period, startedAt, endedAt, eventSequence, previousState]) => {
    const openedBy =
      eventSequence === null || previousState === null ? null : { eventSequence, previousState };
    return { sequence, side, period, startedAt, endedAt, openedBy };
  });
}

export function selectSegments(database: Database, gameId: string): PossessionSegment[] {
  return selectSegmentsWhere(database, 'game_id = ?', [gameId]);
}

export function selectOpenSegment(database: Database, gameId: string): PossessionSegment | null {
  return selectSegmentsWhere(database, 'game_id = ? AND ended_at IS NULL', [gameId])[0] ?? null;
}

/** Returns null if the segment does not exist or is open. */
export function selectClosedSegment(
  database: Database,
  gameId: string,
  sequence: number,
): ClosedSegment | null {
  const segments = selectSegmentsWhere(database, 'game_id = ? AND sequence = ?', [
    gameId,
    sequence,
  ]);
  return segments.find(isClosedSegment) ?? null;
}

export function selectLatestClosedSegment(
  database: Database,
  gameId: string,
): ClosedSegment | null {
  const clauses = 'game_id = ? AND ended_at IS NOT NULL ORDER BY sequence DESC LIMIT 1';
  return selectSegmentsWhere(database, clauses, [gameId]).find(isClosedSegment) ?? null;
}

export function upsertSegment(
  database: Database,
  gameId: string,
  segment: PossessionSegment,
): void {
  database.executeSql(
    `INSERT INTO possession_segments (game_id, ${TABLE.columns.join(', ')})
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (game_id, sequence) DO UPDATE SET team = excluded.team, ended_at = excluded.ended_at`,
    [gameId, ...getSegmentValues(segment)],
  );
}

export function insertSegments(
  database: Database,
  gameId: string,
  segments: PossessionSegment[],
): void {
  insertChildRows(database, TABLE, gameId, segments.map(getSegmentValues));
}

export function deleteSegment(database: Database, gameId: string, sequence: number): void {
  database.executeSql('DELETE FROM possession_segments WHERE game_id = ? AND sequence = ?', [
    gameId,
    sequence,
  ]);
}
