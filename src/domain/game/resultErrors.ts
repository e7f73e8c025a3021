import { findCompetitionError, type CompetitionSetup } from '../competitions/gameCompetition';
import { getScoringSystem } from '../sports/scoringSystems';
import { findNameError, isBlankName } from '../teams/names';
import { MAX_REGULATION_PERIOD_COUNT } from './periods';
import { getDecision, parseEnteredResult, type ResultForm } from './resultForm';
import { getLeader } from './score';
import { findShootoutError } from './shootout';
import { SIDES, type BySide, type Side } from './sides';

const MAX_SCORE = 999;
/** The limit of each number in the `goalsAndPoints` format. */
const MAX_PART_COUNT = 99;

export interface FieldError {
  message: string;
  /** The sides whose fields are wrong. */
  sides: readonly Side[];
}

export type ResultErrors = Record<'teams' | 'goals' | 'score' | 'shootout', FieldError | null>;

function createFieldError(message: string, isInvalid: (side: Side) => boolean): FieldError | null {
  const sides = SIDES.filter(isInvalid);
  return sides.length > 0 ? { message, sides } : null;
}

function isWholeNumber(text: string, maximum: number): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) <= maximum;
}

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

/** Finds a name that is too long, or a team that plays itself in a competition. */
export function findTeamsError(setup: CompetitionSetup): FieldError | null {
  for (const side of SIDES) {
    const message = findNameError(setup.teams[side].name);
    if (message !== null) {
      return { message, sides: [side] };
    }
  }
  // Without the stored competitions, only the teams can cause an error.
  const message = findCompetitionError(setup, []);
  return message === null ? null : { message, sides: SIDES };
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
