// Checks the settings in android/ and ios/ that a build accepts even when they are wrong.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

const app = JSON.parse(readFileSync('app.json', 'utf8'));
const buildGradle = readFileSync('android/app/build.gradle', 'utf8');
const xcodeProject = readFileSync('ios/TeamStats.xcodeproj/project.pbxproj', 'utf8');
const databaseOpener = readFileSync('src/native/createDatabaseOpener.ts', 'utf8');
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
      readFileSync('src/screens/settings/SettingsScreen.tsx', 'utf8'),
      `APP_VERSION = '${versionName}'`,
    );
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
    assertIncludes(appDelegate, 'isExcludedFromBackup = true');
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
    assertIncludes(xcodeProject, 'export SOURCEMAP_FILE=');
  });

  test('registers every font', () => {
    assert.deepEqual(getInfoPlistStrings('UIAppFonts').sort(), fontFileNames);
  });

  test('has an app icon', () => {
    const iconSet = 'Images.xcassets/AppIcon.appiconset';
    const [{ filename }] = JSON.parse(readIosFile(`${iconSet}/Contents.json`)).images;

    assert.ok(existsSync(`ios/TeamStats/${iconSet}/${filename}`));
  });

  test('supports landscape on an iPhone', () => {
    const orientations = getInfoPlistStrings('UISupportedInterfaceOrientations');

    assertIncludes(orientations, 'UIInterfaceOrientationLandscapeLeft');
    assertIncludes(orientations, 'UIInterfaceOrientationLandscapeRight');
  });

  test('targets iPhone and iPad', () => {
    assert.deepEqual(getBuildSettingValues('TARGETED_DEVICE_FAMILY'), ['"1,2"']);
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
  return readFileSync(`android/app/src/${relativePath}`, 'utf8');
}

/**
 * @param {string} relativePath
 * @returns {string}
 */
function readIosFile(relativePath) {
  return readFileSync(`ios/TeamStats/${relativePath}`, 'utf8');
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

/**
 * @param {string} name
 * @returns {string[]} The distinct values over all Xcode build configurations.
 */
function getBuildSettingValues(name) {
  return [...new Set(xcodeProject.match(new RegExp(`(?<=\\t${name} = ).+(?=;)`, 'g')))];
}

/**
 * @param {'Sources' | 'Resources'} phaseName
 * @returns {string[]} The names in the Xcode build phase's file list, sorted.
 */
function getBuildPhaseFileNames(phaseName) {
  return xcodeProject.match(new RegExp(`\\S+(?= in ${phaseName} \\*/,)`, 'g')).sort();
}
