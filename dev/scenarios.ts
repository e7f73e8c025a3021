import { millisecondsInHour } from 'date-fns/constants';
import { prepareDatabase } from '../src/database/prepareDatabase';
import type { GameSetup } from '../src/domain/game/game';
import type { Database } from '../src/services/Database';
import type { Clock } from '../src/services/device';
import { CHECK_SCENARIOS } from './checkScenarios';
import { LEAGUE_SCENARIOS } from './leagueScenarios';
import { PLAYER_SCENARIOS } from './playerScenarios';
import { createRandomGenerator } from './random';
import { insertSampleGame, insertSampleSeason, LONG_NAME_TEAMS, SAMPLE_SETUP } from './sampleGames';
import type { Scenario, ScenarioContext } from './Scenario';
import { SPORT_SCENARIOS } from './sportScenarios';

const LONG_NAMES_SETUP: GameSetup = {
  ...SAMPLE_SETUP,
  teams: LONG_NAME_TEAMS,
  sport: 'Wheelchair basketball, indoors',
  regulationPeriodCount: 4,
};

function fillSeason(context: ScenarioContext): void {
  insertSampleSeason(
    context,
    context.getNumberParameter('games', 24),
    context.getNumberParameter('plays', 1000),
  );
}

function fillLive(context: ScenarioContext): void {
  fillSeason(context);
  insertSampleGame(context, {
    eventCount: context.getNumberParameter('events', 420),
    isFinished: false,
  });
}

function fillExtremes(context: ScenarioContext): void {
  const longGame = {
    setup: LONG_NAMES_SETUP,
    eventCount: 9000,
    periodCount: 7,
    periodMinutes: 50,
    shotRate: 0.3,
  };
  insertSampleGame(context, longGame);
  insertSampleGame(context, { eventCount: 1400, periodMinutes: 24, shotRate: 0.4 });
  insertSampleGame(context, {
    setup: { ...SAMPLE_SETUP, regulationPeriodCount: 1 },
    eventCount: 90,
    periodCount: 1,
    periodMinutes: 4.5,
    shotRate: 0.2,
  });
  insertSampleGame(context, { ...longGame, isFinished: false });
}

function fillDamagedGame(context: ScenarioContext): void {
  insertSampleSeason(context, 3, 1000);
  context.database.executeSql(`UPDATE games SET team1_color = 'unknown' WHERE rowid = 1`);
}

const SCENARIOS: Record<string, Scenario> = {
  empty: {},
  live: { fill: fillLive },
  season: { fill: fillSeason },
  extremes: { fill: fillExtremes },
  idleClock: {
    fill: (context) =>
      insertSampleGame(context, { isFinished: false, idleMs: 7 * millisecondsInHour }),
  },
  ...SPORT_SCENARIOS,
  ...CHECK_SCENARIOS,
  ...PLAYER_SCENARIOS,
  ...LEAGUE_SCENARIOS,
  damagedGame: { fill: fillDamagedGame },
  failedWrite: { fill: fillLive, failure: { pattern: /^COMMIT/, message: 'disk I/O error' } },
  failedQuery: { failure: { pattern: /game_totals/, message: 'disk I/O error' } },
  fullDatabase: { failure: { pattern: /^PRAGMA/, message: 'database or disk is full' } },
  damagedDatabase: { failure: { pattern: /^PRAGMA/, message: 'file is not a database' } },
  newerDatabase: { fill: ({ database }) => database.executeSql('PRAGMA user_version = 999') },
};

/**
 * Fills an empty database from the URL's parameters: `scenario`, `seed`, `games` (the number of
 * finished games), `plays` (the size of each) and `events` (the size of the running game).
 */
export function loadScenario(
  database: Database,
  clock: Clock,
  parameters: URLSearchParams,
): Database {
  const name = parameters.get('scenario') ?? '';
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${name}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const getNumberParameter = (key: string, defaultValue: number): number =>
    Number(parameters.get(key) ?? defaultValue);
  prepareDatabase(database);
  scenario.fill?.({
    database,
    clock,
    getRandom: createRandomGenerator(getNumberParameter('seed', 1)),
    parameters,
    getNumberParameter,
  });
  return {
    executeSql(sql, sqlParameters) {
      if (scenario.failure?.pattern.test(sql)) {
        throw new Error(scenario.failure.message);
      }
      return database.executeSql(sql, sqlParameters);
    },
  };
}
