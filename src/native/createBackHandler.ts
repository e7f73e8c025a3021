import { BackHandler as ReactNativeBackHandler } from 'react-native';
import type { BackHandler } from '../services/device';

export function createBackHandler(): BackHandler {
  return {
    addListener(listener: () => boolean): () => void {
      const subscription = ReactNativeBackHandler.addEventListener('hardwareBackPress', listener);
      return () => subscription.remove();
    },
  };
}
