import { groupBy } from '../collections';
import { formatLocalDate } from '../formatting/formatDate';
import { memoize } from '../memoize';
import { getSearchKey, splitQuery } from '../search';
import type { GameListing } from './game';

interface MonthGroup {
  title: string;
  listings: GameListing[];
}

const VERSUS_WORDS = ['V', 'VS', 'VERSUS'];
/** A shorter word, such as the 2 of "Hawks 2", would match most dates. */
const MIN_DATE_PREFIX_LENGTH = 3;

function getMonthStart({ playedAt }: GameListing): string {
  return `${playedAt.slice(0, 7)}-01`;
}

function formatMonth(monthStart: string): string {
  return formatLocalDate(monthStart, 'MMMM yyyy');
}

/** Returns the games whose teams, sport, competition, month or year match every word of `query`. */
export function searchListings(listings: GameListing[], query: string): GameListing[] {
  const words = splitQuery(query).filter(
    (word, index) => index === 0 || !VERSUS_WORDS.includes(word),
  );
  if (words.length === 0) {
    return listings;
  }
  const getKey = memoize(getSearchKey);
  const listDateWords = memoize((monthStart: string) => splitQuery(formatMonth(monthStart)));

  function matchesWord(listing: GameListing, word: string): boolean {
    const { teams, sport, competition } = listing;
    return (
      [teams[1].name, teams[2].name, sport, competition].some((name) =>
        getKey(name ?? '').includes(word),
      ) ||
      (word.length >= MIN_DATE_PREFIX_LENGTH &&
        listDateWords(getMonthStart(listing)).some((dateWord) => dateWord.startsWith(word)))
    );
  }

  return listings.filter((listing) => words.every((word) => matchesWord(listing, word)));
}

/** Groups `listings`, which are newest first, by the local month of their start. */
export function groupByMonth(listings: GameListing[]): MonthGroup[] {
  return Array.from(groupBy(listings, getMonthStart), ([monthStart, group]) => ({
    title: formatMonth(monthStart),
    listings: group,
  }));
}
