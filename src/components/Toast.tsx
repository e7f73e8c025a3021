import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { hideToast, runToastAction } from '../state/feedback';
import type { Toast, ToastAction } from '../state/stores';
import { useStores, useToast } from '../state/StoresContext';
import { Pressable } from '../ui/controls/Pressable';
import { useMeasuredWidth } from '../ui/layout/layout';
import { FittedText } from '../ui/text/FittedText';
import { omitMiddleWords } from '../ui/text/fitText';
import { estimateTextWidth } from '../ui/text/textWidth';
import { Icon } from '../ui/theme/Icon';
import { useTransitionProgress } from '../ui/theme/motion';
import { Text, TYPOGRAPHY } from '../ui/theme/Text';
import { COLORS } from '../ui/theme/theme';
import {
  FLOATING_SHADOW,
  MIN_FONT_SIZE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '../ui/theme/tokens';
import { SingleTapZone } from './SingleTapZone';

const ICON_SIZE = 17;
const GAP = 6;
const BUTTON_PADDING = 10;
/** Two lines of the message still fit the toast's height at this scale. */
const MAX_FONT_SCALE = 1.15;
/** The share of two lines that words fill, given the space that wrapping wastes. */
const WRAP_EFFICIENCY = 0.75;

// Light in both themes, because a toast usually sits on the dark header.
const { light } = COLORS;
const APPEARANCES = {
  info: { glyph: Info, backgroundColor: light.surface, color: light.text },
  undo: { glyph: Undo2, backgroundColor: light.surface, color: light.text },
  success: { glyph: CircleCheck, backgroundColor: light.successMuted, color: light.success },
  error: { glyph: CircleAlert, backgroundColor: light.dangerMuted, color: light.danger },
};

interface ContentProps {
  toast: Toast;
  /** The available width. */
  width: number;
}

/** Takes two lines, or three at the smallest size, so the toast never outgrows the top bar. */
function Message({ toast: { kind, message }, width }: ContentProps): ReactNode {
  const smallestFont = { ...TYPOGRAPHY.labelSmall, fontSize: MIN_FONT_SIZE };
  const isLong = estimateTextWidth(message, smallestFont) > 2 * width * WRAP_EFFICIENCY;
  const text = isLong ? omitMiddleWords(message, { ...smallestFont, width, maxLines: 3 }) : message;
  return (
    <FittedText
      text={text}
      variant="labelSmall"
      size={isLong ? MIN_FONT_SIZE : undefined}
      maxLines={isLong ? 3 : 2}
      maxFontSizeMultiplier={isLong ? 1 : MAX_FONT_SCALE}
      width={width}
      color={APPEARANCES[kind].color}
      testID="toast.message"
    />
  );
}

function PlainContent({ toast, width }: ContentProps): ReactNode {
  const { glyph, color } = APPEARANCES[toast.kind];
  return (
    <View style={styles.plainContent}>
      <Icon glyph={glyph} size={ICON_SIZE} color={color} />
      <Message toast={toast} width={width - 2 * SPACING.md - ICON_SIZE - GAP} />
    </View>
  );
}

function ActionContent({
  toast,
  action,
  width,
}: ContentProps & { action: ToastAction }): ReactNode {
  const stores = useStores();
  const actionWidth =
    estimateTextWidth(action.label, TYPOGRAPHY.captionStrong) + 2 * (BUTTON_PADDING + GAP);
  return (
    <SingleTapZone>
      <Pressable
        label={`Dismiss: ${toast.message}`}
        onPress={() => hideToast(stores)}
        feedback="opacity"
        style={styles.messageTarget}
        testID="toast.dismiss"
      >
        <Message toast={toast} width={width - actionWidth - SPACING.md} />
      </Pressable>
      {/* The key cancels a press that began on a different action. */}
      <Pressable
        key={action.label}
        label={action.label}
        onPress={() => runToastAction(stores, toast)}
        style={styles.actionTarget}
        testID="toast.action"
      >
        <View style={styles.actionButton}>
          <Text variant="captionStrong" color={light.onPrimary} maxFontSizeMultiplier={1}>
            {action.label}
          </Text>
        </View>
      </Pressable>
    </SingleTapZone>
  );
}

function ToastPill({ toast }: { toast: Toast }): ReactNode {
  const opacity = useTransitionProgress(true);
  const [width = Infinity, handleLayout] = useMeasuredWidth();
  const { backgroundColor } = APPEARANCES[toast.kind];
  return (
    <View onLayout={handleLayout} style={[styles.overlay, !toast.action && styles.inert]}>
      <Animated.View
        role="alert"
        style={[styles.pill, { backgroundColor, opacity }]}
        testID="toast"
      >
        {toast.action ? (
          <ActionContent toast={toast} action={toast.action} width={width} />
        ) : (
          <PlainContent toast={toast} width={width} />
        )}
      </Animated.View>
    </View>
  );
}

/** Shows the current toast at the top of its parent. Only a toast with an action takes touches. */
export function ToastOverlay(): ReactNode {
  const toast = useToast();
  return toast && <ToastPill toast={toast} />;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
  pill: {
    maxWidth: '100%',
    height: MIN_TARGET_SIZE,
    flexDirection: 'row',
    borderRadius: MIN_TARGET_SIZE / 2,
    boxShadow: FLOATING_SHADOW,
  },
  plainContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: SPACING.md,
  },
  messageTarget: { minWidth: MIN_TARGET_SIZE, justifyContent: 'center', paddingLeft: SPACING.md },
  actionTarget: { padding: GAP },
  actionButton: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: BUTTON_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: light.primary,
  },
});
