import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { isLiveGameInStack } from '../../navigation/navigation';
import { useCloseScreen, useNavigation } from '../../navigation/NavigationContext';
import { Button } from '../../ui/controls/Button';

export function BackToGameButton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();

  // Live Game is not beneath Summary if two thumbs pressed its Back and Summary together.
  function returnToGame(): void {
    if (isLiveGameInStack(navigation.store.getState())) {
      closeScreen();
    } else {
      navigation.replaceStack({ name: 'liveGame' });
    }
  }

  return (
    <Button label="Back to game" onPress={returnToGame} style={style} testID="summary.backToGame" />
  );
}
