import { selectGameList } from '../../database/queries/gameQueries';
import { listTeamHistories, type TeamHistory } from '../../domain/teams/teamHistory';
import { useFocusedQuery } from './useFocusedQuery';
import type { Database } from '../../services/Database';

function selectTeamHistories(database: Database): TeamHistory[] {
  return listTeamHistories(selectGameList(database).listings);
}

export function useTeamHistories(): TeamHistory[] {
  return useFocusedQuery(selectTeamHistories);
}
