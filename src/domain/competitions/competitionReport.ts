import { groupBy } from '../collections';
import type { GameListing } from '../game/game';
import { getScoreTitles } from '../players/boxScoreColumns';
import type { Scorer } from '../players/playerTotals';
import { getScoringSystem } from '../sports/scoringSystems';
import type { Competition } from './competition';
import type { Standing } from './standings';

/** What a competition's page shows and shares. */
export interface CompetitionReport {
  competition: Competition;
  /** Newest first. */
  results: GameListing[];
  standings: Standing[];
  scorers: Scorer[];
}

export type CompetitionPane = 'table' | 'results' | 'scorers';

export const PANE_TITLES: Record<CompetitionPane, string> = {
  table: 'Table',
  results: 'Results',
  scorers: 'Scorers',
};

/** Someone who names no players gets no Scorers pane. */
export function listPanes({ scorers }: CompetitionReport): CompetitionPane[] {
  return scorers.length > 0 ? ['table', 'results', 'scorers'] : ['table', 'results'];
}

interface DayGroup {
  playedAt: string;
  listings: GameListing[];
}

/** Groups `listings`, which are in date order, by their local day. */
export function groupByDay(listings: GameListing[]): DayGroup[] {
  const groups = groupBy(listings, ({ playedAt }) => playedAt.slice(0, 10));
  return Array.from(groups.values(), (group) => ({ playedAt: group[0].playedAt, listings: group }));
}

export interface ScorerColumn {
  title: string;
  /** The title in full. */
  name: string;
  getValue(scorer: Scorer): number;
}

const ASSISTS: ScorerColumn = {
  title: 'Assists',
  name: 'Assists',
  getValue: (scorer) => scorer.assistCount,
};

/** The score is last. Assists are left out until a scorer has one. */
export function listScorerColumns({ competition, scorers }: CompetitionReport): ScorerColumn[] {
  const { title, spokenTitle } = getScoreTitles(getScoringSystem(competition));
  const score: ScorerColumn = { title, name: spokenTitle, getValue: (scorer) => scorer.score };
  return scorers.some((scorer) => scorer.assistCount > 0) ? [ASSISTS, score] : [score];
}
