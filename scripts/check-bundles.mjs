// Builds the release bundle of each platform and compiles it to Hermes bytecode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { platform as getHostPlatform, tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

const HERMESC_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_BINARIES[getHostPlatform()]}`;
/** The flags of both release builds. -output-source-map moves debug information out of the bytecode. */
const HERMESC_FLAGS = ['-emit-binary', '-O', '-output-source-map'];
const MAX_BYTECODE_MEGABYTES = 3;

const DEVELOPMENT_SOURCE = /^(bench|dev|e2e|test)\/|^src\/.*\.test\.tsx?$/;
const PREVIEW_LIBRARY =
  /node_modules\/(react-native-web|react-dom|@sqlite\.org\/sqlite-wasm|html2canvas-pro)\//;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'team-stats-bundles-'));
after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release bundle`, () => {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    /** @type {string[]} */
    let modulePaths;

    before(() => {
      modulePaths = buildBundle(platform, bundlePath);
    });

    test(`compiles to at most ${MAX_BYTECODE_MEGABYTES} MB of bytecode`, (context) => {
      const bytecodePath = `${bundlePath}.hbc`;

      execFileSync(HERMESC_PATH, [...HERMESC_FLAGS, '-w', '-out', bytecodePath, bundlePath]);

      const sizeMegabytes = statSync(bytecodePath).size / 1e6;
      const summary = `${sizeMegabytes.toFixed(2)} MB from ${modulePaths.length} modules`;
      context.diagnostic(summary);
      assert.ok(sizeMegabytes <= MAX_BYTECODE_MEGABYTES, summary);
    });

    test('contains the native services', () => {
      assert.ok(modulePaths.includes('src/native/createNativeServices.ts'));
    });

    test('contains no development or test source', () => {
      assert.deepEqual(
        modulePaths.filter((modulePath) => DEVELOPMENT_SOURCE.test(modulePath)),
        [],
      );
    });

    test("contains none of the browser preview's libraries", () => {
      assert.deepEqual(
        modulePaths.filter((modulePath) => PREVIEW_LIBRARY.test(modulePath)),
        [],
      );
    });
  });
}

/**
 * @param {string} platform
 * @param {string} bundlePath
 * @returns {string[]} The path of each bundled module, relative to the project root.
 */
function buildBundle(platform, bundlePath) {
  const sourceMapPath = `${bundlePath}.map`;
  execFileSync('node', [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sections
    .flatMap((section) => section.map.sources)
    .map((source) => path.relative('.', source).replaceAll(path.sep, '/'));
}
