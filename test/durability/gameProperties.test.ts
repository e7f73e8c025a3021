import { selectCompetitions } from '../../src/database/queries/competitionQueries';
import { sumBy } from '../../src/domain/collections';
import { listCompetitionResults } from '../../src/domain/competitions/standings';
import { isResult } from '../../src/domain/game/score';
import { mapSides, SIDES } from '../../src/domain/game/sides';
import { findFirstActivity } from '../../src/domain/periods/periodClock';
import { hasCurrentPeriodStarted } from '../../src/domain/periods/periods';
import { analyzeGame } from '../../src/domain/statistics/gameAnalysis';
import { listKeyPoints } from '../../src/domain/statistics/keyPoints/keyPoints';
import { getSourceSide, listEventMetrics } from '../../src/domain/statistics/metrics';
import {
  calculateGameStatistics,
  calculateStatistics,
} from '../../src/domain/statistics/statistics';
import { DEFAULT_TEAM_FILTER, filterTeamGames } from '../../src/domain/teams/teamFilter';
import { listTeamHistories } from '../../src/domain/teams/teamHistory';
import { calculateTeamStatistics } from '../../src/domain/teams/teamStatistics';
import { serializeBackupGame } from '../../src/serialization/backup/backupWriter';
import { createStores, getUnfinishedGame } from '../../src/state/stores';
import { readListings } from '../support/leagueSteps';
import { getPlayers } from '../support/playerSteps';
import { expectStoredTotalsToEqualRecount } from '../support/storedTotals';
import { getLiveGame } from '../support/storeSteps';
import { describeInvariants, forEveryGame } from './scenarios/describeInvariants';

const INVALID_VALUE_PATTERN = /NaN|Infinity|undefined/;

function listCountMetrics(game) {
  return listEventMetrics(game).filter(({ outOfTypes }) => !outOfTypes);
}

function checkLaunch(stores) {
  const launchedStores = createStores(stores.services, stores.database);

  expect(getLiveGame(launchedStores)).toEqual(getUnfinishedGame(stores.gameStore.getState()));
  expect(getPlayers(launchedStores)).toEqual(getPlayers(stores));
  expect(launchedStores.settingsStore.getState()).toEqual(stores.settingsStore.getState());
}

function checkTotals(record, _stores, timestamp) {
  const statistics = calculateStatistics(record, null, timestamp);
  const metrics = listCountMetrics(record.game);
  for (const side of SIDES) {
    const countRows = (metric) =>
      record.events.filter(
        (event) =>
          event.side === getSourceSide(metric, side) &&
          !event.isVoided &&
          metric.types.includes(event.type),
      ).length;

    expect(metrics.map(({ key }) => statistics[side][key])).toEqual(metrics.map(countRows));
  }
}

function checkPeriodSums(record, _stores, timestamp) {
  const { fullGame, periods } = calculateGameStatistics(record, timestamp);
  const countKeys = listCountMetrics(record.game).map(({ key }) => key);
  const keys = [...countKeys, 'points', 'possessionMs', 'possessionCount'];
  for (const side of SIDES) {
    const sums = keys.map((key) => sumBy(periods, ({ statistics }) => statistics[side][key]));

    expect(sums).toEqual(keys.map((key) => fullGame.statistics[side][key]));
  }
}

function checkPossessionTimes({ game, segments }) {
  const sumSegments = (side) =>
    sumBy(
      segments.filter(
        (segment) => segment.side === side && segment.endedAt !== null && !segment.isVoided,
      ),
      ({ startedAt, endedAt }) => endedAt - startedAt,
    );

  expect(game.possessionMs).toEqual(mapSides(sumSegments));
}

function checkOpenSegment({ game }) {
  expect(game.openSegment?.side).toBe(game.state === 'running' ? game.possessionSide : undefined);
}

function checkTapPeriods(record) {
  const emptyPeriods = record.game.periods.filter(
    ({ origin }, index) => origin === 'tap' && findFirstActivity(record, index + 1) === null,
  );

  expect(emptyPeriods).toEqual([]);
}

function checkPossessionSide({ game }) {
  expect(hasCurrentPeriodStarted(game) || game.possessionSide === null).toBe(true);
}

function checkTables(stores) {
  const listings = readListings(stores);
  for (const competition of selectCompetitions(stores.database)) {
    const results = listings.filter(
      (game) => game.competition === competition.name && isResult(game),
    );

    expect(listCompetitionResults(competition, listings)).toHaveLength(results.length);
  }
}

function checkKeyPoints(record, _stores, timestamp) {
  const analysis = analyzeGame(record, timestamp);
  const keyPoints = [analysis.fullGame, ...analysis.periods].flatMap((scope) =>
    listKeyPoints(analysis, scope, { 1: [], 2: [] }),
  );

  expect(keyPoints.map(({ figure, sentence }) => figure + sentence).join()).not.toMatch(
    INVALID_VALUE_PATTERN,
  );
}

function checkTeamTiles(stores) {
  const tiles = listTeamHistories(readListings(stores)).flatMap((history) => {
    const games = filterTeamGames(history.games, DEFAULT_TEAM_FILTER);
    return calculateTeamStatistics(games[0].sport.scoringSystemId, games).tiles;
  });

  expect(tiles.map(({ value }) => String(value)).join()).not.toMatch(INVALID_VALUE_PATTERN);
}

function checkBackupWriter(record, _stores, timestamp) {
  expect(serializeBackupGame(record, timestamp)).not.toBeNull();
}

describeInvariants(
  { seed: 20241012, runCount: 1 },
  {
    'no action has failed': ({ services }) => expect(services.logError.mock.calls).toEqual([]),
    'a launch loads exactly what the stores hold': checkLaunch,
    'each total equals the number of its non-voided events': forEveryGame(checkTotals),
    'the stored totals equal a recount': expectStoredTotalsToEqualRecount,
    'the periods sum to the game': forEveryGame(checkPeriodSums),
    'the stored possession times equal the closed segments': forEveryGame(checkPossessionTimes),
    'a segment is open exactly while the game runs, for the team in possession':
      forEveryGame(checkOpenSegment),
    'a period that a tap started has an event or possession': forEveryGame(checkTapPeriods),
    'no team has the ball before a period starts': forEveryGame(checkPossessionSide),
    'each result of a competition counts in its table': checkTables,
    'no key point has an invalid value': forEveryGame(checkKeyPoints),
    'no tile of a team’s page has an invalid value': checkTeamTiles,
    'the backup writer accepts every game': forEveryGame(checkBackupWriter),
  },
);
