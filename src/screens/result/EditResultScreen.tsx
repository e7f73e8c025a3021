import type { ReactNode } from 'react';
import { DamagedGameScreen } from '../../components/game/DamagedGameScreen';
import { DeleteGameSheet } from '../../components/sheets/DeleteGameSheet';
import type { EnteredResult, Game } from '../../domain/game/game';
import { convertToResultForm } from '../../domain/setup/resultForm';
import { useCloseScreen, useNavigation } from '../../navigation/NavigationContext';
import { updateResult } from '../../state/actions/resultActions';
import { useGame } from '../../state/queries/useGame';
import { useInitialListings } from '../../state/queries/useListings';
import { useStores } from '../../state/StoresContext';
import { Button } from '../../ui/controls/Button';
import { ResultFormFields } from './ResultFormFields';
import { ResultLayout } from './ResultLayout';
import { useResultForm } from './useResultForm';

function EditResultForm({ game, result }: { game: Game; result: EnteredResult }): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const listings = useInitialListings();
  const state = useResultForm(() => convertToResultForm(game, result));

  function saveAndClose(): void {
    const fields = state.submitForm();
    if (!fields) {
      return;
    }
    const isSaved = updateResult(stores, game.id, fields);
    if (isSaved) {
      closeScreen();
    }
  }

  /** Closes this form and the Summary beneath it. */
  function closeScreensOfGame(): void {
    navigation.store
      .getState()
      .stack.filter(({ route }) => 'gameId' in route && route.gameId === game.id)
      .forEach(({ key }) => navigation.closeScreen(key));
  }

  function openDeleteSheet(): void {
    navigation.openSheet(
      <DeleteGameSheet gameId={game.id} listing={game} onDeleted={closeScreensOfGame} />,
    );
  }

  return (
    <ResultLayout
      title="Edit result"
      onSave={saveAndClose}
      secondaryButton={
        <Button
          label="Delete"
          variant="dangerMuted"
          onPress={openDeleteSheet}
          testID="result.delete"
        />
      }
    >
      <ResultFormFields state={state} earlierGames={listings} />
    </ResultLayout>
  );
}

export function EditResultScreen({ gameId }: { gameId: string }): ReactNode {
  const game = useGame(gameId);
  return game?.enteredResult ? (
    <EditResultForm game={game} result={game.enteredResult} />
  ) : (
    <DamagedGameScreen gameId={gameId} />
  );
}
