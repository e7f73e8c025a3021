import {
  leaveClockRunning,
  readEventTimes,
  readOpenCheck,
  sharePossession,
} from '../../../../test/support/clockSteps';
import { HOUR, MINUTE } from '../../../../test/support/createTestPhone';
import {
  getLiveGame,
  readRecord,
  readStatistics,
  recordEvents,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { findPeriodAfterBreak } from '../../../domain/checks/breakAnswer';
import { getLiveStatus, getProgressLabel } from '../../../domain/game/gameStatus';
import { endLiveGame, endLivePeriod, pausePossession } from '../live/liveActions';
import { markIdleTimeAsBreak } from './checkActions';

// The answer "It was half-time".

/** Tracks twice `minuteCount` minutes and ends with a goal. */
function recordPossessionAndGoal(stores, minuteCount = 10) {
  pausePossession(stores);
  sharePossession(stores, minuteCount);
  recordEvents(stores, 1, 'goal');
}

/** Tracks 20 minutes, and leaves the clock running through a break of `idleMs`. */
function startForgottenBreak(setup = {}, idleMs = 15 * MINUTE) {
  const stores = startTestGame(setup);
  recordPossessionAndGoal(stores);
  leaveClockRunning(stores, idleMs);
  return stores;
}

function answerBreak(stores) {
  markIdleTimeAsBreak(stores, getLiveGame(stores).id, readOpenCheck(stores).spells[0]);
}

function isBreakOffered(stores) {
  return findPeriodAfterBreak(readRecord(stores), readOpenCheck(stores).spells[0]) !== null;
}

describe('in a finished game whose first half was never ended', () => {
  let stores;

  beforeEach(() => {
    stores = startForgottenBreak();
    recordPossessionAndGoal(stores, 8);
    endLiveGame(stores);
    answerBreak(stores);
  });

  test('it moves the later events to the second half', () => {
    expect(readEventTimes(stores)).toEqual(['1st 20:00', '2nd 16:00']);
  });

  test('it divides possession between the halves and removes the break', () => {
    const possessionMs = [1, 2].map((period) => readStatistics(stores, period)[1].possessionMs);

    expect(possessionMs).toEqual([10 * MINUTE, 8 * MINUTE]);
  });
});

test('during the break, it stops the clock and the status reads Half-time', () => {
  const stores = startForgottenBreak();

  answerBreak(stores);

  expect(getLiveGame(stores)).toMatchObject({ state: 'paused', possessionSide: null });
  expect(getProgressLabel(getLiveGame(stores))).toBe('Half-time');
});

test('during the second half, the clock keeps running', () => {
  const stores = startForgottenBreak();
  recordPossessionAndGoal(stores, 1);

  answerBreak(stores);

  expect(getLiveGame(stores)).toMatchObject({ currentPeriod: 2, openSegment: { period: 2 } });
});

test('a Pause during the break does not pause the second half', () => {
  const stores = startForgottenBreak();
  pausePossession(stores);
  recordEvents(stores, 1, 'goal');

  answerBreak(stores);

  expect(getLiveStatus(getLiveGame(stores))).toEqual({ kind: 'playing', label: '2nd half' });
});

test('after a late End half, the second half is in play', () => {
  const stores = startForgottenBreak();
  recordPossessionAndGoal(stores, 1);
  endLivePeriod(stores);

  answerBreak(stores);

  expect(getLiveStatus(getLiveGame(stores))).toEqual({ kind: 'playing', label: '2nd half' });
});

test('the events before a late End half join those after it', () => {
  const stores = startForgottenBreak();
  recordPossessionAndGoal(stores, 1);
  endLivePeriod(stores);
  recordPossessionAndGoal(stores, 4);

  answerBreak(stores);

  expect(readEventTimes(stores)).toEqual(['1st 20:00', '2nd 2:00', '2nd 10:00']);
});

test('when a whole quarter follows the break, each later quarter moves on', () => {
  const stores = startForgottenBreak({ regulationPeriodCount: 4 });
  recordPossessionAndGoal(stores);
  endLivePeriod(stores);
  recordPossessionAndGoal(stores);

  answerBreak(stores);

  expect(readEventTimes(stores)).toEqual(['1st 20:00', '2nd 20:00', '3rd 20:00']);
});

test('three ended quarters become four, with no overtime', () => {
  const stores = startForgottenBreak({ regulationPeriodCount: 4 });
  for (let count = 0; count < 3; count += 1) {
    recordPossessionAndGoal(stores);
    endLivePeriod(stores);
  }

  answerBreak(stores);

  expect(readEventTimes(stores)).toEqual(['1st 20:00', '2nd 20:00', '3rd 20:00', '4th 20:00']);
  expect(getLiveGame(stores).currentPeriod).toBe(4);
});

test('after a stray possession tap at half-time, the second half starts at the next tap', () => {
  const stores = startTestGame();
  recordPossessionAndGoal(stores);
  endLivePeriod(stores);
  leaveClockRunning(stores, 15 * MINUTE);
  recordPossessionAndGoal(stores, 1);

  answerBreak(stores);

  expect(readEventTimes(stores)).toEqual(['1st 20:00', '2nd 2:00']);
});

describe('it is not offered', () => {
  test('in the last period', () => {
    expect(isBreakOffered(startForgottenBreak({ regulationPeriodCount: 1 }))).toBe(false);
  });

  test('for a spell of hours', () => {
    expect(isBreakOffered(startForgottenBreak({}, 3 * HOUR))).toBe(false);
  });

  test('when no later period is free', () => {
    const stores = startForgottenBreak();
    recordPossessionAndGoal(stores);
    endLivePeriod(stores);
    recordPossessionAndGoal(stores);

    expect(isBreakOffered(stores)).toBe(false);
  });

  test('when the game ended with no tap after the spell', () => {
    const stores = startForgottenBreak();
    endLiveGame(stores);

    expect(isBreakOffered(stores)).toBe(false);
  });

  test('when an event started both the period and the spell', () => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'passComplete');
    leaveClockRunning(stores, 15 * MINUTE);
    recordPossessionAndGoal(stores);

    expect(isBreakOffered(stores)).toBe(false);
  });
});
