import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { formatScoreline } from '../../domain/formatting/formatScore';
import type { Game } from '../../domain/game/game';
import { getPeriodName, isOvertimeNext } from '../../domain/game/periods';
import { useNavigation } from '../../navigation/NavigationContext';
import { endLiveGame, endLivePeriod } from '../../state/actions/liveActions';
import { useStores } from '../../state/StoresContext';

export function EndPeriodSheet({ game }: { game: Game }): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const periodName = getPeriodName(game, game.currentPeriod);
  const nextPeriodName = getPeriodName(game, game.currentPeriod + 1);

  function handleConfirm(): boolean {
    const isSaved = endLivePeriod(stores);
    if (isSaved) {
      navigation.pushRoute({ name: 'summary', gameId: game.id, initialPeriod: game.currentPeriod });
    }
    return isSaved;
  }

  const text = isOvertimeNext(game)
    ? {
        title: 'Go to overtime?',
        message: `The clock stops. ${nextPeriodName} starts at your next tap. If the game is over, use End Game instead.`,
        confirmLabel: 'Go to overtime',
      }
    : {
        title: `End the ${periodName}?`,
        message: `The clock stops. The ${nextPeriodName} starts at your next tap.`,
        confirmLabel: `End ${periodName}`,
      };
  return <ConfirmSheet {...text} onConfirm={handleConfirm} />;
}

export function EndGameSheet({ game }: { game: Game }): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();

  function handleConfirm(): boolean {
    const isSaved = endLiveGame(stores);
    if (isSaved) {
      navigation.replaceStack({ name: 'summary', gameId: game.id });
    }
    return isSaved;
  }

  const scoreline = formatScoreline(game);
  return (
    <ConfirmSheet
      title="End this game?"
      message={`${scoreline} will be the final score. You can reopen it later.`}
      confirmLabel="End Game"
      onConfirm={handleConfirm}
    />
  );
}
