import { findOpenCheck } from '../../../src/domain/checks/gameChecks';
import { listEditablePeriods } from '../../../src/domain/corrections/corrections';
import { listPeriodCounts } from '../../../src/domain/setup/setupOptions';
import {
  answerShotsCheck,
  confirmScoreless,
  keepIdleTime,
  markIdleTimeAsBreak,
  removeIdleTime,
} from '../../../src/state/actions/corrections/checkActions';
import {
  decrementCount,
  editTimelineEvent,
  editTimelineSegment,
  incrementCount,
  removeTimelineEvent,
  removeTimelineSegment,
} from '../../../src/state/actions/corrections/correctionActions';
import {
  putBackEvent,
  putBackSegment,
} from '../../../src/state/actions/corrections/putBackActions';
import {
  changeGameSetup,
  reopenFinishedGame,
  setGameDate,
  setShootout,
} from '../../../src/state/actions/gameActions';
import {
  returnToBreak,
  returnToPreviousPeriod,
  setRegulationPeriodCount,
  setTimePlayed,
} from '../../../src/state/actions/live/periodActions';
import { readGameTimestamp } from '../../../src/state/clock';
import { HOUR } from '../../support/createTestPhone';
import { createGameSteps, hasValidCompetition, pickEventInput, pickItem } from './stepHandlers';

function pickReachedPeriod(game, { periodIndex }) {
  return game.currentPeriod - (periodIndex % game.currentPeriod);
}

/** Returns a handler that calls each of `stepperActions` on one stepper. */
function createStepperHandler(...stepperActions) {
  return (stores, game, step) => {
    const period = pickItem([null, ...listEditablePeriods(game)], step.periodIndex);
    const decrements = [];
    for (const changeCount of stepperActions) {
      changeCount(stores, game.id, pickEventInput(game, step), period, decrements);
    }
  };
}

/** Returns a handler for one of a game's `events` or `segments`, among those with `isVoided`. */
function createRowHandler(rowsKey, isVoided, changeRow, getCorrection = () => undefined) {
  return (stores, game, step, record) => {
    const rows = record[rowsKey].filter((row) => row.isVoided === isVoided);
    if (rows.length > 0) {
      changeRow(stores, game.id, pickItem(rows, step.rowIndex).sequence, getCorrection(game, step));
    }
  };
}

function getEventCorrection(game, step) {
  const period = pickItem([undefined, ...listEditablePeriods(game)], step.periodIndex);
  return { ...pickEventInput(game, step), period };
}

function createIdleCheckHandler(answerCheck) {
  return (stores, game, _step, record) => {
    const check = findOpenCheck(record, readGameTimestamp(stores, game));
    if (check?.kind === 'idleTime') {
      answerCheck(stores, game.id, check.spells);
    }
  };
}

/** Returns a handler that gives a game the value of `field` in the step's setup. */
function createSetupHandler(field) {
  return (stores, game, { setup }) => {
    const changes = { [field]: setup[field] };
    if (hasValidCompetition(stores, { ...game, ...changes })) {
      changeGameSetup(stores, game.id, changes);
    }
  };
}

export const CORRECTION_STEPS = createGameSteps({
  incrementCount: [4, createStepperHandler(incrementCount)],
  decrementCount: [3, createStepperHandler(decrementCount)],
  revertDecrement: [2, createStepperHandler(decrementCount, incrementCount)],
  editEvent: [5, createRowHandler('events', false, editTimelineEvent, getEventCorrection)],
  removeEvent: [3, createRowHandler('events', false, removeTimelineEvent)],
  putBackEvent: [4, createRowHandler('events', true, putBackEvent)],
  editSegment: [2, createRowHandler('segments', false, editTimelineSegment, (_game, step) => step)],
  removeSegment: [3, createRowHandler('segments', false, removeTimelineSegment)],
  putBackSegment: [3, createRowHandler('segments', true, putBackSegment)],
  removeIdleTime: [1, createIdleCheckHandler(removeIdleTime)],
  keepIdleTime: [1, createIdleCheckHandler(keepIdleTime)],
  markBreak: [
    4,
    createIdleCheckHandler((stores, id, spells) => markIdleTimeAsBreak(stores, id, spells.at(-1))),
  ],
  answerShotsCheck: [
    1,
    (stores, { id }, { side, isEnabled }) => answerShotsCheck(stores, id, side, isEnabled),
  ],
  confirmScoreless: [1, (stores, { id }) => confirmScoreless(stores, id)],
  reopenGame: [3, (stores, { id }) => reopenFinishedGame(stores, id)],
  returnToBreak: [1, (stores, { id }) => returnToBreak(stores, id)],
  returnToPeriod: [
    2,
    (stores, game, step) => returnToPreviousPeriod(stores, game.id, pickReachedPeriod(game, step)),
  ],
  setTimePlayed: [
    2,
    (stores, game, step) =>
      setTimePlayed(
        stores,
        game.id,
        pickReachedPeriod(game, step),
        Math.min(step.durationMs, HOUR),
      ),
  ],
  setPeriodCount: [
    1,
    (stores, game, { periodIndex }) =>
      setRegulationPeriodCount(stores, game.id, pickItem(listPeriodCounts(game), periodIndex)),
  ],
  setSystem: [2, createSetupHandler('scoringSystemId')],
  setSport: [1, createSetupHandler('sport')],
  setTeams: [1, createSetupHandler('teams')],
  setCompetition: [1, createSetupHandler('competition')],
  setDate: [1, (stores, { id }) => setGameDate(stores, id, '2024-09-01T10:00:00')],
  setShootout: [2, (stores, { id }, { shootout }) => setShootout(stores, id, shootout)],
});
