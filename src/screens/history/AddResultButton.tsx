import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { useNavigation } from '../../navigation/NavigationContext';
import { Chip } from '../../ui/controls/Chip';
import { IconButton } from '../../ui/controls/IconButton';
import { useContentLayout } from '../../ui/layout/layout';

/** On the smallest phones it is an icon, which leaves the title bar space for a toast. */
export function AddResultButton(): ReactNode {
  const navigation = useNavigation();
  const props = {
    label: 'Add a result',
    onPress: () => navigation.pushRoute({ name: 'result' }),
    testID: 'history.addResult',
  };
  return useContentLayout().isNarrow ? (
    <IconButton {...props} icon={ListPlus} variant="filled" />
  ) : (
    <Chip {...props} isOnSurface />
  );
}
