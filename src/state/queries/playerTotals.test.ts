import { BASKETBALL_SETUP, buildSetup } from '../../../test/support/builders';
import { HOUR } from '../../../test/support/createTestPhone';
import { recordStatements } from '../../../test/support/databaseProbes';
import {
  formatBoxScore,
  getDirectory,
  getPlayer,
  readPlayerCounts,
  readTeamGames,
  recordPlayerEvent,
} from '../../../test/support/playerSteps';
import { advanceTime, launchTestStores } from '../../../test/support/storeSteps';
import { selectGameList } from '../../database/queries/gameQueries';
import { formatFigure } from '../../domain/players/boxScore';
import { buildPlayerHistory, listPlayerGames } from '../../domain/players/playerHistory';
import {
  buildSeasonBoxScore,
  describeCoverage,
  listScorers,
} from '../../domain/players/playerTotals';
import { DEFAULT_TEAM_FILTER, filterTeamGames } from '../../domain/teams/teamFilter';
import { startGame } from '../actions/gameActions';
import { endLiveGame } from '../actions/live/liveActions';

/** Each of `events` is the type, the player and optionally the assist of a Hawks event. */
function recordGame(stores, setup, ...events) {
  advanceTime(stores, HOUR);
  startGame(stores, buildSetup(setup));
  events.forEach((event) => recordPlayerEvent(stores, 1, ...event));
  endLiveGame(stores);
}

function readSeason(stores) {
  const games = filterTeamGames(readTeamGames(stores), DEFAULT_TEAM_FILTER);
  return buildSeasonBoxScore(games, readPlayerCounts(stores), getDirectory(stores));
}

/** Maya makes 1 of 2 in the older game, and 2 in a newer one in which no miss is logged. */
function launchPartlyTrackedSeason() {
  const stores = launchTestStores();
  recordGame(stores, BASKETBALL_SETUP, ['twoPointer', 'Maya'], ['twoPointerMiss', 'Maya']);
  recordGame(stores, BASKETBALL_SETUP, ['twoPointer', 'Maya'], ['twoPointer', 'Maya']);
  return stores;
}

test('a season adds up each player’s games', () => {
  const stores = launchTestStores();

  recordGame(stores, {}, ['goal', 'Maya', 'Luca']);
  recordGame(stores, {}, ['goal', 'Maya'], ['goal', 'Luca']);

  expect(formatBoxScore(readSeason(stores))).toEqual([
    'Assists, Goals',
    'Maya 0 2',
    'Luca 1 1',
    'Total 1 3',
  ]);
});

test('a game in progress is not in the season', () => {
  const stores = launchTestStores();

  startGame(stores, buildSetup());
  recordPlayerEvent(stores, 1, 'goal', 'Maya');

  expect(readSeason(stores)).toBeNull();
});

test('two sports of one scoring system are not added up', () => {
  const stores = launchTestStores();

  recordGame(stores, { sport: 'Handball' }, ['goal', 'Maya'], ['goal', 'Maya']);
  recordGame(stores, { sport: 'Soccer' }, ['goal', 'Maya']);

  expect(formatBoxScore(readSeason(stores))[1]).toBe('Maya 1');
});

test('a fraction counts only the games in which misses were tracked', () => {
  expect(formatBoxScore(readSeason(launchPartlyTrackedSeason()))[1]).toBe('Maya 1/2 0/0 0/0 6');
});

test('the season says which columns count fewer games', () => {
  const { columns } = readSeason(launchPartlyTrackedSeason());

  expect(describeCoverage(columns)).toBe('FG, 3PT, FT: tracked in 1 of 2 games.');
});

test('a season reads no event', async () => {
  const stores = launchPartlyTrackedSeason();

  const statements = await recordStatements(stores.database, () => readSeason(stores));

  expect(statements.map(({ sql }) => sql).join()).not.toContain('stat_events');
});

test('a player’s history has their own games, newest first, with a dash where untracked', () => {
  const stores = launchPartlyTrackedSeason();
  recordGame(stores, BASKETBALL_SETUP, ['freeThrow', 'Luca']);
  const { id } = getPlayer(stores, 'Maya');
  const counts = readPlayerCounts(stores);

  const history = buildPlayerHistory(
    listPlayerGames(readTeamGames(stores), counts, id),
    counts,
    id,
  );

  expect(history.games.map(({ figures }) => figures.map(formatFigure).join(' '))).toEqual([
    '— — — 4',
    '1/2 0/0 0/0 2',
  ]);
});

test('level scorers share a position, and a player with only an assist has none', () => {
  const stores = launchTestStores();
  recordGame(stores, {}, ['goal', 'Maya', 'Jo'], ['goal', 'Luca'], ['goal', 'Ade']);
  recordGame(stores, {}, ['goal', 'Maya'], ['goal', 'Luca']);

  const scorers = listScorers(
    selectGameList(stores.database).listings,
    readPlayerCounts(stores),
    getDirectory(stores),
  );

  expect(
    scorers.map(({ position, player, score }) => `${position} ${player.name} ${score}`),
  ).toEqual(['1 Luca 2', '1 Maya 2', '3 Ade 1']);
});
