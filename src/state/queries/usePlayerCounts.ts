import { selectPlayerCountsByGame } from '../../database/queries/totalsQueries';
import type { PlayerCountsByGame } from '../../domain/players/playerTotals';
import { useFocusedQuery } from './useFocusedQuery';

/** Reads the stored totals, and no event. */
export function usePlayerCounts(): PlayerCountsByGame {
  return useFocusedQuery(selectPlayerCountsByGame);
}
