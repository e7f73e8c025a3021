import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** iOS reports `inactive` while the app is still visible, so only `background` counts. */
export function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      setIsForeground(status !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isForeground;
}
