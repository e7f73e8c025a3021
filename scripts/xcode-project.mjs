// Reads project.pbxproj. Xcode ignores the names in its comments, so objects are found by ID.
import assert from 'node:assert/strict';
import path from 'node:path';
import { readActiveSource } from './source-files.mjs';

const project = readActiveSource('ios/TeamStats.xcodeproj/project.pbxproj');

/**
 * @param {string} name
 * @returns {(string | undefined)[]} The distinct values over the app's build configurations.
 */
export function getBuildSettingValues(name) {
  const configurationList = getObject(getProperty(getAppTarget(), 'buildConfigurationList'));
  const configurations = listObjects(configurationList, 'buildConfigurations');
  return [...new Set(configurations.map((configuration) => getProperty(configuration, name)))];
}

/**
 * @param {'Sources' | 'Resources'} phaseType
 * @returns {string[]} The names in the build phase's file list, sorted.
 */
export function getBuildPhaseFileNames(phaseType) {
  return listBuildPhases(phaseType)
    .flatMap((phase) => listObjects(phase, 'files'))
    .map((buildFile) => getObject(getProperty(buildFile, 'fileRef')))
    .map((fileReference) => path.posix.basename(getProperty(fileReference, 'path')))
    .sort();
}

/** @returns {string[]} The lines of every Run Script phase. */
export function getShellScriptLines() {
  return listBuildPhases('ShellScript').flatMap((phase) =>
    getProperty(phase, 'shellScript').split('\\n'),
  );
}

/**
 * @param {string} phaseType
 * @returns {string[]}
 */
function listBuildPhases(phaseType) {
  return listObjects(getAppTarget(), 'buildPhases').filter(
    (phase) => getProperty(phase, 'isa') === `PBX${phaseType}BuildPhase`,
  );
}

/** @returns {string} */
function getAppTarget() {
  const [appTarget] = listObjects(project, 'targets');
  return appTarget;
}

/**
 * @param {string} id
 * @returns {string} The text between the object's braces, which is one line or an indented block.
 */
function getObject(id) {
  const match = project.match(
    new RegExp(`^\\t\\t${id} += \\{(?:(.+)\\};$|([^]*?)^\\t\\t\\};)`, 'm'),
  );
  assert.ok(match, `project.pbxproj has no object with ID ${id}`);
  return match[1] ?? match[2];
}

/**
 * @param {string} object
 * @param {string} name
 * @returns {string | undefined} The value, without its quotes.
 */
function getProperty(object, name) {
  const match = object.match(new RegExp(`\\b${name} = (?:"((?:\\\\.|[^"\\\\])*)"|([^;\\s]+))`));
  return match?.[1] ?? match?.[2];
}

/**
 * @param {string} object
 * @param {string} name A property whose value is a list of IDs.
 * @returns {string[]}
 */
function listObjects(object, name) {
  const [, idList] = object.match(new RegExp(`\\b${name} = \\(([^)]*)\\)`));
  return (idList.match(/\w+/g) ?? []).map(getObject);
}
