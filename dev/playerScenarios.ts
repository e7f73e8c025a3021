import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { insertPlayer } from '../src/database/queries/playerQueries';
import type { GameSetup } from '../src/domain/game/game';
import { createCounters } from '../src/domain/setup/gameCounters';
import { CUSTOM_COUNTER_PREFIX } from '../src/domain/sports/counters';
import { BASKETBALL } from '../src/domain/sports/systems/basketball';
import { createRandomUuid } from './random';
import {
  getSampleTeams,
  insertSampleGame,
  LONG_NAME_TEAMS,
  SAMPLE_SETUP,
  type SampleOptions,
} from './sampleGames';
import type { Scenario, ScenarioContext } from './Scenario';

// Each roster is "number name" entries, the busiest players first.
const HAWKS = '7 Maya, 9 Ade, 10 Luca, 5 Jo, 11 Ren, 8 Kit, 4 Sam, 14 Ira, 17, 2 Eli, 1 Noor';
const STORM = '7 Maya, 10 Luca, 9 Ade, 4 Sam, 5 Jo, 23 Sam, 0 Tess, 00 Omar';
const LIONS = '3 Zoe, 12 Priya, 8 Finn, 21 Hana, 30 Theo, 15';
const LARGE_ROSTER = [
  '100 Maximiliana Featherstonehaugh, 88 Alexandra Papadopoulou-Jónsson, Christopher Vanderbilt',
  '27 Alexandra Papadopoulou-Smith, Sam, Sam, 31 Nguyễn, 32 Zoë, 33 Björn, 34 Oluwaseun, 35 Fatima',
  HAWKS,
  LIONS,
].join(', ');

function createSetup(changes: Partial<GameSetup>, counterTypes: string[]): GameSetup {
  const setup = { ...SAMPLE_SETUP, ...changes };
  return { ...setup, counters: createCounters(counterTypes, setup) };
}

const BASKETBALL_CHANGES: Partial<GameSetup> = {
  teams: { 1: { name: 'Storm', color: 'purple' }, 2: { name: 'Lakeview Lions', color: 'yellow' } },
  sport: 'Basketball',
  scoringSystemId: BASKETBALL.id,
  regulationPeriodCount: 4,
  buttonLayout: 'bothTeams',
};

/** Returns the ids of the new players. */
function insertRoster(
  { database, getRandom }: ScenarioContext,
  teamName: string,
  roster: string,
): string[] {
  return roster.split(', ').map((entry) => {
    const shirtNumber = /^\d+/.exec(entry)?.[0] ?? null;
    const name = entry.replace(/^\d+ ?/, '') || null;
    const id = createRandomUuid(getRandom);
    insertPlayer(database, { id, teamName, shirtNumber, name, isRetired: false });
    return id;
  });
}

/**
 * The parameter `live` picks the running game: `soccer`, `basketball`, `extremes` or `none`.
 * `events` sets its size.
 */
function fillPlayers(context: ScenarioContext): void {
  const soccer = {
    setup: createSetup({}, ['corner', 'foul', 'yellowCard', 'redCard']),
    playerIds: { 1: insertRoster(context, 'Hawks', HAWKS), 2: [] },
  };
  const basketball = {
    setup: createSetup(BASKETBALL_CHANGES, ['rebound']),
    playerIds: {
      1: insertRoster(context, 'Storm', STORM),
      2: insertRoster(context, 'Lakeview Lions', LIONS),
    },
  };
  const extremes = {
    setup: createSetup({ ...BASKETBALL_CHANGES, teams: LONG_NAME_TEAMS }, [
      'rebound',
      'steal',
      'foul',
      `${CUSTOM_COUNTER_PREFIX}Second balls won`,
    ]),
    playerIds: { 1: insertRoster(context, LONG_NAME_TEAMS[1].name, LARGE_ROSTER), 2: [] },
  };
  const soccerSeason = [0, 1, 2, 5, 6].map((opponentIndex) => ({
    ...soccer,
    setup: { ...SAMPLE_SETUP, teams: getSampleTeams(opponentIndex) },
  }));

  const today = startOfDay(context.clock.getWallClockMs());
  [basketball, extremes, ...soccerSeason, basketball, basketball].forEach((options, index) =>
    insertSampleGame(context, {
      ...options,
      createdAt: addHours(subDays(today, index + 1), 14).getTime(),
    }),
  );
  const liveGames: Record<string, SampleOptions> = { soccer, basketball, extremes };
  const liveGame = liveGames[context.parameters.get('live') ?? 'soccer'];
  if (liveGame) {
    insertSampleGame(context, {
      ...liveGame,
      eventCount: context.parameters.has('events')
        ? context.getNumberParameter('events', 0)
        : undefined,
      isFinished: false,
    });
  }
}

export const PLAYER_SCENARIOS: Record<string, Scenario> = { players: { fill: fillPlayers } };
