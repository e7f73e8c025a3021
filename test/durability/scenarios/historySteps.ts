import { selectCompetitions } from '../../../src/database/queries/competitionQueries';
import {
  listCompetitionResults,
  listEligibleResults,
} from '../../../src/domain/competitions/standings';
import { canHaveRoster } from '../../../src/domain/players/roster';
import { findResultErrors } from '../../../src/domain/setup/resultErrors';
import { parseResultForm } from '../../../src/domain/setup/resultForm';
import { getNameKey } from '../../../src/domain/teams/names';
import { removeGame } from '../../../src/state/actions/gameActions';
import { addResult, updateResult } from '../../../src/state/actions/resultActions';
import {
  changeCompetitionGames,
  changeTableRules,
  removeCompetition,
  renameCompetition,
} from '../../../src/state/actions/teams/competitionActions';
import { renameTeam } from '../../../src/state/actions/teams/teamActions';
import { readListings } from '../../support/leagueSteps';
import { buildResultForm, SHOOTOUT_FIELDS } from '../../support/resultForms';
import { createGameHandler, hasValidCompetition, pickItem } from './stepHandlers';

/** Returns null if Add a result would show an error. */
function parseStepResult(stores, { setup, itemIndex, rowIndex, periodIndex }) {
  const form = buildResultForm({
    ...setup,
    ...SHOOTOUT_FIELDS,
    scoreTexts: { 1: String(itemIndex % 3), 2: String(rowIndex % 3) },
    goalTexts: { 1: String(rowIndex % 2), 2: '1' },
    decision: pickItem(['fullTime', 'overtime', 'shootout'], periodIndex),
  });
  const hasError = Object.values(findResultErrors(form)).some(Boolean);
  return hasError || !hasValidCompetition(stores, form) ? null : parseResultForm(form);
}

function addStepResult(stores, step) {
  const fields = parseStepResult(stores, step);
  if (fields) {
    addResult(stores, fields);
  }
}

function updateStepResult(stores, game, step) {
  const fields = parseStepResult(stores, step);
  if (fields) {
    updateResult(stores, game.id, fields);
  }
}

function renameStepTeam(stores, { teams }, { side, teamName }) {
  if (canHaveRoster(teams, side)) {
    renameTeam(stores, getNameKey(teams[side].name), teamName);
  }
}

function createCompetitionHandler(changeCompetition) {
  return (stores, step) => {
    const competition = pickItem(selectCompetitions(stores.database), step.rowIndex);
    if (competition) {
      changeCompetition(stores, competition, step);
    }
  };
}

function changeRules(stores, competition, { teamName, isEnabled }) {
  changeTableRules(stores, competition, {
    points: { win: 5, draw: 3, loss: 1, overtimeWin: 4, overtimeLoss: 2 },
    isHeadToHeadFirst: isEnabled,
    adjustments: [{ teamName, points: -3 }],
  });
}

/** Takes in every result that can count in the competition, and removes those that are in it. */
function invertGameSelection(stores, competition) {
  const results = listEligibleResults(competition, readListings(stores));
  const removed = listCompetitionResults(competition, results);
  const added = results.filter((result) => !removed.includes(result));
  changeCompetitionGames(stores, competition, { added, removed });
}

export const HISTORY_STEPS = {
  addResult: [1, addStepResult],
  updateResult: [2, createGameHandler(updateStepResult, (game) => game.enteredResult)],
  deleteGame: [
    1,
    createGameHandler(
      (stores, { id }) => removeGame(stores, id),
      () => true,
    ),
  ],
  renameTeam: [2, createGameHandler(renameStepTeam)],
  renameCompetition: [
    1,
    createCompetitionHandler((stores, competition) =>
      renameCompetition(stores, competition, 'Spring'),
    ),
  ],
  changeTableRules: [1, createCompetitionHandler(changeRules)],
  chooseCompetitionGames: [1, createCompetitionHandler(invertGameSelection)],
  deleteCompetition: [1, createCompetitionHandler(removeCompetition)],
};
