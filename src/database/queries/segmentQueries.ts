import { isPeriodNumber, isTimestamp } from '../../domain/fieldSchemas';
import type { GameState, PossessionSegment } from '../../domain/game/game';
import { SIDES, type Side } from '../../domain/game/sides';
import type { Database, SqlValue } from '../../services/Database';
import { insertChildRows, selectChildRows, upsertChildRow } from './childRows';
import { defineTable } from './table';

const SEGMENTS = defineTable('possession_segments', [
  'sequence',
  'side',
  'period',
  'startedAt',
  'endedAt',
  'isVoided',
  'openingEventSequence',
  'previousState',
]);

type SegmentRow = [
  number,
  Side,
  number,
  number,
  number | null,
  0 | 1,
  number | null,
  GameState | null,
];

function flattenSegment(segment: PossessionSegment): Parameters<typeof SEGMENTS.encodeRow>[0] {
  return {
    ...segment,
    openingEventSequence: segment.openedBy?.eventSequence ?? null,
    previousState: segment.openedBy?.previousState ?? null,
  };
}

function decodeRow(row: SegmentRow): PossessionSegment {
  return {
    sequence: row[0],
    side: row[1],
    period: row[2],
    startedAt: row[3],
    endedAt: row[4],
    isVoided: row[5] === 1,
    openedBy:
      row[6] === null || row[7] === null ? null : { eventSequence: row[6], previousState: row[7] },
  };
}

function isValid({ side, period, startedAt, endedAt }: PossessionSegment): boolean {
  return (
    SIDES.includes(side) &&
    isPeriodNumber(period) &&
    isTimestamp(startedAt) &&
    isTimestamp(endedAt ?? startedAt)
  );
}

function selectSegmentsWhere(
  database: Database,
  clauses: string,
  parameters: SqlValue[],
): PossessionSegment[] {
  return selectChildRows(database, SEGMENTS, {
    clauses,
    parameters,
    orderBy: 'started_at, sequence',
    decodeRow,
    isValid,
  });
}

export function selectSegmentsLongerThan(
  database: Database,
  gameId: string,
  durationMs: number,
): PossessionSegment[] {
  return selectSegmentsWhere(database, 'game_id = ? AND ended_at - started_at > ?', [
    gameId,
    durationMs,
  ]);
}

export function selectSegments(database: Database, gameId: string): PossessionSegment[] {
  return selectSegmentsWhere(database, 'game_id = ?', [gameId]);
}

export function selectOpenSegment(database: Database, gameId: string): PossessionSegment | null {
  return selectSegmentsWhere(database, 'game_id = ? AND ended_at IS NULL', [gameId])[0] ?? null;
}

/** Returns the last `count` non-voided segments, oldest first. */
export function selectLatestSegments(
  database: Database,
  gameId: string,
  count: number,
): PossessionSegment[] {
  const clauses = 'game_id = ? AND NOT is_voided ORDER BY started_at DESC, sequence DESC LIMIT ?';
  return selectSegmentsWhere(database, clauses, [gameId, count]);
}

export function upsertSegment(
  database: Database,
  gameId: string,
  segment: PossessionSegment,
): void {
  upsertChildRow(database, SEGMENTS, gameId, flattenSegment(segment));
}

export function insertSegments(
  database: Database,
  gameId: string,
  segments: PossessionSegment[],
): void {
  insertChildRows(database, SEGMENTS, gameId, segments.map(flattenSegment));
}
