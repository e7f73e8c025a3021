import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useNavigation } from '../../navigation/NavigationContext';
import { Button } from '../../ui/controls/Button';

export function NewGameButton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label="New Game"
      icon={Plus}
      onPress={() => navigation.pushRoute({ name: 'newGame' })}
      style={style}
      testID="history.newGame"
    />
  );
}
