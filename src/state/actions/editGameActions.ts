import type { BySide } from '../../domain/game/sides';
import type { Stores } from '../stores';
import { changeGame } from '../writes/gameChanges';

// Each action returns false if its write failed.

/** The date then no longer follows the first period's start. */
export function setGameDate(stores: Stores, gameId: string, playedAt: string): boolean {
  const change = changeGame(stores, gameId, (game) => ({
    game: { ...game, playedAt, isDateEdited: true },
  }));
  return change !== null;
}

/** A null `shootout` removes it. */
export function setShootout(
  stores: Stores,
  gameId: string,
  shootout: BySide<number> | null,
): boolean {
  return changeGame(stores, gameId, (game) => ({ game: { ...game, shootout } })) !== null;
}
