// Tests the comment removal on which the other checks rely.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { removeComments } from './source-files.mjs';

const CASES = [
  ['removes a line comment', '.swift', 'on // off\non', 'on \non'],
  ['removes a block comment', '.gradle', 'on/* off\noff */ on', 'on on'],
  ['removes a nested Kotlin comment', '.kt', '/* /* off */ off */on', 'on'],
  ['ends an Objective-C++ comment at the first delimiter', '.mm', '/* /* off */on', 'on'],
  ['removes a comment that contains a quote', '.kt', "// it's\non // it's", '\non '],
  ['keeps a URL in a string', '.gradle', "url 'https://host'", "url 'https://host'"],
  ['keeps a glob in a string', '.kt', '"*/*" + "*/*"', '"*/*" + "*/*"'],
  ['keeps a multi-line string', '.swift', '"""\n// on\n"""', '"""\n// on\n"""'],
  ['removes an XML comment', '.xml', '<!-- <off />\n--><on /><!-- -->', '<on />'],
  ['removes a plist comment', '.plist', '<!-- <key>off</key> -->', ''],
  ['removes an #if 0 branch', '.mm', '#if 0\n#ifdef A\n#else\n#endif\noff\n#endif\non', 'on'],
  ['keeps the #else of #if false', '.swift', '#if false\noff\n#else\non\n#endif', 'on\n#endif'],
];

describe('removeComments', () => {
  for (const [title, extension, source, expected] of CASES) {
    test(title, () => {
      assert.equal(removeComments(source, extension), expected);
    });
  }

  test('throws for an extension whose syntax it does not know', () => {
    assert.throws(() => removeComments('# off', '.properties'), /"\.properties"/);
  });
});
