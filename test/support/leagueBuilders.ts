import { createCompetition } from '../../src/domain/competitions/competition';
import { calculateStandings } from '../../src/domain/competitions/standings';
import { listTeamHistories } from '../../src/domain/teams/teamHistory';
import { buildListing, buildSetup, buildTeams } from './builders';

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

/** Returns "League", with the usual rules of the sport in `setup` and any `rules` replaced. */
export function buildCompetition({ rules = {}, ...setup } = {}) {
  const competition = createCompetition('League', buildSetup(setup));
  return { ...competition, rules: { ...competition.rules, ...rules } };
}

export function listHawksGames(listings) {
  return listTeamHistories(listings).find(({ identity }) => identity.name === 'Hawks').games;
}

/** Returns the report of League, in which Hawks beat Owls twice and have a deduction and a scorer. */
export function buildReport() {
  const competition = buildCompetition({
    sport: 'Soccer',
    rules: { adjustments: [{ teamName: 'Hawks', points: -1 }] },
  });
  const results = [
    buildResult('Owls', 1, 1, 'Hawks', {
      sport: 'Soccer',
      playedAt: '2027-03-13T10:30:00',
      shootout: { 1: 3, 2: 4 },
    }),
    buildResult('Hawks', 3, 1, 'Owls', { sport: 'Soccer', playedAt: '2027-03-06T15:05:00' }),
  ];
  const player = { id: 'maya', shirtNumber: '7', name: 'Maya' };
  const scorer = { position: 1, player, identity: results[1].teams[1], score: 2, assistCount: 1 };
  return {
    competition,
    results,
    standings: calculateStandings(competition, results),
    scorers: [scorer],
  };
}
