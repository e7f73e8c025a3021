import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

export interface ControlGroupProps {
  /** What a screen reader calls the group. */
  label: string;
  role?: 'group' | 'radiogroup';
  style?: StyleProp<ViewStyle>;
}

/** Not collapsable, because view flattening would detach the role from the controls inside. */
export function ControlGroup({
  label,
  role = 'group',
  style,
  children,
}: PropsWithChildren<ControlGroupProps>): ReactNode {
  return (
    <View role={role} aria-label={label} collapsable={false} style={style}>
      {children}
    </View>
  );
}
