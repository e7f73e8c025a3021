import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { FocusContext } from '../state/FocusContext';
import { useTransitionEnd, useTransitionProgress } from '../ui/theme/motion';
import { EdgeSwipe } from './EdgeSwipe';
import { Layer } from './Layer';
import { getTopEntry, type StackEntry } from './navigation';
import { ScreenKeyContext, useNavigation, useNavigationState } from './NavigationContext';

interface StackScreenProps {
  entry: StackEntry;
}

/** Slides one screen of the stack in and out, and deactivates it while it is covered. */
export function StackScreen({ entry, children }: PropsWithChildren<StackScreenProps>): ReactNode {
  const navigation = useNavigation();
  const isFocused = useNavigationState((state) => getTopEntry(state)?.key === entry.key);
  const { width } = useSafeAreaFrame();
  const progress = useTransitionProgress(entry.status !== 'closing', entry.isInitial ? 1 : 0);
  const translateX = useMemo(
    () => progress.interpolate({ inputRange: [0, 1], outputRange: [width, 0] }),
    [progress, width],
  );
  useTransitionEnd(entry.status !== 'open', () => navigation.unmountScreen(entry.key));

  const requestClose = (): boolean => navigation.requestClose(entry.key);
  // On Live Game a swipe could cancel a tap near the edge.
  const hasEdgeSwipe = Platform.OS === 'ios' && entry.route.name !== 'liveGame';

  return (
    <Layer isActive={isFocused}>
      <Animated.View
        onAccessibilityEscape={requestClose}
        style={[StyleSheet.absoluteFill, { transform: [{ translateX }] }]}
      >
        <ScreenKeyContext value={entry.key}>
          <FocusContext value={isFocused}>
            {hasEdgeSwipe ? (
              <EdgeSwipe progress={progress} onComplete={requestClose}>
                {children}
              </EdgeSwipe>
            ) : (
              children
            )}
          </FocusContext>
        </ScreenKeyContext>
      </Animated.View>
    </Layer>
  );
}
