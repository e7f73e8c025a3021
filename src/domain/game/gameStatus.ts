import type { Game, GameFacts } from './game';
import { hasBeenPlayed } from './lifecycle';
import { getPeriodName, getPeriodStart, hasCurrentPeriodStarted, isHalfTimeAfter } from './periods';

type LiveStatus =
  | { kind: 'waiting' | 'paused'; label: string }
  | { kind: 'playing'; label: string; periodStartedAt: number };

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

export function getLiveStatus(game: Game): LiveStatus {
  const periodName = getPeriodName(game, game.currentPeriod);
  const periodStartedAt = getPeriodStart(game, game.currentPeriod);
  if (periodStartedAt === null) {
    return { kind: 'waiting', label: getBreakLabel(game) ?? `${periodName} · Not started` };
  }
  if (canResume(game)) {
    return { kind: 'paused', label: `${periodName} · Paused` };
  }
  return { kind: 'playing', label: periodName, periodStartedAt };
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
