import { selectGameIds } from '../../database/queries/gameQueries';
import { useFocusedQuery } from './useFocusedQuery';

export function useGameCount(): number {
  return useFocusedQuery(selectGameIds).length;
}
