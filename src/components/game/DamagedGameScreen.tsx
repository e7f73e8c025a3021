import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/layout/EmptyState';
import { Screen, ScreenScrollView } from '../Screen';
import { DoneButton, StackTitleBar } from '../TitleBar';
import { DeleteGameButton } from './DeleteGameButton';

/** Replaces Summary or Edit Game when the game's rows cannot be read. */
export function DamagedGameScreen({ gameId }: { gameId: string }): ReactNode {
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
          <DeleteGameButton gameId={gameId} listing={null} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
