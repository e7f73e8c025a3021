import { getIdleRange } from '../../../src/domain/game/gameChange';
import { canHaveShootout } from '../../../src/domain/game/shootout';
import {
  listOfferedCounterTypes,
  listShownCounterTypes,
  toggleCounter,
} from '../../../src/domain/setup/gameCounters';
import {
  listButtonLayouts,
  supportsAutomaticPossession,
} from '../../../src/domain/setup/setupOptions';
import { MAX_COUNTER_COUNT } from '../../../src/domain/sports/counters';
import { getScoringSystem } from '../../../src/domain/sports/scoringSystems';
import {
  clearIdleClockNotice,
  removeIdleTime,
} from '../../../src/state/actions/corrections/checkActions';
import { startGame } from '../../../src/state/actions/gameActions';
import { createClockToast } from '../../../src/state/actions/live/clockToast';
import {
  changeLiveSetup,
  endLiveGame,
  endLivePeriod,
  endSetWhereWon,
  pausePossession,
  recordEvent,
  resumePossession,
  setPossession,
} from '../../../src/state/actions/live/liveActions';
import { startLivePeriod } from '../../../src/state/actions/live/periodActions';
import { undoLastEvent } from '../../../src/state/actions/live/undoActions';
import { runToastAction, showToast } from '../../../src/state/feedback';
import { getUnfinishedGame } from '../../../src/state/stores';
import {
  advanceTime,
  getIdleClockNotice,
  getLiveGame,
  getToast,
  readRecord,
} from '../../support/storeSteps';
import { hasValidCompetition, pickEventInput, pickItem } from './stepHandlers';

export function startStepGame(stores, { setup }) {
  startGame(stores, hasValidCompetition(stores, setup) ? setup : { ...setup, competition: null });
}

/** Returns a handler for the unfinished game, which starts one if there is none. */
function createLiveHandler(changeGame) {
  return (stores, step) => {
    if (!getUnfinishedGame(stores.gameStore.getState())) {
      startStepGame(stores, step);
    }
    changeGame(stores, getLiveGame(stores), step);
  };
}

/** Returns a handler that taps as Live Game does, with the clock's toast, and lets time pass. */
function createTapHandler(tap) {
  return createLiveHandler((stores, game, step) => {
    const change = tap(stores, game, step);
    const toast = change && createClockToast(stores, game, change);
    if (toast) {
      showToast(stores, toast);
    }
    advanceTime(stores, step.delayMs);
  });
}

function createPossessionHandler(changeClock) {
  return createTapHandler((stores, game, { side }) =>
    getScoringSystem(game).hasNoPossession ? null : changeClock(stores, side),
  );
}

function changeLayout(stores, game, { itemIndex, isEnabled }) {
  changeLiveSetup(stores, {
    buttonLayout: pickItem(listButtonLayouts(game), itemIndex),
    isAutomaticPossession: isEnabled && supportsAutomaticPossession(game),
  });
}

function toggleLiveCounter(stores, game, { itemIndex }) {
  const counters = toggleCounter(game.counters, pickItem(listOfferedCounterTypes(game), itemIndex));
  if (listShownCounterTypes({ counters }).length <= MAX_COUNTER_COUNT) {
    changeLiveSetup(stores, { counters });
  }
}

/** Records more points than a set needs, then ends the set where it was won. */
function endMissedSet(stores, game, { side, delayMs }) {
  const { scoreFormat, primaryType } = getScoringSystem(game);
  const pointCount = scoreFormat.kind === 'sets' ? scoreFormat.setPoints + 2 : 0;
  for (let pointIndex = 0; pointIndex < pointCount; pointIndex += 1) {
    recordEvent(stores, { side, type: primaryType });
    advanceTime(stores, delayMs);
  }
  endSetWhereWon(stores, game.id);
}

function endGame(stores, game, { isEnabled, shootout }) {
  endLiveGame(stores, isEnabled && canHaveShootout(game) ? shootout : undefined);
}

function acceptIdleClockNotice(stores) {
  const notice = getIdleClockNotice(stores);
  if (notice && readRecord(stores, notice.game.id)) {
    removeIdleTime(stores, notice.game.id, [getIdleRange(notice)]);
  }
  clearIdleClockNotice(stores);
}

function pressToastActionIfShown(stores) {
  const toast = getToast(stores);
  if (toast?.action) {
    runToastAction(stores, toast);
  }
}

export const LIVE_STEPS = {
  recordEvent: [
    36,
    createTapHandler((stores, game, step) => recordEvent(stores, pickEventInput(game, step))),
  ],
  setPossession: [12, createPossessionHandler(setPossession)],
  pause: [2, createPossessionHandler(pausePossession)],
  resume: [2, createPossessionHandler(resumePossession)],
  undo: [7, createLiveHandler(undoLastEvent)],
  pressToastActionIfShown: [10, pressToastActionIfShown],
  acceptIdleClockNotice: [2, acceptIdleClockNotice],
  changeLayout: [1, createLiveHandler(changeLayout)],
  toggleCounter: [1, createLiveHandler(toggleLiveCounter)],
  startPeriod: [1, createLiveHandler(startLivePeriod)],
  endPeriod: [8, createLiveHandler(endLivePeriod)],
  endMissedSet: [3, createLiveHandler(endMissedSet)],
  endGame: [2, createLiveHandler(endGame)],
  startGame: [1, startStepGame],
};
