import { joinDetails } from '../formatting/format';
import {
  getPeriodName,
  getPeriodStart,
  hasCurrentPeriodStarted,
  isHalfTimeAfter,
} from '../periods/periods';
import { isPlayedInSets } from '../sports/scoringSystems';
import type { Game, GameFacts } from './game';
import { hasBeenPlayed } from './lifecycle';
import { MAX_SEGMENT_MS } from './possession';
import { getSetPointLabel } from './sets';

interface LiveStatus {
  kind: 'waiting' | 'paused' | 'playing';
  label: string;
}

/** Returns "Half-time" or "Break" between two periods, and null at any other time. */
export function getBreakLabel(game: GameFacts): string | null {
  if (game.currentPeriod === 1 || hasCurrentPeriodStarted(game)) {
    return null;
  }
  return isHalfTimeAfter(game, game.currentPeriod - 1) ? 'Half-time' : 'Break';
}

/** Returns true after Pause. A break between periods is also `paused`, but no team has the ball. */
export function canResume(game: Game): boolean {
  return game.state === 'paused' && game.possessionSide !== null;
}

export function getLiveStatus(
  game: Game,
  periodName: string = getPeriodName(game, game.currentPeriod),
): LiveStatus {
  if (!hasCurrentPeriodStarted(game)) {
    return { kind: 'waiting', label: getBreakLabel(game) ?? `${periodName} · Not started` };
  }
  if (isPlayedInSets(game)) {
    return { kind: 'playing', label: joinDetails(periodName, getSetPointLabel(game)) };
  }
  return canResume(game)
    ? { kind: 'paused', label: `${periodName} · Paused` }
    : { kind: 'playing', label: periodName };
}

/**
 * Returns the start from which the status badge counts, or null when it shows no time: before the
 * period, during a pause, in a set, and once 6 hours have passed since the last tap.
 */
export function getShownClockStart(game: Game, timestamp: number): number | null {
  const isAbandoned = timestamp - game.lastTapAt >= MAX_SEGMENT_MS;
  return isAbandoned || canResume(game) || isPlayedInSets(game)
    ? null
    : getPeriodStart(game, game.currentPeriod);
}

/** Returns the status that lists, Summary and shares show. */
export function getProgressLabel(game: GameFacts): string {
  if (game.state !== 'finished') {
    return getBreakLabel(game) ?? 'In progress';
  }
  if (game.isIncomplete) {
    return hasBeenPlayed(game) ? 'Not finished' : 'Not played';
  }
  return 'Final';
}
