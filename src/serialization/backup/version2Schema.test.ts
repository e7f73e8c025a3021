import {
  exportBackupText,
  launchTestStores,
  readBackupOfText,
  restoreBackupText,
} from '../../../test/support/storeSteps';
import { decodeGame } from './gameEncoding';

// Written out in full, so that a change that would break existing backups fails here.

const PLAYER = {
  id: '11111111-1111-4111-8111-111111111111',
  teamName: 'Hawks',
  shirtNumber: '00',
  name: 'Maya',
  isRetired: false,
};
const COMPETITION = {
  name: 'Spring',
  sport: 'Soccer',
  scoringSystemId: 'goals',
  rules: {
    points: { win: 3, draw: 1, loss: 0, overtimeWin: null, overtimeLoss: null },
    isHeadToHeadFirst: false,
    adjustments: [{ teamName: 'Owls', points: -3 }],
  },
};
const ATTRIBUTION = { playerId: PLAYER.id, events: [0], assists: [] };
const GAME = {
  id: '7b0c8f0e-3c1a-4d5e-9f60-1a2b3c4d5e6f',
  teams: { 1: { name: 'Hawks', color: 'blue' }, 2: { name: 'Owls', color: 'orange' } },
  sport: 'Soccer',
  scoringSystemId: 'goals',
  hasScoringOverride: true,
  regulationPeriodCount: 2,
  buttonLayout: 'myTeam',
  isAutomaticPossession: false,
  counters: [{ type: 'custom:Nutmegs', isHidden: true, sides: [1] }],
  competition: 'Spring',
  state: 'finished',
  isIncomplete: false,
  playedAt: '2027-03-06T15:05:00',
  isDateEdited: true,
  possessionSide: 1,
  currentPeriod: 1,
  periods: [{ startedAt: 500, endedAt: 9_000, origin: 'manual' }],
  shootout: { 1: 4, 2: 3 },
  enteredResult: null,
  checkAnswers: {
    keptIdleStarts: [3_000],
    areShotsTracked: { 1: true, 2: false },
    isScorelessConfirmed: true,
  },
  lastTapAt: 8_000,
  createdAt: 1_000,
  updatedAt: 9_000,
  finishedAt: 9_000,
  eventKinds: [
    { side: 1, type: 'goal', period: 1 },
    { side: 1, type: 'custom:Nutmegs', period: 1, isVoided: true },
    { side: 2, type: 'ownGoal', period: 2, isCorrection: true },
  ],
  events: [0, 3_000, 1, 500, 2, 5_500],
  attributions: [ATTRIBUTION],
  segmentKinds: [
    { side: 1, period: 1 },
    { side: 2, period: 1, isVoided: true },
  ],
  segments: [0, 2_000, 4_000, 1, -1_000, 3_000],
};
const BACKUP = {
  format: 'team-stats-backup',
  formatVersion: 2,
  savedAt: 10_000,
  autoAskTeamNames: ['Hawks'],
  competitions: [COMPETITION],
  players: [PLAYER],
  games: [GAME],
};

function readChangedBackup(overrides) {
  return readBackupOfText(JSON.stringify({ ...BACKUP, ...overrides }));
}

function sortKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).sort()) : value;
}

test('an event’s time is the sum of the differences up to it', () => {
  expect(decodeGame(GAME).events).toMatchObject([
    { type: 'goal', occurredAt: 3_000, playerId: PLAYER.id },
    { type: 'custom:Nutmegs', occurredAt: 3_500, isVoided: true, playerId: null },
    { type: 'ownGoal', occurredAt: 9_000, isCorrection: true, playerId: null },
  ]);
});

test('a segment starts at its gap from the previous one', () => {
  expect(decodeGame(GAME).segments).toMatchObject([
    { side: 1, startedAt: 2_000, endedAt: 6_000, isVoided: false },
    { side: 2, startedAt: 5_000, endedAt: 8_000, isVoided: true },
  ]);
});

test('a restored file is written again with every field', async () => {
  const stores = launchTestStores();

  await restoreBackupText(stores, JSON.stringify(BACKUP));

  expect(JSON.parse(await exportBackupText(stores))).toEqual({
    ...BACKUP,
    savedAt: expect.any(Number),
  });
});

test('sorted keys that move the signature far from the start give the same result', async () => {
  const competitions = Array.from({ length: 50 }, (_, index) => ({
    ...COMPETITION,
    name: `U${index}`,
  }));
  const sortedText = JSON.stringify({ ...BACKUP, competitions }, sortKeys, 2);

  expect(await readBackupOfText(sortedText)).toEqual(await readChangedBackup({ competitions }));
});

test.each([
  ['formatVersion', { formatVersion: '2' }],
  ['players', { players: undefined }],
  ['players', { players: [PLAYER, PLAYER] }],
  ['players.0', { players: [{ ...PLAYER, name: null, shirtNumber: null }] }],
  ['players.0.name', { players: [{ ...PLAYER, name: 'Zo\uFFFD' }] }],
  ['competitions', { competitions: [COMPETITION, { ...COMPETITION, name: 'SPRING' }] }],
])('an invalid %s is rejected with its path', async (path, overrides) => {
  await expect(readChangedBackup(overrides)).rejects.toMatchObject({
    problem: { kind: 'invalidHeader', path },
  });
});

const ENTERED_RESULT = { score: { 1: 2, 2: 1 }, goalCounts: null, isAfterOvertime: false };

test.each([
  ['an unknown system', 'scoringSystemId', { scoringSystemId: 'cricket' }],
  ['a type that its system lacks', 'eventKinds', { scoringSystemId: 'basketball' }],
  ['a repeated counter', 'counters', { counters: [...GAME.counters, ...GAME.counters] }],
  [
    'an unfinished entered result',
    'enteredResult',
    { state: 'paused', enteredResult: ENTERED_RESULT },
  ],
  ['an event without a time', 'events', { events: [0] }],
  ['an event of no kind', 'events', { events: [3, 3_000] }],
  ['a time that is text', 'events', { events: [0, '3000'] }],
  ['a negative time', 'events', { events: [1, -1] }],
  ['a segment without a length', 'segments', { segments: [0, 2_000] }],
  ['a player of no event', 'attributions', { attributions: [{ ...ATTRIBUTION, events: [3] }] }],
  ['two players of one event', 'attributions', { attributions: [ATTRIBUTION, ATTRIBUTION] }],
  ['an unknown player', 'attributions', { attributions: [{ ...ATTRIBUTION, playerId: GAME.id }] }],
])('a game with %s is rejected at %s', async (_description, path, overrides) => {
  await expect(readChangedBackup({ games: [{ ...GAME, ...overrides }] })).rejects.toMatchObject({
    problem: { kind: 'invalidField', gameNumber: 1, path },
  });
});

test.each([
  ['eventOrder', { events: [0, 3_000, 0, -1] }],
  ['segmentOverlap', { segments: [0, 2_000, 4_000, 0, -1, 1_000] }],
])('a game is rejected for %s', async (inconsistency, overrides) => {
  await expect(readChangedBackup({ games: [{ ...GAME, ...overrides }] })).rejects.toMatchObject({
    problem: { kind: 'inconsistentGame', inconsistency },
  });
});
