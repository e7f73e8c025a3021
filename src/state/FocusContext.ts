import { createContext, use } from 'react';

export const FocusContext = createContext(true);

/** Returns false while another screen covers this one. A sheet does not take the focus. */
export function useIsFocused(): boolean {
  return use(FocusContext);
}
