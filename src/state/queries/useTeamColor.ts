import { useCallback } from 'react';
import { selectLatestTeamGame } from '../../database/queries/playerQueries';
import { TEAM_COLORS, type TeamColor } from '../../domain/teams/team';
import type { Database } from '../../services/Database';
import { useFocusedQuery } from './useFocusedQuery';

/** Returns the team's color in its newest game, finished or not. */
export function useTeamColor(teamName: string): TeamColor {
  return useFocusedQuery(
    useCallback(
      (database: Database) => selectLatestTeamGame(database, teamName)?.color ?? TEAM_COLORS[0],
      [teamName],
    ),
  );
}
