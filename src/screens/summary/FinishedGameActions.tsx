import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { DeleteGameSheet } from '../../components/DeleteGameSheet';
import { useOpenLiveGame } from '../../components/useOpenLiveGame';
import { getScore } from '../../domain/events';
import type { Game } from '../../domain/game';
import { useCloseScreen, useNavigation } from '../../navigation/NavigationContext';
import { reopenFinishedGame } from '../../state/gameActions';
import { useStores } from '../../state/StoresContext';
import { Button } from '../../ui/Button';
import { ButtonPair } from '../../ui/ButtonPair';

export function FinishedGameActions({ game }: { game: Game }): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const openLiveGame = useOpenLiveGame();
  const listing = { ...game, score: getScore(game.eventCounts) };
  return (
    <ButtonPair>
      <Button
        label="Reopen"
        icon={RotateCcw}
        variant="secondary"
        onPress={() => openLiveGame(() => reopenFinishedGame(stores, game.id))}
        testID="summary.reopen"
      />
      <Button
        label="Delete"
        icon={Trash2}
        variant="dangerMuted"
        onPress={() =>
          navigation.openSheet(
            <DeleteGameSheet gameId={game.id} listing={listing} onDeleted={closeScreen} />,
          )
        }
        testID="summary.delete"
      />
    </ButtonPair>
  );
}
