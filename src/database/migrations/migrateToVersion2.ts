import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import type { Database } from '../../services/Database';
import { VERSION_2_ALTERATIONS, VERSION_2_INDEXES, VERSION_2_TABLES } from './version2Schema';

// A migration imports no domain code, so that a later change of a rule cannot change its result.

const COPIED_GAME_COLUMNS = `rowid, id, team1_name, team2_name, team1_color, team2_color, sport,
  regulation_period_count, button_layout, is_automatic_possession, state, team1_possession_ms,
  team2_possession_ms, current_period, last_sequence, last_tap_at, created_at, updated_at, finished_at`;

// Version 1 did not store when a period ended, so it gets the latest time possible. Text that is
// not JSON is copied as it is, and the game stays damaged.
const PERIODS = `CASE WHEN json_valid(period_start_timestamps) THEN (
    SELECT json_group_array(json_object(
      'startedAt', start.value,
      'endedAt', coalesce(
        period_start_timestamps ->> (start.key + 1),
        iif(start.key + 1 < current_period, updated_at, finished_at)),
      'origin', 'tap') ORDER BY start.key)
    FROM json_each(period_start_timestamps) AS start)
  ELSE period_start_timestamps END`;

const CLOCK_REFERENCE = `iif(reference_uptime_ms IS NULL, NULL, json_object(
  'wallClockMs', reference_wall_clock_ms, 'uptimeMs', reference_uptime_ms, 'bootCount', NULL))`;

const COPY_GAMES = `INSERT INTO new_games
    (${COPIED_GAME_COLUMNS}, possession_side, periods, clock_reference)
  SELECT ${COPIED_GAME_COLUMNS}, possession_team, ${PERIODS}, ${CLOCK_REFERENCE} FROM games`;

const COPY_EVENTS = `INSERT INTO new_stat_events
  SELECT game_id, sequence, team, type, period, occurred_at, is_voided, is_correction, NULL, NULL
  FROM stat_events`;

// SQLite evaluates a correlated table expression again at each use, so the events are counted first.
const COUNT_EVENTS = [
  `CREATE TEMP TABLE event_counts AS
    SELECT game_id, team, type, period, count(*) AS count FROM stat_events
    WHERE is_voided = 0 GROUP BY game_id, team, type, period`,
  'CREATE INDEX event_counts_by_game ON event_counts (game_id)',
];

const PERIOD_COUNTS = `(
  WITH counts AS (SELECT * FROM event_counts WHERE game_id = games.id)
  SELECT json_group_array(json_object(
    '1', json((SELECT json_group_object(type, count) FROM counts WHERE team = 1 AND period = number.value)),
    '2', json((SELECT json_group_object(type, count) FROM counts WHERE team = 2 AND period = number.value))
  ) ORDER BY number.value)
  FROM json_each('[1,2,3,4,5,6,7,8,9,10,11,12]') AS number
  WHERE number.value <= (SELECT max(period) FROM counts))`;

// True if both sides have time and a segment has over 600,000 ms between two of its start, its taps
// and its end.
const HAS_LONG_IDLE_SPELL = `team1_possession_ms > 0 AND team2_possession_ms > 0 AND EXISTS (
  SELECT 1 FROM possession_segments AS segment
  WHERE segment.game_id = games.id AND ended_at - started_at > 600000 AND EXISTS (
    SELECT 1 FROM (
      SELECT lead(tapped_at, 1, segment.ended_at) OVER (ORDER BY tapped_at) - tapped_at AS gap_ms
      FROM (
        SELECT segment.started_at AS tapped_at
        UNION ALL
        SELECT occurred_at FROM stat_events
        WHERE game_id = segment.game_id AND is_correction = 0
          AND occurred_at BETWEEN segment.started_at AND segment.ended_at))
    WHERE gap_ms > 600000))`;

const INSERT_TOTALS = `INSERT INTO game_totals
  SELECT id, ${PERIOD_COUNTS}, ${HAS_LONG_IDLE_SPELL}, '[]' FROM games WHERE state = 'finished'`;

const STATEMENTS = [
  ...VERSION_2_TABLES,
  ...COUNT_EVENTS,
  INSERT_TOTALS,
  'DROP TABLE event_counts',
  // Dropped before the events are copied, so that the copy reuses its pages.
  'DROP INDEX counted_events',
  COPY_GAMES,
  COPY_EVENTS,
  'DROP TABLE stat_events',
  'DROP TABLE games',
  'ALTER TABLE new_games RENAME TO games',
  'ALTER TABLE new_stat_events RENAME TO stat_events',
  ...VERSION_2_ALTERATIONS,
  ...VERSION_2_INDEXES,
];

/** Gives each game the date that version 1 showed: its creation, in the phone's time zone. */
function updateGameDates(database: Database): void {
  const dates = database
    .executeSql('SELECT rowid, created_at FROM games')
    .filter((row) => isValid(row.created_at))
    .map((row) => [row.rowid, format(Number(row.created_at), "yyyy-MM-dd'T'HH:mm:ss")]);
  database.executeSql(
    'UPDATE games SET played_at = value ->> 1 FROM json_each(?) WHERE games.rowid = value ->> 0',
    [JSON.stringify(dates)],
  );
}

export function migrateToVersion2(database: Database): void {
  STATEMENTS.forEach((statement) => database.executeSql(statement));
  updateGameDates(database);
}
