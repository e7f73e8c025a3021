import type { PeriodCounts } from '../../domain/game/eventCounts';
import type { Game, GameList, GameListing, GameRecord } from '../../domain/game/game';
import { getNameKey } from '../../domain/teams/names';
import type { Database, SqlRow, SqlValue } from '../../services/Database';
import { readUnlessDamaged } from '../databaseErrors';
import { selectLatestEvent, selectPeriodCounts } from './eventQueries';
import { GAMES, parseGameRow, type StoredGame } from './gameRows';
import { selectRecordOfGame } from './recordQueries';
import { selectOpenSegment } from './segmentQueries';
import { selectListTotals, type ListTotals } from './totalsQueries';

// Each query for one game returns null when that game is missing or damaged.

const NEWEST_FIRST = 'ORDER BY played_at DESC, created_at DESC, rowid DESC';

/** Only a finished game has stored counts. */
function selectStoredCounts(
  database: Database,
  { id, state }: StoredGame,
): PeriodCounts | undefined {
  return state === 'finished' ? selectListTotals(database, [id]).get(id)?.periodCounts : undefined;
}

function selectFirstGame(
  database: Database,
  clauses: string,
  parameters: SqlValue[] = [],
): Game | null {
  const [row] = GAMES.selectRows(database, `${clauses} LIMIT 1`, parameters);
  if (!row) {
    return null;
  }
  return readUnlessDamaged(() => {
    const game = parseGameRow(row);
    return {
      ...game,
      periodCounts: selectStoredCounts(database, game) ?? selectPeriodCounts(database, game),
      latestEvent: selectLatestEvent(database, game.id),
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

export function selectGameRecord(database: Database, gameId: string): GameRecord | null {
  const [row] = GAMES.selectRows(database, 'WHERE id = ?', [gameId]);
  return row ? readUnlessDamaged(() => selectRecordOfGame(database, parseGameRow(row))) : null;
}

/** Returns the id of every game, oldest first. */
export function selectGameIds(database: Database): string[] {
  return database
    .executeSql('SELECT id FROM games ORDER BY played_at, created_at, rowid')
    .map((row) => String(row.id));
}

/** The unfinished game has no stored totals, so its events are counted. */
function parseListing(database: Database, row: SqlRow, totals: ListTotals | null): GameListing {
  const game = parseGameRow(row);
  return {
    ...game,
    ...(totals ?? { periodCounts: selectPeriodCounts(database, game), hasLongIdleSpell: false }),
  };
}

function parseGameList(database: Database, rows: SqlRow[]): GameList {
  const gameList: GameList = { listings: [], damagedGameIds: [] };
  const totalsByGame = selectListTotals(
    database,
    rows.map((row) => String(row.id)),
  );
  for (const row of rows) {
    const listing = readUnlessDamaged(() =>
      parseListing(database, row, totalsByGame.get(String(row.id)) ?? null),
    );
    if (listing) {
      gameList.listings.push(listing);
    } else {
      gameList.damagedGameIds.push(String(row.id));
    }
  }
  return gameList;
}

/** Returns the unfinished game, however old, and the newest `limit` games. SQLite reads -1 as all. */
export function selectGameList(database: Database, limit: number = -1): GameList {
  const rows = GAMES.selectRows(
    database,
    `WHERE state <> 'finished' OR rowid IN (SELECT rowid FROM games ${NEWEST_FIRST} LIMIT ?)
     ${NEWEST_FIRST}`,
    [limit],
  );
  return parseGameList(database, rows);
}

/** Returns the newest `limit` tracked results of a team before `playedAt`, newest first. */
export function selectEarlierResults(
  database: Database,
  teamName: string,
  playedAt: string,
  limit: number,
): GameListing[] {
  // SQLite cannot compare names as `getNameKey` does, so the spellings are found first.
  const nameKey = getNameKey(teamName);
  const spellings = database
    .executeSql('SELECT team1_name AS name FROM games UNION SELECT team2_name FROM games')
    .map((row) => String(row.name))
    .filter((name) => getNameKey(name) === nameKey);
  const rows = GAMES.selectRows(
    database,
    `WHERE played_at < ? AND state = 'finished' AND is_incomplete = 0 AND entered_result IS NULL
       AND EXISTS (SELECT 1 FROM json_each(?) WHERE value IN (team1_name, team2_name))
     ${NEWEST_FIRST} LIMIT ?`,
    [playedAt, JSON.stringify(spellings), limit],
  );
  return parseGameList(database, rows).listings;
}
