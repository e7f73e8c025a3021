import { findOpenCheck } from '../../src/domain/checks/gameChecks';
import { formatDuration } from '../../src/domain/formatting/format';
import { SIDES } from '../../src/domain/game/sides';
import { getPeriodElapsedMs, getShortPeriodName } from '../../src/domain/periods/periods';
import { setPossession } from '../../src/state/actions/live/liveActions';
import { readLiveTimestamp } from '../../src/state/clock';
import { MINUTE } from './createTestPhone';
import { advanceTime, holdPossession, readRecord } from './storeSteps';

/** Gives each side `minuteCount` minutes in turns of one minute, and leaves side 2's clock running. */
export function sharePossession(stores, minuteCount) {
  for (let index = 0; index < minuteCount; index += 1) {
    SIDES.forEach((side) => holdPossession(stores, side, MINUTE));
  }
}

/** Taps side 1's possession button, and then nothing for `idleMs`. */
export function leaveClockRunning(stores, idleMs) {
  setPossession(stores, 1);
  advanceTime(stores, idleMs);
}

export function readOpenCheck(stores) {
  return findOpenCheck(readRecord(stores), readLiveTimestamp(stores));
}

/** Returns the period and the time of each event that counts, such as "2nd 12:05". */
export function readEventTimes(stores) {
  const { game, events } = readRecord(stores);
  return events
    .filter((event) => !event.isVoided)
    .map(({ period, occurredAt }) => {
      const time = formatDuration(getPeriodElapsedMs(game, period, occurredAt));
      return `${getShortPeriodName(game, period)} ${time}`;
    });
}
