import { selectPlayerCountsByGame } from '../../database/queries/totalsQueries';
import type { PlayerCountsByGame } from '../../domain/players/playerTotals';
import { useSharedQuery } from './useSharedQuery';

/** Reads the stored totals, and no event. */
export function usePlayerCounts(): PlayerCountsByGame {
  return useSharedQuery(selectPlayerCountsByGame);
}
