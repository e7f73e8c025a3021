import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import * as v from 'valibot';
import { buttonLayoutSchema } from '../src/domain/fieldSchemas';
import type { ButtonLayout, GameRecord, GameSetup } from '../src/domain/game/game';
import { getLeader, getScore } from '../src/domain/game/score';
import { createCounters, listOfferedCounterTypes } from '../src/domain/setup/gameCounters';
import { setScoringSystem } from '../src/domain/setup/gameSetup';
import { getUsualPeriodCount, normalizeSetup } from '../src/domain/setup/setupOptions';
import { CUSTOM_COUNTER_PREFIX, MAX_COUNTER_COUNT } from '../src/domain/sports/counters';
import { hasPasses } from '../src/domain/sports/eventDefinitions';
import type { ScoringSystem, Sport } from '../src/domain/sports/scoringSystem';
import { getScoringSystem, SCORING_SYSTEMS } from '../src/domain/sports/scoringSystems';
import { GOALS } from '../src/domain/sports/systems/goals';
import {
  getSampleTeams,
  insertSampleGame,
  LONG_NAME_TEAMS,
  SAMPLE_SETUP,
  type SampleOptions,
} from './sampleGames';
import type { Scenario, ScenarioContext } from './Scenario';

/** The longest name that a counter can have. */
const CUSTOM_COUNTER_TYPE = `${CUSTOM_COUNTER_PREFIX}Second balls won`;
/** A sample game's loser has at least this share of the winner's score. */
const MIN_SCORE_RATIO = 0.5;

interface SportSample {
  system: ScoringSystem;
  sport?: Sport;
  buttonLayout?: ButtonLayout;
  counterCount: number;
}

function createSportSetup({
  system,
  sport = system.sports[0],
  buttonLayout,
  counterCount,
}: SportSample): GameSetup {
  const scoredSetup = setScoringSystem({ ...SAMPLE_SETUP, sport: sport?.name ?? null }, system.id);
  const setup = normalizeSetup({
    ...scoredSetup,
    regulationPeriodCount: getUsualPeriodCount(scoredSetup),
    buttonLayout: buttonLayout ?? scoredSetup.buttonLayout,
  });
  const counterTypes = [...listOfferedCounterTypes(setup), CUSTOM_COUNTER_TYPE];
  return { ...setup, counters: createCounters(counterTypes.slice(0, counterCount), setup) };
}

function isCloseWin({ game }: GameRecord): boolean {
  const score = getScore(game);
  const ratio = Math.min(score[1], score[2]) / Math.max(score[1], score[2]);
  return ratio >= MIN_SCORE_RATIO && ratio < 1;
}

/** A close game that has one score of the system's first variant, such as an own goal. */
function createSystemOptions(system: ScoringSystem): SampleOptions {
  const variantType = system.scoreVariants?.[0]?.type;
  const setup = createSportSetup(
    hasPasses(system)
      ? { system, counterCount: 3 }
      : { system, buttonLayout: 'bothTeams', counterCount: 2 },
  );
  if (variantType === undefined) {
    return { setup, isAccepted: isCloseWin };
  }
  return {
    setup,
    eventWeights: { [variantType]: 0.4 },
    isAccepted: (record) =>
      isCloseWin(record) && record.events.filter(({ type }) => type === variantType).length === 1,
  };
}

function fillSports(context: ScenarioContext): void {
  const today = startOfDay(context.clock.getWallClockMs());
  const iceHockey = GOALS.sports.find(({ name }) => name === 'Ice hockey');
  const games: SampleOptions[] = [
    ...SCORING_SYSTEMS.map(createSystemOptions),
    {
      setup: createSportSetup({
        system: GOALS,
        sport: iceHockey,
        buttonLayout: 'shotsOnly',
        counterCount: 2,
      }),
      isAccepted: ({ game }) => getLeader(getScore(game)) === null,
      shootout: { 1: 3, 2: 2 },
    },
  ];
  games.forEach(({ setup = SAMPLE_SETUP, ...options }, index) =>
    insertSampleGame(context, {
      ...options,
      setup: { ...setup, teams: getSampleTeams(index) },
      createdAt: addHours(subDays(today, index + 1), 10 + (index % 6)).getTime(),
    }),
  );
}

/** One game, from the parameters `system`, `layout`, `counters`, `events`, `longNames` and `finished`. */
function fillSport(context: ScenarioContext): void {
  const { parameters, getNumberParameter } = context;
  const setup = createSportSetup({
    system: getScoringSystem({ scoringSystemId: parameters.get('system') ?? GOALS.id }),
    buttonLayout: v.parse(v.optional(buttonLayoutSchema), parameters.get('layout') ?? undefined),
    counterCount: Math.min(MAX_COUNTER_COUNT, getNumberParameter('counters', 0)),
  });
  const longNames = {
    teams: LONG_NAME_TEAMS,
    counters: setup.counters.map((counter, index) =>
      index === 0 ? { ...counter, type: CUSTOM_COUNTER_TYPE } : counter,
    ),
  };
  insertSampleGame(context, {
    setup: parameters.has('longNames') ? { ...setup, ...longNames } : setup,
    eventCount: parameters.has('events') ? getNumberParameter('events', 0) : undefined,
    isFinished: parameters.has('finished'),
  });
}

export const SPORT_SCENARIOS: Record<string, Scenario> = {
  sports: { fill: fillSports },
  sport: { fill: fillSport },
};
