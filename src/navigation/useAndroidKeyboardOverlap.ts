import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardTop(): number | undefined {
  return Platform.OS === 'android' ? Keyboard.metrics()?.screenY : undefined;
}

/**
 * Returns the height of the window that Android's keyboard covers, or 0 on another platform. Unlike
 * KeyboardAvoidingView, it includes a keyboard that was open before the mount, for which Android
 * sends no event when the focus moves.
 */
export function useAndroidKeyboardOverlap(): number {
  const { y, height } = useSafeAreaFrame();
  const keyboardTop = useSyncExternalStore(subscribeToKeyboard, getKeyboardTop);
  return keyboardTop === undefined ? 0 : Math.max(0, y + height - keyboardTop);
}
