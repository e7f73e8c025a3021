import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, View, type HostInstance } from 'react-native';
import { useRevealView } from '../layout/FormScrollView';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';
import { createStylesHook, useColors } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

/** Renders nothing while `message` is null. */
export function InlineError({ message }: { message: string | null }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const boxRef = useRef<HostInstance>(null);
  const revealView = useRevealView();

  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (message === null) {
    return null;
  }
  return (
    <View ref={boxRef} onLayout={() => revealView(boxRef)} role="alert" style={styles.box}>
      <Icon glyph={CircleAlert} size={17} color={colors.danger} />
      <Text variant="caption" color={colors.danger} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.md,
    backgroundColor: colors.dangerMuted,
  },
  message: { flex: 1 },
}));
