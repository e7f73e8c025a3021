import { createCompetition } from '../../src/domain/competitions/competition';
import { listTeamHistories } from '../../src/domain/teams/teamHistory';
import { buildEventCounts, buildListing, buildSetup, buildTeams } from './builders';

/** Returns the listing of an entered result. */
export function buildResult(
  team1Name,
  team1Score,
  team2Score,
  team2Name,
  { isAfterOvertime = false, ...overrides } = {},
) {
  return buildListing({
    teams: buildTeams(team1Name, team2Name),
    enteredResult: { score: { 1: team1Score, 2: team2Score }, goalCounts: null, isAfterOvertime },
    ...overrides,
  });
}

/** Returns the listing of a tracked result of Hawks against Owls. */
export function buildTrackedListing(team1Counts = {}, team2Counts = {}, overrides = {}) {
  return buildListing({ periodCounts: [buildEventCounts(team1Counts, team2Counts)], ...overrides });
}

/** Returns "League", with the usual rules of the sport in `setup` and any `rules` replaced. */
export function buildCompetition({ rules = {}, ...setup } = {}) {
  const competition = createCompetition('League', buildSetup(setup));
  return { ...competition, rules: { ...competition.rules, ...rules } };
}

export function listHawksGames(listings) {
  return listTeamHistories(listings).find(({ identity }) => identity.name === 'Hawks').games;
}
