import type { GameChange } from '../../domain/game/gameChange';
import { useNavigation } from '../../navigation/NavigationContext';
import { createClockToast } from '../../state/actions/live/clockToast';
import { showToast } from '../../state/feedback';
import { requireLiveGame, type Stores } from '../../state/stores';
import { useStores } from '../../state/StoresContext';
import { createSetToast } from './setToast';
import { usePlayerPrompt } from './usePlayerPrompt';

/** A stat, possession, Pause or Resume tap. It returns null if its write failed. */
type LiveTap = (stores: Stores) => GameChange | null;

/** Returns a function that saves a tap and then shows the most urgent toast that it gives. */
export function useLiveTap(): (saveTap: LiveTap) => void {
  const stores = useStores();
  const navigation = useNavigation();
  const promptForPlayer = usePlayerPrompt();

  return (saveTap) => {
    const previousGame = requireLiveGame(stores.gameStore.getState());
    const change = saveTap(stores);
    if (!change) {
      return;
    }
    const event = change.events?.[0];
    // Called whichever toast is shown, because it can open the player sheet by itself.
    const playerToast = event && promptForPlayer(change.game, event);
    const setToast = event && createSetToast(stores, navigation, change.game, event);
    const toast = setToast ?? createClockToast(stores, previousGame, change) ?? playerToast;
    if (toast) {
      showToast(stores, toast);
    }
  };
}
