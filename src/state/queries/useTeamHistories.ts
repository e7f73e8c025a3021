import { useMemo } from 'react';
import { listTeamHistories, type TeamHistory } from '../../domain/teams/teamHistory';
import { useListings } from './useListings';

export function useTeamHistories(): TeamHistory[] {
  const listings = useListings();
  return useMemo(() => listTeamHistories(listings), [listings]);
}
