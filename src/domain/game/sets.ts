import { getScoringSystem } from '../sports/scoringSystems';
import { getLeader, getPoints, getScore, type ScoredGame } from './score';
import type { BySide, Side } from './sides';

interface SetStatus {
  /** The side that leads the current set. */
  side: Side;
  /** True when it has the points to win the set. False when it needs one more. */
  isWon: boolean;
  /** True when winning this set wins the match. */
  decidesMatch: boolean;
}

/**
 * Returns null unless the game is played in sets and a side has set point or has won the set.
 * `setPoints` defaults to the points of the current set.
 */
export function getSetStatus(game: ScoredGame, setPoints?: BySide<number>): SetStatus | null {
  const { scoreFormat } = getScoringSystem(game);
  if (scoreFormat.kind !== 'sets' || game.state === 'finished') {
    return null;
  }
  const points = setPoints ?? getPoints(game, game.currentPeriod);
  const side = getLeader(points);
  if (side === null) {
    return null;
  }
  const isDecidingSet = game.currentPeriod === game.regulationPeriodCount;
  const targetPoints = isDecidingSet ? scoreFormat.decidingSetPoints : scoreFormat.setPoints;
  const missingPoints = Math.max(
    targetPoints - points[side],
    scoreFormat.winningMargin - Math.abs(points[1] - points[2]),
  );
  if (missingPoints > 1) {
    return null;
  }
  const decidesMatch = getScore(game)[side] + 1 > game.regulationPeriodCount / 2;
  return { side, isWon: missingPoints <= 0, decidesMatch };
}

/** Returns "Set point" or "Match point" while one more point wins, and otherwise null. */
export function getSetPointLabel(game: ScoredGame): string | null {
  const status = getSetStatus(game);
  if (!status || status.isWon) {
    return null;
  }
  return status.decidesMatch ? 'Match point' : 'Set point';
}
