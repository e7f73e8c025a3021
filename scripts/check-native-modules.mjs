// Runs codegen and autolinking, and compares the app's TurboModules with the generated specs.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/teamstats';

const { codegenConfig, dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const moduleNames = readdirSync(codegenConfig.jsSrcsDir)
  .filter((fileName) => fileName.endsWith('.ts'))
  .map((fileName) => path.basename(fileName, '.ts'));

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'team-stats-codegen-'));
after(() => rmSync(outputDirectory, { recursive: true }));
runReactNative(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);

for (const moduleName of moduleNames) {
  describe(moduleName, () => {
    const kotlinSource = readFileSync(`${KOTLIN_DIRECTORY}/${moduleName}Module.kt`, 'utf8');
    const objectiveCSource = readFileSync(`ios/TeamStats/RCT${moduleName}.mm`, 'utf8');

    test('overrides every method of the generated Java class', () => {
      const javaSource = readGeneratedFile(`${moduleName}Spec.java`);
      const methodNames = javaSource.match(/(?<=public abstract \w+ )\w+(?=\()/g);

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
      const packageSource = readFileSync(`${KOTLIN_DIRECTORY}/TeamStatsPackage.kt`, 'utf8');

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
  const source = readFileSync(`${KOTLIN_DIRECTORY}/MainApplication.kt`, 'utf8');

  assert.match(source, /add\(TeamStatsPackage\(\)\)/);
});

test('every dependency with native code is autolinked on both platforms', () => {
  const expectedNames = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasPodspec(name),
  );

  const linkedNames = Object.values(JSON.parse(runReactNative(['config'])).dependencies)
    .filter(({ platforms }) => platforms.android && platforms.ios)
    .map(({ name }) => name);

  assert.deepEqual(linkedNames.sort(), expectedNames.sort());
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
 * @param {string} text
 * @returns {string}
 */
function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ');
}

/**
 * @param {string} packageName
 * @returns {boolean}
 */
function hasPodspec(packageName) {
  return readdirSync(`node_modules/${packageName}`).some((name) => name.endsWith('.podspec'));
}
