import { selectGameList } from '../database/gameQueries';
import { listSeasons, type Season } from '../domain/seasons';
import { useFocusedQuery } from '../navigation/useFocusedQuery';
import type { Database } from '../services/Database';

function selectSeasons(database: Database): Season[] {
  return listSeasons(selectGameList(database).listings);
}

export function useSeasons(): Season[] {
  return useFocusedQuery(selectSeasons);
}
