import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { DeleteGameButton } from '../../components/game/DeleteGameButton';
import { useOpenLiveGame } from '../../components/game/useOpenLiveGame';
import type { Game } from '../../domain/game/game';
import { reopenFinishedGame } from '../../state/actions/gameActions';
import { useStores } from '../../state/StoresContext';
import { Button } from '../../ui/controls/Button';
import { ButtonPair } from '../../ui/controls/ButtonPair';

export function FinishedGameActions({ game }: { game: Game }): ReactNode {
  const stores = useStores();
  const openLiveGame = useOpenLiveGame();
  const deleteButton = <DeleteGameButton gameId={game.id} listing={game} testID="summary.delete" />;
  if (game.enteredResult) {
    return deleteButton;
  }
  return (
    <ButtonPair>
      <Button
        label="Reopen"
        icon={RotateCcw}
        variant="secondary"
        onPress={() => openLiveGame(() => reopenFinishedGame(stores, game.id))}
        testID="summary.reopen"
      />
      {deleteButton}
    </ButtonPair>
  );
}
