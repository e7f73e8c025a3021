import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TableNote } from '../../components/player/TableNote';
import { formatFigure } from '../../domain/players/boxScore';
import type { PlayerHistory } from '../../domain/players/playerHistory';
import { describeCoverage } from '../../domain/players/playerTotals';
import { Card, useCardContentWidth } from '../../ui/layout/Card';
import { useHasLargeText } from '../../ui/layout/layout';
import { FittedText } from '../../ui/text/FittedText';
import { SPACING } from '../../ui/theme/tokens';

/** The score first, then the other columns of the box score. */
export function PlayerTotals({ history }: { history: PlayerHistory }): ReactNode {
  const { columns, totalFigures } = history;
  const cellWidth = Math.floor(useCardContentWidth() / (useHasLargeText() ? 2 : 3));
  const cells = columns.map(({ key, spokenTitle }, index) => ({
    key,
    label: spokenTitle,
    value: formatFigure(totalFigures[index] ?? null),
  }));
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {[...cells.slice(-1), ...cells.slice(0, -1)].map(({ key, label, value }) => (
          <View
            key={key}
            accessible
            aria-label={`${label} ${value}`}
            style={[styles.cell, { width: cellWidth }]}
          >
            <FittedText
              text={value}
              variant="countMedium"
              width={cellWidth - SPACING.sm}
              testID={`player.total.${key}`}
            />
            <FittedText
              text={label}
              variant="caption"
              width={cellWidth - SPACING.sm}
              maxLines={2}
              isMuted
            />
          </View>
        ))}
      </View>
      <TableNote text={describeCoverage(columns)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { paddingVertical: SPACING.sm },
});
