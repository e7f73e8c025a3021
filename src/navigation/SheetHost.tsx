import { useMemo, type ReactNode } from 'react';
import { Animated, Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Pressable } from '../ui/controls/Pressable';
import { FormScrollView } from '../ui/layout/FormScrollView';
import { useContentLayout } from '../ui/layout/layout';
import { useTransitionEnd, useTransitionProgress } from '../ui/theme/motion';
import { createStylesHook } from '../ui/theme/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../ui/theme/tokens';
import { Layer } from './Layer';
import type { SheetEntry } from './navigation';
import { SheetKeyContext, useNavigation, useNavigationState } from './NavigationContext';

const MAX_SHEET_WIDTH = 560;
export const SHEET_PADDING = 20;

interface SheetHostProps {
  /** Drawn above the scrim while a sheet is open. */
  toastOverlay: ReactNode;
}

function SheetPanel({ sheet, toastOverlay }: SheetHostProps & { sheet: SheetEntry }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const { height } = useSafeAreaFrame();
  const { paddingTop, paddingBottom, isShort } = useContentLayout();
  const progress = useTransitionProgress(sheet.isOpen);
  const translateY = useMemo(
    () => progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] }),
    [progress, height],
  );
  useTransitionEnd(!sheet.isOpen, navigation.unmountSheet);

  // While the keyboard is open a tap outside only hides it, so typed text is not discarded.
  function handleScrimPress(): void {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      navigation.closeSheet();
    }
  }

  return (
    <Layer isActive={sheet.isOpen}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]} />
      {sheet.isDismissible && (
        <Pressable
          label="Close"
          onPress={handleScrimPress}
          feedback="opacity"
          style={StyleSheet.absoluteFill}
          testID="sheet.close"
        />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: paddingTop + (isShort ? 0 : MIN_TARGET_SIZE) }]}
      >
        <Animated.View
          role="dialog"
          onAccessibilityEscape={navigation.goBack}
          style={[styles.panel, { transform: [{ translateY }] }]}
          testID="sheet"
        >
          <FormScrollView key={sheet.key} contentStyle={[styles.content, { paddingBottom }]}>
            <SheetKeyContext value={sheet.key}>{sheet.content}</SheetKeyContext>
          </FormScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
      <View style={[styles.toastAnchor, { top: paddingTop }]}>{sheet.isOpen && toastOverlay}</View>
    </Layer>
  );
}

/**
 * Draws the one bottom sheet over every screen. It is a view rather than a Modal, because iOS
 * cannot present a Modal or a system dialog while another Modal is being dismissed.
 */
export function SheetHost({ toastOverlay }: SheetHostProps): ReactNode {
  const sheet = useNavigationState((state) => state.sheet);
  return sheet && <SheetPanel sheet={sheet} toastOverlay={toastOverlay} />;
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toastAnchor: { position: 'absolute', left: 0, right: 0 },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, paddingTop: SPACING.xl, paddingHorizontal: SHEET_PADDING },
}));
