import { sumBy } from '../src/domain/collections';
import type { EventType } from '../src/domain/game/events';
import type { GameSetup } from '../src/domain/game/game';
import { listShownCounterTypes } from '../src/domain/setup/gameCounters';
import type { EventRole, ScoringSystem } from '../src/domain/sports/scoringSystem';
import { getScoringSystem } from '../src/domain/sports/scoringSystems';
import type { RandomGenerator } from './random';

/** Relative frequencies. In a profile, each is one side's usual number of those events in a game. */
export type EventWeights = Record<EventType, number>;

/** What a believable game of one sport looks like. */
export interface SampleProfile {
  periodMinutes: number;
  eventWeights: EventWeights;
  /** For an event after which the same side has another attempt, the outcomes of that attempt. */
  followUps?: Record<EventType, EventWeights>;
}

const ROLE_WEIGHTS: Record<EventRole, number> = {
  score: 6,
  savedShot: 4,
  miss: 6,
  completePass: 120,
  incompletePass: 40,
  counter: 6,
};

const COUNTER_WEIGHTS: EventWeights = {
  foul: 11,
  yellowCard: 1.2,
  redCard: 0.1,
  rebound: 20,
  turnover: 11,
  mark: 60,
  faceOffWon: 28,
  firstDown: 18,
  tackle: 70,
  inside50: 50,
  kickOutWon: 16,
  puckOutWon: 24,
  lineoutWon: 11,
  penaltyConceded: 10,
  dig: 30,
};

const AFTER_TRY = { tryScored: { conversion: 7, kickMiss: 3 } };

/** By the name of a sport, or of a scoring system. */
const SAMPLE_PROFILES: Record<string, SampleProfile> = {
  Goals: {
    periodMinutes: 35,
    eventWeights: { goal: 1.9, shotOnNet: 4.4, shotMiss: 5.7, passComplete: 215, passAttempt: 73 },
  },
  'Ice hockey': { periodMinutes: 20, eventWeights: { goal: 3, shotOnNet: 27, shotMiss: 14 } },
  Basketball: {
    periodMinutes: 14,
    eventWeights: {
      twoPointer: 19,
      twoPointerMiss: 20,
      threePointer: 7,
      threePointerMiss: 14,
      freeThrow: 12,
      freeThrowMiss: 5,
    },
  },
  Netball: {
    periodMinutes: 15,
    eventWeights: { goal: 42, shotMiss: 11, passComplete: 260, passAttempt: 22 },
  },
  'Rugby union': {
    periodMinutes: 40,
    eventWeights: { tryScored: 3.2, penaltyGoal: 2, dropGoal: 0.15, kickMiss: 0.6 },
    followUps: AFTER_TRY,
  },
  'Rugby league': {
    periodMinutes: 40,
    eventWeights: { tryScored: 4, penaltyGoal: 0.8, dropGoal: 0.2, kickMiss: 0.2 },
    followUps: AFTER_TRY,
  },
  'American football': {
    periodMinutes: 20,
    eventWeights: { touchdown: 3, fieldGoal: 1.6, safety: 0.05 },
    followUps: { touchdown: { extraPoint: 9, twoPointConversion: 1 } },
  },
  'Gaelic football': {
    periodMinutes: 35,
    eventWeights: { goal: 1.3, twoPointer: 2.5, point: 14, shotMiss: 11 },
  },
  Hurling: { periodMinutes: 35, eventWeights: { goal: 1.8, point: 22, shotMiss: 14 } },
  'Australian rules': { periodMinutes: 27, eventWeights: { goal: 12, behind: 11, shotMiss: 4 } },
  Ultimate: { periodMinutes: 40, eventWeights: { goal: 12, passComplete: 190, passAttempt: 17 } },
  Volleyball: { periodMinutes: 24, eventWeights: { kill: 38, point: 20, ace: 5, blockPoint: 7 } },
};

function createGenericProfile({ events }: ScoringSystem): SampleProfile {
  const entries = events.map(
    ({ type, role, points }) => [type, ROLE_WEIGHTS[role] / Math.max(1, points)] as const,
  );
  return { periodMinutes: 20, eventWeights: Object.fromEntries(entries) };
}

/** Includes the setup's counters. A system with no profile gets one from its events' roles. */
export function getSampleProfile(setup: GameSetup): SampleProfile {
  const system = getScoringSystem(setup);
  const sport = system.sports.find(({ name }) => name === setup.sport);
  const profile =
    SAMPLE_PROFILES[sport?.name ?? ''] ??
    SAMPLE_PROFILES[system.name] ??
    createGenericProfile(system);
  const counterEntries = listShownCounterTypes(setup).map(
    (type) => [type, COUNTER_WEIGHTS[type] ?? ROLE_WEIGHTS.counter] as const,
  );
  return {
    ...profile,
    eventWeights: { ...profile.eventWeights, ...Object.fromEntries(counterEntries) },
  };
}

export function sumWeights(weights: EventWeights): number {
  return sumBy(Object.values(weights), (weight) => weight);
}

/** Rescales the passes, so that the other events are `shotRate` of the total. */
export function applyShotRate(weights: EventWeights, shotRate: number): EventWeights {
  const { passComplete, passAttempt, ...otherWeights } = weights;
  if (passComplete === undefined || passAttempt === undefined) {
    return weights;
  }
  if (shotRate === 0) {
    return { passComplete, passAttempt };
  }
  const scale = (sumWeights(otherWeights) * (1 / shotRate - 1)) / (passComplete + passAttempt);
  return { ...otherWeights, passComplete: passComplete * scale, passAttempt: passAttempt * scale };
}

export function chooseEventType(getRandom: RandomGenerator, weights: EventWeights): EventType {
  let remainingWeight = getRandom() * sumWeights(weights);
  for (const [type, weight] of Object.entries(weights)) {
    remainingWeight -= weight;
    if (remainingWeight < 0) {
      return type;
    }
  }
  throw new Error(`Expected a positive weight in ${JSON.stringify(weights)}`);
}
