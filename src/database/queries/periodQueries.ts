import type { Database } from '../../services/Database';

/**
 * Returns true if `period` has a timed event or a counted segment. The search runs from the latest
 * row, so that its cost for the current period does not grow with the game.
 */
export function selectHasActivity(database: Database, gameId: string, period: number): boolean {
  const hasRow = (tableName: string, condition: string): boolean =>
    database.executeSql(
      `SELECT 1 FROM ${tableName} WHERE game_id = ? AND period = ? AND ${condition}
       ORDER BY sequence DESC LIMIT 1`,
      [gameId, period],
    ).length > 0;
  return (
    hasRow('stat_events', 'NOT is_voided AND NOT is_correction') ||
    hasRow('possession_segments', 'NOT is_voided')
  );
}
