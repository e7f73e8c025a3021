import { isPass, type EventType, type StatEvent } from '../src/domain/game/events';
import type { GameRecord, GameSetup, PossessionSegment } from '../src/domain/game/game';
import type { GameChange } from '../src/domain/game/gameChange';
import { createGame, endPeriod, finishGame } from '../src/domain/game/lifecycle';
import { givePossession, pauseClock } from '../src/domain/game/possession';
import { addLiveEvent } from '../src/domain/game/recording';
import { getOpponent, type Side } from '../src/domain/game/sides';
import { createRandomUuid, type RandomGenerator } from './random';

const BREAK_MS = 10 * 60_000;
const STOPPAGE_RATE = 0.25;

export interface SimulationOptions {
  setup: GameSetup;
  createdAt: number;
  /** The number of plays. A shots-only game logs only those that are shots. */
  eventCount: number;
  periodCount: number;
  periodMinutes: number;
  /** The share of plays that are shots. */
  shotRate: number;
  /** False leaves the clock running in the last period. */
  isFinished: boolean;
}

function chooseEventType(
  getRandom: RandomGenerator,
  shotRate: number,
  passAccuracy: number,
): EventType {
  if (getRandom() >= shotRate) {
    return getRandom() < passAccuracy ? 'passComplete' : 'passAttempt';
  }
  if (getRandom() < 0.48) {
    return 'shotMiss';
  }
  return getRandom() < 0.3 ? 'goal' : 'shotOnNet';
}

/** Plays a random game through the domain's own rules. The result has no clock reference. */
export function simulateGame(getRandom: RandomGenerator, options: SimulationOptions): GameRecord {
  const { setup, eventCount, periodCount } = options;
  const isShotsOnly = setup.buttonLayout === 'shotsOnly';
  const passAccuracy = { 1: 0.7 + getRandom() * 0.14, 2: 0.64 + getRandom() * 0.16 };
  const eventsPerPeriod = Math.ceil(eventCount / periodCount);
  // Stoppages take about a quarter of a period.
  const meanIntervalMs = (options.periodMinutes * 60_000 * 0.75) / eventsPerPeriod;
  const events: StatEvent[] = [];
  const segmentsBySequence = new Map<number, PossessionSegment>();
  let timestamp = options.createdAt;
  let game = createGame(createRandomUuid(getRandom), setup, {
    wallClockMs: timestamp,
    uptimeMs: 0,
    bootCount: null,
  });
  let side: Side = 1;

  function applyChange(change: GameChange): void {
    game = change.game;
    change.segments?.forEach((segment) => segmentsBySequence.set(segment.sequence, segment));
    events.push(...(change.events ?? []));
  }

  for (let eventNumber = 1; eventNumber <= eventCount; eventNumber += 1) {
    const type = chooseEventType(getRandom, options.shotRate, passAccuracy[side]);
    if (!isShotsOnly) {
      applyChange(givePossession(game, side, timestamp));
    }
    timestamp += Math.round(meanIntervalMs * (0.3 + getRandom() * 1.4));
    if (!isShotsOnly || !isPass(type)) {
      applyChange(addLiveEvent(game, { side, type }, timestamp));
    }
    if (eventNumber === eventCount) {
      break;
    }
    if (eventNumber % eventsPerPeriod === 0) {
      applyChange(endPeriod(game, timestamp));
      timestamp += BREAK_MS;
    } else if (type !== 'passComplete') {
      side = getOpponent(side);
      if (type === 'goal' || getRandom() < STOPPAGE_RATE) {
        applyChange(pauseClock(game, timestamp));
        timestamp += Math.round(meanIntervalMs * 5);
      }
    }
  }
  if (options.isFinished) {
    applyChange(finishGame(game, timestamp));
  }
  return {
    game: { ...game, updatedAt: timestamp, clockReference: null },
    events,
    segments: Array.from(segmentsBySequence.values()),
  };
}
