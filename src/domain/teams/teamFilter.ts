import { getLocalYear } from '../formatting/formatDate';
import type { RecordSport } from './recordSport';
import type { TeamGame } from './teamHistory';

export interface TeamFilter {
  /** Null means the team's latest sport, because figures never add up two. */
  sportKey: string | null;
  /** Null means any. */
  competition: string | null;
  /** Null means any. */
  year: number | null;
}

export const DEFAULT_TEAM_FILTER: TeamFilter = { sportKey: null, competition: null, year: null };

/** Each list is newest first, and empty when it would offer no choice. */
export interface FilterOptions {
  sports: RecordSport[];
  competitions: string[];
  years: number[];
}

// Each function takes all of a team's games, newest first.

function listSportGames(games: TeamGame[], sportKey: string | null): TeamGame[] {
  const key = games.some(({ sport }) => sport.key === sportKey) ? sportKey : games[0]?.sport.key;
  return games.filter(({ sport }) => sport.key === key);
}

function matchesFilter({ listing }: TeamGame, { competition, year }: TeamFilter): boolean {
  return (
    (competition === null || listing.competition === competition) &&
    (year === null || getLocalYear(listing.playedAt) === year)
  );
}

/** Names the sport, and drops a competition and year that an edit has left without a game. */
export function resolveFilter(games: TeamGame[], filter: TeamFilter): TeamFilter {
  const sportGames = listSportGames(games, filter.sportKey);
  const hasGames = sportGames.some((game) => matchesFilter(game, filter));
  return {
    ...(hasGames ? filter : DEFAULT_TEAM_FILTER),
    sportKey: sportGames[0]?.sport.key ?? null,
  };
}

/** The result is of one sport, and is empty only when `games` is. */
export function filterTeamGames(games: TeamGame[], filter: TeamFilter): TeamGame[] {
  const resolvedFilter = resolveFilter(games, filter);
  return listSportGames(games, filter.sportKey).filter((game) =>
    matchesFilter(game, resolvedFilter),
  );
}

/** Sets the competition or the year. The other is cleared if no game has both. */
export function narrowFilter(
  games: TeamGame[],
  filter: TeamFilter,
  change: Pick<TeamFilter, 'competition'> | Pick<TeamFilter, 'year'>,
): TeamFilter {
  return { ...resolveFilter(games, { ...filter, ...change }), ...change };
}

export function listFilterOptions(games: TeamGame[], sportKey: string | null): FilterOptions {
  const sportsByKey = new Map<string, RecordSport>();
  games.forEach(({ sport }) => sportsByKey.set(sport.key, sportsByKey.get(sport.key) ?? sport));
  const listings = listSportGames(games, sportKey).map((game) => game.listing);
  const competitions = new Set(listings.map((listing) => listing.competition));
  const years = new Set(listings.map((listing) => getLocalYear(listing.playedAt)));
  return {
    sports: sportsByKey.size > 1 ? Array.from(sportsByKey.values()) : [],
    competitions:
      competitions.size > 1 ? Array.from(competitions).filter((name) => name !== null) : [],
    years: years.size > 1 ? Array.from(years) : [],
  };
}

/** Returns the filter that shows the team's games in `competition`, or the default one. */
export function createCompetitionFilter(games: TeamGame[], competition?: string): TeamFilter {
  const game = games.find(({ listing }) => listing.competition === competition);
  return game
    ? { sportKey: game.sport.key, competition: game.listing.competition, year: null }
    : DEFAULT_TEAM_FILTER;
}
