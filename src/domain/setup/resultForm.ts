import type { Competition } from '../competitions/competition';
import type { CompetitionSetup } from '../competitions/gameCompetition';
import type { EnteredResult, GameFacts, GameSetup } from '../game/game';
import { calculateGoalPoints } from '../game/score';
import { parseShootout } from '../game/shootout';
import { mapSides, type BySide } from '../game/sides';
import { MAX_REGULATION_PERIOD_COUNT } from '../periods/periods';
import { getScoringSystem, isPlayedInSets } from '../sports/scoringSystems';
import { getLabelSystemId } from '../sports/sportLabels';
import { sanitizeName } from '../teams/names';
import type { SportSetup } from '../teams/recordSport';
import { createDefaultSetup } from './gameSetup';
import { getUsualPeriodCount, listPeriodCounts } from './setupOptions';

export type Decision = 'fullTime' | 'overtime' | 'shootout';

/** Add a result, as typed. */
export interface ResultForm extends CompetitionSetup {
  /** The total, the sets won, or in the `goalsAndPoints` format the points that are not goals. */
  scoreTexts: BySide<string>;
  /** Read only in the `goalsAndPoints` format. */
  goalTexts: BySide<string>;
  decision: Decision;
  shootoutTexts: BySide<string>;
  playedAt: string;
}

/** The fields of a game that the form sets. */
export type ResultFields = GameSetup & Pick<GameFacts, 'playedAt' | 'shootout' | 'enteredResult'>;

const BLANK_TEXTS: BySide<string> = { 1: '', 2: '' };

/** Returns a form with no score. */
export function createResultForm(
  fixture: CompetitionSetup & Pick<ResultForm, 'playedAt'>,
): ResultForm {
  return {
    sport: fixture.sport,
    scoringSystemId: fixture.scoringSystemId,
    hasScoringOverride: fixture.hasScoringOverride,
    competition: fixture.competition,
    playedAt: fixture.playedAt,
    teams: fixture.teams,
    scoreTexts: BLANK_TEXTS,
    goalTexts: BLANK_TEXTS,
    decision: 'fullTime',
    shootoutTexts: BLANK_TEXTS,
  };
}

export function convertToResultForm(game: ResultFields, result: EnteredResult): ResultForm {
  const { score, goalCounts, isAfterOvertime } = result;
  const decisionInPlay = isAfterOvertime ? 'overtime' : 'fullTime';
  return {
    ...createResultForm(game),
    scoreTexts: mapSides((side) =>
      String(score[side] - calculateGoalPoints(getScoringSystem(game), goalCounts?.[side])),
    ),
    goalTexts: mapSides((side) => String(goalCounts?.[side] ?? '')),
    decision: game.shootout ? 'shootout' : decisionInPlay,
    shootoutTexts: mapSides((side) => String(game.shootout?.[side] ?? '')),
  };
}

/** Returns the sport and the scoring of a result in `competition`. */
export function getCompetitionSport({ sport, scoringSystemId }: Competition): SportSetup {
  return {
    sport,
    scoringSystemId,
    hasScoringOverride: scoringSystemId !== getLabelSystemId(sport),
  };
}

/** A game played in sets has no overtime or shootout, whatever was chosen for another sport. */
export function getDecision(form: ResultForm): Decision {
  return isPlayedInSets(form) ? 'fullTime' : form.decision;
}

/** The score fields of `form` must be valid. */
export function parseEnteredResult(form: ResultForm): EnteredResult {
  const hasGoalCounts = getScoringSystem(form).scoreFormat.kind === 'goalsAndPoints';
  const goalCounts = hasGoalCounts ? mapSides((side) => Number(form.goalTexts[side])) : null;
  return {
    score: mapSides(
      (side) =>
        Number(form.scoreTexts[side]) +
        calculateGoalPoints(getScoringSystem(form), goalCounts?.[side]),
    ),
    goalCounts,
    isAfterOvertime: getDecision(form) === 'overtime',
  };
}

/** A match in sets gets the shortest format in which its score is possible. */
function getPeriodCount(form: ResultForm, { score }: EnteredResult): number {
  if (!isPlayedInSets(form)) {
    return getUsualPeriodCount(form);
  }
  const minSetCount = Math.max(score[1] + score[2], 2 * Math.max(score[1], score[2]) - 1);
  return (
    listPeriodCounts(form).find((count) => count >= minSetCount) ?? MAX_REGULATION_PERIOD_COUNT
  );
}

/** `findResultErrors` must have found no error in `form`. */
export function parseResultForm(form: ResultForm): ResultFields {
  const enteredResult = parseEnteredResult(form);
  return {
    ...createDefaultSetup(BLANK_TEXTS),
    teams: mapSides((side) => ({ ...form.teams[side], name: sanitizeName(form.teams[side].name) })),
    sport: form.sport,
    scoringSystemId: form.scoringSystemId,
    hasScoringOverride: form.hasScoringOverride,
    regulationPeriodCount: getPeriodCount(form, enteredResult),
    competition: form.competition,
    playedAt: form.playedAt,
    shootout: getDecision(form) === 'shootout' ? parseShootout(form.shootoutTexts) : null,
    enteredResult,
  };
}
