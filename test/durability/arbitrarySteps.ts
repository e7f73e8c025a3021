import fc from 'fast-check';
import { selectGameIds } from '../../src/database/queries/gameQueries';
import { parseSetup } from '../../src/domain/game/gameSetup';
import { listShownPeriods } from '../../src/domain/game/periods';
import { SIDES } from '../../src/domain/game/sides';
import { GOALS } from '../../src/domain/sports/systems/goals';
import {
  clearIdleClockNotice,
  decrementCount,
  editTimelineEvent,
  editTimelineSegment,
  incrementCount,
  removeIdleTime,
  removeTimelineEvent,
  removeTimelineSegment,
} from '../../src/state/actions/correctionActions';
import { reopenFinishedGame, startGame } from '../../src/state/actions/gameActions';
import {
  endLiveGame,
  endLivePeriod,
  pausePossession,
  recordEvent,
  resumePossession,
  setPossession,
} from '../../src/state/actions/liveActions';
import { undoLastEvent } from '../../src/state/actions/undoActions';
import { buildSetup, buildTeams, SPECIAL_CHARACTER_NAMES } from '../support/builders';
import { DAY, HOUR, MINUTE, SECOND } from '../support/createTestPhone';
import {
  advanceTime,
  AUTOMATIC_POSSESSION,
  getIdleClockNotice,
  readRecord,
  relaunchStores,
  startTestGame,
} from '../support/storeSteps';

function pickItem(items, index) {
  return items[index % items.length];
}

/** Returns a handler that corrects any stored game, finished or not. */
function createGameHandler(correctGame) {
  return (stores, step) => {
    const gameId = pickItem(selectGameIds(stores.database), step.gameIndex);
    correctGame(stores, readRecord(stores, gameId), step);
  };
}

function createStepperHandler(changeCount) {
  return createGameHandler((stores, { game }, { side, type, rowIndex }) => {
    const period = pickItem([null, ...listShownPeriods(game)], rowIndex);
    changeCount(stores, game.id, { side, type }, period);
  });
}

function createTimelineHandler(rowsKey, changeRow) {
  return createGameHandler((stores, record, step) => {
    const row = pickItem(record[rowsKey], step.rowIndex);
    if (row) {
      changeRow(stores, record.game.id, row.sequence, step);
    }
  });
}

function acceptIdleClockNotice(stores) {
  const notice = getIdleClockNotice(stores);
  if (notice) {
    removeIdleTime(stores, notice);
    clearIdleClockNotice(stores);
  }
}

/** The relative frequency and the handler of each action. */
const ACTIONS = {
  recordEvent: [12, recordEvent],
  undo: [8, undoLastEvent],
  setPossession: [6, (stores, { side }) => setPossession(stores, side)],
  pause: [2, pausePossession],
  resume: [2, resumePossession],
  endPeriod: [3, endLivePeriod],
  endGame: [1, endLiveGame],
  startGame: [1, (stores, { setup }) => startGame(stores, setup)],
  reopenGame: [3, createGameHandler((stores, { game }) => reopenFinishedGame(stores, game.id))],
  incrementCount: [2, createStepperHandler(incrementCount)],
  decrementCount: [2, createStepperHandler(decrementCount)],
  editEvent: [2, createTimelineHandler('events', editTimelineEvent)],
  removeEvent: [2, createTimelineHandler('events', removeTimelineEvent)],
  editSegment: [2, createTimelineHandler('segments', editTimelineSegment)],
  removeSegment: [2, createTimelineHandler('segments', removeTimelineSegment)],
  removeIdleTime: [2, acceptIdleClockNotice],
  advanceTime: [10, (stores, { durationMs }) => advanceTime(stores, durationMs)],
  shiftWallClock: [2, ({ services }, { deltaMs }) => services.clock.shiftWallClock(deltaMs)],
  reboot: [1, ({ services }, { deltaMs }) => services.clock.rebootDevice(deltaMs)],
  relaunch: [2, () => {}],
};

const nameArbitrary = fc.oneof(
  fc.constantFrom(...SPECIAL_CHARACTER_NAMES),
  fc.string({ unit: 'binary', maxLength: 30 }),
);

const setupArbitrary = fc
  .record({
    teams: fc.tuple(nameArbitrary, nameArbitrary).map((names) => buildTeams(...names)),
    sport: fc.option(nameArbitrary),
    regulationPeriodCount: fc.integer({ min: 1, max: 4 }),
    layout: fc.constantFrom(AUTOMATIC_POSSESSION, { buttonLayout: 'oneTeam' }),
  })
  .map(({ layout, ...fields }) => parseSetup(buildSetup({ ...layout, ...fields })));

/** Every step has every parameter, and its action reads those that it needs. */
const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  side: fc.constantFrom(...SIDES),
  type: fc.constantFrom(...GOALS.buttonRows.flat()),
  durationMs: fc.constantFrom(0, 1, SECOND, MINUTE, 11 * MINUTE, 6 * HOUR - 1, 3 * DAY),
  deltaMs: fc.constantFrom(MINUTE, HOUR, -HOUR, 60 * DAY, -60 * DAY),
  gameIndex: fc.nat(9),
  rowIndex: fc.nat(99),
  setup: setupArbitrary,
});

/** A first game and the actions, corrections, relaunches and clock changes that follow it. */
export const scenarioArbitrary = fc.record({
  setup: setupArbitrary,
  steps: fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
});

/** Returns the final stores. Calls `onStep` with the current ones after each step. */
export function runScenario({ setup, steps }, onStep = () => {}) {
  let stores = startTestGame(setup);
  for (const step of steps) {
    const [, runAction] = ACTIONS[step.action];
    runAction(stores, step);
    if (step.action === 'relaunch' || step.action === 'reboot') {
      stores = relaunchStores(stores);
    }
    onStep(stores);
  }
  return stores;
}
