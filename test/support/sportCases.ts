import { calculateScoreParts, formatSideScore } from '../../src/domain/formatting/formatScore';
import { listEventDefinitions } from '../../src/domain/sports/eventDefinitions';
import { calculateTotals } from '../../src/domain/statistics/totals';
import { buildEventCounts, buildSetup } from './builders';

export function getPointsByType(system) {
  return Object.fromEntries(listEventDefinitions(system).map(({ type, points }) => [type, points]));
}

export function formatCountsAsScore(system, counts) {
  return formatSideScore(calculateScoreParts(system, counts));
}

/** Returns the statistics of the team that has `counts`. */
export function calculateTeamTotals(system, counts, opponentCounts = {}) {
  const setup = buildSetup({ scoringSystemId: system.id });
  return calculateTotals(setup, buildEventCounts(counts, opponentCounts), { 1: 0, 2: 0 })[1];
}
