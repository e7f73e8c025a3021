import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ComponentProps, ReactNode } from 'react';
import { useCloseScreen, useNavigation } from '../../navigation/NavigationContext';
import { Button } from '../../ui/controls/Button';
import { DeleteGameSheet } from '../sheets/DeleteGameSheet';

interface DeleteGameButtonProps extends Pick<
  ComponentProps<typeof DeleteGameSheet>,
  'gameId' | 'listing'
> {
  testID?: string;
}

/** Asks for confirmation, deletes the game and closes the screen that shows it. */
export function DeleteGameButton({ testID, ...sheetProps }: DeleteGameButtonProps): ReactNode {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  return (
    <Button
      label="Delete"
      icon={Trash2}
      variant="dangerMuted"
      onPress={() =>
        navigation.openSheet(<DeleteGameSheet {...sheetProps} onDeleted={closeScreen} />)
      }
      testID={testID}
    />
  );
}
