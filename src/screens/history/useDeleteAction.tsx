import { DeleteGameSheet } from '../../components/DeleteGameSheet';
import type { GameListing } from '../../domain/game';
import { useNavigation } from '../../navigation/NavigationContext';
import type { PressableProps } from '../../ui/Pressable';

export function useDeleteAction(listing: GameListing): PressableProps['longPressAction'] {
  const navigation = useNavigation();
  return {
    label: 'Delete',
    onLongPress: () =>
      navigation.openSheet(<DeleteGameSheet gameId={listing.id} listing={listing} />),
  };
}
