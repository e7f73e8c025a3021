import { buildGame } from '../../../test/support/builders';
import { DAY, HOUR, MINUTE, START_TIME } from '../../../test/support/createTestPhone';
import { getGameTimestamp, recordWallClockChange, recoverFromReboot } from './gameClock';

const REFERENCE = { wallClockMs: START_TIME, uptimeMs: 2 * MINUTE, bootCount: 7 };

function getElapsedMsAtLaunch({ wallClockDeltaMs, uptimeMs, bootCount }) {
  const reading = { wallClockMs: START_TIME + wallClockDeltaMs, uptimeMs, bootCount };
  const game = recoverFromReboot(buildGame({ clockReference: REFERENCE }), reading);
  return getGameTimestamp(game, reading) - START_TIME;
}

describe('when the uptime has advanced by 1 minute and the wall clock by an hour', () => {
  test.each([
    ['the same boot count', 7, MINUTE],
    ['another boot count', 8, HOUR],
    ['no boot count', null, HOUR],
  ])('a launch with %s (%p) adds %i ms', (_description, bootCount, expected) => {
    const launch = { wallClockDeltaMs: HOUR, uptimeMs: 3 * MINUTE, bootCount };

    expect(getElapsedMsAtLaunch(launch)).toBe(expected);
  });
});

test('a lower uptime is a reboot even with the same boot count', () => {
  const launch = { wallClockDeltaMs: HOUR, uptimeMs: MINUTE, bootCount: 7 };

  expect(getElapsedMsAtLaunch(launch)).toBe(HOUR);
});

test('a reboot adds at most 6 hours', () => {
  const launch = { wallClockDeltaMs: 30 * DAY, uptimeMs: MINUTE, bootCount: 8 };

  expect(getElapsedMsAtLaunch(launch)).toBe(6 * HOUR);
});

test.each([-9000 * DAY, 9000 * DAY])(
  'a reboot with the wall clock changed by %i ms adds only the uptime',
  (wallClockDeltaMs) => {
    const launch = { wallClockDeltaMs, uptimeMs: MINUTE, bootCount: 8 };

    expect(getElapsedMsAtLaunch(launch)).toBe(MINUTE);
  },
);

test('with no boot count, a date that is days ahead is not taken for a reboot', () => {
  const launch = { wallClockDeltaMs: 2 * DAY, uptimeMs: 3 * MINUTE, bootCount: null };

  expect(getElapsedMsAtLaunch(launch)).toBe(MINUTE);
});

test('the reference is not renewed while the two clocks agree', () => {
  const game = buildGame({ clockReference: REFERENCE });
  const reading = { wallClockMs: START_TIME + MINUTE, uptimeMs: 3 * MINUTE, bootCount: 7 };

  expect(recordWallClockChange(game, reading)).toBe(game);
});
