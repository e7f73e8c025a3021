import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { linkCompetition } from '../src/database/queries/competitionQueries';
import { insertGameRecord } from '../src/database/queries/gameWrites';
import { runInTransaction } from '../src/database/transaction';
import type { GameRecord, GameSetup } from '../src/domain/game/game';
import { setClockReference, takeClockReading } from '../src/domain/game/gameClock';
import type { BySide } from '../src/domain/game/sides';
import { createDefaultSetup } from '../src/domain/setup/gameSetup';
import type { TeamIdentity } from '../src/domain/teams/team';
import type { Database } from '../src/services/Database';
import type { Clock } from '../src/services/device';
import type { RandomGenerator } from './random';
import { simulateGame, type SimulationOptions } from './simulateGame';

export const SAMPLE_SETUP: GameSetup = {
  ...createDefaultSetup({ 1: 'Hawks', 2: 'Owls' }),
  sport: 'Soccer',
};

export const LONG_NAME_TEAMS: BySide<TeamIdentity> = {
  1: { name: 'Saint-Étienne Juniors U14 West', color: 'green' },
  2: { name: 'Lakeview Lions Academy Women B', color: 'purple' },
};

const OPPONENTS: TeamIdentity[] = [
  { name: 'Owls', color: 'orange' },
  { name: 'Riverside United', color: 'red' },
  { name: 'Northgate', color: 'green' },
  { name: 'Lakeview Lions', color: 'yellow' },
  { name: 'Storm', color: 'purple' },
  { name: 'Harbour City', color: 'sky' },
  { name: 'Westfield Rovers', color: 'black' },
];

const KICK_OFF_MINUTES = [845, 630, 1080, 555];

export interface SampleContext {
  database: Database;
  clock: Clock;
  getRandom: RandomGenerator;
}

export interface SampleOptions extends Partial<SimulationOptions> {
  /** How long the clock has been running since the last tap of an unfinished game. */
  idleMs?: number;
  /** Games are simulated until this returns true. */
  isAccepted?: (record: GameRecord) => boolean;
  /** Applies if the game ends level. */
  shootout?: BySide<number> | null;
}

/** Returns Hawks and one of their opponents. */
export function getSampleTeams(index: number): BySide<TeamIdentity> {
  return { ...SAMPLE_SETUP.teams, 2: OPPONENTS[index % OPPONENTS.length] ?? SAMPLE_SETUP.teams[2] };
}

export function insertSampleRecord(database: Database, record: GameRecord): void {
  runInTransaction(database, () =>
    insertGameRecord(database, { ...record, game: linkCompetition(database, record.game) }),
  );
}

export function insertSampleGame(
  { database, clock, getRandom }: SampleContext,
  { idleMs = 0, isAccepted = () => true, shootout = null, ...options }: SampleOptions,
): void {
  const reading = takeClockReading(clock);
  const simulationOptions = {
    setup: SAMPLE_SETUP,
    createdAt: addMinutes(reading.wallClockMs, -90).getTime(),
    isFinished: true,
    ...options,
  };
  let record = simulateGame(getRandom, simulationOptions);
  while (!isAccepted(record)) {
    record = simulateGame(getRandom, simulationOptions);
  }
  const game = setClockReference(
    { ...record.game, shootout },
    record.game.updatedAt + idleMs,
    reading,
  );
  insertSampleRecord(database, { ...record, game });
}

/** Inserts finished games of one team, about two a week. One in ten tracks only shots. */
export function insertSampleSeason(
  context: SampleContext,
  gameCount: number,
  eventCount: number,
): void {
  const today = startOfDay(context.clock.getWallClockMs());
  for (let index = gameCount - 1; index >= 0; index -= 1) {
    const day = subDays(today, Math.floor(3 + index * 3.5));
    insertSampleGame(context, {
      setup: {
        ...SAMPLE_SETUP,
        teams: getSampleTeams(index),
        buttonLayout: index % 10 === 4 ? 'shotsOnly' : 'oneTeam',
      },
      createdAt: addMinutes(day, KICK_OFF_MINUTES[index % KICK_OFF_MINUTES.length] ?? 0).getTime(),
      eventCount,
      shotRate: 0.025,
    });
  }
}
