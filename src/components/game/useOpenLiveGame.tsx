import { formatScoreline } from '../../domain/formatting/formatScore';
import { getTopEntry } from '../../navigation/navigation';
import { useNavigation } from '../../navigation/NavigationContext';
import { getUnfinishedGame } from '../../state/stores';
import { useStores } from '../../state/StoresContext';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/**
 * Returns a function that runs `makeGameLive` (start or reopen a game) and then opens Live Game.
 * If another game is unfinished, it asks first.
 */
export function useOpenLiveGame(): (makeGameLive: () => boolean) => void {
  const { gameStore } = useStores();
  const navigation = useNavigation();

  return (makeGameLive) => {
    function openLiveGame(): boolean {
      const isSaved = makeGameLive();
      if (isSaved) {
        // Back then leads to History, the only tab that shows an unfinished game.
        navigation.selectTab('history');
        navigation.replaceStack({ name: 'liveGame' });
      }
      return isSaved;
    }

    const isSecondTap = getTopEntry(navigation.store.getState())?.route.name === 'liveGame';
    if (isSecondTap) {
      return;
    }
    const unfinishedGame = getUnfinishedGame(gameStore.getState());
    if (!unfinishedGame) {
      openLiveGame();
      return;
    }
    const scoreline = formatScoreline(unfinishedGame);
    navigation.openSheet(
      <ConfirmSheet
        title="Finish current game?"
        message={`${scoreline} is still in progress. You can reopen it later from History.`}
        confirmLabel="Finish it"
        onConfirm={openLiveGame}
      />,
    );
  };
}
