import type { BySide } from '../../domain/game/sides';
import type { Navigation } from '../../navigation/navigation';
import { endLiveGame } from '../../state/actions/live/liveActions';
import { requireLiveGame, type Stores } from '../../state/stores';

/** Returns false if the write failed. */
export function endGameAndOpenSummary(
  stores: Stores,
  navigation: Navigation,
  shootout?: BySide<number>,
): boolean {
  const isSaved = endLiveGame(stores, shootout);
  if (isSaved) {
    const gameId = requireLiveGame(stores.gameStore.getState()).id;
    navigation.replaceStack({ name: 'summary', gameId });
  }
  return isSaved;
}
