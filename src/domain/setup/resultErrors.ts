import { createFieldError, isWholeNumber, type FieldError } from '../fieldErrors';
import { getLeader } from '../game/score';
import { findShootoutError } from '../game/shootout';
import type { BySide } from '../game/sides';
import { MAX_REGULATION_PERIOD_COUNT } from '../periods/periods';
import { getScoringSystem } from '../sports/scoringSystems';
import { isBlankName } from '../teams/names';
import { findTeamsError } from './gameSetup';
import { getDecision, parseEnteredResult, type ResultForm } from './resultForm';

const MAX_SCORE = 999;
/** The limit of each number in the `goalsAndPoints` format. */
const MAX_PART_COUNT = 99;

export type ResultErrors = Record<'teams' | 'goals' | 'score' | 'shootout', FieldError | null>;

function findNumberError(texts: BySide<string>, noun: string, maximum: number): FieldError | null {
  return createFieldError(
    `Enter each team’s ${noun} as a whole number from 0 to ${maximum}.`,
    (side) => !isWholeNumber(texts[side], maximum),
  );
}

function findScoreError(form: ResultForm): FieldError | null {
  const { scoreFormat } = getScoringSystem(form);
  const { scoreTexts } = form;
  switch (scoreFormat.kind) {
    case 'total':
      return findNumberError(scoreTexts, 'score', MAX_SCORE);
    case 'goalsAndPoints':
      return findNumberError(scoreTexts, scoreFormat.pointsLabel.toLowerCase(), MAX_PART_COUNT);
    case 'sets':
      return (
        findNumberError(scoreTexts, 'sets won', MAX_REGULATION_PERIOD_COUNT) ??
        createFieldError(
          `A match has at most ${MAX_REGULATION_PERIOD_COUNT} sets.`,
          () => Number(scoreTexts[1]) + Number(scoreTexts[2]) > MAX_REGULATION_PERIOD_COUNT,
        )
      );
  }
}

function findDecisionError(form: ResultForm, isScoreValid: boolean): FieldError | null {
  if (getDecision(form) !== 'shootout') {
    return null;
  }
  if (isScoreValid && getLeader(parseEnteredResult(form).score) !== null) {
    return {
      message: 'A shootout follows a level score. Enter the score as it stood before the shootout.',
      sides: [],
    };
  }
  return findShootoutError(form.shootoutTexts);
}

export function findResultErrors(form: ResultForm): ResultErrors {
  const hasGoalCounts = getScoringSystem(form).scoreFormat.kind === 'goalsAndPoints';
  const goals = hasGoalCounts ? findNumberError(form.goalTexts, 'goals', MAX_PART_COUNT) : null;
  const score = findScoreError(form);
  return {
    teams:
      createFieldError('Enter both teams’ names.', (side) => isBlankName(form.teams[side].name)) ??
      findTeamsError(form),
    goals,
    score,
    shootout: findDecisionError(form, !goals && !score),
  };
}
