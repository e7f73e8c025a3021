// Each string is one statement, because nitro-sqlite ignores any after the first.

/** The tables that replace those of version 1 are created with the prefix `new_`. */
export const VERSION_2_TABLES = [
  `CREATE TABLE competitions (
    name TEXT NOT NULL PRIMARY KEY CHECK (length(name) BETWEEN 1 AND 30),
    sport TEXT CHECK (length(sport) BETWEEN 1 AND 30),
    scoring_system_id TEXT NOT NULL,
    rules TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE players (
    id TEXT NOT NULL PRIMARY KEY,
    team_name TEXT NOT NULL CHECK (length(team_name) BETWEEN 1 AND 30),
    shirt_number TEXT CHECK (length(shirt_number) BETWEEN 1 AND 3),
    name TEXT CHECK (length(name) BETWEEN 1 AND 30),
    is_retired INTEGER NOT NULL CHECK (is_retired IN (0, 1)),
    CHECK (shirt_number IS NOT NULL OR name IS NOT NULL)
  ) STRICT`,

  `CREATE TABLE new_games (
    id TEXT NOT NULL PRIMARY KEY,
    team1_name TEXT NOT NULL CHECK (length(team1_name) BETWEEN 1 AND 30),
    team2_name TEXT NOT NULL CHECK (length(team2_name) BETWEEN 1 AND 30),
    team1_color TEXT NOT NULL,
    team2_color TEXT NOT NULL CHECK (team2_color <> team1_color),
    sport TEXT CHECK (length(sport) BETWEEN 1 AND 30),
    scoring_system_id TEXT NOT NULL DEFAULT 'goals',
    has_scoring_override INTEGER NOT NULL DEFAULT 0 CHECK (has_scoring_override IN (0, 1)),
    regulation_period_count INTEGER NOT NULL CHECK (regulation_period_count BETWEEN 1 AND 5),
    button_layout TEXT NOT NULL,
    is_automatic_possession INTEGER NOT NULL CHECK (is_automatic_possession IN (0, 1)),
    counters TEXT NOT NULL DEFAULT '[]',
    competition TEXT REFERENCES competitions (name) ON UPDATE CASCADE ON DELETE SET NULL,
    state TEXT NOT NULL CHECK (state IN ('setup', 'running', 'paused', 'finished')),
    is_incomplete INTEGER NOT NULL DEFAULT 0 CHECK (is_incomplete IN (0, state = 'finished')),
    played_at TEXT NOT NULL DEFAULT '',
    is_date_edited INTEGER NOT NULL DEFAULT 0 CHECK (is_date_edited IN (0, 1)),
    possession_side INTEGER CHECK (possession_side IN (1, 2)),
    team1_possession_ms INTEGER NOT NULL CHECK (team1_possession_ms >= 0),
    team2_possession_ms INTEGER NOT NULL CHECK (team2_possession_ms >= 0),
    current_period INTEGER NOT NULL CHECK (current_period BETWEEN 1 AND 12),
    periods TEXT NOT NULL,
    shootout TEXT,
    entered_result TEXT CHECK (entered_result IS NULL OR state = 'finished'),
    check_answers TEXT NOT NULL
      DEFAULT '{"keptIdleStarts":[],"areShotsTracked":{"1":null,"2":null},"isScorelessConfirmed":false}',
    last_sequence INTEGER NOT NULL,
    last_tap_at INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    finished_at INTEGER CHECK ((finished_at IS NOT NULL) = (state = 'finished')),
    clock_reference TEXT CHECK ((clock_reference IS NULL) = (state = 'finished')),
    is_backed_up INTEGER NOT NULL DEFAULT 0 CHECK (is_backed_up IN (0, 1))
  ) STRICT`,

  `CREATE TABLE game_totals (
    game_id TEXT NOT NULL PRIMARY KEY REFERENCES games (id) ON DELETE CASCADE,
    period_counts TEXT NOT NULL,
    has_long_idle_spell INTEGER NOT NULL CHECK (has_long_idle_spell IN (0, 1)),
    player_counts TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE new_stat_events (
    game_id TEXT NOT NULL REFERENCES games (id) ON DELETE CASCADE,
    sequence INTEGER NOT NULL,
    side INTEGER NOT NULL CHECK (side IN (1, 2)),
    type TEXT NOT NULL,
    period INTEGER NOT NULL CHECK (period BETWEEN 1 AND 12),
    occurred_at INTEGER NOT NULL,
    is_voided INTEGER NOT NULL CHECK (is_voided IN (0, 1)),
    is_correction INTEGER NOT NULL CHECK (is_correction IN (0, 1)),
    player_id TEXT REFERENCES players (id) ON DELETE SET NULL,
    assist_player_id TEXT REFERENCES players (id) ON DELETE SET NULL,
    PRIMARY KEY (game_id, sequence)
  ) STRICT, WITHOUT ROWID`,
];

export const VERSION_2_ALTERATIONS = [
  `ALTER TABLE possession_segments RENAME COLUMN team TO side`,
  `ALTER TABLE possession_segments
    ADD COLUMN is_voided INTEGER NOT NULL DEFAULT 0 CHECK (is_voided IN (0, ended_at IS NOT NULL))`,
  `ALTER TABLE settings
    ADD COLUMN are_player_names_shared INTEGER NOT NULL DEFAULT 1 CHECK (are_player_names_shared IN (0, 1))`,
  `ALTER TABLE settings ADD COLUMN auto_ask_team_names TEXT NOT NULL DEFAULT '[]'`,
  `ALTER TABLE settings ADD COLUMN mirrored_game_id TEXT`,
  `ALTER TABLE settings ADD COLUMN last_backup_at INTEGER`,
];

export const VERSION_2_INDEXES = [
  `CREATE INDEX games_by_date ON games (played_at, created_at)`,
  `CREATE UNIQUE INDEX one_unfinished_game ON games ((state <> 'finished'))
    WHERE state <> 'finished'`,
  `CREATE INDEX events_by_player ON stat_events (player_id) WHERE player_id IS NOT NULL`,
  `CREATE INDEX events_by_assist ON stat_events (assist_player_id) WHERE assist_player_id IS NOT NULL`,
  `CREATE INDEX attributed_events ON stat_events (game_id)
    WHERE coalesce(player_id, assist_player_id) IS NOT NULL`,
];
