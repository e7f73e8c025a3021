// Checks the settings in android/ and ios/ that a build accepts even when they are wrong.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { readActiveSource } from './source-files.mjs';
import {
  getBuildPhaseFileNames,
  getBuildSettingValues,
  getShellScriptLines,
} from './xcode-project.mjs';

const app = JSON.parse(readFileSync('app.json', 'utf8'));
const buildGradle = readActiveSource('android/app/build.gradle');
const databaseOpener = readActiveSource('src/native/createDatabaseOpener.ts');
const [, databaseDirectory] = databaseOpener.match(/DATABASE_DIRECTORY = '(.+)'/);

describe('both projects', () => {
  test('use one bundle identifier', () => {
    const [, applicationId] = buildGradle.match(/applicationId "(.+)"/);

    assert.deepEqual(getBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER'), [applicationId]);
  });

  test('use one version', () => {
    const [, versionName] = buildGradle.match(/versionName "(.+)"/);

    assert.deepEqual(getBuildSettingValues('MARKETING_VERSION'), [versionName]);
    assertIncludes(
      readActiveSource('src/screens/settings/SettingsScreen.tsx'),
      `APP_VERSION = '${versionName}'`,
    );
  });

  test('use one build number', () => {
    const [, versionCode] = buildGradle.match(/versionCode (\d+)/);

    assert.deepEqual(getBuildSettingValues('CURRENT_PROJECT_VERSION'), [versionCode]);
  });

  test('use the display name in app.json', () => {
    assertIncludes(
      readAndroidFile('main/res/values/strings.xml'),
      `"app_name">${app.displayName}<`,
    );
    assert.deepEqual(getInfoPlistStrings('CFBundleDisplayName'), [app.displayName]);
  });

  test('start the component that app.json names', () => {
    assertIncludes(readAndroidFile('main/java/com/teamstats/MainActivity.kt'), `= "${app.name}"`);
    assertIncludes(readIosFile('SceneDelegate.swift'), `withModuleName: "${app.name}"`);
  });
});

describe('the Android project', () => {
  const mainManifest = readAndroidFile('main/AndroidManifest.xml');
  const releaseManifest = readAndroidFile('release/AndroidManifest.xml');
  const extractionRules = readAndroidFile('main/res/xml/data_extraction_rules.xml');

  test('requests no permission in a release', () => {
    assert.doesNotMatch(mainManifest + releaseManifest, /<uses-permission[^>]*android:name/);
  });

  test("removes the libraries' permissions from a release", () => {
    assertIncludes(releaseManifest, '<uses-permission tools:node="removeAll" />');
    assertIncludes(releaseManifest, '<uses-permission-sdk-23 tools:node="removeAll" />');
  });

  test('does not sign a release with the debug key', () => {
    const [, releaseBuildType] = buildGradle.match(/buildTypes \{.*?release \{(.*?)\}/s);

    assert.doesNotMatch(releaseBuildType, /signingConfigs\.debug/);
  });

  test('excludes the database from cloud backups', () => {
    const [cloudBackupRules] = extractionRules.match(/<cloud-backup>.*<\/cloud-backup>/s);

    assertIncludes(mainManifest, 'android:allowBackup="false"');
    assertIncludes(mainManifest, 'android:dataExtractionRules="@xml/data_extraction_rules"');
    assertIncludes(cloudBackupRules, '<exclude domain="file" path="." />');
  });

  test('includes the database in a device transfer', () => {
    const [transferRules] = extractionRules.match(/<device-transfer>.*<\/device-transfer>/s);

    assertIncludes(transferRules, `<include domain="file" path="${databaseDirectory}" />`);
  });

  test('declares the FileProvider that NativeFileSystem uses', () => {
    const source = readAndroidFile('main/java/com/teamstats/NativeFileSystemModule.kt');
    const [, authoritySuffix] = source.match(/packageName\}(\.\w+)"/);
    const [, exportDirectory] = source.match(/cacheDir, "(\w+)"/);

    assertIncludes(mainManifest, `android:authorities="\${applicationId}${authoritySuffix}"`);
    assertIncludes(readAndroidFile('main/res/xml/export_paths.xml'), `path="${exportDirectory}/"`);
  });

  test('leaves Back dispatch to ReactActivity', () => {
    assert.doesNotMatch(mainManifest, /android:enableOnBackInvokedCallback/);
  });

  test('does not mirror the layout for a right-to-left language', () => {
    assertIncludes(mainManifest, 'android:supportsRtl="false"');
  });

  test('does not lock the orientation', () => {
    assert.doesNotMatch(mainManifest, /android:screenOrientation/);
  });

  test('bundles the fonts and their licenses', () => {
    assertIncludes(buildGradle, 'main.assets.srcDir "../../assets"');
  });
});

describe('the iOS project', () => {
  const fontFileNames = listFileNames('assets/fonts', /\.ttf$/);

  test('has no usage description', () => {
    assert.doesNotMatch(readIosFile('Info.plist'), /UsageDescription/);
  });

  test('declares each category of required-reason API that it links', () => {
    const categories = readIosFile('PrivacyInfo.xcprivacy').match(/(?<=APICategory)\w+/g);

    assert.deepEqual(categories.sort(), [
      'DiskSpace',
      'FileTimestamp',
      'SystemBootTime',
      'UserDefaults',
    ]);
  });

  test('excludes the database directory from backups', () => {
    const appDelegate = readIosFile('AppDelegate.swift');

    assert.deepEqual(getInfoPlistStrings('RNNitroSQLite_DatabaseLocation'), ['ApplicationSupport']);
    assertIncludes(appDelegate, `appendingPathComponent("${databaseDirectory}"`);
    assertIncludes(appDelegate, 'resourceValues.isExcludedFromBackup = true');
    assertIncludes(appDelegate, 'try directory.setResourceValues(resourceValues)');
  });

  test('applies the backup exclusion at launch', () => {
    const [launchHandler] = readIosFile('AppDelegate.swift').match(/didFinishLaunching.*?return/s);

    assertIncludes(launchHandler, 'try excludeDatabaseFromBackup()');
  });

  test('compiles every source file', () => {
    assert.deepEqual(
      getBuildPhaseFileNames('Sources'),
      listFileNames('ios/TeamStats', /\.(mm|swift)$/),
    );
  });

  test('bundles the fonts, their licenses and the privacy manifest', () => {
    const expectedFileNames = [
      ...fontFileNames,
      ...listFileNames('assets/licenses', /\.txt$/),
      ...listFileNames('ios/TeamStats', /\.(storyboard|xcassets|xcprivacy)$/),
    ];

    assert.deepEqual(getBuildPhaseFileNames('Resources'), expectedFileNames.sort());
  });

  // check-bundles.mjs measures the bytecode with the hermesc flag that this variable enables.
  test('writes a source map for its bundle', () => {
    assert.ok(getShellScriptLines().some((line) => line.startsWith('export SOURCEMAP_FILE=')));
  });

  test('registers every font', () => {
    assert.deepEqual(getInfoPlistStrings('UIAppFonts').sort(), fontFileNames);
  });

  test('has an app icon', () => {
    const iconSet = 'ios/TeamStats/Images.xcassets/AppIcon.appiconset';
    const [{ filename }] = JSON.parse(readFileSync(`${iconSet}/Contents.json`, 'utf8')).images;

    assert.ok(existsSync(`${iconSet}/${filename}`));
  });

  test('supports landscape on an iPhone', () => {
    const orientations = getInfoPlistStrings('UISupportedInterfaceOrientations');

    assertIncludes(orientations, 'UIInterfaceOrientationLandscapeLeft');
    assertIncludes(orientations, 'UIInterfaceOrientationLandscapeRight');
  });

  test('targets iPhone and iPad', () => {
    assert.deepEqual(getBuildSettingValues('TARGETED_DEVICE_FAMILY'), ['1,2']);
  });
});

/**
 * @param {string | string[]} actual
 * @param {string} expected
 * @returns {void}
 */
function assertIncludes(actual, expected) {
  assert.ok(actual.includes(expected), `Expected to find: ${expected}`);
}

/**
 * @param {string} relativePath
 * @returns {string}
 */
function readAndroidFile(relativePath) {
  return readActiveSource(`android/app/src/${relativePath}`);
}

/**
 * @param {string} relativePath
 * @returns {string}
 */
function readIosFile(relativePath) {
  return readActiveSource(`ios/TeamStats/${relativePath}`);
}

/**
 * @param {string} directory
 * @param {RegExp} pattern
 * @returns {string[]} The matching names, sorted.
 */
function listFileNames(directory, pattern) {
  return readdirSync(directory)
    .filter((fileName) => pattern.test(fileName))
    .sort();
}

/**
 * @param {string} key A key whose value is a string or an array of strings.
 * @returns {string[]}
 */
function getInfoPlistStrings(key) {
  const entryPattern = new RegExp(`<key>${key}</key>\\s*<(string|array)>.*?</\\1>`, 's');
  const entry = readIosFile('Info.plist').match(entryPattern);
  return entry?.[0].match(/(?<=<string>)[^<]+/g) ?? [];
}
