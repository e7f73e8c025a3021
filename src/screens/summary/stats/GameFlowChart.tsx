import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Circle, G, Line, Rect, Text as SvgText } from 'react-native-svg';
import type { BySide } from '../../../domain/game/sides';
import type { PeriodFlow } from '../../../domain/statistics/gameFlow';
import { useChartTheme } from '../../../ui/layout/Chart';
import type { TeamPalette } from '../../../ui/theme/teamColors';
import { useColors } from '../../../ui/theme/theme';
import { FONTS } from '../../../ui/theme/tokens';

const PLOT_HEIGHT = 164;
const MAX_BAR_LENGTH = 75;
const MAX_BAR_LENGTH_WITH_MARKERS = 52;
/** The longest bar fills the plot, unless that would exaggerate a game closer than this. */
const MIN_FULL_BALANCE = 0.25;
const MARKER_OFFSET = 62;
const SCORE_COUNT_OFFSET = 75;
const MARKER_RADIUS = 4.5;
const MAX_BAR_WIDTH = 22;
/** The padding that chart-kit puts around the plot, which the wrapper's margins cancel. */
const CHART_PADDING = { top: 18, right: 14, bottom: 34, left: 10 };

type FlowRow = {
  index: number;
  team1: number;
  team2: number;
  scoreCounts: BySide<number>;
  startsLaterPeriod: boolean;
};

function listFlowRows(flows: PeriodFlow[]): FlowRow[] {
  return flows
    .flatMap(({ intervals }, periodIndex) =>
      intervals.map(({ balance, scoreCounts }, intervalIndex) => ({
        team1: Math.max(0, balance),
        team2: Math.min(0, balance),
        scoreCounts,
        startsLaterPeriod: periodIndex > 0 && intervalIndex === 0,
      })),
    )
    .map((row, index) => ({ ...row, index }));
}

interface GameFlowChartProps {
  flows: PeriodFlow[];
  palettes: BySide<TeamPalette>;
  width: number;
  hasMarkers: boolean;
}

/** Team 1's bars and scores are above the center line, and team 2's are below it. */
export function GameFlowChart({
  flows,
  palettes,
  width,
  hasMarkers,
}: GameFlowChartProps): ReactNode {
  const colors = useColors();
  const rows = listFlowRows(flows);
  const slotWidth = width / rows.length;
  const fullBalance = Math.max(MIN_FULL_BALANCE, ...rows.map((row) => row.team1 - row.team2));
  const maxBarLength = hasMarkers ? MAX_BAR_LENGTH_WITH_MARKERS : MAX_BAR_LENGTH;
  const domainLimit = (fullBalance * PLOT_HEIGHT) / 2 / maxBarLength;

  function renderBar({ bar }: BarChartRenderBarProps<FlowRow>): ReactNode {
    const side = bar.seriesIndex === 0 ? 1 : 2;
    const direction = side === 1 ? -1 : 1;
    const centerX = bar.x + bar.width / 2;
    const barWidth = Math.min(bar.width, MAX_BAR_WIDTH);
    const dividerX = centerX - slotWidth / 2;
    const scoreCount = hasMarkers ? (bar.raw?.scoreCounts[side] ?? 0) : 0;
    return (
      <G>
        {bar.raw?.startsLaterPeriod && (
          <Line
            x1={dividerX}
            x2={dividerX}
            y1={bar.baselineY}
            y2={bar.baselineY + direction * SCORE_COUNT_OFFSET}
            stroke={colors.textMuted}
            strokeOpacity={0.45}
            strokeDasharray="3 3"
          />
        )}
        {bar.height > 0 && (
          <Rect
            x={centerX - barWidth / 2}
            y={bar.y}
            width={barWidth}
            height={bar.height}
            rx={2}
            fill={bar.color}
          />
        )}
        {scoreCount > 0 && (
          <Circle
            cx={centerX}
            cy={bar.baselineY + direction * MARKER_OFFSET}
            r={MARKER_RADIUS}
            fill={colors.surface}
            stroke={bar.color}
            strokeWidth={MARKER_RADIUS * 0.6}
          />
        )}
        {scoreCount > 1 && (
          <SvgText
            x={centerX}
            y={bar.baselineY + direction * SCORE_COUNT_OFFSET + 4}
            fill={palettes[side].text}
            fontFamily={FONTS.numberSemiBold}
            fontSize={13}
            textAnchor="middle"
          >
            {scoreCount}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <View style={styles.plot}>
      <View style={[styles.centerLine, { backgroundColor: colors.border }]} />
      <View style={styles.chart}>
        <BarChart
          data={rows}
          xKey="index"
          series={[
            { yKey: 'team1', color: palettes[1].fill },
            { yKey: 'team2', color: palettes[2].fill },
          ]}
          mode="stacked"
          yDomain={[-domainLimit, domainLimit]}
          width={width + CHART_PADDING.left + CHART_PADDING.right}
          height={PLOT_HEIGHT + CHART_PADDING.top + CHART_PADDING.bottom}
          barWidthRatio={0.85}
          renderBar={renderBar}
          legend={false}
          showHorizontalGridLines={false}
          showXAxisLabels={false}
          showYAxisLabels={false}
          // Hidden labels still reserve their width unless they are empty.
          formatYLabel={() => ''}
          theme={useChartTheme()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  centerLine: { position: 'absolute', top: PLOT_HEIGHT / 2 - 0.5, left: 0, right: 0, height: 1 },
  chart: { position: 'absolute', top: -CHART_PADDING.top, left: -CHART_PADDING.left },
});
