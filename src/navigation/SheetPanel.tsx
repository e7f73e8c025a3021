import X from 'lucide-react-native/icons/x';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, Keyboard, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/controls/IconButton';
import { Pressable } from '../ui/controls/Pressable';
import { useContentLayout } from '../ui/layout/layout';
import { useTransitionProgress } from '../ui/theme/motion';
import { createStylesHook } from '../ui/theme/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../ui/theme/tokens';
import { Layer } from './Layer';
import { useAndroidKeyboardOverlap } from './useAndroidKeyboardOverlap';

const MAX_BODY_WIDTH = 560;
/** In a short window, the strip that Close adds to the body's right padding. */
const CLOSE_GUTTER_WIDTH = 40;

/** Returns the width of a sheet's scrolling body, including its padding. */
export function useSheetBodyWidth(): number {
  const { left, right } = useSafeAreaInsets();
  const gutterWidth = useContentLayout().isShort ? CLOSE_GUTTER_WIDTH : 0;
  return Math.min(
    MAX_BODY_WIDTH,
    useSafeAreaFrame().width - 2 * Math.max(left, right) - gutterWidth,
  );
}

interface SheetPanelProps {
  isShown: boolean;
  /** Skips the slide, during which a tap would land on the scrim or on another control. */
  isRapid?: boolean;
  /** Omitted for a sheet that the user cannot dismiss. */
  onDismiss?(): void;
  /** Drawn above the scrim while the panel is shown. */
  toastOverlay: ReactNode;
}

/**
 * A scrim, a sliding panel and its Close button. Close never scrolls away or covers content: it is
 * above the panel, or beside the body in a short window.
 */
export function SheetPanel({
  isShown,
  isRapid = false,
  onDismiss,
  toastOverlay,
  children,
}: PropsWithChildren<SheetPanelProps>): ReactNode {
  const styles = useStyles();
  const { height } = useSafeAreaFrame();
  const { paddingTop, isShort } = useContentLayout();
  const gutterWidth = isShort ? CLOSE_GUTTER_WIDTH : 0;
  const width = useSheetBodyWidth() + gutterWidth;
  const marginBottom = useAndroidKeyboardOverlap();
  const progress = useTransitionProgress(isShown);
  const translateY = useMemo(
    () => progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] }),
    [progress, height],
  );

  const scrimMotion = { opacity: isRapid ? Number(isShown) : progress };
  const restingTranslateY = isShown ? 0 : height;
  const panelMotion = { transform: [{ translateY: isRapid ? restingTranslateY : translateY }] };

  // While the keyboard is open, a tap outside only hides it.
  function handleScrimPress(): void {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      onDismiss?.();
    }
  }

  return (
    <Layer isActive={isShown}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimMotion]} />
      {/* Hidden because VoiceOver activates a control by tapping its center, which the panel can cover. */}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Pressable
          label="Close"
          onPress={handleScrimPress}
          feedback="opacity"
          style={StyleSheet.absoluteFill}
          testID="sheet.scrim"
        />
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'ios'}
        style={[styles.container, { paddingTop }]}
      >
        <Animated.View
          role="dialog"
          onAccessibilityEscape={onDismiss}
          style={[
            styles.dialog,
            !isShort && styles.dialogBelowClose,
            { width, marginBottom },
            panelMotion,
          ]}
          testID="sheet"
        >
          <View style={[styles.panel, { paddingRight: gutterWidth }]}>{children}</View>
          {onDismiss && (
            <View style={[styles.close, isShort && styles.closeInGutter]}>
              <IconButton
                icon={X}
                variant="filled"
                label="Close"
                onPress={onDismiss}
                testID="sheet.close"
              />
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <View style={[styles.toastAnchor, { top: paddingTop }]}>{isShown && toastOverlay}</View>
    </Layer>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toastAnchor: {
    position: 'absolute',
    left: MIN_TARGET_SIZE + SPACING.sm,
    right: MIN_TARGET_SIZE + SPACING.sm,
  },
  dialog: { flexShrink: 1, alignSelf: 'center', pointerEvents: 'box-none' },
  dialogBelowClose: { paddingTop: MIN_TARGET_SIZE + SPACING.xs },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.surface,
  },
  close: { position: 'absolute', top: 0, right: SPACING.md },
  closeInGutter: { top: SPACING.md, right: SPACING.sm },
}));
