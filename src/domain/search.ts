import { getNameKey, sanitizeName } from './teams/names';

const COMBINING_ACCENTS = /[\u0300-\u036F]/g;
const IGNORED_PUNCTUATION = /['".,]/g;

/** The Latin letters that Unicode does not decompose into a plain letter and an accent. */
const PLAIN_SPELLINGS: Record<string, string> = {
  Æ: 'AE',
  Ð: 'D',
  Đ: 'D',
  Ħ: 'H',
  Ł: 'L',
  Ø: 'O',
  Œ: 'OE',
  Þ: 'TH',
};

/** Returns `text` without case, accents or punctuation, which a searcher does not type. */
export function getSearchKey(text: string): string {
  return getNameKey(sanitizeName(text))
    .replace(COMBINING_ACCENTS, '')
    .replace(IGNORED_PUNCTUATION, '')
    .replace(/[^ -~]/g, (character) => PLAIN_SPELLINGS[character] ?? character);
}

export function splitQuery(query: string): string[] {
  return getSearchKey(query)
    .split(/[ \-–]/)
    .filter((word) => word !== '');
}

/** Returns the items whose name contains every word of `query`. */
export function filterByName<Item extends { name: string }>(items: Item[], query: string): Item[] {
  const words = splitQuery(query);
  return items.filter(({ name }) => words.every((word) => getSearchKey(name).includes(word)));
}
