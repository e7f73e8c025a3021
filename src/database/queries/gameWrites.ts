import type { Game, GameRecord } from '../../domain/game/game';
import type { GameChange } from '../../domain/game/gameChange';
import type { Side } from '../../domain/game/sides';
import type { Database } from '../../services/Database';
import { insertEvents, upsertEvent } from './eventQueries';
import { getProgressColumns, getSetupColumns } from './gameRows';
import { deleteSegment, insertSegments, upsertSegment } from './segmentQueries';

// The caller wraps these functions in `runInTransaction`.

export function insertGame(database: Database, game: Game): void {
  const columns = {
    id: game.id,
    created_at: game.createdAt,
    ...getSetupColumns(game),
    ...getProgressColumns(game),
  };
  const names = Object.keys(columns);
  database.executeSql(
    `INSERT INTO games (${names.join(', ')}) VALUES (${names.map(() => '?').join(', ')})`,
    Object.values(columns),
  );
}

function updateGame(database: Database, { game, setup }: GameChange): void {
  const columns = { ...getProgressColumns(game), ...(setup && getSetupColumns(setup)) };
  const assignments = Object.keys(columns).map((name) => `${name} = ?`);
  database.executeSql(`UPDATE games SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(columns),
    game.id,
  ]);
}

export function insertGameRecord(database: Database, { game, events, segments }: GameRecord): void {
  insertGame(database, game);
  insertEvents(database, game.id, events);
  insertSegments(database, game.id, segments);
}

export function writeGameChange(database: Database, change: GameChange): void {
  const { game, event, removedSegment, segments = [] } = change;
  if (event) {
    upsertEvent(database, game.id, event);
  }
  if (removedSegment) {
    deleteSegment(database, game.id, removedSegment.sequence);
  }
  for (const segment of segments) {
    upsertSegment(database, game.id, segment);
  }
  updateGame(database, change);
}

export function updateTeamName(database: Database, gameId: string, side: Side, name: string): void {
  database.executeSql(`UPDATE games SET team${side}_name = ? WHERE id = ?`, [name, gameId]);
}

/** Finishes an unfinished game that cannot be parsed, which would otherwise block every new game. */
export function finishDamagedGame(database: Database): void {
  database.executeSql(
    `UPDATE games
     SET state = 'finished', finished_at = updated_at,
         reference_wall_clock_ms = NULL, reference_uptime_ms = NULL
     WHERE state <> 'finished'`,
  );
}

export function deleteGame(database: Database, gameId: string): void {
  database.executeSql('DELETE FROM games WHERE id = ?', [gameId]);
}

export function deleteAllGames(database: Database): void {
  database.executeSql('DELETE FROM games');
}
