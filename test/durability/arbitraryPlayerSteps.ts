import fc from 'fast-check';
import { getOpponent } from '../../src/domain/game/sides';
import { listScoreKinds } from '../../src/domain/players/attribution';
import { canHaveRoster, listTeamPlayers } from '../../src/domain/players/roster';
import { createCounters } from '../../src/domain/setup/gameCounters';
import { getScoringSystem } from '../../src/domain/sports/scoringSystems';
import { getNameKey } from '../../src/domain/teams/names';
import {
  decrementCount,
  editTimelineEvent,
  incrementCount,
  removeTimelineEvent,
} from '../../src/state/actions/corrections/correctionActions';
import { putBackEvent } from '../../src/state/actions/corrections/putBackActions';
import {
  changeGameSetup,
  removeGame,
  reopenFinishedGame,
  startGame,
} from '../../src/state/actions/gameActions';
import { endLiveGame, recordEvent } from '../../src/state/actions/live/liveActions';
import { undoLastEvent } from '../../src/state/actions/live/undoActions';
import {
  setEventNewPlayer,
  setEventPlayer,
  setScoreKind,
} from '../../src/state/actions/teams/attributionActions';
import {
  editPlayer,
  mergePlayers,
  removePlayer,
} from '../../src/state/actions/teams/rosterActions';
import { renameTeam } from '../../src/state/actions/teams/teamActions';
import { runToastAction } from '../../src/state/feedback';
import { buildSetup, buildTeams } from '../support/builders';
import { getPlayers, parsePlayer, recordPlayerEvent } from '../support/playerSteps';
import {
  advanceTime,
  getLiveGame,
  getToast,
  launchTestStores,
  readAllRecords,
} from '../support/storeSteps';

const TEAM_NAMES = ['Hawks', 'Owls', 'HAWKS', 'Eagles', 'Storm', 'Team 1'];
const PLAYER_TEXTS = ['Maya #7', 'Sam #4', 'Sam', '#7'];

function pickItem(items, index) {
  return items[index % items.length];
}

function listTypes(game) {
  return [...getScoringSystem(game).events, ...game.counters].map(({ type }) => type);
}

// Each handler gets the stores and a step with what `resolveStep` adds to it.
const HANDLERS = {
  record: (stores, { side, type }) => recordEvent(stores, { side, type }),
  undo: (stores) => undoLastEvent(stores),
  undoAndPutBack(stores) {
    undoLastEvent(stores);
    if (getToast(stores)) {
      runToastAction(stores, getToast(stores));
    }
  },
  increment: (stores, { game, side, type }) =>
    incrementCount(stores, game.id, { side, type }, null),
  decrement: (stores, { game, side, type }) =>
    decrementCount(stores, game.id, { side, type }, null),
  remove: (stores, { game, event }) => removeTimelineEvent(stores, game.id, event.sequence),
  putBack: (stores, { game, voidedEvent }) =>
    voidedEvent && putBackEvent(stores, game.id, voidedEvent.sequence),
  changeType: (stores, { game, event, type }) =>
    editTimelineEvent(stores, game.id, event.sequence, { type }),
  giveToOpponent: (stores, { game, event }) =>
    editTimelineEvent(stores, game.id, event.sequence, { side: getOpponent(event.side) }),
  setPlayer: (stores, { key, field, player }) =>
    setEventPlayer(stores, key, field, player?.id ?? null),
  setNewPlayer: (stores, { game, event, key, field, playerText }) =>
    canHaveRoster(game.teams, event.side) &&
    setEventNewPlayer(stores, key, field, parsePlayer(playerText)),
  setKind(stores, { game, event, key, itemIndex }) {
    const kind = pickItem(listScoreKinds(getScoringSystem(game), event.type), itemIndex);
    return kind && setScoreKind(stores, key, kind.type);
  },
  retirePlayer: (stores, { player }) => player && editPlayer(stores, player, { isRetired: true }),
  mergePlayers: (stores, { player, teammate }) =>
    player !== teammate && mergePlayers(stores, player, teammate),
  deletePlayer: (stores, { player }) => player && removePlayer(stores, player),
  renameTeam: (stores, { game, side, teamName }) =>
    canHaveRoster(game.teams, side) &&
    renameTeam(stores, getNameKey(game.teams[side].name), teamName),
  renameInGame: (stores, { game: { id, teams }, side, teamName }) =>
    changeGameSetup(stores, id, {
      teams: { ...teams, [side]: { ...teams[side], name: teamName } },
    }),
  endGame: (stores) => endLiveGame(stores),
  reopenGame: (stores, { game }) => reopenFinishedGame(stores, game.id),
  deleteGame: (stores, { game }) =>
    game.id !== getLiveGame(stores).id && removeGame(stores, game.id),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(HANDLERS)),
  side: fc.constantFrom(1, 2),
  field: fc.constantFrom('playerId', 'assistPlayerId'),
  teamName: fc.constantFrom(...TEAM_NAMES),
  playerText: fc.constantFrom(...PLAYER_TEXTS),
  gameIndex: fc.nat(5),
  eventIndex: fc.nat(50),
  itemIndex: fc.nat(50),
});

export const playerStepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

function resolveStep(stores, step) {
  const { game, events } = pickItem(readAllRecords(stores), step.gameIndex);
  const event = pickItem(events, step.eventIndex);
  const roster = listTeamPlayers(getPlayers(stores), game.teams[event.side].name);
  return {
    ...step,
    game,
    event,
    key: { gameId: game.id, sequence: event.sequence },
    voidedEvent: pickItem(
      events.filter(({ isVoided }) => isVoided),
      step.eventIndex,
    ),
    type: pickItem(listTypes(game), step.itemIndex),
    player: pickItem(roster, step.itemIndex),
    teammate: pickItem(roster, step.itemIndex + 1),
  };
}

/** Returns stores with three games, in which each side has every type of event, with players. */
function launchAttributedGames(scoringSystemId) {
  const stores = launchTestStores();
  for (const names of [
    ['Hawks', 'Owls'],
    ['Eagles', 'Owls'],
    ['Storm', 'Hawks'],
  ]) {
    const setup = buildSetup({ scoringSystemId, teams: buildTeams(...names) });
    advanceTime(stores, 1000);
    startGame(stores, { ...setup, counters: createCounters(['foul'], setup) });
    listTypes(getLiveGame(stores)).forEach((type, index) => {
      recordPlayerEvent(
        stores,
        1,
        type,
        pickItem(PLAYER_TEXTS, index),
        pickItem(PLAYER_TEXTS, index + 1),
      );
      recordPlayerEvent(stores, 2, type, pickItem(PLAYER_TEXTS, index));
    });
  }
  return stores;
}

/** Calls `checkStores` after each step. */
export function runPlayerSteps(scoringSystemId, steps, checkStores) {
  const stores = launchAttributedGames(scoringSystemId);
  for (const step of steps) {
    advanceTime(stores, 1000);
    HANDLERS[step.action](stores, resolveStep(stores, step));
    checkStores(stores);
  }
}
