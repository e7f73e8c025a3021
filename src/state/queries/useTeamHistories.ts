import { selectGameList } from '../../database/queries/gameQueries';
import { listSeasons, type Season } from '../../domain/teams/teamHistory';
import { useFocusedQuery } from './useFocusedQuery';
import type { Database } from '../../services/Database';

function selectSeasons(database: Database): Season[] {
  return listSeasons(selectGameList(database).listings);
}

export function useSeasons(): Season[] {
  return useFocusedQuery(selectSeasons);
}
