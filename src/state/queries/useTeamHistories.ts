import type { GameListing } from '../../domain/game/game';
import { listTeamHistories, type TeamHistory } from '../../domain/teams/teamHistory';
import { useListings } from './useListings';

/** A team's page reuses the grouping that the Teams tab made. */
const historiesByListings = new WeakMap<GameListing[], TeamHistory[]>();

export function useTeamHistories(): TeamHistory[] {
  const listings = useListings();
  const histories = historiesByListings.get(listings) ?? listTeamHistories(listings);
  historiesByListings.set(listings, histories);
  return histories;
}
