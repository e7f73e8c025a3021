import { selectCompetitions } from '../../src/database/queries/competitionQueries';
import { selectGameList } from '../../src/database/queries/gameQueries';
import {
  calculateStandings,
  listCompetitionResults,
} from '../../src/domain/competitions/standings';
import { startGame } from '../../src/state/actions/gameActions';
import { endLiveGame } from '../../src/state/actions/live/liveActions';
import { buildSetup, buildTeams } from './builders';
import { HOUR } from './createTestPhone';
import { advanceTime, recordEvents } from './storeSteps';

/** Tracks a game that team 1 wins 1–0, and lets an hour pass. */
export function recordWin(stores, team1Name, team2Name, setup = {}) {
  startGame(stores, buildSetup({ teams: buildTeams(team1Name, team2Name), ...setup }));
  recordEvents(stores, 1, 'goal');
  endLiveGame(stores);
  advanceTime(stores, HOUR);
}

/** Returns every game, newest first. */
export function readListings(stores) {
  return selectGameList(stores.database).listings;
}

export function readCompetition(stores, name = 'League') {
  return selectCompetitions(stores.database).find((competition) => competition.name === name);
}

export function readStandings(stores, name = 'League') {
  const competition = readCompetition(stores, name);
  return calculateStandings(competition, listCompetitionResults(competition, readListings(stores)));
}

/** Returns each row as "Hawks 3". */
export function readTable(stores, name) {
  return readStandings(stores, name).map(({ identity, points }) => `${identity.name} ${points}`);
}
