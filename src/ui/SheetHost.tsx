import { useEffect, useMemo, type ReactNode } from 'react';
import { Animated, Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Layer } from '../navigation/Layer';
import { useTransitionEnd, useTransitionProgress } from '../navigation/motion';
import type { SheetEntry } from '../navigation/navigation';
import {
  SheetKeyContext,
  useNavigation,
  useNavigationState,
} from '../navigation/NavigationContext';
import { useContentLayout } from './layout';
import { Pressable } from './Pressable';
import { createStylesHook } from './theme';
import { ToastOverlay } from './Toast';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './tokens';

const MAX_SHEET_WIDTH = 480;
export const SHEET_PADDING = 20;

function SheetPanel({ sheet }: { sheet: SheetEntry }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const { height } = useSafeAreaFrame();
  const { paddingTop, paddingBottom } = useContentLayout();
  const progress = useTransitionProgress(sheet.isOpen);
  const translateY = useMemo(
    () => progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] }),
    [progress, height],
  );
  useTransitionEnd(!sheet.isOpen, navigation.unmountSheet);

  useEffect(() => {
    if (!sheet.isOpen) {
      Keyboard.dismiss();
    }
  }, [sheet.isOpen]);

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
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop }]}>
        <View style={styles.outside}>
          {sheet.isDismissible && (
            <Pressable
              label="Close"
              onPress={handleScrimPress}
              feedback="opacity"
              style={styles.container}
              testID="sheet.close"
            />
          )}
          {sheet.isOpen && <ToastOverlay />}
        </View>
        <Animated.View
          role="dialog"
          onAccessibilityEscape={navigation.goBack}
          style={[styles.panel, { transform: [{ translateY }] }]}
          testID="sheet"
        >
          <ScrollView
            key={sheet.key}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            <SheetKeyContext value={sheet.key}>{sheet.content}</SheetKeyContext>
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

/**
 * Draws the one bottom sheet over every screen. It is a view rather than a Modal, because iOS
 * cannot present a Modal or a system dialog while another Modal is being dismissed.
 */
export function SheetHost(): ReactNode {
  const sheet = useNavigationState((state) => state.sheet);
  return sheet && <SheetPanel sheet={sheet} />;
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1 },
  outside: { flexGrow: 1, minHeight: MIN_TARGET_SIZE },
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
