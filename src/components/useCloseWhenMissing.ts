import { useEffect } from 'react';
import { useCloseScreen } from '../navigation/NavigationContext';
import { useIsFocused } from '../state/FocusContext';

/** Closes this screen once it is focused and what it shows no longer exists. */
export function useCloseWhenMissing(isMissing: boolean): void {
  const closeScreen = useCloseScreen();
  const shouldClose = useIsFocused() && isMissing;
  useEffect(() => {
    if (shouldClose) {
      closeScreen();
    }
  }, [shouldClose, closeScreen]);
}
