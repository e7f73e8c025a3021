import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useCloseScreen } from '../navigation/NavigationContext';
import { IconButton } from '../ui/controls/IconButton';

export function BackButton({ testID }: { testID: string }): ReactNode {
  return <IconButton icon={ChevronLeft} label="Back" onPress={useCloseScreen()} testID={testID} />;
}
