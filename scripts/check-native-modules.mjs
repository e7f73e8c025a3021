// Runs codegen and autolinking, and compares the app's TurboModules with the generated specs.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { readActiveSource } from './source-files.mjs';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/teamstats';
/** App Store review can reject an app that calls it. react-native-pager-view 10 does. */
const PRIVATE_SELECTOR = '_parentGestureRecognizerContainer';

const { codegenConfig, dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const moduleNames = readdirSync(codegenConfig.jsSrcsDir)
  .filter((fileName) => fileName.endsWith('.ts'))
  .map((fileName) => path.basename(fileName, '.ts'));
const nativeLibraryNames = Object.keys(dependencies).filter(
  (name) => name !== 'react-native' && hasPodspec(name),
);

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'team-stats-codegen-'));
after(() => rmSync(outputDirectory, { recursive: true }));
runReactNative(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);

for (const moduleName of moduleNames) {
  describe(moduleName, () => {
    const kotlinSource = readActiveSource(`${KOTLIN_DIRECTORY}/${moduleName}Module.kt`);
    const objectiveCSource = readActiveSource(`ios/TeamStats/RCT${moduleName}.mm`);

    test('overrides every method of the generated Java class', () => {
      const javaSource = readGeneratedFile(`${moduleName}Spec.java`);
      const methodNames = javaSource.match(/(?<=public abstract [@\w ]+ )\w+(?=\()/g);

      const missingNames = methodNames.filter(
        (name) => !kotlinSource.includes(`override fun ${name}(`),
      );

      assert.deepEqual(missingNames, []);
    });

    // A missing protocol method is only a compiler warning, and raises an exception when called.
    test('implements every method of the generated Objective-C protocol', () => {
      const header = readGeneratedFile(
        path.join('ReactCodegen', codegenConfig.name, `${codegenConfig.name}.h`),
      );
      const [protocol] = header.match(new RegExp(`@protocol ${moduleName}Spec .*?@end`, 's'));
      const signatures = protocol.match(/^- [^;]+/gm).map(collapseWhitespace);
      const implementation = collapseWhitespace(objectiveCSource);

      const missingSignatures = signatures.filter(
        (signature) => !implementation.includes(`${signature} {`),
      );

      assert.deepEqual(missingSignatures, []);
    });

    test('is registered on Android', () => {
      const packageSource = readActiveSource(`${KOTLIN_DIRECTORY}/TeamStatsPackage.kt`);

      assert.match(packageSource, new RegExp(`${moduleName}Spec.NAME -> ${moduleName}Module`));
      assert.match(packageSource, new RegExp(`listOf\\([^)]*${moduleName}Spec.NAME`));
    });

    test('is registered on iOS', () => {
      const providers = readGeneratedFile('RCTModuleProviders.mm');

      assert.match(providers, new RegExp(`@"${moduleName}": @"RCT${moduleName}"`));
    });
  });
}

test("MainApplication adds the app's package", () => {
  const source = readActiveSource(`${KOTLIN_DIRECTORY}/MainApplication.kt`);

  assert.match(source, /add\(TeamStatsPackage\(\)\)/);
});

test('every dependency with native code is autolinked on both platforms', () => {
  const linkedNames = Object.values(JSON.parse(runReactNative(['config'])).dependencies)
    .filter(({ platforms }) => platforms.android && platforms.ios)
    .map(({ name }) => name);

  assert.deepEqual(linkedNames.sort(), nativeLibraryNames.toSorted());
});

test(`no iOS dependency names the private selector ${PRIVATE_SELECTOR}`, () => {
  const sourcePaths = ['react-native', ...nativeLibraryNames].flatMap((name) =>
    listPackageFiles(name, /\.(h|m|mm|swift)$/),
  );

  const matchingPaths = sourcePaths.filter((sourcePath) =>
    readFileSync(sourcePath, 'utf8').includes(PRIVATE_SELECTOR),
  );

  assert.notEqual(sourcePaths.length, 0);
  assert.deepEqual(matchingPaths, []);
});

// The release manifest removes every permission, so a library that needs one fails at run time.
test('no Android dependency requests a permission', () => {
  const manifestPaths = nativeLibraryNames.flatMap((name) =>
    listPackageFiles(name, /AndroidManifest\w*\.xml$/),
  );

  const matchingPaths = manifestPaths.filter((manifestPath) =>
    readActiveSource(manifestPath).includes('<uses-permission'),
  );

  assert.notEqual(manifestPaths.length, 0);
  assert.deepEqual(matchingPaths, []);
});

/**
 * @param {string[]} commandArguments
 * @returns {string} The command's standard output.
 */
function runReactNative(commandArguments) {
  return execFileSync('node', ['node_modules/react-native/cli.js', ...commandArguments], {
    encoding: 'utf8',
  });
}

/**
 * @param {string} pathSuffix
 * @returns {string}
 */
function readGeneratedFile(pathSuffix) {
  const filePaths = readdirSync(outputDirectory, { recursive: true });
  const filePath = filePaths.find((candidate) => candidate.endsWith(path.sep + pathSuffix));
  assert.ok(filePath, `Codegen wrote no ${pathSuffix}`);
  return readFileSync(path.join(outputDirectory, filePath), 'utf8');
}

/**
 * Also removes the space after an asterisk, which codegen writes and clang-format does not.
 *
 * @param {string} text
 * @returns {string}
 */
function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').replaceAll('* ', '*');
}

/**
 * @param {string} packageName
 * @returns {boolean}
 */
function hasPodspec(packageName) {
  return readdirSync(`node_modules/${packageName}`).some((name) => name.endsWith('.podspec'));
}

/**
 * @param {string} packageName
 * @param {RegExp} pattern
 * @returns {string[]} The matching paths, relative to the project root.
 */
function listPackageFiles(packageName, pattern) {
  const packageDirectory = `node_modules/${packageName}`;
  return readdirSync(packageDirectory, { recursive: true })
    .filter((relativePath) => pattern.test(relativePath))
    .map((relativePath) => path.join(packageDirectory, relativePath));
}
