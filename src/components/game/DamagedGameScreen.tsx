import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useCloseScreen, useNavigation } from '../../navigation/NavigationContext';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/layout/EmptyState';
import { Screen, ScreenScrollView } from '../Screen';
import { DoneButton, StackTitleBar } from '../TitleBar';
import { DeleteGameSheet } from '../sheets/DeleteGameSheet';

/** Replaces Summary or Edit Game when the game's rows cannot be read. */
export function DamagedGameScreen({ gameId }: { gameId: string }): ReactNode {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  return (
    <Screen testID="damagedGame">
      <StackTitleBar title="Game" right={<DoneButton testID="damagedGame.done" />} />
      <ScreenScrollView>
        <EmptyState
          icon={TriangleAlert}
          isWarning
          title="Couldn’t read this game"
          message="Its saved data is damaged. Nothing has been deleted, and your other games are not affected. If a backup has this game, restore it in Settings."
        >
          <Button
            label="Delete"
            icon={Trash2}
            variant="dangerMuted"
            onPress={() =>
              navigation.openSheet(
                <DeleteGameSheet gameId={gameId} listing={null} onDeleted={closeScreen} />,
              )
            }
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
