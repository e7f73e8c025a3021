import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../../ui/theme/tokens';

const RING_DIAMETERS = [500, 700];

/** Faint rings around the center of the parent, for a poster that has only a score. */
export function ScoreBackdrop(): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      {RING_DIAMETERS.map((diameter) => (
        <View key={diameter} style={[styles.ring, { width: diameter, height: diameter }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.045)',
  },
});
