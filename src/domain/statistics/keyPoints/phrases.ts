import { formatPercentage } from '../../formatting/format';
import type { GameFacts } from '../../game/game';
import { getPeriodPhrase } from '../../periods/periods';
import { CUSTOM_COUNTER_PREFIX } from '../../sports/counters';
import { getScoringSystem } from '../../sports/scoringSystems';
import type { Metric } from '../metrics';

const NUMBER_WORDS = 'none one two three four five six seven eight nine'.split(' ');

/** A label that ends in a verb, such as "Lineouts won". */
const VERB_LABEL_PATTERN = /^(.+) (won|conceded|completed)$/;

export function spellCount(count: number): string {
  return NUMBER_WORDS[count] ?? String(count);
}

/** Returns " in the 1st half", or nothing for the full game. */
export function getPeriodSuffix(game: GameFacts, period: number | null): string {
  return period === null ? '' : ` in ${getPeriodPhrase(game, period)}`;
}

/** Returns "had five corners" or "won more lineouts" for an `amount` of "five" or "more". */
export function describeCount({ key, label }: Metric, amount: string): string {
  // A name that the user typed can be any part of speech.
  if (key.startsWith(CUSTOM_COUNTER_PREFIX)) {
    return `had ${amount} “${label}”`;
  }
  const [, noun = label, verb = 'had'] = VERB_LABEL_PATTERN.exec(label) ?? [];
  return `${verb} ${amount} ${noun.toLowerCase()}`;
}

/** Returns a predicate such as "completed 76.9% of their passes". */
export function describePercentage(game: GameFacts, metric: Metric, value: number): string {
  const { metrics, attemptNoun = 'attempt' } = getScoringSystem(game);
  const percentage = formatPercentage(value);
  if (metric.group === 'possession') {
    return `had ${percentage} possession`;
  }
  if (metric.group === 'passing') {
    return `completed ${percentage} of their passes`;
  }
  const hasOtherAccuracy = metrics.some(
    ({ key, group, unit }) => key !== metric.key && group === metric.group && unit === metric.unit,
  );
  return hasOtherAccuracy
    ? `made ${percentage} of their ${metric.label.toLowerCase().replace('%', 'attempts')}`
    : `scored with ${percentage} of their ${attemptNoun}s`;
}
