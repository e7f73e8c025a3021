import { sumBy } from '../collections';
import { listEventDefinitions } from '../sports/eventDefinitions';
import type { ScoringSystem } from '../sports/scoringSystem';
import { getScoringSystem, isPlayedInSets } from '../sports/scoringSystems';
import { getEventCounts, type EventCounts } from './eventCounts';
import type { GameFacts } from './game';
import { mapSides, type BySide, type Side } from './sides';

// The only place where events become a score.

export type ScoredGame = Pick<
  GameFacts,
  | 'scoringSystemId'
  | 'regulationPeriodCount'
  | 'state'
  | 'isIncomplete'
  | 'currentPeriod'
  | 'periodCounts'
  | 'shootout'
  | 'enteredResult'
>;

export function calculateScore(system: ScoringSystem, counts: EventCounts): number {
  return sumBy(listEventDefinitions(system), ({ type, points }) => points * (counts[type] ?? 0));
}

/** Returns the points of `goalCount` goals in the `goalsAndPoints` format, and 0 in any other. */
export function calculateGoalPoints(system: ScoringSystem, goalCount: number = 0): number {
  const { scoreFormat } = system;
  return scoreFormat.kind === 'goalsAndPoints'
    ? calculateScore(system, { [scoreFormat.goalType]: goalCount })
    : 0;
}

/** Returns the points of one period, or of every period when `period` is null. */
export function getPoints(game: ScoredGame, period: number | null): BySide<number> {
  const system = getScoringSystem(game);
  const counts = getEventCounts(game, period);
  return mapSides((side) => calculateScore(system, counts[side]));
}

export function getLeader(score: BySide<number>): Side | null {
  if (score[1] === score[2]) {
    return null;
  }
  return score[1] > score[2] ? 1 : 2;
}

/** Returns true for a game that counts in records, tables and a team's statistics. */
export function isResult({ state, isIncomplete }: ScoredGame): boolean {
  return state === 'finished' && !isIncomplete;
}

/** An ended set goes to its leader, and a level one to nobody. End Game ends the current set. */
function countSetsWon(game: ScoredGame): BySide<number> {
  const endedSetCount = isResult(game) ? game.periodCounts.length : game.currentPeriod - 1;
  const winners = Array.from({ length: endedSetCount }, (_, index) =>
    getLeader(getPoints(game, index + 1)),
  );
  return mapSides((side) => winners.filter((winner) => winner === side).length);
}

/** Returns the score that decides the game: the sets won or the points, without a shootout. */
export function getScore(game: ScoredGame): BySide<number> {
  if (game.enteredResult) {
    return game.enteredResult.score;
  }
  return isPlayedInSets(game) ? countSetsWon(game) : getPoints(game, null);
}

/** Returns null unless the game is a level result, which a correction or Reopen can change. */
export function getShootout(game: ScoredGame): BySide<number> | null {
  return game.shootout && isResult(game) && getLeader(getScore(game)) === null
    ? game.shootout
    : null;
}

/** Returns the side that leads or won, a shootout included. */
export function getWinner(game: ScoredGame): Side | null {
  return getLeader(getShootout(game) ?? getScore(game));
}

/** Returns true when regulation ended level and overtime or a shootout gave a winner. */
export function isDecidedAfterRegulation(game: ScoredGame): boolean {
  if (isPlayedInSets(game) || getWinner(game) === null) {
    return false;
  }
  if (getShootout(game)) {
    return true;
  }
  if (game.enteredResult) {
    return game.enteredResult.isAfterOvertime;
  }
  const periodCounts = game.periodCounts.slice(0, game.regulationPeriodCount);
  return getLeader(getPoints({ ...game, periodCounts }, null)) === null;
}
