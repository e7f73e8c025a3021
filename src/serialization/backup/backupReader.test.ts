import { buildEventCounts } from '../../../test/support/builders';
import { createPickedFile, DAY, HOUR } from '../../../test/support/createTestPhone';
import { createTestTask, readBackupOfText } from '../../../test/support/storeSteps';
import { readBackup } from './backupReader';
import { decodeGame } from './gameEncoding';

const GOAL = { team: 1, type: 'goal', period: 1, occurredAt: 3_000 };
const SEGMENT = { team: 1, period: 1, startedAt: 2_000, endedAt: 5_000 };

/** Written out in full, so that a change that would break existing backups fails here. */
const VERSION_1_GAME = {
  id: '7b0c8f0e-3c1a-4d5e-9f60-1a2b3c4d5e6f',
  team1Name: 'Ünïon',
  team1Color: 'blue',
  team2Name: 'Owls',
  team2Color: 'orange',
  sport: 'Soccer',
  regulationPeriodCount: 2,
  buttonLayout: 'oneTeam',
  isAutomaticPossession: false,
  state: 'finished',
  possessionTeam: 1,
  currentPeriod: 1,
  createdAt: 1_000,
  updatedAt: DAY,
  finishedAt: DAY,
  periods: [{ startedAt: 2_000 }],
  events: [GOAL, { ...GOAL, isVoided: true }, { ...GOAL, team: 2, isCorrection: true }],
  segments: [SEGMENT],
};

function buildBackupText(overrides = {}) {
  const header = { format: 'team-stats-backup', formatVersion: 1, savedAt: DAY };
  return JSON.stringify({ ...header, games: [VERSION_1_GAME], ...overrides });
}

/** Returns a backup whose first game is valid and whose second has `overrides`. */
function buildTwoGameText(overrides) {
  const id = '00000000-0000-4000-8000-000000000002';
  return buildBackupText({ games: [VERSION_1_GAME, { ...VERSION_1_GAME, id, ...overrides }] });
}

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

const VALID_TEXT = buildBackupText();
const INDENTED_TEXT = JSON.stringify(JSON.parse(VALID_TEXT), null, '\t');

test('totals come from the events and segments of a version 1 file', async () => {
  const { games } = await readBackupOfText(VALID_TEXT);

  expect(decodeGame(games[0]).game).toMatchObject({
    periodCounts: [buildEventCounts({ goal: 1 }, { goal: 1 })],
    possessionMs: { 1: 3_000, 2: 0 },
  });
});

test.each([
  ['a byte-order mark', `\uFEFF${VALID_TEXT}`],
  ['indentation and CRLF line endings', INDENTED_TEXT.replaceAll('\n', '\r\n')],
  ['keys in another order', JSON.stringify(JSON.parse(VALID_TEXT), reverseKeys)],
  ['escaped characters', VALID_TEXT.replace('Ü', '\\u00dc')],
])('a file with %s gives the same result', async (_description, text) => {
  expect(await readBackupOfText(text)).toEqual(await readBackupOfText(VALID_TEXT));
});

test.each([
  ['an empty file', 'empty', ''],
  ['a file of white space', 'empty', '\uFEFF\r\n'],
  ['a picture', 'notJson', '\uFFFDPNG\r\n\u001A\n\0\0\0\rIHDR'],
  ['an RTF file', 'notJson', '{\\rtf1\\ansi Hawks 2, Owls 1}'],
  ['a backup saved as RTF', 'notJson', `{\\rtf1\\ansi ${VALID_TEXT}}`],
  ['a backup saved as UTF-16', 'notUtf8', Buffer.from(`\uFEFF${VALID_TEXT}`, 'utf16le').toString()],
  ['a file cut inside a string', 'truncated', VALID_TEXT.slice(0, VALID_TEXT.indexOf('Owls'))],
  ['a game that is not JSON', 'truncated', VALID_TEXT.replace('"sport":', '"sport"')],
  ['two backups in one file', 'truncated', VALID_TEXT + VALID_TEXT],
  ['a backup inside another document', 'otherJson', `{"data":${VALID_TEXT}}`],
  ['a truncated file', 'truncated', VALID_TEXT.slice(0, -20)],
  ["another app's JSON", 'otherJson', '{"formatVersion":2,"games":[]}'],
  ['JSON null', 'otherJson', 'null'],
  ['a newer format', 'newerFormat', buildBackupText({ formatVersion: 3, games: undefined })],
  ['a file without games', 'invalidHeader', buildBackupText({ games: undefined })],
  ['a repeated id', 'duplicateId', buildTwoGameText({ id: VERSION_1_GAME.id.toUpperCase() })],
])('%s is rejected as %s', async (_description, kind, text) => {
  await expect(readBackupOfText(text)).rejects.toMatchObject({ problem: { kind } });
});

test('brackets, quotes and backslashes in a name do not end a game', async () => {
  const team1Name = ']}"[{\\';

  const { games } = await readBackupOfText(buildTwoGameText({ team1Name }));

  expect(games[1].teams[1].name).toBe(team1Name);
});

test('a file saved as Latin-1 is rejected instead of restoring a garbled name', async () => {
  const text = Buffer.from(VALID_TEXT, 'latin1').toString('utf8');

  await expect(readBackupOfText(text)).rejects.toMatchObject({
    problem: { kind: 'invalidField', gameNumber: 1, path: 'team1Name' },
  });
});

test.each([
  ['id', { id: '7' }],
  ['team1Name', { team1Name: ' ' }],
  ['sport', { sport: 'a'.repeat(31) }],
  ['regulationPeriodCount', { regulationPeriodCount: 5 }],
  ['buttonLayout', { buttonLayout: 'myTeam' }],
  ['state', { state: 'running' }],
  ['createdAt', { createdAt: 1_000.5 }],
  ['events.0.type', { events: [{ ...GOAL, type: 'foul' }] }],
  ['segments.0.endedAt', { segments: [{ ...SEGMENT, endedAt: null }] }],
])('an invalid %s is rejected with its game and path', async (path, overrides) => {
  await expect(readBackupOfText(buildTwoGameText(overrides))).rejects.toMatchObject({
    problem: { kind: 'invalidField', gameNumber: 2, path },
  });
});

test.each([
  ['sharedColor', { team2Color: 'blue' }],
  ['stateMismatch', { finishedAt: null }],
  ['stateMismatch', { finishedAt: Date.UTC(2100, 0, 1) }],
  ['stateMismatch', { state: 'setup', finishedAt: null }],
  ['periodOrder', { currentPeriod: 3 }],
  ['periodOrder', { periods: [{ startedAt: 999 }] }],
  ['eventOrder', { events: [GOAL, { ...GOAL, occurredAt: 2_999 }] }],
  ['eventOutsidePeriod', { events: [{ ...GOAL, occurredAt: 1_999 }] }],
  ['eventOutsidePeriod', { events: [{ ...GOAL, period: 2, isCorrection: true }] }],
  ['segmentDuration', { segments: [{ ...SEGMENT, endedAt: 1_999 }] }],
  ['segmentDuration', { segments: [{ ...SEGMENT, endedAt: 2_001 + 6 * HOUR }] }],
  ['segmentOverlap', { segments: [SEGMENT, { ...SEGMENT, startedAt: 4_999 }] }],
  ['segmentOutsidePeriod', { segments: [{ ...SEGMENT, period: 2 }] }],
])('a game is rejected for %s with %j', async (inconsistency, overrides) => {
  await expect(readBackupOfText(buildTwoGameText(overrides))).rejects.toMatchObject({
    problem: { kind: 'inconsistentGame', gameNumber: 2, inconsistency },
  });
});

test('a file over 100 MB is rejected before it is read', async () => {
  const file = { ...createPickedFile(VALID_TEXT), sizeBytes: 100_000_001 };

  await expect(readBackup(file, createTestTask())).rejects.toMatchObject({
    problem: { kind: 'fileTooLarge' },
  });
  expect(file.readText).not.toHaveBeenCalled();
});

describe('a large file that is not a backup', () => {
  const SIGNED_PREFIX = '{"format":"team-stats-backup","formatVersion":1,"savedAt":0,"games":[';

  afterEach(() => jest.restoreAllMocks());

  test('is rejected without being read when it is 98 MB of [', async () => {
    const file = { ...createPickedFile('['.repeat(10_000)), sizeBytes: 98_000_000 };

    await expect(readBackup(file, createTestTask())).rejects.toThrow('otherJson');
    expect(file.readText).not.toHaveBeenCalled();
  });

  test.each([
    ['[ behind a signature', SIGNED_PREFIX, '[', 'truncated'],
    ['nested objects behind a signature', SIGNED_PREFIX, '{"a":', 'truncated'],
    ['empty objects behind a signature', SIGNED_PREFIX, '{},', 'truncated'],
    ['numbers behind a signature', SIGNED_PREFIX, '0,', 'truncated'],
    ['objects with no signature', '{"games":[', '{}', 'otherJson'],
  ])(
    'is rejected without being parsed when it is 98 MB of %s',
    async (_description, prefix, unit, kind) => {
      const text = prefix + unit.repeat(98_000_000 / unit.length);
      const file = { ...createPickedFile(prefix), readText: async () => text };
      const parseSpy = jest.spyOn(JSON, 'parse');

      const error = await readBackup(file, createTestTask()).catch((reason) => reason);

      expect([error.problem, parseSpy.mock.calls.length]).toEqual([{ kind }, 0]);
    },
  );
});
