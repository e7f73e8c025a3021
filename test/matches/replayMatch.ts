import {
  endLiveGame,
  endLivePeriod,
  pausePossession,
  recordEvent,
  resumePossession,
  setPossession,
} from '../../src/state/actions/live/liveActions';
import { buildTeams } from '../support/builders';
import { advanceTime, readAllRecords, startTestGame } from '../support/storeSteps';
import { loadJsonFiles } from './loadJsonFiles';

const ACTION_HANDLERS = {
  setPossession: (stores, { team }) => setPossession(stores, team),
  logEvent: (stores, { team, type }) => recordEvent(stores, { side: team, type }),
  pause: pausePossession,
  resume: resumePossession,
  endPeriod: endLivePeriod,
  endGame: (stores) => endLiveGame(stores),
};

/**
 * Returns `[fileName, match]` for each JSON file in MATCH_DIRECTORY. A match has `team1Name`,
 * `team2Name`, `sport`, `periodCount`, `actions` (each an `action` at `offsetMs` from the first)
 * and `expected` (the totals `team1` and `team2`, and the same for each of `periods`).
 */
export function loadMatches() {
  return loadJsonFiles('.');
}

/** Returns the stored game. `getNextStores` runs after each action and can replace the stores. */
export function replayMatch(match, { setup = {}, getNextStores = (stores) => stores } = {}) {
  let stores = startTestGame({
    teams: buildTeams(match.team1Name, match.team2Name),
    sport: match.sport,
    regulationPeriodCount: match.periodCount,
    ...setup,
  });
  let elapsedMs = 0;
  for (const step of match.actions) {
    advanceTime(stores, step.offsetMs - elapsedMs);
    elapsedMs = step.offsetMs;
    ACTION_HANDLERS[step.action](stores, step);
    stores = getNextStores(stores);
  }
  return readAllRecords(stores)[0];
}
