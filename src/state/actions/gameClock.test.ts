import { buildGame } from '../../../test/support/builders';
import {
  DAY,
  HOUR,
  MINUTE,
  SECOND,
  setReadOnly,
  START_TIME,
} from '../../../test/support/createTestPhone';
import {
  advanceTime,
  getLiveGame,
  holdPossession,
  readPossessionMs,
  readRecord,
  recordEvents,
  relaunchStores,
  startTestGame,
} from '../../../test/support/storeSteps';
import { reopenFinishedGame } from './gameActions';
import { endLiveGame } from './liveActions';
import { getGameTimestamp, recoverFromReboot } from '../../domain/game/gameClock';
import { formatEntryTime, listEventEntries } from '../../domain/game/timeline';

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

  test('is detected after the uptime has passed that of the reference', () => {
    const game = buildGame({ clockReference: { wallClockMs: START_TIME, uptimeMs: MINUTE } });
    const reading = { wallClockMs: START_TIME + 5 * MINUTE, uptimeMs: 2 * MINUTE };

    expect(getGameTimestamp(recoverFromReboot(game, reading), reading)).toBe(
      START_TIME + 5 * MINUTE,
    );
  });

  test('counts its downtime even if the new reference cannot be saved', () => {
    const stores = startRunningGame();
    stores.services.clock.rebootDevice(MINUTE);

    setReadOnly(stores.services, true);

    expect(readPossessionMs(relaunchStores(stores))[1]).toBe(70 * SECOND);
  });
});

test('a game reopened three days later has no gap in its times', () => {
  const stores = startRunningGame();
  endLiveGame(stores);
  advanceTime(stores, 3 * DAY);

  reopenFinishedGame(stores, getLiveGame(stores).id);
  advanceTime(stores, 5 * SECOND);
  recordEvents(stores, 1, 'goal');

  expect(listEventEntries(readRecord(stores)).map(formatEntryTime)).toEqual(['0:10', '0:15']);
});
