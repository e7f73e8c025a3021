import { isPlayedInSets } from '../sports/scoringSystems';
import { getLeader, getScore, type ScoredGame } from './score';
import { mapSides, SIDES, type BySide, type Side } from './sides';

const MAX_SHOOTOUT_SCORE = 99;

export interface ShootoutError {
  message: string;
  /** The sides whose fields are wrong. */
  sides: readonly Side[];
}

export function canHaveShootout(game: ScoredGame): boolean {
  return !isPlayedInSets(game) && getLeader(getScore(game)) === null;
}

function isShootoutScore(text: string): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) <= MAX_SHOOTOUT_SCORE;
}

export function findShootoutError(texts: BySide<string>): ShootoutError | null {
  const sides = SIDES.filter((side) => !isShootoutScore(texts[side]));
  if (sides.length > 0) {
    const message = `Enter a whole number from 0 to ${MAX_SHOOTOUT_SCORE} for each team.`;
    return { message, sides };
  }
  if (Number(texts[1]) === Number(texts[2])) {
    return { message: 'A shootout needs a winner. Enter two different numbers.', sides: SIDES };
  }
  return null;
}

/** Returns null if `findShootoutError` finds an error. */
export function parseShootout(texts: BySide<string>): BySide<number> | null {
  return findShootoutError(texts) ? null : mapSides((side) => Number(texts[side]));
}
