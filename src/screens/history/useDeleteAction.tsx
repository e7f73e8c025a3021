import { DeleteGameSheet } from '../../components/sheets/DeleteGameSheet';
import type { GameListing } from '../../domain/game/game';
import { useNavigation } from '../../navigation/NavigationContext';
import type { PressableProps } from '../../ui/controls/Pressable';

export function useDeleteAction(listing: GameListing): PressableProps['longPressAction'] {
  const navigation = useNavigation();
  return {
    label: 'Delete',
    onLongPress: () =>
      navigation.openSheet(<DeleteGameSheet gameId={listing.id} listing={listing} />),
  };
}
