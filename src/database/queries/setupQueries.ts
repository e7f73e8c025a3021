import type { Database } from '../../services/Database';

/** For a change of scoring system, after which the types of these events may not be defined. */
export function deleteVoidedEvents(database: Database, gameId: string): void {
  database.executeSql('DELETE FROM stat_events WHERE game_id = ? AND is_voided = 1', [gameId]);
}
