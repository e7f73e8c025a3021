import { isTimedEvent } from '../game/events';
import type { GameRecord } from '../game/game';
import type { GameChange } from '../game/gameChange';
import { getPoints } from '../game/score';
import { getSetStatus } from '../game/sets';
import { mapSides, type BySide } from '../game/sides';
import { listTypesWithRole } from '../sports/eventDefinitions';
import { getScoringSystem, isPlayedInSets } from '../sports/scoringSystems';
import { reassignPeriods } from './periodMerge';
import { canEndPeriod, setCurrentPeriodEnd } from './periods';

// A set never ends by itself, so the points of the next set can be recorded in a set that was won.

export interface MissedSetEnd {
  /** The points with which the set was first won. */
  points: BySide<number>;
  laterPointCount: number;
  /** The time of the first later point. */
  nextSetStartedAt: number;
}

/** Returns null unless points follow the one that won the current set, and another set is free. */
export function findMissedSetEnd({ game, events }: GameRecord): MissedSetEnd | null {
  if (!isPlayedInSets(game) || !canEndPeriod(game)) {
    return null;
  }
  const scoreTypes = listTypesWithRole(getScoringSystem(game), 'score');
  const scores = events.filter(
    (event) =>
      isTimedEvent(event) && event.period === game.currentPeriod && scoreTypes.includes(event.type),
  );
  const totalPoints = getPoints(game, game.currentPeriod);
  for (const { occurredAt } of scores) {
    // Subtracting from the total keeps a point that was added later, and has no time, in this set.
    const laterScores = scores.filter((score) => score.occurredAt >= occurredAt);
    const points = mapSides(
      (side) => totalPoints[side] - laterScores.filter((score) => score.side === side).length,
    );
    if (getSetStatus(game, points)?.isWon) {
      return { points, laterPointCount: laterScores.length, nextSetStartedAt: occurredAt };
    }
  }
  return null;
}

/** Ends the current set where it was won, and moves the later events to the next set. */
export function endSetAtWinningPoint(record: GameRecord): GameChange {
  const { game } = record;
  const missedEnd = findMissedSetEnd(record);
  if (!missedEnd) {
    return { game };
  }
  const startedAt = missedEnd.nextSetStartedAt;
  const currentPeriod = game.currentPeriod + 1;
  const periods = setCurrentPeriodEnd(game, startedAt).concat({
    startedAt,
    endedAt: null,
    origin: 'tap',
  });
  return reassignPeriods(
    { ...record, game: { ...game, periods, currentPeriod } },
    (period, timestamp) =>
      period === game.currentPeriod && timestamp !== null && timestamp >= startedAt
        ? currentPeriod
        : period,
  );
}
