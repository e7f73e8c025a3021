import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useContentLayout } from './layout';
import { Text } from '../theme/Text';
import { createStylesHook } from '../theme/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/tokens';

export const CARD_PADDING = SPACING.lg;

interface CardProps {
  title?: string;
  /** Drawn in the top right corner, level with the title. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  title,
  accessory,
  style,
  testID,
  children,
}: PropsWithChildren<CardProps>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, title !== undefined && styles.titledCard, style]} testID={testID}>
      {title !== undefined && (
        <Text role="heading" variant="heading" style={accessory !== undefined && styles.title}>
          {title}
        </Text>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
      {children}
    </View>
  );
}

/** Returns the width inside a full-width card, so that a chart can draw in its first frame. */
export function useCardContentWidth(): number {
  return useContentLayout().width - 2 * CARD_PADDING;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: CARD_PADDING,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  titledCard: { gap: 10, paddingTop: 14, paddingBottom: CARD_PADDING },
  title: { marginRight: MIN_TARGET_SIZE },
  accessory: {
    position: 'absolute',
    zIndex: 1,
    top: 1,
    right: 2,
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
