import { splitGraphemes } from './textWidth';

const ELLIPSIS = '…';

/** Returns the length of the longest prefix shared with a text that does not start with all of `graphemes`. */
function getSharedPrefixLength(graphemes: string[], otherTexts: readonly string[]): number {
  const differenceIndexes = otherTexts
    .map(splitGraphemes)
    .map((other) =>
      graphemes.findIndex(
        (grapheme, index) => grapheme.toUpperCase() !== other[index]?.toUpperCase(),
      ),
    );
  return Math.max(0, ...differenceIndexes);
}

function findWordStart(graphemes: string[], index: number): number {
  const preceding = graphemes.slice(0, Math.max(0, index));
  return Math.max(preceding.lastIndexOf(' '), preceding.lastIndexOf('-')) + 1;
}

/** Returns the graphemes from `start` up to `end`, with an ellipsis on each side that is cut. */
function formatSlice(graphemes: string[], start: number, end: number): string {
  const text = graphemes.slice(start, end).join('').trim();
  return `${start > 0 ? ELLIPSIS : ''}${text}${end < graphemes.length ? ELLIPSIS : ''}`;
}

/** Lists the truncations that keep every word from `wordStart` on and match none of `otherTexts`. */
function listSuffixTruncations(
  graphemes: string[],
  wordStart: number,
  otherTexts: readonly string[],
): string[] {
  const getSuffix = (start: number): string => graphemes.slice(start).join('');
  const truncations = [findWordStart(graphemes, wordStart - 1), wordStart]
    .filter((start) => !otherTexts.some((other) => other.endsWith(getSuffix(start))))
    .map((start) => formatSlice(graphemes, start, graphemes.length));
  for (let end = wordStart - 1; end > 0; end -= 1) {
    truncations.push(formatSlice(graphemes, 0, end) + getSuffix(wordStart));
  }
  return truncations;
}

/** Lists the truncations of `text`, best first. Each keeps where it differs from `siblingTexts`. */
export function listTruncations(text: string, siblingTexts: readonly string[]): string[] {
  const graphemes = splitGraphemes(text);
  const otherTexts = siblingTexts.filter((sibling) => sibling !== text);
  const prefixLength = getSharedPrefixLength(graphemes, otherTexts);
  const differenceIndex = graphemes[prefixLength] === ' ' ? prefixLength + 1 : prefixLength;
  const wordStart = findWordStart(graphemes, differenceIndex);

  const truncations = listSuffixTruncations(graphemes, wordStart, otherTexts);
  for (let end = graphemes.length - 1; end > differenceIndex; end -= 1) {
    truncations.push(formatSlice(graphemes, wordStart, end));
  }
  for (let start = wordStart + 1; start <= differenceIndex; start += 1) {
    truncations.push(formatSlice(graphemes, start, differenceIndex + 1));
  }
  return truncations;
}
