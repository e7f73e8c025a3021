import type { PropsWithChildren, ReactNode } from 'react';
import { useNavigation } from '../navigation/NavigationContext';
import { PressDispatcherContext, type Point } from '../ui/controls/Pressable';

/** For controls that are replaced when pressed. `DoubleTapGuard` then absorbs a second tap. */
export function SingleTapZone({ children }: PropsWithChildren): ReactNode {
  const { store } = useNavigation();

  function dispatchPress(point: Point, handlePress: () => void): void {
    handlePress();
    store.setState({ guardedPoint: point });
  }

  return <PressDispatcherContext value={dispatchPress}>{children}</PressDispatcherContext>;
}
