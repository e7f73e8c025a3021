import { createStore } from 'zustand/vanilla';
import { sumBy } from '../../src/domain/collections';
import { getPoints } from '../../src/domain/game/score';
import { SIDES } from '../../src/domain/game/sides';
import { canHaveAssist, canHavePlayer } from '../../src/domain/players/attribution';
import { buildGameBoxScores } from '../../src/domain/players/boxScore';
import { listScorers } from '../../src/domain/players/playerTotals';
import { canHaveRoster, listTeamPlayers } from '../../src/domain/players/roster';
import { getEventDefinition } from '../../src/domain/sports/eventDefinitions';
import { getScoringSystem } from '../../src/domain/sports/scoringSystems';
import { createGameReport } from '../../src/domain/statistics/gameReport';
import { exportGameEvents, exportGamePlayers } from '../../src/state/actions/files/gameExports';
import { readGameTimestamp } from '../../src/state/clock';
import { getSharedPlayerDirectory } from '../../src/state/queries/usePlayers';
import { readListings } from '../support/leagueSteps';
import { getDirectory, getPlayers, readPlayerCounts } from '../support/playerSteps';
import { describeInvariants, forEveryGame } from './scenarios/describeInvariants';
import { PLAYER_NAME_PATTERN } from './scenarios/scenarios';

function expectRowsToSumToTeam(directory, record, side) {
  const { game, events } = record;
  const { rows, noPlayerFigures, totalFigures } = buildGameBoxScores(record, directory)[side];
  const addends = [...rows.map(({ figures }) => figures), noPlayerFigures].filter(Boolean);
  const sumColumn = (index, key) => sumBy(addends, (figures) => figures[index][key]);
  const sums = totalFigures.map(({ attemptCount }, index) => ({
    count: sumColumn(index, 'count'),
    attemptCount: attemptCount === null ? null : sumColumn(index, 'attemptCount'),
  }));
  const noPlayerPoints = sumBy(
    events.filter((event) => event.side === side && !event.isVoided && event.playerId === null),
    ({ type }) => getEventDefinition(getScoringSystem(game), type).points,
  );

  expect(sums).toEqual(totalFigures);
  expect(sums.at(-1).count).toBe(getPoints(game, null)[side]);
  expect(noPlayerFigures?.at(-1).count ?? 0).toBe(noPlayerPoints);
}

function expectValidPlayers(players, { game, events }, side) {
  const system = getScoringSystem(game);
  const roster = canHaveRoster(game.teams, side)
    ? listTeamPlayers(players, game.teams[side].name)
    : players;
  const isInRoster = (playerId) => roster.some(({ id }) => id === playerId);
  const isValid = ({ type, playerId, assistPlayerId }) =>
    (playerId === null || (isInRoster(playerId) && canHavePlayer(system, type))) &&
    (assistPlayerId === null ||
      (isInRoster(assistPlayerId) && canHaveAssist(system, type) && assistPlayerId !== playerId));

  expect(events.filter((event) => event.side === side && !isValid(event))).toEqual([]);
}

function checkSharedFiles(stores, records) {
  const settingsStore = createStore(() => ({
    ...stores.settingsStore.getState(),
    arePlayerNamesShared: false,
  }));
  const storesWithoutNames = { ...stores, settingsStore };
  const playerDirectory = getSharedPlayerDirectory(storesWithoutNames);
  // A game's picture and text are made from its report, and a competition's from its scorers.
  const sharedData = [
    listScorers(readListings(stores), readPlayerCounts(stores), playerDirectory),
    ...records.map((record) => [
      createGameReport(record, {
        period: null,
        timestamp: readGameTimestamp(stores, record.game),
        playerDirectory,
      }),
      exportGameEvents(storesWithoutNames, record),
      exportGamePlayers(storesWithoutNames, record),
    ]),
  ];

  expect(JSON.stringify(sharedData)).not.toMatch(PLAYER_NAME_PATTERN);
}

describeInvariants(
  { seed: 20270306, runCount: 1 },
  {
    'the players’ figures sum to the team’s': forEveryGame((record, stores) =>
      SIDES.forEach((side) => expectRowsToSumToTeam(getDirectory(stores), record, side)),
    ),
    'an event has only players of its own team, in the fields that its type allows': forEveryGame(
      (record, stores) =>
        SIDES.forEach((side) => expectValidPlayers(getPlayers(stores), record, side)),
    ),
    'nothing shared has a player’s name while "Include player names" is off': checkSharedFiles,
  },
);
