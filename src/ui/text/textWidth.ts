import { GLYPH_WIDTHS, MEASURED_CHARACTERS } from './glyphWidths';

const UNITS_PER_EM = 1000;
const UNMEASURED_LETTER_WIDTH = 750;
const WIDE_CHARACTER_WIDTH = 1300;
/** Symbols, East Asian scripts and emoji start here. */
const FIRST_WIDE_CODE_UNIT = 0x2190;
/** Covers kerning and each platform's rounding. */
const SAFETY_FACTOR = 1.02;

const GLYPH_INDEXES = new Map(
  Array.from(MEASURED_CHARACTERS, (character, index) => [character, index]),
);

// A flag, or a code point with its marks, skin tone and joined emoji. Hermes has no Intl.Segmenter.
const GRAPHEME = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gu;
const DIRECTION_CONTROLS = /[\u200E\u200F\u2066-\u2069]/g;

export interface Font {
  fontFamily: string;
  fontSize: number;
}

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}

function getGlyphWidth(grapheme: string, fontFamily: string): number {
  // An accented letter is as wide as its base letter.
  const index =
    GLYPH_INDEXES.get(grapheme) ?? GLYPH_INDEXES.get(grapheme.normalize('NFD').charAt(0));
  const measuredWidth = index === undefined ? undefined : GLYPH_WIDTHS[fontFamily]?.[index];
  const isWide = grapheme.charCodeAt(0) >= FIRST_WIDE_CODE_UNIT;
  return measuredWidth ?? (isWide ? WIDE_CHARACTER_WIDTH : UNMEASURED_LETTER_WIDTH);
}

/** Returns the width of `text` on one line, slightly overestimated, without laying it out. */
export function estimateTextWidth(text: string, { fontFamily, fontSize }: Font): number {
  const units = splitGraphemes(text.replace(DIRECTION_CONTROLS, '')).reduce(
    (sum, grapheme) => sum + getGlyphWidth(grapheme, fontFamily),
    0,
  );
  return (units / UNITS_PER_EM) * fontSize * SAFETY_FACTOR;
}
