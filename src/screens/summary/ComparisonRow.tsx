import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTeamPalettes } from '../../components/team/useTeamPalettes';
import { SIDES, type BySide, type Side } from '../../domain/game/sides';
import type { Metric } from '../../domain/statistics/metrics';
import {
  describeMetricValues,
  formatMetricValue,
  getBarFractions,
  getLeadingSide,
} from '../../domain/statistics/metricValues';
import type { TeamIdentity } from '../../domain/teams/team';
import { useHasLargeText } from '../../ui/layout/layout';
import { Text } from '../../ui/theme/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';

interface ComparisonRowProps {
  metric: Metric;
  team1Value: number | null;
  team2Value: number | null;
  teams: BySide<TeamIdentity>;
  /** Multiplies every size. */
  scale?: number;
  testIDPrefix: string;
}

/** Both teams' values over bars that grow outward from the center. */
export const ComparisonRow = memo(function ComparisonRow({
  metric,
  team1Value,
  team2Value,
  teams,
  scale = 1,
  testIDPrefix,
}: ComparisonRowProps): ReactNode {
  const styles = useStyles();
  const palettes = useTeamPalettes(teams);
  const values = { 1: team1Value, 2: team2Value };
  const { label, shortLabel = label, unit } = metric;
  const leadingSide = getLeadingSide(metric, values);
  const fractions = getBarFractions(metric, values);
  const isLabelAbove = useHasLargeText();

  function renderValue(side: Side): ReactNode {
    const isLeading = side === leadingSide;
    const { fill, onFill } = palettes[side];
    return (
      <View
        style={[
          styles.valueCell,
          side === 2 && styles.rightAligned,
          { minWidth: (unit === 'percentage' ? 76 : 58) * scale },
        ]}
      >
        <View
          style={
            isLeading && [styles.pill, { paddingHorizontal: 9 * scale, backgroundColor: fill }]
          }
        >
          <Text
            variant="value"
            size={22 * scale}
            color={isLeading ? onFill : undefined}
            style={styles.value}
            testID={`${testIDPrefix}.${metric.key}.${side}`}
          >
            {formatMetricValue(metric, values[side])}
          </Text>
        </View>
      </View>
    );
  }

  const labelText = (
    <Text size={14 * scale} align="center">
      {shortLabel}
    </Text>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={`${shortLabel}: ${describeMetricValues(metric, values, teams)}`}
      style={{ gap: 5 * scale }}
    >
      {isLabelAbove && labelText}
      <View style={styles.line}>
        {renderValue(1)}
        <View style={styles.label}>{!isLabelAbove && labelText}</View>
        {renderValue(2)}
      </View>
      <View
        style={[styles.bars, { height: 8 * scale, gap: 4 * scale }]}
        testID={`${testIDPrefix}.${metric.key}.bar`}
      >
        {SIDES.map((side) => (
          <View key={side} style={[styles.track, side === 1 && styles.rightAligned]}>
            <View
              style={[
                styles.bar,
                { width: `${fractions[side] * 100}%`, backgroundColor: palettes[side].fill },
              ]}
            />
          </View>
        ))}
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  valueCell: { alignItems: 'flex-start' },
  rightAligned: { alignItems: 'flex-end' },
  pill: { borderRadius: RADIUS.pill },
  value: { paddingTop: 1, paddingBottom: 3 },
  bars: { flexDirection: 'row' },
  track: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  bar: { flex: 1, borderRadius: RADIUS.pill },
}));
