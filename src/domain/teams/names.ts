import * as v from 'valibot';
import { SIDES, type BySide, type Side } from '../game/sides';
import type { TeamIdentity } from './team';

const MAX_NAME_LENGTH = 30;
export const FALLBACK_NAMES: BySide<string> = { 1: 'Team 1', 2: 'Team 2' };

// Control characters, unpaired surrogates, zero-width spaces, text direction marks and U+FFFD.
// The joiners U+200C and U+200D stay, because emoji and several scripts need them.
const DISALLOWED_CHARACTERS =
  /[\p{Cc}\p{Cs}\u200B\u200E\u200F\u2028-\u202E\u2060-\u2069\uFEFF\uFFFD]/gu;

// Anything but spaces, format characters, combining marks, the Hangul fillers and the blank Braille cell.
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;
const VARIATION_SELECTORS = /[\uFE00-\uFE0F]/g;
// The Hebrew and Arabic blocks and their neighbours, with their presentation forms.
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const LEFT_TO_RIGHT_MARK = '\u200E';
const DIRECTION_CONTROLS = /[\u200E\u2068\u2069]/g;

function removeDisallowedCharacters(text: string): string {
  return text.replace(DISALLOWED_CHARACTERS, '').trim();
}

/** Returns typed text as a name, which is empty if the text has no visible character. */
export function sanitizeName(text: string): string {
  const name = removeDisallowedCharacters(text);
  return VISIBLE_CHARACTER.test(name) ? name : '';
}

export function isBlankName(text: string): boolean {
  return sanitizeName(text) === '';
}

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Validates a stored name. Unlike a typed one it can be invisible, which version 1 allowed. */
export const nameSchema = v.pipe(
  v.string(),
  v.transform(removeDisallowedCharacters),
  v.check((name) => countCodePoints(name) <= MAX_NAME_LENGTH),
);

export function findLengthError(text: string, maxLength: number): string | null {
  const length = countCodePoints(sanitizeName(text));
  return length > maxLength ? `Use ${maxLength} characters or fewer. This has ${length}.` : null;
}

/** Returns the message to show beside a name or sport field, or null when `text` is valid. */
export function findNameError(text: string): string | null {
  return findLengthError(text, MAX_NAME_LENGTH);
}

/** As `findNameError`, for a field that cannot be blank. */
export function findRequiredNameError(text: string): string | null {
  return isBlankName(text) ? 'Enter a name.' : findNameError(text);
}

export function parseTeamName(text: string, side: Side): string {
  return sanitizeName(text) || FALLBACK_NAMES[side];
}

export function parseSport(text: string): string | null {
  return sanitizeName(text) || null;
}

/**
 * Returns one key for names that differ in case, Unicode form, spacing, style of quotes or emoji
 * presentation. The Turkish capital İ decomposes into I and a dot, and is the capital of i.
 */
export function getNameKey(name: string): string {
  return name
    .normalize('NFKD')
    .toUpperCase()
    .replace(/I\u0307/g, 'I')
    .replace(VARIATION_SELECTORS, '')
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

/**
 * Returns `name` for use inside a sentence. A right-to-left name is wrapped in invisible controls,
 * so that it reorders neither the score nor the words around it. The outer marks do the same in
 * text engines that ignore isolates.
 */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(name)
    ? LEFT_TO_RIGHT_MARK +
        FIRST_STRONG_ISOLATE +
        name +
        POP_DIRECTIONAL_ISOLATE +
        LEFT_TO_RIGHT_MARK
    : name;
}

/** Removes what `isolateName` added, for a spreadsheet cell or a file name. */
export function removeDirectionControls(text: string): string {
  return text.replace(DIRECTION_CONTROLS, '');
}

/** Returns the isolated name for text that has no color: identical names get "(1)" and "(2)". */
export function getDistinctName(teams: BySide<TeamIdentity>, side: Side): string {
  const name = isolateName(teams[side].name);
  return isSameName(teams[1].name, teams[2].name) ? `${name} (${side})` : name;
}
