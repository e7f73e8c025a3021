import { useMemo } from 'react';
import type { CompetitionReport } from '../../domain/competitions/competitionReport';
import { calculateStandings, listCompetitionResults } from '../../domain/competitions/standings';
import type { PlayerDirectory } from '../../domain/players/playerNames';
import { listScorers } from '../../domain/players/playerTotals';
import { useCompetition } from './useCompetitions';
import { useListings } from './useListings';
import { usePlayerCounts } from './usePlayerCounts';

/** Returns null when no competition is stored as `name`. `directory` names the scorers. */
export function useCompetitionReport(
  name: string,
  directory: PlayerDirectory,
): CompetitionReport | null {
  const competition = useCompetition(name);
  const listings = useListings();
  const countsByGame = usePlayerCounts();
  return useMemo(() => {
    if (!competition) {
      return null;
    }
    const results = listCompetitionResults(competition, listings);
    // A game that kept Goals under a sport's label counts by its score alone.
    const scoredResults = results.filter(
      ({ scoringSystemId }) => scoringSystemId === competition.scoringSystemId,
    );
    return {
      competition,
      results,
      standings: calculateStandings(competition, results),
      scorers: listScorers(scoredResults, countsByGame, directory),
    };
  }, [competition, listings, countsByGame, directory]);
}
