import { estimateTextWidth, type Font } from './textWidth';
import { listTruncations } from './truncations';

const FONT_SIZE_STEP = 0.5;
/** A word with the hyphens and spaces that follow it. */
const WORD = /[- ]*[^- ]+[- ]*/g;

interface WrapConstraints extends Font {
  width: number;
  maxLines: number;
}

interface FitConstraints extends WrapConstraints {
  minFontSize: number;
  /** The texts from which a truncation must stay distinguishable. It can include the text itself. */
  siblingTexts: readonly string[];
}

interface TextFit {
  text: string;
  fontSize: number;
}

/** Returns `text` ready to draw at `fontSize`, or null if a word or the line count overflows. */
function wrapText(
  text: string,
  fontSize: number,
  { fontFamily, width, maxLines }: WrapConstraints,
): string | null {
  const isWithinWidth = (line: string): boolean =>
    estimateTextWidth(line.trimEnd(), { fontFamily, fontSize }) <= width;
  if (isWithinWidth(text)) {
    return text;
  }
  const fullLines: string[] = [];
  let line = '';
  for (const word of text.match(WORD) ?? [text]) {
    if (isWithinWidth(line + word)) {
      line += word;
    } else if (fullLines.length + 1 < maxLines && isWithinWidth(word)) {
      // Every platform wraps at a space, but not every platform wraps after a hyphen.
      fullLines.push(line.endsWith('-') ? `${line}\n` : line);
      line = word;
    } else {
      return null;
    }
  }
  return fullLines.join('') + line;
}

/** Returns all of `text` at the largest font size that fits, or null if none does. */
function shrinkText(text: string, constraints: FitConstraints): TextFit | null {
  const { fontFamily, minFontSize, width, maxLines } = constraints;
  const upperBound =
    (width * maxLines) / estimateTextWidth(text.replaceAll(' ', ''), { fontFamily, fontSize: 1 });
  const initialSize =
    upperBound < constraints.fontSize
      ? Math.floor(upperBound / FONT_SIZE_STEP) * FONT_SIZE_STEP
      : constraints.fontSize;
  for (let fontSize = initialSize; fontSize >= minFontSize; fontSize -= FONT_SIZE_STEP) {
    const wrappedText = wrapText(text, fontSize, constraints);
    if (wrappedText !== null) {
      return { text: wrappedText, fontSize };
    }
  }
  return null;
}

/** Fits `text` without breaking a word: it wraps, then shrinks, and only then is truncated. */
export function fitText(text: string, constraints: FitConstraints): TextFit {
  const fullFit = shrinkText(text, constraints);
  if (fullFit) {
    return fullFit;
  }
  const truncations = listTruncations(text, constraints.siblingTexts);
  for (const truncation of truncations) {
    const fit = shrinkText(truncation, constraints);
    if (fit) {
      return fit;
    }
  }
  return { text: truncations.at(-1) ?? text, fontSize: constraints.minFontSize };
}

/** Drops words after the first until `text` fits, for a sentence whose last words matter most. */
export function omitMiddleWords(text: string, constraints: WrapConstraints): string {
  const [firstWord, ...words] = text.split(' ');
  const shortTexts = words
    .slice(1)
    .map((_, index) => `${firstWord}… ${words.slice(index + 1).join(' ')}`);
  const isFitting = (candidate: string): boolean =>
    wrapText(candidate, constraints.fontSize, constraints) !== null;
  return [text, ...shortTexts].find(isFitting) ?? text;
}
