import type { ClockReading, Game } from './game';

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

/**
 * Call only at launch. A reboot resets the uptime, so the wall clock measures the time since the
 * last write instead. Returns the same `game` object when there was no reboot.
 */
export function recoverFromReboot(game: Game, reading: ClockReading): Game {
  const reference = game.clockReference;
  if (reference === null) {
    return game;
  }
  const wallClockDeltaMs = reading.wallClockMs - reference.wallClockMs;
  const hasRebooted = reading.uptimeMs < reference.uptimeMs || wallClockDeltaMs > reading.uptimeMs;
  if (!hasRebooted) {
    return game;
  }
  return setClockReference(game, game.updatedAt + Math.max(0, wallClockDeltaMs), reading);
}
