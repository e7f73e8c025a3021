import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useTransitionProgress } from '../ui/theme/motion';
import type { Toast } from '../state/stores';
import { useToast } from '../state/StoresContext';
import { Icon } from '../ui/theme/Icon';
import { useContentLayout } from '../ui/layout/layout';
import { Text } from '../ui/theme/Text';
import { COLORS } from '../ui/theme/theme';
import { FLOATING_SHADOW, SPACING } from '../ui/theme/tokens';

// Light in both themes, because a toast usually sits on the dark header.
const APPEARANCES = {
  undo: { glyph: Undo2, backgroundColor: COLORS.light.surface, color: COLORS.light.text },
  success: {
    glyph: CircleCheck,
    backgroundColor: COLORS.light.successMuted,
    color: COLORS.light.success,
  },
  error: {
    glyph: CircleAlert,
    backgroundColor: COLORS.light.dangerMuted,
    color: COLORS.light.danger,
  },
};

function ToastPill({ kind, message }: Toast): ReactNode {
  const opacity = useTransitionProgress(true);
  const { isNarrow } = useContentLayout();
  const { glyph, backgroundColor, color } = APPEARANCES[kind];
  return (
    <Animated.View role="alert" style={[styles.pill, { backgroundColor, opacity }]} testID="toast">
      <Icon glyph={glyph} size={17} color={color} />
      <Text
        variant="label"
        size={isNarrow ? 12.5 : 14}
        color={color}
        maxFontSizeMultiplier={1.3}
        style={styles.message}
      >
        {message}
      </Text>
    </Animated.View>
  );
}

/** Shows the current toast at the top of its parent. It takes no touches. */
export function ToastOverlay(): ReactNode {
  const toast = useToast();
  return (
    toast && (
      <View style={styles.overlay}>
        <ToastPill {...toast} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 3,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: '100%',
    minHeight: 42,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 11,
    paddingVertical: SPACING.xs,
    borderRadius: 21,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1 },
});
