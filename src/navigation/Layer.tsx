import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface LayerProps {
  isActive: boolean;
}

/** Fills its parent. While inactive it stays mounted, takes no touches and is hidden from screen readers. */
export function Layer({ isActive, children }: PropsWithChildren<LayerProps>): ReactNode {
  return (
    <View
      aria-hidden={!isActive}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isActive && styles.inactive]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
});
