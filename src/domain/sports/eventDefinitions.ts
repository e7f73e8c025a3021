import { isPass, type EventType } from '../game/events';
import { createCounter, CUSTOM_COUNTER_PREFIX, type CounterDefinition } from './counters';
import type { EventDefinition, EventRole, ScoringSystem } from './scoringSystem';
import { SPORTS } from './sportLabels';

const SUGGESTED_COUNTERS = new Map(
  SPORTS.flatMap((sport) => sport.suggestedCounters).map((counter) => [counter.type, counter]),
);

export function listSuggestedCounterTypes(): EventType[] {
  return Array.from(SUGGESTED_COUNTERS.keys());
}

/** Returns a counter that any sport suggests or that the user named. Null for any other type. */
export function findCounterDefinition(type: EventType): CounterDefinition | null {
  if (type.startsWith(CUSTOM_COUNTER_PREFIX)) {
    const name = type.slice(CUSTOM_COUNTER_PREFIX.length);
    return createCounter(type, name, { pluralLabel: name });
  }
  return SUGGESTED_COUNTERS.get(type) ?? null;
}

export function getCounterDefinition(type: EventType): CounterDefinition {
  const definition = findCounterDefinition(type);
  if (!definition) {
    throw new Error(`No counter has type ${type}`);
  }
  return definition;
}

/** Returns the system's buttons and score variants, without counters. */
export function listEventDefinitions(system: ScoringSystem): EventDefinition[] {
  return system.events.concat(system.scoreVariants ?? []);
}

export function findEventDefinition(
  system: ScoringSystem,
  type: EventType,
): EventDefinition | null {
  return (
    listEventDefinitions(system).find((definition) => definition.type === type) ??
    findCounterDefinition(type)
  );
}

/** Stored and restored events are validated with `findEventDefinition`, so their types exist. */
export function getEventDefinition(system: ScoringSystem, type: EventType): EventDefinition {
  const definition = findEventDefinition(system, type);
  if (!definition) {
    throw new Error(`Scoring system ${system.id} has no event type ${type}`);
  }
  return definition;
}

export function listTypesWithRole(system: ScoringSystem, ...roles: EventRole[]): EventType[] {
  return listEventDefinitions(system)
    .filter(({ role }) => roles.includes(role))
    .map(({ type }) => type);
}

export function hasPasses(system: ScoringSystem): boolean {
  return system.events.some(({ type }) => isPass(type));
}
