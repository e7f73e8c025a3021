import Papa from 'papaparse';
import { loadScenario } from '../../dev/scenarios';
import { selectCompetitions } from '../../src/database/queries/competitionQueries';
import { endLiveGame } from '../../src/state/actions/live/liveActions';
import { setEventPlayer } from '../../src/state/actions/teams/attributionActions';
import { changeTableRules } from '../../src/state/actions/teams/competitionActions';
import { addPlayer, setAutoAsk } from '../../src/state/actions/teams/rosterActions';
import { launchStores } from '../../src/state/launch';
import { createTestPhone } from './createTestPhone';
import { getLiveGame, recordEvents, startTestGame } from './storeSteps';

/** Logs one event for Hawks, and gives it to `player`. */
export function recordPlayerEvent(stores, type, player, assistPlayer = null) {
  recordEvents(stores, 1, type);
  const { id: gameId, latestEvent } = getLiveGame(stores);
  const key = { gameId, sequence: latestEvent.sequence };
  setEventPlayer(stores, key, 'playerId', player.id);
  if (assistPlayer) {
    setEventPlayer(stores, key, 'assistPlayerId', assistPlayer.id);
  }
}

/**
 * Returns stores with a result in the competition "Spring", which has its own rules: Hawks 1–0 Owls,
 * scored by Maya Reyes #00 and assisted by Luca Bell. Hawks also have Zoe #9, who has no event.
 */
export function createClubStores() {
  const stores = startTestGame({ competition: 'Spring' });
  const maya = addPlayer(stores, 'Hawks', { shirtNumber: '00', name: 'Maya Reyes' });
  const luca = addPlayer(stores, 'Hawks', { shirtNumber: null, name: 'Luca Bell' });
  addPlayer(stores, 'Hawks', { shirtNumber: '9', name: 'Zoe' });
  setAutoAsk(stores, 'Hawks', true);
  recordPlayerEvent(stores, 'goal', maya, luca);
  endLiveGame(stores);
  changeTableRules(stores, selectCompetitions(stores.database)[0], {
    isHeadToHeadFirst: true,
    adjustments: [{ teamName: 'Owls', points: -3 }],
  });
  return stores;
}

/** Returns stores with the games of a preview scenario, such as "sports" or "season&games=5". */
export function launchScenarioStores(scenario) {
  const phone = createTestPhone();
  loadScenario(phone.database, phone.clock, new URLSearchParams(`scenario=${scenario}`));
  return launchStores(phone);
}

/** Returns an object for each row of a CSV file, keyed by the headers. */
export function parseCsvRows({ text }) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

export function listCsvCells(file, headers) {
  return parseCsvRows(file).map((row) => headers.map((header) => row[header]));
}
