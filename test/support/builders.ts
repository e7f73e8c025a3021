import { randomUUID } from 'node:crypto';
import { createGame } from '../../src/domain/game/lifecycle';
import { createDefaultSetup } from '../../src/domain/setup/gameSetup';
import { calculateTotals } from '../../src/domain/statistics/totals';
import { START_TIME } from './createTestPhone';

export const SPECIAL_CHARACTER_NAMES = ['Hawks, "A"', '=1+1', 'Ünïon', 'Owls 🦉'];

export const BASKETBALL_SETUP = {
  sport: 'Basketball',
  scoringSystemId: 'basketball',
  regulationPeriodCount: 4,
};
export const VOLLEYBALL_SETUP = {
  scoringSystemId: 'volleyball',
  regulationPeriodCount: 3,
  buttonLayout: 'bothTeams',
};

export function buildTeams(team1Name = 'Hawks', team2Name = 'Owls') {
  return createDefaultSetup({ 1: team1Name, 2: team2Name }).teams;
}

export function buildSetup(overrides = {}) {
  return { ...createDefaultSetup({ 1: 'Hawks', 2: 'Owls' }), ...overrides };
}

export function buildGame(overrides = {}) {
  const reading = { wallClockMs: START_TIME, uptimeMs: 0, bootCount: null };
  return { ...createGame(randomUUID(), buildSetup(), reading), ...overrides };
}

/** Returns a finished game. `score` is shorthand for that many goals in period 1. */
export function buildListing({ score, ...overrides } = {}) {
  return buildGame({
    state: 'finished',
    periodCounts: score ? [buildEventCounts({ goal: score[1] }, { goal: score[2] })] : [],
    hasLongIdleSpell: false,
    ...overrides,
  });
}

/** Returns the listing of a tracked result of Hawks against Owls. */
export function buildTrackedListing(team1Counts = {}, team2Counts = {}, overrides = {}) {
  return buildListing({ periodCounts: [buildEventCounts(team1Counts, team2Counts)], ...overrides });
}

export function buildEventCounts(team1Counts = {}, team2Counts = {}) {
  return { 1: team1Counts, 2: team2Counts };
}

export function buildTotals(team1Counts = {}, team2Counts = {}, possessionMs = { 1: 0, 2: 0 }) {
  return calculateTotals(buildSetup(), buildEventCounts(team1Counts, team2Counts), possessionMs);
}
