import type { ScoringSystem } from '../../sports/scoringSystem';

// Each function returns a difference as a multiple of the smallest one worth reporting. Chance alone
// makes counts differ by about the square root of their sum, so the thresholds grow with that.

/** A percentage and the number of attempts from which it is calculated. */
export interface PercentageSample {
  value: number;
  attemptCount: number;
}

const MIN_COUNT_DIFFERENCE = 3;
const MIN_COUNT_DIFFERENCE_SHARE = 0.15;
const COUNT_DEVIATION_FACTOR = 1.3;

// In percentage points.
const MIN_PERCENTAGE_DIFFERENCE = 8;
const PERCENTAGE_DEVIATION_FACTOR = 60;
const MIN_POSSESSION_DIFFERENCE = 14;

const MIN_RUN_SCORE_COUNT = 5;
const MIN_COMEBACK_SCORE_COUNT = 2;
const MIN_HIGH_SCORING_COMEBACK_SCORE_COUNT = 4;
/** Ranks a comeback above other findings of its size, because it explains the result. */
const COMEBACK_WEIGHT = 2;

export function getCountEffect(first: number, second: number): number {
  const sum = first + second;
  const threshold = Math.max(
    MIN_COUNT_DIFFERENCE,
    COUNT_DEVIATION_FACTOR * Math.sqrt(sum),
    MIN_COUNT_DIFFERENCE_SHARE * sum,
  );
  return Math.abs(first - second) / threshold;
}

export function getPercentageEffect(first: PercentageSample, second: PercentageSample): number {
  const threshold = Math.max(
    MIN_PERCENTAGE_DIFFERENCE,
    PERCENTAGE_DEVIATION_FACTOR * Math.sqrt(1 / first.attemptCount + 1 / second.attemptCount),
  );
  return Math.abs(first.value - second.value) / threshold;
}

export function getPossessionEffect(firstPct: number, secondPct: number): number {
  return Math.abs(firstPct - secondPct) / MIN_POSSESSION_DIFFERENCE;
}

/** The longest run that chance gives grows with the logarithm of the game's number of scores. */
export function getRunEffect(runScoreCount: number, gameScoreCount: number): number {
  return runScoreCount / Math.max(MIN_RUN_SCORE_COUNT, Math.floor(Math.log2(gameScoreCount)) - 1);
}

/** `deficitScoreCount` is the deficit in scores of the game's average value. */
export function getComebackEffect(
  { isHighScoring }: ScoringSystem,
  deficitScoreCount: number,
  totalScoreCount: number,
): number {
  const minScoreCount = isHighScoring
    ? MIN_HIGH_SCORING_COMEBACK_SCORE_COUNT
    : MIN_COMEBACK_SCORE_COUNT;
  const effect = deficitScoreCount / Math.max(minScoreCount, Math.sqrt(totalScoreCount) / 2);
  return effect < 1 ? effect : effect * COMEBACK_WEIGHT;
}
