import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type Animated } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { createTiming, useIsMotionReduced } from '../ui/theme/motion';

const EDGE_WIDTH = 28;
const ACTIVATION_DISTANCE = 10;
const VELOCITY_PROJECTION_SECONDS = 0.2;

interface EdgeSwipeProps {
  /** The screen's position: 1 when it is fully shown, 0 when it is off the right edge. */
  progress: Animated.Value;
  /** Returns false if the screen stays open, and must slide back. */
  onComplete(): boolean;
}

/** The iOS gesture that drags a screen away from the left edge. */
export function EdgeSwipe({
  progress,
  onComplete,
  children,
}: PropsWithChildren<EdgeSwipeProps>): ReactNode {
  const { width } = useSafeAreaFrame();
  const isMotionReduced = useIsMotionReduced();
  const gesture = usePanGesture({
    testID: 'edgeSwipe',
    hitSlop: { left: 0, width: EDGE_WIDTH },
    activeOffsetX: ACTIVATION_DISTANCE,
    onUpdate: ({ translationX }) => progress.setValue(1 - Math.max(0, translationX) / width),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const projectedDistance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const isComplete = !canceled && projectedDistance > width / 2;
      const isClosed = isComplete ? onComplete() : false;
      if (isClosed) {
        return;
      }
      if (isMotionReduced) {
        progress.setValue(1);
      } else {
        createTiming(progress, 1).start();
      }
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.content}>{children}</View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
