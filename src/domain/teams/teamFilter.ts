import { groupBy } from '../collections';
import { getLocalYear } from '../formatting/formatDate';
import type { RecordSport } from './recordSport';
import type { TeamGame } from './teamHistory';

export interface TeamFilter {
  /** Null means the sport of `competition`, or else the team's latest. Figures never add up two. */
  sportKey: string | null;
  /** Null means any. */
  competition: string | null;
  /** Null means any. */
  year: number | null;
}

export const DEFAULT_TEAM_FILTER: TeamFilter = { sportKey: null, competition: null, year: null };

/** Each list is newest first, and empty when it would offer no choice. */
interface FilterOptions {
  sports: RecordSport[];
  competitions: string[];
  years: number[];
}

// Each function takes all of a team's games, newest first.

function listSportGames(games: TeamGame[], { sportKey, competition }: TeamFilter): TeamGame[] {
  const firstGame =
    games.find(({ sport }) => sport.key === sportKey) ??
    games.find(({ listing }) => competition === null || listing.competition === competition) ??
    games[0];
  return games.filter(({ sport }) => sport.key === firstGame?.sport.key);
}

function matchesFilter({ listing }: TeamGame, { competition, year }: TeamFilter): boolean {
  return (
    (competition === null || listing.competition === competition) &&
    (year === null || getLocalYear(listing.playedAt) === year)
  );
}

/** Names the sport, and drops a competition and year that an edit has left without a game. */
export function resolveFilter(games: TeamGame[], filter: TeamFilter): TeamFilter {
  const sportGames = listSportGames(games, filter);
  const hasGames = sportGames.some((game) => matchesFilter(game, filter));
  return {
    ...(hasGames ? filter : DEFAULT_TEAM_FILTER),
    sportKey: sportGames[0]?.sport.key ?? null,
  };
}

/** The result is of one sport, and is empty only when `games` is. */
export function filterTeamGames(games: TeamGame[], filter: TeamFilter): TeamGame[] {
  const resolvedFilter = resolveFilter(games, filter);
  return listSportGames(games, filter).filter((game) => matchesFilter(game, resolvedFilter));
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
  const gamesBySport = groupBy(games, ({ sport }) => sport.key);
  const sports = Array.from(gamesBySport.values(), ([latest]) => latest.sport);
  const listings = listSportGames(games, { ...DEFAULT_TEAM_FILTER, sportKey }).map(
    (game) => game.listing,
  );
  const competitions = new Set(listings.map((listing) => listing.competition));
  const years = new Set(listings.map((listing) => getLocalYear(listing.playedAt)));
  return {
    sports: sports.length > 1 ? sports : [],
    competitions:
      competitions.size > 1 ? Array.from(competitions).filter((name) => name !== null) : [],
    years: years.size > 1 ? Array.from(years) : [],
  };
}
