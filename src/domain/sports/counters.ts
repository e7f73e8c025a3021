import type { EventType } from '../game/events';
import type { EventDefinition } from './scoringSystem';

export const MAX_COUNTER_COUNT = 4;
export const MAX_COUNTER_NAME_LENGTH = 16;

/** The event type of a counter that the user named is this prefix and the name. */
export const CUSTOM_COUNTER_PREFIX = 'custom:';

export interface CounterDefinition extends EventDefinition {
  /** The name of its total. */
  pluralLabel: string;
  /** Heads its column of a box score, in place of a long `pluralLabel`. */
  abbreviation?: string;
  /** True when a higher total is an advantage. */
  isAdvantage: boolean;
}

export function createCounter(
  type: EventType,
  label: string,
  options: Partial<
    Pick<CounterDefinition, 'pluralLabel' | 'shortLabel' | 'abbreviation' | 'icon' | 'isAdvantage'>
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
export const PENALTY = createCounter('penalty', 'Penalty', {
  pluralLabel: 'Penalties',
  abbreviation: 'Pen',
});
export const TURNOVER = createCounter('turnover', 'Turnover', { abbreviation: 'TO' });
export const BLOCK = createCounter('block', 'Block', { isAdvantage: true, abbreviation: 'Blk' });
export const STEAL = createCounter('steal', 'Steal', { isAdvantage: true, abbreviation: 'Stl' });
export const TACKLE = createCounter('tackle', 'Tackle', { isAdvantage: true, abbreviation: 'Tkl' });
export const REBOUND = createCounter('rebound', 'Rebound', {
  isAdvantage: true,
  abbreviation: 'Reb',
});
export const INTERCEPTION = createCounter('interception', 'Interception', {
  shortLabel: 'Intercept',
  isAdvantage: true,
  abbreviation: 'Int',
});
export const YELLOW_CARD = createCounter('yellowCard', 'Yellow card', {
  shortLabel: 'Yellow',
  icon: 'yellowCard',
  abbreviation: 'YC',
});
export const RED_CARD = createCounter('redCard', 'Red card', {
  shortLabel: 'Red',
  icon: 'redCard',
  abbreviation: 'RC',
});

/** Suggested where neither the label nor the scoring system names a sport. */
export const GENERAL_COUNTERS = [FOUL, TURNOVER, PENALTY, BLOCK];
