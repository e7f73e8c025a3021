import { formatFixture, formatScoreline } from '../../domain/formatting/formatScore';
import type { Game } from '../../domain/game/game';
import { hasBeenPlayed } from '../../domain/game/lifecycle';
import { getTopEntry } from '../../navigation/navigation';
import { useNavigation } from '../../navigation/NavigationContext';
import { getUnfinishedGame } from '../../state/stores';
import { useStores } from '../../state/StoresContext';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

function describeUnfinishedGame(game: Game): string {
  if (hasBeenPlayed(game)) {
    return `${formatScoreline(game)} is still in progress.`;
  }
  return `${formatFixture(game)} hasn’t started, so it will be kept as not played.`;
}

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
    navigation.openSheet(
      <ConfirmSheet
        title="Finish current game?"
        message={`${describeUnfinishedGame(unfinishedGame)} You can reopen it later from History.`}
        confirmLabel="Finish it"
        onConfirm={openLiveGame}
      />,
    );
  };
}
