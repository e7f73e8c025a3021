import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TableNote } from '../../components/player/TableNote';
import { formatPercentage } from '../../domain/formatting/format';
import { formatFigure, type Figure } from '../../domain/players/boxScore';
import type { BoxScoreColumn } from '../../domain/players/boxScoreColumns';
import type { PlayerHistory } from '../../domain/players/playerHistory';
import { describeCoverage } from '../../domain/players/playerTotals';
import { calculatePercentage } from '../../domain/statistics/totals';
import { Card, useCardContentWidth } from '../../ui/layout/Card';
import { useHasLargeText } from '../../ui/layout/layout';
import { FittedText } from '../../ui/text/FittedText';
import { SPACING } from '../../ui/theme/tokens';

/** A fraction's label ends with its percentage: "FG 53.3%". */
function formatLabel({ title, spokenTitle }: BoxScoreColumn, figure: Figure | null): string {
  return figure?.attemptCount
    ? `${title} ${formatPercentage(calculatePercentage(figure.count, figure.attemptCount))}`
    : spokenTitle;
}

/** The score first, then the other columns of the box score, in rows of even length. */
export function PlayerTotals({ history }: { history: PlayerHistory }): ReactNode {
  const { columns, totalFigures } = history;
  const rowCount = Math.ceil(columns.length / (useHasLargeText() ? 2 : 4));
  const cellWidth = Math.floor(useCardContentWidth() / Math.ceil(columns.length / rowCount));
  const textWidth = cellWidth - SPACING.sm;
  const cells = columns.map((column, index) => {
    const figure = totalFigures[index] ?? null;
    return { key: column.key, label: formatLabel(column, figure), value: formatFigure(figure) };
  });
  return (
    <Card style={styles.card}>
      <View style={styles.grid}>
        {[...cells.slice(-1), ...cells.slice(0, -1)].map(({ key, label, value }) => (
          <View
            key={key}
            accessible
            aria-label={`${label}, ${value}`}
            style={[styles.cell, { width: cellWidth }]}
          >
            <FittedText
              text={value}
              variant="countMedium"
              width={textWidth}
              testID={`player.total.${key}`}
            />
            <FittedText text={label} variant="caption" width={textWidth} maxLines={2} isMuted />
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
