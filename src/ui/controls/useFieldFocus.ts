import { useRef, useState, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import { useRevealView } from '../layout/FormScrollView';

interface FieldFocus {
  isFocused: boolean;
  /** Off while focused: Android selects at the next layout, which would take in newly typed text. */
  selectTextOnFocus: boolean;
  /** For the view around the input, which is scrolled clear of the keyboard on focus. */
  frameRef: RefObject<HostInstance | null>;
  handleFocus(): void;
  handleBlur(): void;
}

export function useFieldFocus(value: string, onFocus?: () => void): FieldFocus {
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useRef<HostInstance>(null);
  const revealView = useRevealView();

  function handleFocus(): void {
    setIsFocused(true);
    revealView(frameRef);
    onFocus?.();
  }

  return {
    isFocused,
    selectTextOnFocus: !isFocused && value !== '',
    frameRef,
    handleFocus,
    handleBlur: () => setIsFocused(false),
  };
}
