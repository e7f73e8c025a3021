import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const TRANSITION_MS = 220;

const ReduceMotionContext = createContext(false);

export function ReduceMotionProvider({ children }: PropsWithChildren): ReactNode {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return <ReduceMotionContext value={isMotionReduced}>{children}</ReduceMotionContext>;
}

export function useIsMotionReduced(): boolean {
  return use(ReduceMotionContext);
}

export function createTiming(
  value: Animated.Value,
  toValue: number,
  duration: number = TRANSITION_MS,
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  });
}

/** Returns a value that moves to 1 while `isShown` is true and to 0 otherwise. */
export function useTransitionProgress(isShown: boolean, initialValue: 0 | 1 = 0): Animated.Value {
  const [progress] = useState(() => new Animated.Value(initialValue));
  const isMotionReduced = useIsMotionReduced();
  useEffect(() => {
    createTiming(progress, isShown ? 1 : 0, isMotionReduced ? 0 : TRANSITION_MS).start();
  }, [progress, isShown, isMotionReduced]);
  return progress;
}

/** Calls `onEnd` one transition after `hasStarted` becomes true. */
export function useTransitionEnd(hasStarted: boolean, onEnd: () => void): void {
  const handleEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (!hasStarted) {
      return;
    }
    const timer = setTimeout(() => handleEnd(), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [hasStarted]);
}
