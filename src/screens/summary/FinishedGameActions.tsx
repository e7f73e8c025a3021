import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useOpenLiveGame } from '../../components/game/useOpenLiveGame';
import { DeleteGameSheet } from '../../components/sheets/DeleteGameSheet';
import type { Game } from '../../domain/game/game';
import { useCloseScreen, useNavigation } from '../../navigation/NavigationContext';
import { reopenFinishedGame } from '../../state/actions/gameActions';
import { useStores } from '../../state/StoresContext';
import { Button } from '../../ui/controls/Button';
import { ButtonPair } from '../../ui/controls/ButtonPair';

export function FinishedGameActions({ game }: { game: Game }): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const openLiveGame = useOpenLiveGame();
  const deleteButton = (
    <Button
      label="Delete"
      icon={Trash2}
      variant="dangerMuted"
      onPress={() =>
        navigation.openSheet(
          <DeleteGameSheet gameId={game.id} listing={game} onDeleted={closeScreen} />,
        )
      }
      testID="summary.delete"
    />
  );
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
