// Reads source files without their comments, so that a commented-out setting satisfies no check.
import { readFileSync } from 'node:fs';
import path from 'node:path';

const XML_EXTENSIONS = ['.plist', '.xcprivacy', '.xml'];
const NESTED_COMMENT_EXTENSIONS = ['.kt', '.swift'];
const FLAT_COMMENT_EXTENSIONS = ['.gradle', '.mm', '.pbxproj', '.ts', '.tsx'];

const STRING_LITERAL = /"""[^]*?"""|"(?:\\.|[^"\\\n])*"|'(?:\\.|[^'\\\n])*'/;

/**
 * @param {string} filePath
 * @returns {string}
 */
export function readActiveSource(filePath) {
  return removeComments(readFileSync(filePath, 'utf8'), path.extname(filePath));
}

/**
 * @param {string} source
 * @param {string} extension Selects the comment syntax, for example ".swift".
 * @returns {string} `source` without comments and without `#if 0` and `#if false` branches.
 */
export function removeComments(source, extension) {
  if (XML_EXTENSIONS.includes(extension)) {
    return source.replace(/<!--.*?-->/gs, '');
  }
  const canNest = NESTED_COMMENT_EXTENSIONS.includes(extension);
  if (!canNest && !FLAT_COMMENT_EXTENSIONS.includes(extension)) {
    throw new Error(`No comment syntax is defined for extension "${extension}"`);
  }
  return removeDisabledBranches(removeSlashComments(source, canNest));
}

/**
 * @param {string} source
 * @param {boolean} canNest Whether a block comment can contain another.
 * @returns {string}
 */
function removeSlashComments(source, canNest) {
  // String literals are tokens too, so that the slashes in a URL or a glob start no comment.
  const tokenPattern = new RegExp(`${STRING_LITERAL.source}|//.*|/\\*`, 'g');
  let output = '';
  let offset = 0;
  for (let match = tokenPattern.exec(source); match; match = tokenPattern.exec(source)) {
    const [token] = match;
    if (token === '/*') {
      tokenPattern.lastIndex = findBlockCommentEnd(source, tokenPattern.lastIndex, canNest);
    }
    if (token.startsWith('/')) {
      output += source.slice(offset, match.index);
      offset = tokenPattern.lastIndex;
    }
  }
  return output + source.slice(offset);
}

/**
 * @param {string} source
 * @param {number} bodyOffset The offset after the comment's opening delimiter.
 * @param {boolean} canNest
 * @returns {number} The offset after its closing delimiter.
 */
function findBlockCommentEnd(source, bodyOffset, canNest) {
  const delimiterPattern = canNest ? /\/\*|\*\//g : /\*\//g;
  let depth = 1;
  for (const match of source.slice(bodyOffset).matchAll(delimiterPattern)) {
    const [delimiter] = match;
    depth += delimiter === '/*' ? 1 : -1;
    if (depth === 0) {
      return bodyOffset + match.index + delimiter.length;
    }
  }
  throw new Error(`The block comment at offset ${bodyOffset} is not closed`);
}

/**
 * @param {string} source
 * @returns {string}
 */
function removeDisabledBranches(source) {
  const activeLines = [];
  let disabledDepth = 0;
  for (const line of source.split('\n')) {
    if (disabledDepth === 0 && !/^\s*#if\s+(0|false)\s*$/.test(line)) {
      activeLines.push(line);
    } else if (/^\s*#if/.test(line)) {
      disabledDepth += 1;
    } else if (/^\s*#endif/.test(line) || (disabledDepth === 1 && /^\s*#el/.test(line))) {
      disabledDepth -= 1;
    }
  }
  return activeLines.join('\n');
}
