import { millisecondsInDay } from 'date-fns/constants';
import type { Clock } from '../../services/device';
import type { ClockReading, Game } from './game';
import { MAX_SEGMENT_MS } from './possession';

/** A larger difference between the two clocks means that the wall clock was changed. */
export const MAX_CLOCK_DRIFT_MS = 2000;
/** A longer time by the wall clock means that the phone's date was reset or corrected. */
const MAX_PLAUSIBLE_DOWNTIME_MS = 365 * millisecondsInDay;

export function takeClockReading(clock: Clock): ClockReading {
  return {
    wallClockMs: clock.getWallClockMs(),
    uptimeMs: clock.getUptimeMs(),
    bootCount: clock.getBootCount(),
  };
}

/**
 * Returns the current game timestamp. It advances with the device uptime, so a change of the
 * wall clock does not affect it, and it stops while the game is finished.
 */
export function getGameTimestamp(game: Game, reading: ClockReading): number {
  if (game.clockReference === null) {
    return game.updatedAt;
  }
  return game.updatedAt + reading.uptimeMs - game.clockReference.uptimeMs;
}

/** Records that the game time was `timestamp` when the device's clocks showed `reading`. */
export function setClockReference(game: Game, timestamp: number, reading: ClockReading): Game {
  return {
    ...game,
    updatedAt: timestamp,
    clockReference: game.state === 'finished' ? null : reading,
  };
}

/** Renews the reference if the wall clock has changed since. Otherwise returns the same `game`. */
export function recordWallClockChange(game: Game, reading: ClockReading): Game {
  const reference = game.clockReference;
  if (reference === null) {
    return game;
  }
  const driftMs =
    reading.wallClockMs - reference.wallClockMs - (reading.uptimeMs - reference.uptimeMs);
  return Math.abs(driftMs) > MAX_CLOCK_DRIFT_MS
    ? setClockReference(game, getGameTimestamp(game, reading), reading)
    : game;
}

function hasRebooted(reference: ClockReading, reading: ClockReading): boolean {
  // Tested first: a device transfer can bring the database to a phone with the same boot count.
  if (reading.uptimeMs < reference.uptimeMs) {
    return true;
  }
  if (reading.bootCount !== null && reference.bootCount !== null) {
    return reading.bootCount !== reference.bootCount;
  }
  // The device seems to have booted after the last write. A large gap is more likely a new date.
  const wallClockDeltaMs = reading.wallClockMs - reference.wallClockMs;
  return wallClockDeltaMs > reading.uptimeMs && wallClockDeltaMs <= MAX_SEGMENT_MS;
}

/** Guesses the time since `reference`, up to the time after which any running clock has stopped. */
function estimateElapsedMs(reference: ClockReading, reading: ClockReading): number {
  const wallClockDeltaMs = reading.wallClockMs - reference.wallClockMs;
  const isPlausible = wallClockDeltaMs >= 0 && wallClockDeltaMs <= MAX_PLAUSIBLE_DOWNTIME_MS;
  return Math.min(isPlausible ? wallClockDeltaMs : reading.uptimeMs, MAX_SEGMENT_MS);
}

/**
 * Call only at launch. A reboot resets the uptime, so the wall clock measures the time since the
 * last write instead. Returns the same `game` object when its reference is still right.
 */
export function recoverFromReboot(game: Game, reading: ClockReading): Game {
  const reference = game.clockReference;
  if (reference === null || !hasRebooted(reference, reading)) {
    return recordWallClockChange(game, reading);
  }
  return setClockReference(game, game.updatedAt + estimateElapsedMs(reference, reading), reading);
}
