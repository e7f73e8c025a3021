import type { Game, GameRecord } from '../../domain/game/game';
import type { GameChange } from '../../domain/game/gameChange';
import type { Side } from '../../domain/game/sides';
import type { Database } from '../../services/Database';
import { insertEvents, upsertEvent } from './eventQueries';
import { flattenGame, GAMES, updateGameRow } from './gameRows';
import { insertSegments, upsertSegment } from './segmentQueries';
import { writeGameTotals } from './totalsQueries';

// The caller wraps these functions in `runInTransaction`.

export function insertGameRecord(database: Database, { game, events, segments }: GameRecord): void {
  database.executeSql(GAMES.insertSql, GAMES.encodeRow(flattenGame(game)));
  insertEvents(database, game.id, events);
  insertSegments(database, game.id, segments);
  if (game.state === 'finished') {
    writeGameTotals(database, game);
  }
}

export function insertGame(database: Database, game: Game): void {
  insertGameRecord(database, { game, events: [], segments: [] });
}

/** `previousGame` is the stored game to which `change` was applied. */
export function writeGameChange(database: Database, previousGame: Game, change: GameChange): void {
  const { game, events = [], segments = [] } = change;
  events.forEach((event) => upsertEvent(database, game.id, event));
  segments.forEach((segment) => upsertSegment(database, game.id, segment));
  updateGameRow(database, previousGame, game);
  if (game.state === 'finished') {
    writeGameTotals(database, game);
  }
}

export function updateTeamName(database: Database, gameId: string, side: Side, name: string): void {
  database.executeSql(`UPDATE games SET team${side}_name = ?, is_backed_up = 0 WHERE id = ?`, [
    name,
    gameId,
  ]);
}

/** Closes, as incomplete, an unfinished game that cannot be parsed and would block every new game. */
export function finishDamagedGame(database: Database): void {
  database.executeSql(
    `UPDATE games
     SET state = 'finished', is_incomplete = 1, finished_at = updated_at, clock_reference = NULL
     WHERE state <> 'finished'`,
  );
}

export function deleteGame(database: Database, gameId: string): void {
  database.executeSql('DELETE FROM games WHERE id = ?', [gameId]);
}
