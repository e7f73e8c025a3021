import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../layout/layout';
import { SPACING } from '../theme/tokens';

interface ButtonPairProps {
  children: [ReactNode, ReactNode];
}

/** Two controls of equal width, stacked when the system's text is large. */
export function ButtonPair({ children: [first, second] }: ButtonPairProps): ReactNode {
  const isRow = !useHasLargeText();
  return (
    <View style={[styles.pair, isRow && styles.row]}>
      <View style={isRow && styles.cell}>{first}</View>
      <View style={isRow && styles.cell}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
