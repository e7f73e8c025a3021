import { createFieldError, isWholeNumber, type FieldError } from '../fieldErrors';
import { isPlayedInSets } from '../sports/scoringSystems';
import { getLeader, getScore, type ScoredGame } from './score';
import { mapSides, type BySide } from './sides';

const MAX_SHOOTOUT_SCORE = 99;

export function canHaveShootout(game: ScoredGame): boolean {
  return !isPlayedInSets(game) && getLeader(getScore(game)) === null;
}

export function findShootoutError(texts: BySide<string>): FieldError | null {
  const isLevel = Number(texts[1]) === Number(texts[2]);
  return (
    createFieldError(
      `Enter a whole number from 0 to ${MAX_SHOOTOUT_SCORE} for each team.`,
      (side) => !isWholeNumber(texts[side], MAX_SHOOTOUT_SCORE),
    ) ?? createFieldError('A shootout needs a winner. Enter two different numbers.', () => isLevel)
  );
}

/** Returns null if `findShootoutError` finds an error. */
export function parseShootout(texts: BySide<string>): BySide<number> | null {
  return findShootoutError(texts) ? null : mapSides((side) => Number(texts[side]));
}
