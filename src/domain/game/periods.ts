import type { Game } from './game';

export const MAX_REGULATION_PERIOD_COUNT = 4;
export const MAX_PERIOD_COUNT = 12;

const ORDINALS = ['1st', '2nd', '3rd', '4th'];

export function getPeriodNoun(regulationPeriodCount: number): 'half' | 'quarter' | 'period' {
  if (regulationPeriodCount === 2) {
    return 'half';
  }
  return regulationPeriodCount === 4 ? 'quarter' : 'period';
}

export function getPeriodName({ regulationPeriodCount }: Game, period: number): string {
  const overtimeNumber = period - regulationPeriodCount;
  if (overtimeNumber <= 0) {
    return `${ORDINALS[period - 1]} ${getPeriodNoun(regulationPeriodCount)}`;
  }
  return overtimeNumber === 1 ? 'Overtime' : `Overtime ${overtimeNumber}`;
}

export function getShortPeriodName({ regulationPeriodCount }: Game, period: number): string {
  const overtimeNumber = period - regulationPeriodCount;
  if (overtimeNumber <= 0) {
    return `${ORDINALS[period - 1]}`;
  }
  return overtimeNumber === 1 ? 'OT' : `OT${overtimeNumber}`;
}

/** Returns the timestamp of the period's first live tap, or null before that tap. */
export function getPeriodStart(game: Game, period: number): number | null {
  return game.periodStartTimestamps[period - 1] ?? null;
}

/** Returns the real time from the start of `period` to `timestamp`, stoppages included. */
export function getPeriodElapsedMs(game: Game, period: number, timestamp: number): number {
  return timestamp - (getPeriodStart(game, period) ?? timestamp);
}

function hasCurrentPeriodStarted(game: Game): boolean {
  return getPeriodStart(game, game.currentPeriod) !== null;
}

/** Returns the last period that has started, or period 1 before the game's first tap. */
export function getLastShownPeriod(game: Game): number {
  return Math.max(1, game.periodStartTimestamps.length);
}

export function listShownPeriods(game: Game): number[] {
  return Array.from({ length: getLastShownPeriod(game) }, (_, index) => index + 1);
}

export function canEndPeriod(game: Game): boolean {
  return (
    game.state !== 'finished' &&
    hasCurrentPeriodStarted(game) &&
    game.currentPeriod < MAX_PERIOD_COUNT
  );
}

export function isOvertimeNext(game: Game): boolean {
  return game.currentPeriod >= game.regulationPeriodCount;
}

/** Records the time of a live tap. The first one in a period starts that period. */
export function registerLiveTap(game: Game, timestamp: number): Game {
  const periodStartTimestamps = hasCurrentPeriodStarted(game)
    ? game.periodStartTimestamps
    : [...game.periodStartTimestamps, timestamp];
  return { ...game, lastTapAt: timestamp, periodStartTimestamps };
}
