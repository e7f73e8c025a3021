import type { DateStyle } from '../domain/formatting/formatDate';
import type { ClockReading, Game } from '../domain/game/game';
import { getGameTimestamp, takeClockReading } from '../domain/game/gameClock';
import { requireLiveGame, type Stores } from './stores';

export function readClock({ services }: Stores): ClockReading {
  return takeClockReading(services.clock);
}

export function readGameTimestamp(stores: Stores, game: Game): number {
  // The live game's clock reference is newer than the stored one if its write failed at launch.
  const { liveGame } = stores.gameStore.getState();
  return getGameTimestamp(liveGame?.id === game.id ? liveGame : game, readClock(stores));
}

export function readLiveTimestamp(stores: Stores): number {
  return getGameTimestamp(requireLiveGame(stores.gameStore.getState()), readClock(stores));
}

export function readDateStyle({ services: { clock, locale } }: Stores): DateStyle {
  return {
    is24HourClock: locale.is24HourClock(),
    currentYear: new Date(clock.getWallClockMs()).getFullYear(),
  };
}
