import { formatLocalDate } from '../formatting/formatDate';
import { getNameKey, isFallbackName, isSameName, sanitizeName } from '../teams/names';
import type { TeamIdentity } from '../teams/team';
import type { GameListing } from './game';
import { SIDES, type BySide, type Side } from './sides';

interface MonthGroup {
  title: string;
  listings: [GameListing, ...GameListing[]];
}

const MAX_SUGGESTION_COUNT = 12;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;

function getSearchKey(text: string): string {
  return getNameKey(sanitizeName(text)).replace(COMBINING_ACCENTS, '');
}

/** Returns a predicate for text that contains every word of `query`, ignoring case and accents. */
function createQueryMatcher(query: string): (text: string) => boolean {
  const words = getSearchKey(query).split(' ');
  return (text) => {
    const searchKey = getSearchKey(text);
    return words.every((word) => searchKey.includes(word));
  };
}

export function searchListings(listings: GameListing[], query: string): GameListing[] {
  if (query === '') {
    return listings;
  }
  const matchesQuery = createQueryMatcher(query);
  return listings.filter(({ teams, sport }) =>
    matchesQuery(`${teams[1].name} ${teams[2].name} ${sport ?? ''}`),
  );
}

/** Groups `listings`, which are newest first, by the local month of their start. */
export function groupByMonth(listings: GameListing[]): MonthGroup[] {
  const groups: MonthGroup[] = [];
  for (const listing of listings) {
    const group = groups.at(-1);
    if (group && group.listings[0].playedAt.slice(0, 7) === listing.playedAt.slice(0, 7)) {
      group.listings.push(listing);
    } else {
      groups.push({ title: formatLocalDate(listing.playedAt, 'MMMM yyyy'), listings: [listing] });
    }
  }
  return groups;
}

/** Returns each named team in `listings`, which are newest first, in its latest spelling and color. */
export function listRecentTeams(listings: GameListing[]): TeamIdentity[] {
  const teamsByKey = new Map<string, TeamIdentity>();
  for (const identity of listings.flatMap(({ teams }) => SIDES.map((side) => teams[side]))) {
    const nameKey = getNameKey(identity.name);
    if (!teamsByKey.has(nameKey) && !isFallbackName(identity.name)) {
      teamsByKey.set(nameKey, identity);
    }
  }
  return Array.from(teamsByKey.values());
}

/**
 * Returns the recent teams to offer for `team`, without the two already entered. A partly typed
 * name narrows them; a complete one is about to be replaced, so it does not.
 */
export function suggestTeams(
  recentTeams: TeamIdentity[],
  enteredTeams: BySide<TeamIdentity>,
  side: Side,
): TeamIdentity[] {
  const typedName = enteredTeams[side].name;
  const isComplete =
    isFallbackName(typedName) || recentTeams.some(({ name }) => isSameName(name, typedName));
  const matchesTypedName = createQueryMatcher(typedName);
  return recentTeams
    .filter(({ name }) => !SIDES.some((anySide) => isSameName(name, enteredTeams[anySide].name)))
    .filter(({ name }) => isComplete || matchesTypedName(name))
    .slice(0, MAX_SUGGESTION_COUNT);
}
