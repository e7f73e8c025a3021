import { yieldToEventLoop, type Task } from '../task';
import { BackupError } from './BackupError';

// One JSON.parse of a whole backup would hold an object for every event at once, and a damaged file
// could make it allocate gigabytes. So this file only finds where the items of the top-level arrays
// start and end, and JSON.parse reads each one separately.

/** The document is at depth 1, its arrays are at depth 2, and their items are at depth 3. */
const ITEM_DEPTH = 3;
export const MAX_ITEM_LENGTH = 20_000_000;
/** 100 MB of the smallest possible games is about 300,000. */
const MAX_ITEM_COUNT = 500_000;
/** A backup averages several times as many characters for each object or array. */
const MIN_CHARACTERS_PER_CONTAINER = 8;
const UNLIMITED_CONTAINER_COUNT = 1000;
const CHARACTERS_PER_BATCH = 500_000;

/** Matches up to the next bracket that is not inside a string. */
const TEXT_BEFORE_BRACKET = /[^"[\]{}]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"[\]{}]*)*/y;

export interface SplitDocument {
  /** The document with a placeholder, `[index]`, for each object or array at `ITEM_DEPTH`. */
  outline: unknown;
  /** Returns the value of an item of one of the outline's arrays. */
  parseItem(item: unknown): unknown;
}

function parseJson(text: string): unknown {
  if (text.length <= MAX_ITEM_LENGTH) {
    try {
      return JSON.parse(text);
    } catch {
      // Reported below.
    }
  }
  throw new BackupError({ kind: 'truncated' });
}

/** Returns the index of the next bracket, or `text.length` if there is none. */
function findBracket(text: string, startIndex: number): number {
  TEXT_BEFORE_BRACKET.lastIndex = startIndex;
  try {
    // A quote is left over when its string never ends.
    if (TEXT_BEFORE_BRACKET.test(text) && text[TEXT_BEFORE_BRACKET.lastIndex] !== '"') {
      return TEXT_BEFORE_BRACKET.lastIndex;
    }
  } catch {
    // Millions of strings with no bracket between them overflow the matcher's stack.
  }
  throw new BackupError({ kind: 'truncated' });
}

/** Rejects with a BackupError if the outline is not JSON. `parseItem` throws one likewise. */
export async function splitDocument(text: string, task: Task): Promise<SplitDocument> {
  const itemRanges: [start: number, end: number][] = [];
  let outlineText = '';
  let itemStart = 0;
  let itemEnd = 0;
  let depth = 0;
  let containerCount = 0;
  let batchEnd = CHARACTERS_PER_BATCH;

  for (
    let index = findBracket(text, 0);
    index < text.length;
    index = findBracket(text, index + 1)
  ) {
    if (text[index] === '{' || text[index] === '[') {
      depth += 1;
      containerCount += 1;
      if (depth === ITEM_DEPTH) {
        itemStart = index;
      }
    } else {
      if (depth === ITEM_DEPTH) {
        outlineText += `${text.slice(itemEnd, itemStart)}[${itemRanges.length}]`;
        itemEnd = index + 1;
        itemRanges.push([itemStart, itemEnd]);
      }
      depth -= 1;
    }
    const maxContainerCount = UNLIMITED_CONTAINER_COUNT + index / MIN_CHARACTERS_PER_CONTAINER;
    const isOverLimit =
      containerCount > maxContainerCount ||
      itemRanges.length > MAX_ITEM_COUNT ||
      (depth >= ITEM_DEPTH && index - itemStart > MAX_ITEM_LENGTH);
    if (depth < 0 || isOverLimit) {
      throw new BackupError({ kind: 'truncated' });
    }
    if (index >= batchEnd) {
      batchEnd = index + CHARACTERS_PER_BATCH;
      await yieldToEventLoop(task);
    }
  }

  return {
    outline: parseJson(outlineText + text.slice(itemEnd)),
    parseItem(item) {
      const range = Array.isArray(item) ? itemRanges[item[0]] : undefined;
      return range ? parseJson(text.slice(...range)) : item;
    },
  };
}
