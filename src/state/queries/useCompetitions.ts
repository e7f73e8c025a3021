import { selectCompetitions } from '../../database/queries/competitionQueries';
import type { Competition } from '../../domain/competitions/competition';
import { useFocusedQuery } from './useFocusedQuery';

/** Returns the competitions, oldest first. */
export function useCompetitions(): Competition[] {
  return useFocusedQuery(selectCompetitions);
}

/** Returns the competition stored as `name`, or null. */
export function useCompetition(name: string | undefined): Competition | null {
  return useCompetitions().find((competition) => competition.name === name) ?? null;
}
