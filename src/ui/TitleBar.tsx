import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useCloseScreen } from '../navigation/NavigationContext';
import { useContentLayout } from './layout';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { MIN_TARGET_SIZE, SPACING } from './tokens';
import { TopBar } from './TopBar';

/** Returns the padding that aligns a top bar with the content column, below the status bar. */
export function useTitleBarPadding(): ViewStyle {
  const { paddingHorizontal, paddingTop } = useContentLayout();
  return { paddingHorizontal, paddingTop, paddingBottom: SPACING.xs };
}

interface TabTitleBarProps {
  title: string;
  action?: ReactNode;
}

export function TabTitleBar({ title, action }: TabTitleBarProps): ReactNode {
  return (
    <TopBar right={action} style={useTitleBarPadding()}>
      <Text role="heading" variant="screenTitle" numberOfLines={1} style={styles.tabTitle}>
        {title}
      </Text>
    </TopBar>
  );
}

interface StackTitleBarProps {
  title: string;
  /** Cancel is on the left and Done on the right. Both close the screen. */
  closeLabel: 'Cancel' | 'Done';
  closeTestID: string;
}

export function StackTitleBar({ title, closeLabel, closeTestID }: StackTitleBarProps): ReactNode {
  const closeScreen = useCloseScreen();
  const isCancel = closeLabel === 'Cancel';
  const spacer = <View style={styles.side} />;
  const closeButton = (
    <Pressable
      label={closeLabel}
      onPress={closeScreen}
      feedback="opacity"
      style={styles.side}
      testID={closeTestID}
    >
      <Text variant="label" isMuted={isCancel} align={isCancel ? 'left' : 'right'}>
        {closeLabel}
      </Text>
    </Pressable>
  );
  return (
    <TopBar
      left={isCancel ? closeButton : spacer}
      right={isCancel ? spacer : closeButton}
      style={useTitleBarPadding()}
    >
      <Text role="heading" variant="heading" align="center" numberOfLines={1}>
        {title}
      </Text>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  tabTitle: { paddingLeft: SPACING.xs },
  side: { width: 68, height: MIN_TARGET_SIZE, justifyContent: 'center' },
});
