import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, View } from 'react-native';
import { useIsFocused } from '../state/FocusContext';
import { useStores } from '../state/StoresContext';
import { FormScrollView } from '../ui/layout/FormScrollView';
import { useContentLayout, WideLayoutContext } from '../ui/layout/layout';
import { createStylesHook, useScheme } from '../ui/theme/theme';
import { SPACING } from '../ui/theme/tokens';

interface ScreenProps {
  /** True when the status bar is over the header gradient rather than the background. */
  hasDarkHeader?: boolean;
  /** True when the screen shrinks to stay above the keyboard. */
  hasTextField?: boolean;
  /** True when the screen uses a tablet's full width, for `Columns`. */
  isWide?: boolean;
  testID: string;
}

/** The root of every screen: its background, its status bar and keyboard avoidance. */
export function Screen({
  hasDarkHeader = false,
  hasTextField = false,
  isWide = false,
  testID,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const { systemBars } = useStores().services;
  const styles = useStyles();
  const scheme = useScheme();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      systemBars.setStatusBarScheme(hasDarkHeader ? 'dark' : scheme);
    }
  }, [systemBars, isFocused, hasDarkHeader, scheme]);

  useEffect(() => {
    if (!isFocused) {
      Keyboard.dismiss();
    }
  }, [isFocused]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={hasTextField}
      style={styles.screen}
      testID={testID}
    >
      <WideLayoutContext value={isWide}>{children}</WideLayoutContext>
    </KeyboardAvoidingView>
  );
}

/** The scrolling content column of a screen. */
export function ScreenScrollView({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { paddingHorizontal, paddingBottom } = useContentLayout();
  return (
    <FormScrollView contentStyle={[styles.content, { paddingHorizontal, paddingBottom }]}>
      {children}
    </FormScrollView>
  );
}

/** Holds a screen's main action below its scrolling content. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { paddingHorizontal, paddingBottom } = useContentLayout();
  return (
    <View style={[styles.footer, { paddingHorizontal, paddingBottom: paddingBottom - SPACING.xs }]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: SPACING.md, paddingTop: SPACING.xs },
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
