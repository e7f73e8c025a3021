import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { hasOpenSheet } from '../navigation/navigation';
import { useNavigationState } from '../navigation/NavigationContext';
import { useIsFocused } from '../state/FocusContext';
import { useToast } from '../state/StoresContext';
import { MaxFontScaleContext } from '../ui/theme/Text';
import { MIN_TARGET_SIZE } from '../ui/theme/tokens';
import { ToastOverlay } from './Toast';

export const TOP_BAR_HEIGHT = MIN_TARGET_SIZE;
const MAX_FONT_SCALE = 1.2;

/** A toast takes the place of `children`. While a sheet is open, the sheet shows the toast. */
function BarCenter({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const isUnderSheet = useNavigationState(hasOpenSheet);
  const toast = useToast();
  const hasToast = toast !== null && isFocused && !isUnderSheet;
  return (
    <View style={styles.center}>
      {/* VoiceOver activates a control by tapping it, which would press the toast's action. */}
      <View
        collapsable={false}
        aria-hidden={hasToast && toast.action !== undefined}
        style={hasToast && styles.hidden}
      >
        {children}
      </View>
      {hasToast && <ToastOverlay />}
    </View>
  );
}

interface TopBarProps {
  left?: ReactNode;
  right?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The top row of a screen. Toasts appear between its controls, so they never cover one. */
export function TopBar({
  left,
  right,
  style,
  children,
}: PropsWithChildren<TopBarProps>): ReactNode {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View style={[styles.bar, style]}>
        {left}
        <BarCenter>{children}</BarCenter>
        {right}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: 1, flexDirection: 'row', alignItems: 'center' },
  center: { flex: 1, height: TOP_BAR_HEIGHT, justifyContent: 'center' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
