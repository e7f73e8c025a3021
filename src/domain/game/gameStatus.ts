import type { Game } from './game';
import { getPeriodName, getPeriodStart } from './periods';

type LiveStatus =
  | { kind: 'waiting' | 'paused'; label: string }
  | { kind: 'playing'; label: string; periodStartedAt: number };

function getWaitingLabel(game: Game): string {
  if (game.currentPeriod === 1) {
    return `${getPeriodName(game, 1)} · Not started`;
  }
  const completedPeriodCount = game.currentPeriod - 1;
  return completedPeriodCount * 2 === game.regulationPeriodCount ? 'Half-time' : 'Break';
}

/** Returns true after Pause. A break between periods is also `paused`, but no team has the ball. */
export function canResume(game: Game): boolean {
  return game.state === 'paused' && game.possessionSide !== null;
}

export function getLiveStatus(game: Game): LiveStatus {
  const periodStartedAt = getPeriodStart(game, game.currentPeriod);
  if (periodStartedAt === null) {
    return { kind: 'waiting', label: getWaitingLabel(game) };
  }
  const periodName = getPeriodName(game, game.currentPeriod);
  if (canResume(game)) {
    return { kind: 'paused', label: `${periodName} · Paused` };
  }
  return { kind: 'playing', label: periodName, periodStartedAt };
}

export function getProgressLabel(game: Game): string {
  return game.state === 'finished' ? 'Final' : 'In progress';
}
