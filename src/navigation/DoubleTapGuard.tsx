import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Point } from '../ui/controls/Pressable';
import type { Navigation } from './navigation';
import { useNavigation, useNavigationState } from './NavigationContext';

const DOUBLE_TAP_MS = 300;
/** Around a rapid sheet: longer than a finger's bounce, and shorter than any deliberate next tap. */
const RAPID_DOUBLE_TAP_MS = 120;
const GUARD_SIZE = 56;

/** Runs `handlePress`, and guards `point` if that opened or closed a screen or a sheet. */
export function runGuardedPress(
  { store }: Navigation,
  point: Point,
  handlePress: () => void,
): void {
  const previous = store.getState();
  handlePress();
  const { stack, sheet, discardPrompt } = store.getState();
  if (
    stack !== previous.stack ||
    sheet !== previous.sheet ||
    discardPrompt !== previous.discardPrompt
  ) {
    store.setState({ guardedPoint: point });
  }
}

/**
 * Absorbs the second tap of a double tap that navigated, which would otherwise press whichever
 * control is now under the finger. The rest of the screen takes input at once.
 */
export function DoubleTapGuard(): ReactNode {
  const { store } = useNavigation();
  const point = useNavigationState((state) => state.guardedPoint);
  const frame = useSafeAreaFrame();

  useEffect(() => {
    if (!point) {
      return;
    }
    const durationMs = store.getState().sheet?.isRapid ? RAPID_DOUBLE_TAP_MS : DOUBLE_TAP_MS;
    const timer = setTimeout(() => store.setState({ guardedPoint: null }), durationMs);
    return () => clearTimeout(timer);
  }, [store, point]);

  if (!point) {
    return null;
  }
  const position = {
    left: point.x - frame.x - GUARD_SIZE / 2,
    top: point.y - frame.y - GUARD_SIZE / 2,
  };
  return (
    <View aria-hidden style={[styles.guard, position]}>
      {/* On Android, gesture-handler passes touches through a view that draws nothing. */}
      <Touchable exclusive={false} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  guard: { position: 'absolute', width: GUARD_SIZE, height: GUARD_SIZE },
});
