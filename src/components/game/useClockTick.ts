import { useEffect, useReducer } from 'react';
import { useIsForeground } from '../../navigation/useIsForeground';
import { useIsFocused } from '../../state/FocusContext';

/**
 * Re-renders at each whole second of a clock that shows `elapsedMs` in this render. No timer runs
 * while `elapsedMs` is null, the screen is covered or the app is in the background.
 */
export function useClockTick(elapsedMs: number | null): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (elapsedMs === null || !isFocused || !isForeground) {
      return;
    }
    const timer = setTimeout(incrementTickCount, 1000 - (elapsedMs % 1000));
    return () => clearTimeout(timer);
  }, [elapsedMs, isFocused, isForeground, tickCount]);
}
