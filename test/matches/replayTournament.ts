import { createCounters } from '../../src/domain/setup/gameCounters';
import { createResultForm, parseResultForm } from '../../src/domain/setup/resultForm';
import { startGame } from '../../src/state/actions/gameActions';
import { endLiveGame, endLivePeriod, recordEvent } from '../../src/state/actions/live/liveActions';
import { startLivePeriod } from '../../src/state/actions/live/periodActions';
import { addResult } from '../../src/state/actions/resultActions';
import {
  setEventNewPlayer,
  setEventPlayer,
  setScoreKind,
} from '../../src/state/actions/teams/attributionActions';
import { buildSetup, buildTeams } from '../support/builders';
import { MINUTE } from '../support/createTestPhone';
import { advanceTime, getLiveGame, launchTestStores } from '../support/storeSteps';

function createGameSetup(sport, { team1Name, team2Name, competition }) {
  return buildSetup({ teams: buildTeams(team1Name, team2Name), sport, competition });
}

function convertToBySide([first, second]) {
  return { 1: first, 2: second };
}

/** Answers "Who?" with a player of the roster, or adds the player. */
function attributeEvent(stores, key, teamName, { number, name }) {
  const player = stores.rosterStore
    .getState()
    .players.find(
      (candidate) => candidate.teamName === teamName && candidate.shirtNumber === number,
    );
  if (player) {
    setEventPlayer(stores, key, 'playerId', player.id);
  } else {
    setEventNewPlayer(stores, key, 'playerId', { shirtNumber: number, name });
  }
}

/** An own goal has no button: it is tapped as a goal and marked afterwards. */
function trackEvent(stores, { team, type, player }) {
  const isOwnGoal = type === 'ownGoal';
  recordEvent(stores, { side: team, type: isOwnGoal ? 'goal' : type });
  const { id, teams, latestEvent } = getLiveGame(stores);
  const key = { gameId: id, sequence: latestEvent.sequence };
  if (isOwnGoal) {
    setScoreKind(stores, key, type);
  } else {
    attributeEvent(stores, key, teams[team].name, player);
  }
}

function trackPeriod(stores, events) {
  startLivePeriod(stores);
  let elapsedMinutes = 0;
  for (const event of events) {
    advanceTime(stores, (event.minute - elapsedMinutes) * MINUTE);
    elapsedMinutes = event.minute;
    trackEvent(stores, event);
  }
}

export function trackGame(stores, sport, game) {
  const setup = createGameSetup(sport, game);
  startGame(stores, { ...setup, counters: createCounters(['yellowCard', 'redCard'], setup) });
  for (let period = 1; period <= game.periodCount; period += 1) {
    if (period > 1) {
      endLivePeriod(stores);
    }
    trackPeriod(
      stores,
      game.events.filter((event) => event.period === period),
    );
  }
  endLiveGame(stores, game.shootout ? convertToBySide(game.shootout) : undefined);
}

export function enterResult(stores, sport, game) {
  const setup = createGameSetup(sport, game);
  const decisionInPlay = game.periodCount > setup.regulationPeriodCount ? 'overtime' : 'fullTime';
  const form = {
    ...createResultForm({ ...setup, playedAt: `${game.playedAt}:00` }),
    teams: setup.teams,
    scoreTexts: convertToBySide(game.score.map(String)),
    decision: game.shootout ? 'shootout' : decisionInPlay,
    shootoutTexts: convertToBySide(game.shootout?.map(String) ?? ['', '']),
  };
  addResult(stores, parseResultForm(form));
}

/** Returns new stores that hold every game. `replayGame` is `trackGame` or `enterResult`. */
export function replayTournament({ sport, games }, replayGame) {
  const stores = launchTestStores();
  games.forEach((game) => replayGame(stores, sport, game));
  return stores;
}
