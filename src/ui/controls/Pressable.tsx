import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Touchable } from 'react-native-gesture-handler';
import { useIsMotionReduced } from '../theme/motion';

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.38;
/** The pressed state shows at once, so that even the shortest tap is visible. */
const PRESS_ANIMATION_MS = { in: 0, out: 120 };
/** Covers the gaps between buttons, and the edge that a button gives up as it scales down. */
const HIT_SLOP = { top: 6, right: 6, bottom: 6, left: 6 };
/**
 * Touchable ignores the click that Android's Switch Access and Voice Access send, so it is handled
 * as an action. iOS sends a touch instead, and would list the action by its raw name.
 */
const DEFAULT_ACTIONS = Platform.OS === 'android' ? [{ name: 'activate' }] : [];

export interface Point {
  x: number;
  y: number;
}

export type PressDispatcher = (point: Point, handlePress: () => void) => void;

/** Receives every press with its point in window coordinates, and calls `handlePress`. */
export const PressDispatcherContext = createContext<PressDispatcher>((_point, handlePress) =>
  handlePress(),
);

export interface PressableProps {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  /** Also offered to screen readers as a named action. */
  longPressAction?: { label: string; onLongPress(): void };
  role?: 'button' | 'radio' | 'switch' | 'tab';
  /** The checked state of a radio or a switch, or the selected state of a tab. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** For a control tapped in bursts. Skips the release animation, during which iOS drops touches. */
  isRapid?: boolean;
  /** For a control tapped without looking. Accepts a finger that lands just outside or drifts. */
  hasHitSlop?: boolean;
  feedback?: 'scale' | 'opacity';
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The base of every control. It sets the accessibility properties and the pressed state. */
export function Pressable({
  label,
  onPress,
  longPressAction,
  role = 'button',
  isSelected,
  isDisabled = false,
  isRapid = false,
  hasHitSlop = false,
  feedback = 'scale',
  style,
  testID,
  children,
}: PropsWithChildren<PressableProps>): ReactNode {
  const dispatchPress = use(PressDispatcherContext);
  const isMotionReduced = useIsMotionReduced();
  const isScaled = feedback === 'scale' && !isMotionReduced;
  const selected = role === 'tab' ? isSelected : undefined;
  const checked = role === 'tab' ? undefined : isSelected;

  function handlePress(event?: { absoluteX: number; absoluteY: number }): void {
    if (event) {
      dispatchPress({ x: event.absoluteX, y: event.absoluteY }, onPress);
    } else {
      onPress();
    }
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (isDisabled) {
      return;
    }
    if (nativeEvent.actionName === 'activate') {
      onPress();
    } else if (nativeEvent.actionName === 'longpress') {
      longPressAction?.onLongPress();
    }
  }

  return (
    <Touchable
      // Without this, a press is dropped while another finger is on another button.
      exclusive={false}
      hitSlop={hasHitSlop ? HIT_SLOP : undefined}
      cancelOnLeave={!hasHitSlop}
      disabled={isDisabled}
      onPress={handlePress}
      onLongPress={longPressAction?.onLongPress}
      activeScale={isScaled ? PRESSED_SCALE : 1}
      activeOpacity={isScaled ? 1 : PRESSED_OPACITY}
      // On a phone, defaultOpacity applies only after a press, so the style sets it too.
      defaultOpacity={isDisabled ? DISABLED_OPACITY : 1}
      animationDuration={isRapid ? 0 : PRESS_ANIMATION_MS}
      // Unlike View, Touchable does not convert between the accessibility* and ARIA properties.
      accessible
      accessibilityLabel={label}
      // VoiceOver has no tab trait: it reads a button inside a tab bar as a tab.
      accessibilityRole={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      accessibilityState={{ disabled: isDisabled, selected, checked }}
      accessibilityActions={
        longPressAction
          ? [...DEFAULT_ACTIONS, { name: 'longpress', label: longPressAction.label }]
          : DEFAULT_ACTIONS
      }
      onAccessibilityAction={handleAccessibilityAction}
      aria-disabled={isDisabled}
      aria-selected={selected}
      aria-checked={checked}
      style={[style, isDisabled ? styles.disabled : styles.enabled]}
      testID={testID}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  enabled: { opacity: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
