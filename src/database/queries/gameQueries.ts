import type { Game, GameList, GameRecord } from '../../domain/game/game';
import type { Side } from '../../domain/game/sides';
import type { Database, SqlValue } from '../../services/Database';
import { readUnlessDamaged } from '../databaseErrors';
import { selectEventCounts, selectEvents } from './eventQueries';
import { COMMON_COLUMNS, parseGameRow, parseListingRow } from './gameRows';
import { selectOpenSegment, selectSegments } from './segmentQueries';

// Each query for one game returns null when that game is missing or damaged.

const NEWEST_FIRST = 'ORDER BY created_at DESC, rowid DESC';

function selectFirstGame(
  database: Database,
  clauses: string,
  parameters: SqlValue[] = [],
): Game | null {
  const [row] = database.executeSql(`SELECT * FROM games ${clauses} LIMIT 1`, parameters);
  if (!row) {
    return null;
  }
  return readUnlessDamaged(() => {
    const game = parseGameRow(row);
    return {
      ...game,
      eventCounts: selectEventCounts(database, game.id),
      openSegment: selectOpenSegment(database, game.id),
    };
  });
}

export function selectGame(database: Database, gameId: string): Game | null {
  return selectFirstGame(database, 'WHERE id = ?', [gameId]);
}

export function selectUnfinishedGame(database: Database): Game | null {
  return selectFirstGame(database, `WHERE state <> 'finished'`);
}

export function selectLatestGame(database: Database): Game | null {
  return selectFirstGame(database, NEWEST_FIRST);
}

export function selectGameRecord(database: Database, gameId: string): GameRecord | null {
  const game = selectGame(database, gameId);
  if (!game) {
    return null;
  }
  return readUnlessDamaged(() => ({
    game,
    events: selectEvents(database, gameId),
    segments: selectSegments(database, gameId),
  }));
}

/** Returns the id of every game, oldest first. */
export function selectGameIds(database: Database): string[] {
  return database
    .executeSql('SELECT id FROM games ORDER BY created_at, rowid')
    .map((row) => String(row.id));
}

function buildGoalCountColumn(side: Side): string {
  return `(SELECT count(*) FROM stat_events
    WHERE game_id = games.id AND team = ${side} AND type = 'goal' AND is_voided = 0
  ) AS team${side}_goals`;
}

/** Returns the unfinished game, however old, and the newest `limit` games. SQLite reads -1 as all. */
export function selectGameList(database: Database, limit: number = -1): GameList {
  const columns = [...COMMON_COLUMNS, buildGoalCountColumn(1), buildGoalCountColumn(2)];
  const gameList: GameList = { listings: [], damagedGameIds: [] };
  const rows = database.executeSql(
    `SELECT ${columns.join(', ')} FROM games
     WHERE state <> 'finished' OR rowid IN (SELECT rowid FROM games ${NEWEST_FIRST} LIMIT ?)
     ${NEWEST_FIRST}`,
    [limit],
  );
  for (const row of rows) {
    const listing = readUnlessDamaged(() => parseListingRow(row));
    if (listing) {
      gameList.listings.push(listing);
    } else {
      gameList.damagedGameIds.push(String(row.id));
    }
  }
  return gameList;
}
