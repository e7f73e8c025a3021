import { randomUUID } from 'node:crypto';
import { createEventCounts } from '../../src/domain/game/events';
import { createDefaultSetup } from '../../src/domain/game/gameSetup';
import { createGame } from '../../src/domain/game/lifecycle';
import { calculateTotals } from '../../src/domain/statistics/totals';
import { START_TIME } from './createTestPhone';

export const SPECIAL_CHARACTER_NAMES = ['Hawks, "A"', '=1+1', 'Ünïon', 'Owls 🦉'];

export function buildTeams(team1Name = 'Hawks', team2Name = 'Owls') {
  return createDefaultSetup({ 1: team1Name, 2: team2Name }).teams;
}

export function buildSetup(overrides = {}) {
  return { ...createDefaultSetup({ 1: 'Hawks', 2: 'Owls' }), ...overrides };
}

export function buildGame(overrides = {}) {
  const reading = { wallClockMs: START_TIME, uptimeMs: 0 };
  return { ...createGame(randomUUID(), buildSetup(), reading), ...overrides };
}

export function buildListing(overrides = {}) {
  return {
    id: randomUUID(),
    teams: buildTeams(),
    sport: null,
    state: 'finished',
    score: { 1: 0, 2: 0 },
    possessionMs: { 1: 0, 2: 0 },
    createdAt: START_TIME,
    ...overrides,
  };
}

export function buildEventCounts(team1Counts = {}, team2Counts = {}) {
  const counts = createEventCounts();
  return { 1: { ...counts[1], ...team1Counts }, 2: { ...counts[2], ...team2Counts } };
}

export function buildTotals(team1Counts = {}, team2Counts = {}, possessionMs = { 1: 0, 2: 0 }) {
  return calculateTotals(buildEventCounts(team1Counts, team2Counts), possessionMs);
}
