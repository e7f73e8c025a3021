import { selectGameIds } from '../../src/database/queries/gameQueries';
import { findOpenCheck } from '../../src/domain/checks/gameChecks';
import { listEditablePeriods } from '../../src/domain/corrections/corrections';
import { getIdleRange } from '../../src/domain/game/gameChange';
import { listPeriodCounts } from '../../src/domain/setup/setupOptions';
import { getScoringSystem } from '../../src/domain/sports/scoringSystems';
import {
  answerShotsCheck,
  clearIdleClockNotice,
  confirmScoreless,
  keepIdleTime,
  markIdleTimeAsBreak,
  removeIdleTime,
} from '../../src/state/actions/corrections/checkActions';
import {
  decrementCount,
  editTimelineEvent,
  editTimelineSegment,
  incrementCount,
  removeTimelineEvent,
  removeTimelineSegment,
} from '../../src/state/actions/corrections/correctionActions';
import { putBackEvent, putBackSegment } from '../../src/state/actions/corrections/putBackActions';
import {
  changeGameSetup,
  reopenFinishedGame,
  setGameDate,
  setShootout,
  startGame,
} from '../../src/state/actions/gameActions';
import { saveWallClockChange } from '../../src/state/actions/live/clockActions';
import { createClockToast } from '../../src/state/actions/live/clockToast';
import {
  endLiveGame,
  endLivePeriod,
  pausePossession,
  recordEvent,
  resumePossession,
  setPossession,
} from '../../src/state/actions/live/liveActions';
import {
  returnToBreak,
  returnToPreviousPeriod,
  setRegulationPeriodCount,
  setTimePlayed,
  startLivePeriod,
} from '../../src/state/actions/live/periodActions';
import { undoLastEvent } from '../../src/state/actions/live/undoActions';
import { readGameTimestamp } from '../../src/state/clock';
import { runToastAction, showToast } from '../../src/state/feedback';
import { HOUR } from '../support/createTestPhone';
import {
  advanceTime,
  getIdleClockNotice,
  getLiveGame,
  getToast,
  readRecord,
} from '../support/storeSteps';

function pickItem(items, index) {
  return items[index % items.length];
}

function pickEventInput(game, { side, typeIndex }) {
  return { side, type: pickItem(getScoringSystem(game).events, typeIndex).type };
}

function pickReachedPeriod(game, { periodIndex }) {
  return game.currentPeriod - (periodIndex % game.currentPeriod);
}

/** Returns a handler that taps as Live Game does, with the clock's toast, and lets time pass. */
function createTapHandler(tap) {
  return (stores, step) => {
    const previousGame = getLiveGame(stores);
    if (!previousGame) {
      return;
    }
    const toast = createClockToast(stores, previousGame, tap(stores, step));
    if (toast) {
      showToast(stores, toast);
    }
    advanceTime(stores, step.delayMs);
  };
}

/** Returns a handler that corrects any stored game, finished or not. */
function createGameHandler(correctGame) {
  return (stores, step) => {
    const record = readRecord(stores, pickItem(selectGameIds(stores.database), step.gameIndex));
    correctGame(stores, record.game, step, record);
  };
}

function createStepperHandler(changeCount) {
  return createGameHandler((stores, game, step) => {
    const period = pickItem([null, ...listEditablePeriods(game)], step.periodIndex);
    changeCount(stores, game.id, pickEventInput(game, step), period);
  });
}

/** Returns a handler for one of a game's `events` or `segments`, among those with `isVoided`. */
function createRowHandler(rowsKey, isVoided, changeRow, getCorrection = () => undefined) {
  return createGameHandler((stores, game, step, record) => {
    const rows = record[rowsKey].filter((row) => row.isVoided === isVoided);
    if (rows.length > 0) {
      changeRow(stores, game.id, pickItem(rows, step.rowIndex).sequence, getCorrection(game, step));
    }
  });
}

function getEventCorrection(game, step) {
  const period = pickItem(listEditablePeriods(game), step.periodIndex);
  return { ...pickEventInput(game, step), period };
}

function createIdleCheckHandler(answerCheck) {
  return createGameHandler((stores, game, _step, record) => {
    const check = findOpenCheck(record, readGameTimestamp(stores, game));
    if (check?.kind === 'idleTime') {
      answerCheck(stores, game.id, check.spells);
    }
  });
}

function acceptIdleClockNotice(stores) {
  const notice = getIdleClockNotice(stores);
  if (notice) {
    removeIdleTime(stores, notice.game.id, [getIdleRange(notice)]);
    clearIdleClockNotice(stores);
  }
}

function pressToastAction(stores) {
  const toast = getToast(stores);
  if (toast?.action) {
    runToastAction(stores, toast);
  }
}

// Each table maps an action's name to its relative frequency and its handler.

const LIVE_ACTIONS = {
  recordEvent: [
    12,
    createTapHandler((stores, step) =>
      recordEvent(stores, pickEventInput(getLiveGame(stores), step)),
    ),
  ],
  setPossession: [9, createTapHandler((stores, { side }) => setPossession(stores, side))],
  pause: [2, createTapHandler(pausePossession)],
  resume: [2, createTapHandler(resumePossession)],
  undo: [6, undoLastEvent],
  pressToastAction: [6, pressToastAction],
  acceptIdleClockNotice: [2, acceptIdleClockNotice],
  startPeriod: [1, startLivePeriod],
  endPeriod: [4, endLivePeriod],
  endGame: [1, (stores) => endLiveGame(stores)],
  startGame: [1, (stores, { setup }) => startGame(stores, setup)],
};

const CORRECTION_ACTIONS = {
  incrementCount: [2, createStepperHandler(incrementCount)],
  decrementCount: [2, createStepperHandler(decrementCount)],
  editEvent: [2, createRowHandler('events', false, editTimelineEvent, getEventCorrection)],
  removeEvent: [2, createRowHandler('events', false, removeTimelineEvent)],
  putBackEvent: [3, createRowHandler('events', true, putBackEvent)],
  editSegment: [2, createRowHandler('segments', false, editTimelineSegment, (_game, step) => step)],
  removeSegment: [2, createRowHandler('segments', false, removeTimelineSegment)],
  putBackSegment: [3, createRowHandler('segments', true, putBackSegment)],
  removeIdleTime: [1, createIdleCheckHandler(removeIdleTime)],
  keepIdleTime: [1, createIdleCheckHandler(keepIdleTime)],
  markBreak: [
    4,
    createIdleCheckHandler((stores, id, spells) => markIdleTimeAsBreak(stores, id, spells.at(-1))),
  ],
};

/** The handlers of this table take a stored game. See `createGameHandler`. */
const GAME_ACTIONS = {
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
  setSystem: [
    1,
    (stores, { id }, { setup: { scoringSystemId } }) =>
      changeGameSetup(stores, id, { scoringSystemId }),
  ],
  setDate: [1, (stores, { id }) => setGameDate(stores, id, '2024-09-01T10:00:00')],
  setShootout: [1, (stores, { id }) => setShootout(stores, id, { 1: 4, 2: 3 })],
  answerShotsCheck: [1, (stores, { id }, { side }) => answerShotsCheck(stores, id, side, false)],
  confirmScoreless: [1, (stores, { id }) => confirmScoreless(stores, id)],
};

const DEVICE_ACTIONS = {
  advanceTime: [4, (stores, { durationMs }) => advanceTime(stores, durationMs)],
  shiftWallClock: [2, ({ services }, { deltaMs }) => services.clock.shiftWallClock(deltaMs)],
  saveWallClockChange: [1, saveWallClockChange],
  reboot: [1, ({ services }, { deltaMs }) => services.clock.rebootDevice(deltaMs)],
  relaunch: [2, () => {}],
};

export const STEP_ACTIONS = {
  ...LIVE_ACTIONS,
  ...CORRECTION_ACTIONS,
  ...Object.fromEntries(
    Object.entries(GAME_ACTIONS).map(([name, [weight, handler]]) => [
      name,
      [weight, createGameHandler(handler)],
    ]),
  ),
  ...DEVICE_ACTIONS,
};
