import * as v from 'valibot';
import { sideSchema } from '../../domain/fieldSchemas';
import { isSameName } from '../../domain/teams/names';
import type { Database } from '../../services/Database';

const foreignSideSchema = v.object({
  gameId: v.string(),
  side: sideSchema,
  sideName: v.string(),
  playerTeamName: v.string(),
});

/** A side of a game whose events have players of another team. */
export type ForeignSide = v.InferOutput<typeof foreignSideSchema>;

/** Reads only the events that have a player or an assist. */
export function selectForeignSides(database: Database): ForeignSide[] {
  return database
    .executeSql(
      `SELECT DISTINCT game_id AS gameId, side, team_name AS playerTeamName,
         iif(side = 1, team1_name, team2_name) AS sideName
       FROM stat_events INDEXED BY attributed_events
       CROSS JOIN games ON games.id = game_id
       CROSS JOIN players ON players.id IN (player_id, assist_player_id)
       WHERE coalesce(player_id, assist_player_id) IS NOT NULL AND team_name <> sideName`,
    )
    .filter((row) => v.is(foreignSideSchema, row))
    .filter(({ sideName, playerTeamName }) => !isSameName(sideName, playerTeamName));
}
