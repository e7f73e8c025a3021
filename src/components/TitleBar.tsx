import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useCloseScreen } from '../navigation/NavigationContext';
import { useContentLayout } from '../ui/layout/layout';
import { Pressable, type PressableProps } from '../ui/controls/Pressable';
import { FittedText } from '../ui/text/FittedText';
import { Text } from '../ui/theme/Text';
import { MIN_TARGET_SIZE, SPACING } from '../ui/theme/tokens';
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
      <View style={styles.tabTitle}>
        <FittedText role="heading" variant="screenTitle" text={title} />
      </View>
    </TopBar>
  );
}

interface TitleBarButtonProps extends Pick<
  PressableProps,
  'label' | 'onPress' | 'isDisabled' | 'testID'
> {
  side: 'left' | 'right';
}

export function TitleBarButton({ side, ...props }: TitleBarButtonProps): ReactNode {
  return (
    <Pressable {...props} feedback="opacity" style={styles.side}>
      <Text variant="label" isMuted={side === 'left'} align={side}>
        {props.label}
      </Text>
    </Pressable>
  );
}

export function CancelButton({
  label = 'Cancel',
  testID,
}: {
  label?: string;
  testID: string;
}): ReactNode {
  return <TitleBarButton side="left" label={label} onPress={useCloseScreen()} testID={testID} />;
}

export function DoneButton({ testID }: { testID: string }): ReactNode {
  return <TitleBarButton side="right" label="Done" onPress={useCloseScreen()} testID={testID} />;
}

interface StackTitleBarProps {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function StackTitleBar({ title, left, right }: StackTitleBarProps): ReactNode {
  const spacer = <View style={styles.side} />;
  return (
    <TopBar left={left ?? spacer} right={right ?? spacer} style={useTitleBarPadding()}>
      <FittedText role="heading" variant="heading" align="center" text={title} />
    </TopBar>
  );
}

const styles = StyleSheet.create({
  tabTitle: { paddingLeft: SPACING.xs },
  side: { width: 68, height: MIN_TARGET_SIZE, justifyContent: 'center' },
});
