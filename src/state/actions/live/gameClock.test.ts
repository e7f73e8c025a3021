import { buildSetup } from '../../../../test/support/builders';
import { readEventTimes } from '../../../../test/support/clockSteps';
import {
  DAY,
  HOUR,
  MINUTE,
  SECOND,
  setReadOnly,
  START_TIME,
} from '../../../../test/support/createTestPhone';
import {
  advanceTime,
  getLiveGame,
  holdPossession,
  readPossessionMs,
  readRecord,
  recordEvents,
  relaunchStores,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { removeGame, reopenFinishedGame, startGame } from '../gameActions';
import { saveWallClockChange } from './clockActions';
import { endLiveGame } from './liveActions';

function startRunningGame() {
  const stores = startTestGame();
  holdPossession(stores, 1, 10 * SECOND);
  recordEvents(stores, 1, 'shotMiss');
  return stores;
}

describe.each([-HOUR, HOUR])('a wall clock change of %i ms', (deltaMs) => {
  test('changes no timestamp', () => {
    const stores = startRunningGame();

    stores.services.clock.shiftWallClock(deltaMs);
    advanceTime(stores, 5 * SECOND);
    recordEvents(stores, 1, 'goal');

    expect(readRecord(stores).events).toMatchObject([
      { occurredAt: START_TIME + 10 * SECOND },
      { occurredAt: START_TIME + 15 * SECOND },
    ]);
  });

  test('while the app is closed changes no possession time', () => {
    const stores = startRunningGame();

    stores.services.clock.shiftWallClock(deltaMs);
    advanceTime(stores, MINUTE);

    expect(readPossessionMs(relaunchStores(stores))[1]).toBe(70 * SECOND);
  });

  test('before the last write does not affect a later reboot', () => {
    const stores = startRunningGame();
    stores.services.clock.shiftWallClock(deltaMs);
    recordEvents(stores, 1, 'goal');

    stores.services.clock.rebootDevice(MINUTE);

    expect(readPossessionMs(relaunchStores(stores))[1]).toBe(70 * SECOND);
  });
});

describe('a reboot', () => {
  test('adds no time if the wall clock went back', () => {
    const stores = startRunningGame();

    stores.services.clock.rebootDevice(-HOUR);

    expect(readPossessionMs(relaunchStores(stores))[1]).toBe(10 * SECOND);
  });

  test('is counted once over several launches', () => {
    const stores = startRunningGame();
    stores.services.clock.rebootDevice(MINUTE);
    relaunchStores(stores);

    stores.services.clock.shiftWallClock(-HOUR);
    advanceTime(stores, 5 * SECOND);

    expect(readPossessionMs(relaunchStores(stores))[1]).toBe(75 * SECOND);
  });

  test('counts its downtime even if the new reference cannot be saved', () => {
    const stores = startRunningGame();
    stores.services.clock.rebootDevice(MINUTE);

    setReadOnly(stores.services, true);

    expect(readPossessionMs(relaunchStores(stores))[1]).toBe(70 * SECOND);
  });

  test('keeps an unsaved reference after another game is deleted', () => {
    const firstStores = startTestGame();
    const otherGameId = getLiveGame(firstStores).id;
    startGame(firstStores, buildSetup());
    holdPossession(firstStores, 1, 0);
    firstStores.services.clock.rebootDevice(MINUTE);
    setReadOnly(firstStores.services, true);
    const stores = relaunchStores(firstStores);
    setReadOnly(stores.services, false);

    removeGame(stores, otherGameId);

    expect(readPossessionMs(stores)[1]).toBe(MINUTE);
  });
});

describe('a reboot that resets the date, which is corrected while the app is open,', () => {
  const DATE_ERROR_MS = START_TIME - Date.UTC(2000, 0, 1);

  /** The real time played is 10 s before the reboot, 20 s until the launch and 30 s after it. */
  function correctDateAfterReboot() {
    const firstStores = startRunningGame();
    const { clock } = firstStores.services;
    clock.rebootDevice(-DATE_ERROR_MS);
    clock.advanceTime(20 * SECOND);
    const stores = relaunchStores(firstStores);
    clock.shiftWallClock(DATE_ERROR_MS);
    clock.advanceTime(30 * SECOND);
    return stores;
  }

  test('adds no time at a relaunch', () => {
    const stores = correctDateAfterReboot();

    expect(readPossessionMs(relaunchStores(stores))[1]).toBe(MINUTE);
  });

  test('adds only the downtime at a second reboot', () => {
    const stores = correctDateAfterReboot();
    saveWallClockChange(stores);

    stores.services.clock.rebootDevice(MINUTE);

    expect(readPossessionMs(relaunchStores(stores))[1]).toBe(2 * MINUTE);
  });
});

test('a game reopened three days later has no gap in its times', () => {
  const stores = startRunningGame();
  endLiveGame(stores);
  advanceTime(stores, 3 * DAY);

  reopenFinishedGame(stores, getLiveGame(stores).id);
  advanceTime(stores, 5 * SECOND);
  recordEvents(stores, 1, 'goal');

  expect(readEventTimes(stores)).toEqual(['1st 0:10', '1st 0:15']);
});
