import type { Game } from '../../domain/game/game';
import { findEventDefinition } from '../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import type { Database } from '../../services/Database';

/** Deletes the voided events whose types the game's new scoring system does not define. */
export function deleteUndefinedEvents(database: Database, game: Game): void {
  const system = getScoringSystem(game);
  database
    .executeSql('SELECT DISTINCT type FROM stat_events WHERE game_id = ?', [game.id])
    .map((row) => String(row.type))
    .filter((type) => findEventDefinition(system, type) === null)
    .forEach((type) =>
      database.executeSql(
        'DELETE FROM stat_events WHERE game_id = ? AND type = ? AND is_voided = 1',
        [game.id, type],
      ),
    );
}
