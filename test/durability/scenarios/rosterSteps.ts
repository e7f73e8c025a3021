import { isPass } from '../../../src/domain/game/events';
import { getOpponent } from '../../../src/domain/game/sides';
import { listScoreKinds } from '../../../src/domain/players/attribution';
import { findRosterNameError } from '../../../src/domain/players/playerForm';
import { canHaveRoster, listTeamPlayers } from '../../../src/domain/players/roster';
import { getScoringSystem } from '../../../src/domain/sports/scoringSystems';
import { editTimelineEvent } from '../../../src/state/actions/corrections/correctionActions';
import {
  setEventNewPlayer,
  setEventPlayer,
  setScoreKind,
} from '../../../src/state/actions/teams/attributionActions';
import {
  addPlayer,
  editPlayer,
  mergePlayers,
  nameGameTeam,
  removePlayer,
  setAutoAsk,
} from '../../../src/state/actions/teams/rosterActions';
import { getPlayers } from '../../support/playerSteps';
import { createGameHandler, pickItem } from './stepHandlers';

/** Returns a handler for an event that counts and whose team can have players. */
function createEventHandler(changeEvent) {
  return createGameHandler((stores, game, step, { events }) => {
    const candidates = events.filter(
      ({ side, type, isVoided }) => !isVoided && !isPass(type) && canHaveRoster(game.teams, side),
    );
    const event = pickItem(candidates, step.rowIndex);
    if (event) {
      changeEvent(stores, { gameId: game.id, sequence: event.sequence }, step, { game, event });
    }
  });
}

/** Picks a player of the event's team, or none. */
function choosePlayer(stores, key, { playerField, itemIndex }, { game, event }) {
  const roster = listTeamPlayers(getPlayers(stores), game.teams[event.side].name);
  setEventPlayer(
    stores,
    key,
    playerField,
    pickItem([...roster.map(({ id }) => id), null], itemIndex),
  );
}

function chooseScoreKind(stores, key, { itemIndex }, { game, event }) {
  const kind = pickItem(listScoreKinds(getScoringSystem(game), event.type), itemIndex);
  if (kind) {
    setScoreKind(stores, key, kind.type);
  }
}

function giveAttributedEventToOpponent(stores, game, { rowIndex }, { events }) {
  const event = pickItem(
    events.filter(({ playerId }) => playerId !== null),
    rowIndex,
  );
  if (event) {
    editTimelineEvent(stores, game.id, event.sequence, { side: getOpponent(event.side) });
  }
}

function createPlayerHandler(changePlayer) {
  return (stores, step) => {
    const player = pickItem(getPlayers(stores), step.rowIndex);
    if (player) {
      changePlayer(stores, player, step);
    }
  };
}

function mergeIntoTeammate(stores, player, { itemIndex }) {
  const teammates = listTeamPlayers(getPlayers(stores), player.teamName).filter(
    ({ id }) => id !== player.id,
  );
  if (teammates.length > 0) {
    mergePlayers(stores, player, pickItem(teammates, itemIndex));
  }
}

function nameTeam(stores, game, { side, teamName }) {
  if (findRosterNameError(game.teams, side, teamName) === null) {
    nameGameTeam(stores, game.id, side, teamName);
  }
}

export const ROSTER_STEPS = {
  choosePlayer: [8, createEventHandler(choosePlayer)],
  chooseNewPlayer: [
    12,
    createEventHandler((stores, key, { playerField, playerDetails }) =>
      setEventNewPlayer(stores, key, playerField, playerDetails),
    ),
  ],
  chooseScoreKind: [5, createEventHandler(chooseScoreKind)],
  giveToOpponent: [2, createGameHandler(giveAttributedEventToOpponent)],
  addPlayer: [
    1,
    (stores, { teamName, playerDetails }) => addPlayer(stores, teamName, playerDetails),
  ],
  editPlayer: [
    1,
    createPlayerHandler((stores, player, { playerDetails, isEnabled }) =>
      editPlayer(stores, player, { ...playerDetails, isRetired: isEnabled }),
    ),
  ],
  mergePlayers: [2, createPlayerHandler(mergeIntoTeammate)],
  deletePlayer: [1, createPlayerHandler(removePlayer)],
  setAutoAsk: [1, (stores, { teamName, isEnabled }) => setAutoAsk(stores, teamName, isEnabled)],
  nameTeam: [2, createGameHandler(nameTeam)],
};
