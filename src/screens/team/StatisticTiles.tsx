import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDecimal, formatPercentage } from '../../domain/formatting/format';
import type { HistoryStatistics } from '../../domain/teams/historyStatistics';
import { Card } from '../../ui/layout/Card';
import { useContentLayout, useHasLargeText } from '../../ui/layout/layout';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';

const TILES = [
  { key: 'possessionPct', label: 'Possession', formatValue: formatPercentage },
  { key: 'passPct', label: 'Pass %', formatValue: formatPercentage },
  { key: 'goalPct', label: 'Goal %', formatValue: formatPercentage },
  { key: 'averageShotsOnNet', label: 'On net, avg', formatValue: formatDecimal },
  { key: 'averageShotsFaced', label: 'Faced, avg', formatValue: formatDecimal },
  { key: 'savePct', label: 'Save %', formatValue: formatPercentage },
] as const;

export function StatisticTiles({ statistics }: { statistics: HistoryStatistics }): ReactNode {
  const { isNarrow } = useContentLayout();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.grid}>
      {TILES.map(({ key, label, formatValue }) => (
        <Card key={key} style={[styles.tile, hasLargeText && styles.wideTile]}>
          <View accessible>
            <Text
              variant="count"
              size={isNarrow ? 24 : 28}
              maxFontSizeMultiplier={1.5}
              testID={`team.${key}`}
            >
              {formatValue(statistics[key])}
            </Text>
            <Text variant="caption" size={isNarrow ? 12 : 13} isMuted>
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    paddingLeft: SPACING.md,
    paddingRight: 0,
    paddingVertical: SPACING.md,
  },
  wideTile: { flexBasis: '45%' },
});
