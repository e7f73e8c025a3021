import type { Game, GameFacts, GameSetup, Period } from '../game/game';
import { isPlayedInSets } from '../sports/scoringSystems';

export const MAX_REGULATION_PERIOD_COUNT = 5;
export const MAX_PERIOD_COUNT = 12;

const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th'];

type PeriodFormat = Pick<GameSetup, 'scoringSystemId' | 'regulationPeriodCount'>;

export function getPeriodNoun(game: PeriodFormat): 'half' | 'quarter' | 'period' | 'set' {
  const { regulationPeriodCount } = game;
  if (isPlayedInSets(game)) {
    return 'set';
  }
  if (regulationPeriodCount === 2) {
    return 'half';
  }
  return regulationPeriodCount === 4 ? 'quarter' : 'period';
}

export function getPeriodName(game: PeriodFormat, period: number): string {
  if (isPlayedInSets(game)) {
    return `Set ${period}`;
  }
  const overtimeNumber = period - game.regulationPeriodCount;
  if (overtimeNumber <= 0) {
    return `${ORDINALS[period - 1]} ${getPeriodNoun(game)}`;
  }
  return overtimeNumber === 1 ? 'Overtime' : `Overtime ${overtimeNumber}`;
}

/** Returns the name as it reads inside a sentence: "the 1st half", "overtime", "set 2". */
export function getPeriodPhrase(game: PeriodFormat, period: number): string {
  const name = getPeriodName(game, period).toLowerCase();
  return isPlayedInSets(game) || period > game.regulationPeriodCount ? name : `the ${name}`;
}

export function isHalfTimeAfter(game: PeriodFormat, period: number): boolean {
  return period * 2 === game.regulationPeriodCount;
}

export function getShortPeriodName(
  { regulationPeriodCount }: PeriodFormat,
  period: number,
): string {
  const overtimeNumber = period - regulationPeriodCount;
  if (overtimeNumber <= 0) {
    return `${ORDINALS[period - 1]}`;
  }
  return overtimeNumber === 1 ? 'OT' : `OT${overtimeNumber}`;
}

/** Returns null for a period that has neither started nor ended. */
export function getPeriodStart(game: GameFacts, period: number): number | null {
  return game.periods[period - 1]?.startedAt ?? null;
}

/** Returns the real time from the start of `period` to `timestamp`, stoppages included. */
export function getPeriodElapsedMs(game: Game, period: number, timestamp: number): number {
  return timestamp - (getPeriodStart(game, period) ?? timestamp);
}

/** Returns true if a timed event or a counted segment of `period` can lie at `timestamp`. */
export function isWithinPeriod(game: Game, period: number, timestamp: number): boolean {
  const entry = game.periods[period - 1];
  return (
    entry !== undefined &&
    entry.origin !== 'skipped' &&
    timestamp >= entry.startedAt &&
    timestamp <= (entry.endedAt ?? game.updatedAt)
  );
}

/** Returns true for the period to which the next live tap belongs. */
export function isLivePeriod(game: GameFacts, period: number): boolean {
  return period === game.currentPeriod && game.state !== 'finished';
}

export function hasCurrentPeriodStarted(game: GameFacts): boolean {
  return getPeriodStart(game, game.currentPeriod) !== null;
}

/** Returns the last period that has started, ended or has an event, or 1 before the game's first tap. */
export function getLastShownPeriod(game: GameFacts): number {
  return Math.max(1, game.periods.length, game.periodCounts.length);
}

export function listShownPeriods(game: GameFacts): number[] {
  return Array.from({ length: getLastShownPeriod(game) }, (_, index) => index + 1);
}

export function canEndPeriod(game: Game): boolean {
  const maxPeriodCount = isPlayedInSets(game) ? game.regulationPeriodCount : MAX_PERIOD_COUNT;
  return game.state !== 'finished' && game.currentPeriod < maxPeriodCount;
}

export function isOvertimeNext(game: Game): boolean {
  return !isPlayedInSets(game) && game.currentPeriod >= game.regulationPeriodCount;
}

/** Records the time of a live tap. The first one in a period starts that period. */
export function registerLiveTap(game: Game, timestamp: number): Game {
  const periods: Period[] = hasCurrentPeriodStarted(game)
    ? game.periods
    : [...game.periods, { startedAt: timestamp, endedAt: null, origin: 'tap' }];
  return { ...game, lastTapAt: timestamp, periods };
}

export function createSkippedPeriod(timestamp: number): Period {
  return { startedAt: timestamp, endedAt: timestamp, origin: 'skipped' };
}

/** Returns the periods with `entries` in place of the entry of `period`, which need not exist. */
export function replacePeriod(game: GameFacts, period: number, ...entries: Period[]): Period[] {
  return [...game.periods.slice(0, period - 1), ...entries, ...game.periods.slice(period)];
}

/** Returns the periods with the current one ended at `endedAt`, or back in play if that is null. */
export function setCurrentPeriodEnd(game: Game, endedAt: number | null): Period[] {
  return game.periods.map((period, index) =>
    index + 1 === game.currentPeriod ? { ...period, endedAt } : period,
  );
}
