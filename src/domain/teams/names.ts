import * as v from 'valibot';
import { SIDES, type BySide, type Side } from '../game/sides';
import type { TeamIdentity } from './team';

const MAX_NAME_LENGTH = 30;
export const FALLBACK_NAMES: BySide<string> = { 1: 'Team 1', 2: 'Team 2' };

// Control characters, unpaired surrogates, zero-width spaces, text direction marks and U+FFFD.
// The joiners U+200C and U+200D stay, because emoji and several scripts need them.
const DISALLOWED_CHARACTERS =
  /[\p{Cc}\p{Cs}\u200B\u200E\u200F\u2028-\u202E\u2060-\u2069\uFEFF\uFFFD]/gu;

export function sanitizeName(text: string): string {
  return text.replace(DISALLOWED_CHARACTERS, '').trim();
}

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Sanitizes a team name or sport label and limits its length. The output can be empty. */
export const nameSchema = v.pipe(
  v.string(),
  v.transform(sanitizeName),
  v.check(
    (name) => countCodePoints(name) <= MAX_NAME_LENGTH,
    ({ input }) =>
      `Use ${MAX_NAME_LENGTH} characters or fewer. This has ${countCodePoints(input)}.`,
  ),
);

/** Returns the message to show beside a name or sport field, or null when `text` is valid. */
export function findNameError(text: string): string | null {
  return v.safeParse(nameSchema, text).issues?.[0].message ?? null;
}

export function parseTeamName(text: string, side: Side): string {
  return v.parse(nameSchema, text) || FALLBACK_NAMES[side];
}

export function parseSport(text: string): string | null {
  return v.parse(nameSchema, text) || null;
}

/** Returns one key for names that differ in case, Unicode form, spacing or style of quotes. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isSameName(first: string, second: string): boolean {
  return getNameKey(first) === getNameKey(second);
}

const FALLBACK_NAME_KEYS = SIDES.map((side) => getNameKey(FALLBACK_NAMES[side]));

export function isFallbackName(name: string): boolean {
  return FALLBACK_NAME_KEYS.includes(getNameKey(name));
}

/** Returns the name for text that has no color: identical names get "(1)" and "(2)". */
export function getDistinctName(teams: BySide<TeamIdentity>, side: Side): string {
  const { name } = teams[side];
  return isSameName(teams[1].name, teams[2].name) ? `${name} (${side})` : name;
}

/** Returns the first letter or digit of `name`, or its first code point when it has neither. */
export function getInitial(name: string): string {
  const text = name.normalize('NFC').toUpperCase();
  return /[\p{L}\p{N}]/u.exec(text)?.[0] ?? Array.from(text)[0] ?? '';
}
