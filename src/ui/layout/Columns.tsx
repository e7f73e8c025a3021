import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { ColumnWidthContext, useContentLayout } from './layout';

const GAP = SPACING.md;

interface ColumnsProps {
  left: ReactNode;
  right: ReactNode;
}

/** Two stacks of cards: side by side on a tablet, and `left` above `right` on a phone. */
export function Columns({ left, right }: ColumnsProps): ReactNode {
  const { width, isTablet } = useContentLayout();
  const isRow = isTablet && Boolean(left) && Boolean(right);
  const columnStyle = [styles.stack, isRow && styles.column];
  return (
    <ColumnWidthContext value={isRow ? (width - GAP) / 2 : width}>
      <View style={[styles.stack, isRow && styles.row]}>
        {left && <View style={columnStyle}>{left}</View>}
        {right && <View style={columnStyle}>{right}</View>}
      </View>
    </ColumnWidthContext>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
