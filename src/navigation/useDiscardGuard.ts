import { use, useEffect } from 'react';
import { ScreenKeyContext, SheetKeyContext, useNavigation } from './NavigationContext';

/**
 * While `hasUnsavedInput` is true, the system's Back, the edge swipe and a sheet's scrim and Close
 * button ask before closing this screen or sheet. `closeScreen` and `closeSheet` never ask.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const sheetKey = use(SheetKeyContext);
  const screenKey = use(ScreenKeyContext);
  const key = sheetKey || screenKey;
  useEffect(
    () => (hasUnsavedInput ? navigation.addDiscardGuard(key) : undefined),
    [navigation, key, hasUnsavedInput],
  );
}
