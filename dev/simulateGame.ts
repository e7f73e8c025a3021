import { millisecondsInMinute } from 'date-fns/constants';
import { isPass, type EventInput, type StatEvent } from '../src/domain/game/events';
import type { Game, GameRecord, GameSetup, PossessionSegment } from '../src/domain/game/game';
import type { GameTransition } from '../src/domain/game/gameChange';
import { createGame, endPeriod, finishGame } from '../src/domain/game/lifecycle';
import { givePossession, pauseClock } from '../src/domain/game/possession';
import { addLiveEvent } from '../src/domain/game/recording';
import { getPoints } from '../src/domain/game/score';
import { getSetStatus } from '../src/domain/game/sets';
import { getOpponent, SIDES, type BySide, type Side } from '../src/domain/game/sides';
import { canHaveAssist, canHavePlayer } from '../src/domain/players/attribution';
import { getEventDefinition } from '../src/domain/sports/eventDefinitions';
import { getScoringSystem } from '../src/domain/sports/scoringSystems';
import { createRandomUuid, type RandomGenerator } from './random';
import {
  applyShotRate,
  chooseEventType,
  getSampleProfile,
  sumWeights,
  type EventWeights,
  type SampleProfile,
} from './sampleProfiles';

const BREAK_MS = 5 * millisecondsInMinute;
const MAX_STOPPAGE_MS = 20_000;
/** A longer wait for the next event is filled with changes of possession. */
const MAX_POSSESSION_MS = 75_000;
const STOPPAGE_RATE = 0.25;
const ASSIST_RATE = 0.55;

/** What is left out comes from the sport's profile. */
export interface SimulationOptions {
  setup: GameSetup;
  createdAt: number;
  /** False leaves the last period in play. */
  isFinished: boolean;
  /** Includes the events that the layout has no button for, which are not logged. */
  eventCount?: number;
  periodCount?: number;
  periodMinutes?: number;
  /** The share of events that are not passes. */
  shotRate?: number;
  /** Adds to or replaces the profile's weights, such as `{ ownGoal: 0.3 }`. */
  eventWeights?: EventWeights;
  /** Every event but a pass goes to one of these players, the first ones most often. */
  playerIds?: BySide<string[]>;
}

interface Simulation {
  getRandom: RandomGenerator;
  profile: SampleProfile;
  game: Game;
  events: StatEvent[];
  segmentsBySequence: Map<number, PossessionSegment>;
  timestamp: number;
  /** The side that has the ball. */
  side: Side;
}

function applyTransition(simulation: Simulation, transition: GameTransition): void {
  const { game, events = [], segments = [] } = transition(simulation.game, simulation.timestamp);
  simulation.game = game;
  simulation.events.push(...events);
  segments.forEach((segment) => simulation.segmentsBySequence.set(segment.sequence, segment));
}

function recordSimulatedEvent(simulation: Simulation, { side, type }: EventInput): void {
  const { buttonLayout } = simulation.game;
  const { role } = getEventDefinition(getScoringSystem(simulation.game), type);
  const hasNoButton =
    (buttonLayout === 'shotsOnly' && isPass(type)) ||
    (buttonLayout === 'myTeam' && side === 2 && role !== 'score');
  if (!hasNoButton) {
    applyTransition(simulation, (game, timestamp) => addLiveEvent(game, { side, type }, timestamp));
  }
}

function simulatePossession(simulation: Simulation, durationMs: number): void {
  const isTimed =
    simulation.game.buttonLayout !== 'shotsOnly' &&
    !getScoringSystem(simulation.game).hasNoPossession;
  const endTimestamp = simulation.timestamp + Math.ceil(durationMs);
  while (simulation.timestamp < endTimestamp) {
    if (isTimed) {
      applyTransition(simulation, (game, timestamp) =>
        givePossession(game, simulation.side, timestamp),
      );
    }
    const possessionMs = Math.round(MAX_POSSESSION_MS * (0.3 + simulation.getRandom() * 0.7));
    simulation.timestamp = Math.min(endTimestamp, simulation.timestamp + possessionMs);
    if (simulation.timestamp < endTimestamp) {
      simulation.side = getOpponent(simulation.side);
    }
  }
}

function simulateEvent(simulation: Simulation, meanIntervalMs: number): void {
  const { getRandom, profile } = simulation;
  const system = getScoringSystem(simulation.game);
  simulatePossession(simulation, meanIntervalMs * (0.3 + getRandom() * 1.2));
  const type = chooseEventType(getRandom, profile.eventWeights);
  const { role } = getEventDefinition(system, type);
  if (role === 'counter' || system.hasNoPossession) {
    recordSimulatedEvent(simulation, { side: getRandom() < 0.5 ? 1 : 2, type });
    return;
  }
  const { side } = simulation;
  recordSimulatedEvent(simulation, { side, type });
  if (role === 'completePass') {
    return;
  }
  if (role === 'score' || getRandom() < STOPPAGE_RATE) {
    applyTransition(simulation, pauseClock);
    simulation.timestamp += Math.round(Math.min(MAX_STOPPAGE_MS, meanIntervalMs * 3));
  }
  const followUpWeights = profile.followUps?.[type];
  if (followUpWeights) {
    recordSimulatedEvent(simulation, { side, type: chooseEventType(getRandom, followUpWeights) });
  }
  simulation.side = getOpponent(side);
}

function simulateBreak(simulation: Simulation): void {
  applyTransition(simulation, endPeriod);
  simulation.timestamp += BREAK_MS;
}

function simulatePeriods(simulation: Simulation, periodCount: number, eventCount: number): void {
  for (let period = 1; period <= periodCount; period += 1) {
    if (period > 1) {
      simulateBreak(simulation);
    }
    const endTimestamp =
      simulation.timestamp + simulation.profile.periodMinutes * millisecondsInMinute;
    for (
      let remainingCount = Math.ceil(eventCount / periodCount);
      remainingCount > 0;
      remainingCount -= 1
    ) {
      simulateEvent(simulation, Math.max(1, endTimestamp - simulation.timestamp) / remainingCount);
    }
  }
}

/** Simulates sets until a side has won the match. An unfinished match stops part-way through its second set. */
function simulateSets(simulation: Simulation, setPoints: number, isFinished: boolean): void {
  const meanIntervalMs =
    (simulation.profile.periodMinutes * millisecondsInMinute) / (2 * setPoints);
  for (;;) {
    simulateEvent(simulation, meanIntervalMs);
    const status = getSetStatus(simulation.game);
    const isStopped = !isFinished && getPoints(simulation.game, 2)[1] > setPoints / 2;
    if (isStopped || (status?.isWon && status.decidesMatch)) {
      return;
    }
    if (status?.isWon) {
      simulateBreak(simulation);
    }
  }
}

function assignPlayers(
  { game, getRandom }: Simulation,
  event: StatEvent,
  playerIds: string[],
): StatEvent {
  const system = getScoringSystem(game);
  if (!canHavePlayer(system, event.type)) {
    return event;
  }
  const choosePlayerId = (ids: string[]): string | null =>
    ids[Math.floor(getRandom() ** 1.7 * ids.length)] ?? null;
  const playerId = choosePlayerId(playerIds);
  const hasAssist = canHaveAssist(system, event.type) && getRandom() < ASSIST_RATE;
  const assistPlayerId = hasAssist
    ? choosePlayerId(playerIds.filter((id) => id !== playerId))
    : null;
  return { ...event, playerId, assistPlayerId };
}

function createProfile({ setup, shotRate, ...options }: SimulationOptions): SampleProfile {
  const profile = getSampleProfile(setup);
  const eventWeights = { ...profile.eventWeights, ...options.eventWeights };
  return {
    ...profile,
    periodMinutes: options.periodMinutes ?? profile.periodMinutes,
    eventWeights: shotRate === undefined ? eventWeights : applyShotRate(eventWeights, shotRate),
  };
}

/** Simulates a random game through the domain's own rules. The result has no clock reference. */
export function simulateGame(getRandom: RandomGenerator, options: SimulationOptions): GameRecord {
  const { setup, createdAt, isFinished, eventCount, playerIds } = options;
  const { scoreFormat } = getScoringSystem(setup);
  const reading = { wallClockMs: createdAt, uptimeMs: 0, bootCount: null };
  const simulation: Simulation = {
    getRandom,
    profile: createProfile(options),
    game: createGame(createRandomUuid(getRandom), setup, reading),
    events: [],
    segmentsBySequence: new Map(),
    timestamp: createdAt,
    side: 1,
  };
  if (scoreFormat.kind === 'sets' && eventCount === undefined) {
    simulateSets(simulation, scoreFormat.setPoints, isFinished);
  } else {
    simulatePeriods(
      simulation,
      options.periodCount ?? setup.regulationPeriodCount,
      eventCount ?? SIDES.length * sumWeights(getSampleProfile(setup).eventWeights),
    );
  }
  if (isFinished) {
    applyTransition(simulation, finishGame);
  } else {
    // Restarts the clock if the last event stopped it.
    simulatePossession(simulation, 1);
  }
  return {
    game: { ...simulation.game, updatedAt: simulation.timestamp, clockReference: null },
    events: simulation.events.map((event) =>
      playerIds ? assignPlayers(simulation, event, playerIds[event.side]) : event,
    ),
    segments: Array.from(simulation.segmentsBySequence.values()),
  };
}
