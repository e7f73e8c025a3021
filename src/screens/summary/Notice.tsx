import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/theme/Text';
import { createStylesHook, useColors } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

/** A caveat about the game as a whole. */
export function Notice({ text, testID }: { text: string; testID: string }): ReactNode {
  return (
    <View style={useStyles().notice} testID={testID}>
      <Text variant="caption" color={useColors().warning}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.warningMuted,
  },
}));
