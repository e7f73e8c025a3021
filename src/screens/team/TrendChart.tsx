import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import type { TeamColor } from '../../domain/teams/team';
import { useCardContentWidth } from '../../ui/layout/Card';
import { useChartTheme } from '../../ui/layout/Chart';
import { useTeamPalette } from '../../ui/theme/theme';

const CHART_HEIGHT = 150;
/** The part of chart-kit's padding that the wrapper's margins cancel. */
const CHART_PADDING = { top: 2, right: 12, left: 3 };

/** Returns round limits with a margin around the values, so that one value or equal values sit inside. */
function getDomain(values: number[], isPercentage: boolean): [number, number] {
  const step = isPercentage ? 10 : 4;
  const minimum = Math.max(0, Math.ceil(Math.min(...values) / step - 1) * step);
  const maximum = Math.floor(Math.max(...values) / step + 1) * step;
  return [minimum, isPercentage ? Math.min(100, maximum) : maximum];
}

interface TrendChartProps {
  /** Oldest first. A null is a gap in the line. At least one value is not null. */
  values: (number | null)[];
  isPercentage: boolean;
  color: TeamColor;
}

export function TrendChart({ values, isPercentage, color }: TrendChartProps): ReactNode {
  const { fill } = useTeamPalette(color);
  return (
    <View style={styles.chart}>
      <LineChart
        data={values.map((value, index) => ({ position: String(index), value }))}
        xKey="position"
        series={[{ yKey: 'value', color: fill, strokeWidth: 2.5 }]}
        width={useCardContentWidth() + CHART_PADDING.left + CHART_PADDING.right}
        height={CHART_HEIGHT}
        yDomain={getDomain(
          values.filter((value) => value !== null),
          isPercentage,
        )}
        area
        areaFill={{ fromColor: fill, toColor: fill, fromOpacity: 0.22, toOpacity: 0.04 }}
        dots={{ radius: values.length > 2 ? 3.5 : 5, fill, stroke: fill, strokeWidth: 0 }}
        connectNulls={false}
        showHorizontalGridLines
        labelStrategy="hide"
        legend={false}
        formatYLabel={(value) => (isPercentage ? `${value}%` : String(value))}
        theme={useChartTheme()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    marginTop: -CHART_PADDING.top,
    marginRight: -CHART_PADDING.right,
    marginLeft: -CHART_PADDING.left,
  },
});
