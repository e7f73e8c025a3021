import { countTypes, getEventCounts } from '../game/eventCounts';
import type { EventType } from '../game/events';
import type { Counter, GameFacts, GameSetup } from '../game/game';
import { SIDES, type Side } from '../game/sides';
import {
  CUSTOM_COUNTER_PREFIX,
  GENERAL_COUNTERS,
  MAX_COUNTER_NAME_LENGTH,
} from '../sports/counters';
import { getCounterDefinition, listSuggestedCounterTypes } from '../sports/eventDefinitions';
import { getScoringSystem } from '../sports/scoringSystems';
import { listMatchingSports } from '../sports/sportLabels';
import { listMetrics } from '../statistics/metrics';
import { findLengthError, isSameName, sanitizeName } from '../teams/names';

export type CounterSetup = Pick<GameSetup, 'sport' | 'scoringSystemId' | 'counters'>;

export function listShownCounterTypes({ counters }: Pick<GameSetup, 'counters'>): EventType[] {
  return counters.filter(({ isHidden }) => !isHidden).map(({ type }) => type);
}

/** Returns the sport's suggestions, then the other counters of `setup`. */
export function listOfferedCounterTypes(setup: CounterSetup): EventType[] {
  const sport = listMatchingSports(setup.sport ?? '')[0] ?? getScoringSystem(setup).sports[0];
  const counters = [...(sport?.suggestedCounters ?? GENERAL_COUNTERS), ...setup.counters];
  return Array.from(new Set(counters.map(({ type }) => type)));
}

/** Hides a counter that is shown, and shows any other. `updateCounterSides` sets its sides. */
export function toggleCounter(counters: Counter[], type: EventType): Counter[] {
  if (!counters.some((counter) => counter.type === type)) {
    return [...counters, { type, isHidden: false, sides: [] }];
  }
  return counters.map((counter) =>
    counter.type === type ? { ...counter, isHidden: !counter.isHidden } : counter,
  );
}

/**
 * Returns the counters with the sides that have had each button. A button that was taken away
 * before the first event, or hidden without a count, tracked nothing, so it leaves no zero behind.
 */
export function updateCounterSides(
  game: Pick<GameFacts, 'counters' | 'buttonLayout' | 'periodCounts'>,
): Counter[] {
  const counts = getEventCounts(game);
  const hasCounterButtons = (side: Side): boolean => side === 1 || game.buttonLayout !== 'myTeam';
  return game.counters.map((counter) => {
    if (counter.isHidden) {
      const hasCount = SIDES.some((side) => countTypes(counts[side], [counter.type]) > 0);
      return hasCount ? counter : { ...counter, sides: [] };
    }
    const earlierSides = game.periodCounts.length > 0 ? counter.sides : [];
    const sides = SIDES.filter((side) => hasCounterButtons(side) || earlierSides.includes(side));
    return { ...counter, sides };
  });
}

/** Returns the counters of a game that has not started. */
export function createCounters(
  types: EventType[],
  { buttonLayout }: Pick<GameSetup, 'buttonLayout'>,
): Counter[] {
  const counters = types.map((type) => ({ type, isHidden: false, sides: [] }));
  return updateCounterSides({ counters, buttonLayout, periodCounts: [] });
}

/**
 * Returns the type for a name that the user typed. A name that a counter already has gives that
 * counter, so that "corners" and Corner share one season average.
 */
export function parseCounterName(text: string, offeredTypes: EventType[]): EventType {
  const name = sanitizeName(text);
  const existingType = [...offeredTypes, ...listSuggestedCounterTypes()].find((type) => {
    const { label, pluralLabel } = getCounterDefinition(type);
    return isSameName(label, name) || isSameName(pluralLabel, name);
  });
  return existingType ?? CUSTOM_COUNTER_PREFIX + name;
}

/** Returns the message to show beside a counter's name, or null when `text` is valid or blank. */
export function findCounterNameError(text: string, setup: CounterSetup): string | null {
  const builtInLabels = [
    ...getScoringSystem(setup).events,
    ...listMetrics({ ...setup, counters: [] }),
  ].map(({ label }) => label);
  const { label, pluralLabel } = getCounterDefinition(parseCounterName(text, []));
  if (
    builtInLabels.some(
      (builtInLabel) => isSameName(builtInLabel, label) || isSameName(builtInLabel, pluralLabel),
    )
  ) {
    return 'The game already counts that. Use another name.';
  }
  return findLengthError(text, MAX_COUNTER_NAME_LENGTH);
}
