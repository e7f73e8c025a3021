import type { EventType } from '../game/events';
import type { EventDefinition } from './scoringSystem';

export const MAX_COUNTER_COUNT = 4;
export const MAX_COUNTER_NAME_LENGTH = 16;

/** The event type of a counter that the user named is this prefix and the name. */
export const CUSTOM_COUNTER_PREFIX = 'custom:';

export interface CounterDefinition extends EventDefinition {
  /** The name of its total. */
  pluralLabel: string;
  /** True when a higher total is an advantage. */
  isAdvantage: boolean;
}

export function createCounter(
  type: EventType,
  label: string,
  options: Partial<
    Pick<CounterDefinition, 'pluralLabel' | 'shortLabel' | 'icon' | 'isAdvantage'>
  > = {},
): CounterDefinition {
  return {
    type,
    role: 'counter',
    points: 0,
    label,
    pluralLabel: `${label}s`,
    icon: 'tally',
    description: 'One for each tap. It doesn’t change the score.',
    metricKey: type,
    isAdvantage: false,
    ...options,
  };
}

// The counters that sports of several systems suggest.

export const FOUL = createCounter('foul', 'Foul');
export const PENALTY = createCounter('penalty', 'Penalty', { pluralLabel: 'Penalties' });
export const TURNOVER = createCounter('turnover', 'Turnover');
export const BLOCK = createCounter('block', 'Block', { isAdvantage: true });
export const STEAL = createCounter('steal', 'Steal', { isAdvantage: true });
export const TACKLE = createCounter('tackle', 'Tackle', { isAdvantage: true });
export const REBOUND = createCounter('rebound', 'Rebound', { isAdvantage: true });
export const INTERCEPTION = createCounter('interception', 'Interception', {
  shortLabel: 'Intercept',
  isAdvantage: true,
});
export const YELLOW_CARD = createCounter('yellowCard', 'Yellow card', {
  shortLabel: 'Yellow',
  icon: 'yellowCard',
});
export const RED_CARD = createCounter('redCard', 'Red card', {
  shortLabel: 'Red',
  icon: 'redCard',
});

/** Suggested where neither the label nor the scoring system names a sport. */
export const GENERAL_COUNTERS = [FOUL, TURNOVER, PENALTY, BLOCK];
