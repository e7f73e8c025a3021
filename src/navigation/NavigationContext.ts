import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Navigation, NavigationState } from './navigation';

export const NavigationContext = createContext<Navigation | null>(null);
export const ScreenKeyContext = createContext(0);
export const SheetKeyContext = createContext(0);

export function useNavigation(): Navigation {
  const navigation = use(NavigationContext);
  if (!navigation) {
    throw new Error('useNavigation requires a NavigationContext provider');
  }
  return navigation;
}

export function useNavigationState<Value>(selector: (state: NavigationState) => Value): Value {
  return useStore(useNavigation().store, selector);
}

/** Returns a function that closes this screen of the stack. A second call does nothing. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const screenKey = use(ScreenKeyContext);
  return () => navigation.closeScreen(screenKey);
}

/**
 * Returns a function that runs `action` and closes this sheet if the action returns true.
 * It does nothing once the sheet is closed, so a double tap acts once.
 */
export function useSubmitSheet(): (action: () => boolean) => void {
  const navigation = useNavigation();
  const sheetKey = use(SheetKeyContext);

  function isSheetOpen(): boolean {
    const { sheet } = navigation.store.getState();
    return sheet?.key === sheetKey && sheet.isOpen;
  }

  return (action) => {
    // The second check leaves a sheet open if the action opened it.
    if (isSheetOpen() && action() && isSheetOpen()) {
      navigation.closeSheet();
    }
  };
}
