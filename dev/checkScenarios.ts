import { millisecondsInMinute } from 'date-fns/constants';
import type { EventType } from '../src/domain/game/events';
import type { GameRecord } from '../src/domain/game/game';
import { applyChange, type GameTransition } from '../src/domain/game/gameChange';
import { setClockReference, takeClockReading } from '../src/domain/game/gameClock';
import { createGame, finishGame } from '../src/domain/game/lifecycle';
import { givePossession } from '../src/domain/game/possession';
import { addLiveEvent } from '../src/domain/game/recording';
import type { Side } from '../src/domain/game/sides';
import { createRandomUuid } from './random';
import { insertSampleRecord, LONG_NAME_TEAMS, SAMPLE_SETUP } from './sampleGames';
import type { Scenario } from './Scenario';

/** A tap, and the minutes until the next one. */
type Step = [GameTransition, number];

/** One possession of `side`, which ends with an event of each of `types`. */
function createAttack(side: Side, minutes: number, ...types: EventType[]): Step[] {
  return [
    [(game, timestamp) => givePossession(game, side, timestamp), minutes],
    ...types.map((type): Step => [
      (game, timestamp) => addLiveEvent(game, { side, type }, timestamp),
      0.13,
    ]),
  ];
}

function repeatSteps(count: number, ...steps: Step[][]): Step[] {
  return Array.from({ length: count }, () => steps.flat()).flat();
}

const END_GAME: Step[] = [[finishGame, 0]];

const HALF = [
  ...repeatSteps(
    4,
    createAttack(1, 2, 'passComplete', 'shotOnNet'),
    createAttack(2, 1.5, 'passAttempt'),
  ),
  ...createAttack(1, 1, 'goal'),
  ...repeatSteps(
    3,
    createAttack(2, 1.5, 'passComplete', 'shotMiss'),
    createAttack(1, 2.2, 'passAttempt'),
  ),
];

/** `&longNames` gives the teams 30-character names. */
function createScenario(...stepGroups: Step[][]): Scenario {
  const steps = stepGroups.flat();
  return {
    fill({ database, clock, getRandom, parameters }) {
      const reading = takeClockReading(clock);
      const teams = parameters.has('longNames') ? LONG_NAME_TEAMS : SAMPLE_SETUP.teams;
      const newGame = createGame(createRandomUuid(getRandom), { ...SAMPLE_SETUP, teams }, reading);
      let record: GameRecord = { game: newGame, events: [], segments: [] };
      let timestamp = newGame.createdAt;
      for (const [transition, minutes] of steps) {
        record = applyChange(record, transition(record.game, timestamp));
        timestamp += Math.round(minutes * millisecondsInMinute);
      }
      const game = setClockReference(record.game, timestamp, reading);
      insertSampleRecord(database, { ...record, game });
    },
  };
}

export const CHECK_SCENARIOS: Record<string, Scenario> = {
  forgottenBreak: createScenario(
    HALF,
    createAttack(2, 15),
    HALF,
    createAttack(2, 1, 'goal'),
    END_GAME,
  ),
  runningIdleSpell: createScenario(HALF, createAttack(2, 72)),
  manyIdleSpells: createScenario(
    HALF,
    createAttack(2, 12),
    createAttack(1, 4),
    createAttack(2, 5),
    HALF,
    END_GAME,
  ),
  missingShots: createScenario(
    repeatSteps(7, createAttack(1, 2, 'shotOnNet'), createAttack(2, 2)),
    createAttack(1, 1, 'goal'),
    createAttack(2, 1, 'goal'),
    END_GAME,
  ),
  missingScore: createScenario(
    repeatSteps(12, createAttack(1, 2.4), createAttack(2, 1.7)),
    END_GAME,
  ),
};
