import type { Database } from '../../services/Database';

// Released. Never edit this file.

const STATEMENTS = [
  `CREATE TABLE games (
      id TEXT NOT NULL PRIMARY KEY,
      team1_name TEXT NOT NULL CHECK (length(team1_name) BETWEEN 1 AND 30),
      team2_name TEXT NOT NULL CHECK (length(team2_name) BETWEEN 1 AND 30),
      team1_color TEXT NOT NULL,
      team2_color TEXT NOT NULL CHECK (team2_color <> team1_color),
      sport TEXT CHECK (length(sport) BETWEEN 1 AND 30),
      regulation_period_count INTEGER NOT NULL CHECK (regulation_period_count BETWEEN 1 AND 4),
      button_layout TEXT NOT NULL,
      is_automatic_possession INTEGER NOT NULL CHECK (is_automatic_possession IN (0, 1)),
      state TEXT NOT NULL CHECK (state IN ('setup', 'running', 'paused', 'finished')),
      possession_team INTEGER CHECK (possession_team IN (1, 2)),
      team1_possession_ms INTEGER NOT NULL CHECK (team1_possession_ms >= 0),
      team2_possession_ms INTEGER NOT NULL CHECK (team2_possession_ms >= 0),
      current_period INTEGER NOT NULL CHECK (current_period BETWEEN 1 AND 12),
      period_start_timestamps TEXT NOT NULL,
      last_sequence INTEGER NOT NULL,
      last_tap_at INTEGER NOT NULL,
      created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL,
      finished_at INTEGER CHECK ((finished_at IS NOT NULL) = (state = 'finished')),
      reference_wall_clock_ms INTEGER CHECK ((reference_wall_clock_ms IS NULL) = (state = 'finished')),
      reference_uptime_ms INTEGER CHECK ((reference_uptime_ms IS NULL) = (state = 'finished'))
    ) STRICT`,
  `CREATE INDEX games_by_date ON games (created_at)`,
  `CREATE UNIQUE INDEX one_unfinished_game ON games ((state <> 'finished'))
      WHERE state <> 'finished'`,

  `CREATE TABLE stat_events (
      game_id TEXT NOT NULL REFERENCES games (id) ON DELETE CASCADE,
      sequence INTEGER NOT NULL,
      team INTEGER NOT NULL CHECK (team IN (1, 2)),
      type TEXT NOT NULL
        CHECK (type IN ('goal', 'shotMiss', 'shotOnNet', 'passAttempt', 'passComplete')),
      period INTEGER NOT NULL CHECK (period BETWEEN 1 AND 12),
      occurred_at INTEGER NOT NULL,
      is_voided INTEGER NOT NULL CHECK (is_voided IN (0, 1)),
      is_correction INTEGER NOT NULL CHECK (is_correction IN (0, 1)),
      PRIMARY KEY (game_id, sequence)
    ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX counted_events ON stat_events (game_id, team, type, period) WHERE is_voided = 0`,

  `CREATE TABLE possession_segments (
      game_id TEXT NOT NULL REFERENCES games (id) ON DELETE CASCADE,
      sequence INTEGER NOT NULL,
      team INTEGER NOT NULL CHECK (team IN (1, 2)),
      period INTEGER NOT NULL CHECK (period BETWEEN 1 AND 12),
      started_at INTEGER NOT NULL,
      ended_at INTEGER CHECK (ended_at >= started_at),
      opening_event_sequence INTEGER,
      previous_state TEXT CHECK ((previous_state IS NULL) = (opening_event_sequence IS NULL)),
      PRIMARY KEY (game_id, sequence)
    ) STRICT, WITHOUT ROWID`,
  `CREATE UNIQUE INDEX one_open_segment ON possession_segments (game_id) WHERE ended_at IS NULL`,

  `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
      is_haptics_enabled INTEGER NOT NULL CHECK (is_haptics_enabled IN (0, 1)),
      last_team1_name TEXT NOT NULL,
      last_team2_name TEXT NOT NULL
    ) STRICT`,
  `INSERT INTO settings VALUES (1, 'system', 1, '', '')`,
];

export function migrateToVersion1(database: Database): void {
  STATEMENTS.forEach((statement) => database.executeSql(statement));
}
