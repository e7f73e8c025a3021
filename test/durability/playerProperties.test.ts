import fc from 'fast-check';
import { selectPlayers } from '../../src/database/queries/playerQueries';
import { getPoints } from '../../src/domain/game/score';
import { SIDES } from '../../src/domain/game/sides';
import { canHaveAssist, canHavePlayer } from '../../src/domain/players/attribution';
import { buildGameBoxScores } from '../../src/domain/players/boxScore';
import { canHaveRoster, listTeamPlayers } from '../../src/domain/players/roster';
import { getEventDefinition } from '../../src/domain/sports/eventDefinitions';
import { getScoringSystem, SCORING_SYSTEMS } from '../../src/domain/sports/scoringSystems';
import { getDirectory, getPlayers } from '../support/playerSteps';
import { expectStoredTotalsToEqualRecount } from '../support/storedTotals';
import { getLiveGame, getToast, readAllRecords, readRecord } from '../support/storeSteps';
import { closeTestDatabases } from '../support/testDatabase';
import { playerStepsArbitrary, runPlayerSteps } from './arbitraryPlayerSteps';

const PARAMETERS = { numRuns: 2, unbiased: true, endOnFailure: true };
const FIRST_SEED = 20270306;

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function expectRowsToSumToTeam(directory, record, side) {
  const { game, events } = record;
  const { rows, noPlayerFigures, totalFigures } = buildGameBoxScores(record, directory)[side];
  const addends = [...rows.map(({ figures }) => figures), noPlayerFigures].filter(Boolean);
  const sumColumn = (index, key) => sumValues(addends.map((figures) => figures[index][key]));
  const sums = totalFigures.map(({ attemptCount }, index) => ({
    count: sumColumn(index, 'count'),
    attemptCount: attemptCount === null ? null : sumColumn(index, 'attemptCount'),
  }));
  const noPlayerPoints = events
    .filter((event) => event.side === side && !event.isVoided && event.playerId === null)
    .map(({ type }) => getEventDefinition(getScoringSystem(game), type).points);

  expect(sums).toEqual(totalFigures);
  expect(sums.at(-1).count).toBe(getPoints(game, null)[side]);
  expect(noPlayerFigures?.at(-1).count ?? 0).toBe(sumValues(noPlayerPoints));
}

/** An event has only players of its own team, in the fields that its type allows. */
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

function expectStoresToEqualDatabase(stores) {
  expect(getToast(stores)?.kind).not.toBe('error');
  expect(getPlayers(stores)).toEqual(selectPlayers(stores.database));
  expect(getLiveGame(stores)).toEqual(readRecord(stores).game);
}

function expectPlayersToAgreeWithTeams(stores) {
  expectStoresToEqualDatabase(stores);
  expectStoredTotalsToEqualRecount(stores);
  const directory = getDirectory(stores);
  for (const record of readAllRecords(stores)) {
    for (const side of SIDES) {
      expectValidPlayers(getPlayers(stores), record, side);
      expectRowsToSumToTeam(directory, record, side);
    }
  }
}

test.each(SCORING_SYSTEMS.map(({ id }, index) => [id, FIRST_SEED + index]))(
  'in %s, the players’ figures sum to the team’s after every step (seed %i)',
  (scoringSystemId, seed) => {
    const property = fc.property(playerStepsArbitrary, (steps) =>
      runPlayerSteps(scoringSystemId, steps, (stores) => expectPlayersToAgreeWithTeams(stores)),
    );

    fc.assert(property.afterEach(closeTestDatabases), { ...PARAMETERS, seed });
  },
);
