import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';
import { useTeamPalettes } from '../../../components/team/useTeamPalettes';
import { formatDuration, formatPercentage } from '../../../domain/formatting/format';
import { mapSides, SIDES, type BySide, type Side } from '../../../domain/game/sides';
import { POSSESSION_PCT, POSSESSION_TIME } from '../../../domain/statistics/metrics';
import { describeMetricValues } from '../../../domain/statistics/metricValues';
import type { TeamTotals } from '../../../domain/statistics/totals';
import { getDistinctName } from '../../../domain/teams/names';
import type { TeamIdentity } from '../../../domain/teams/team';
import { Card } from '../../../ui/layout/Card';
import { ChartFigure, useChartTheme } from '../../../ui/layout/Chart';
import { useContentLayout } from '../../../ui/layout/layout';
import { Text } from '../../../ui/theme/Text';
import { useColors } from '../../../ui/theme/theme';
import { DefinitionsButton } from './DefinitionsButton';

const DEFINITIONS = [POSSESSION_PCT, POSSESSION_TIME];

interface PossessionProps {
  teams: BySide<TeamIdentity>;
  totals: BySide<TeamTotals>;
}

function PossessionDonut({ teams, totals, size }: PossessionProps & { size: number }): ReactNode {
  const colors = useColors();
  const palettes = useTeamPalettes(teams);
  const timeInPlay = formatDuration(totals[1].possessionMs + totals[2].possessionMs);
  const shares = describeMetricValues(
    POSSESSION_PCT,
    mapSides((side) => totals[side].possessionPct),
    teams,
  );
  // Slices run clockwise from the top, so the reverse order puts each team on its own side.
  const slices = SIDES.map((side) => ({
    value: totals[side].possessionMs,
    color: palettes[side].fill,
  }))
    .filter((slice) => slice.value > 0)
    .reverse();

  return (
    <ChartFigure
      description={`Possession: ${shares}, ${timeInPlay} in play`}
      testID="summary.possessionChart"
    >
      <DonutChart
        data={slices.length > 0 ? slices : [{ value: 1, color: colors.surfaceMuted }]}
        valueKey="value"
        colorKey="color"
        width={size}
        height={size}
        innerRadiusRatio={0.73}
        legend={false}
        sliceSeparator={{ visible: slices.length === 2, color: colors.surface, width: 3 }}
        theme={useChartTheme()}
      />
      <View style={[StyleSheet.absoluteFill, styles.donutLabel]}>
        <Text variant="value" maxFontSizeMultiplier={1.2}>
          {timeInPlay}
        </Text>
        <Text variant="caption" size={12} isMuted maxFontSizeMultiplier={1.2}>
          in play
        </Text>
      </View>
    </ChartFigure>
  );
}

export function PossessionCard({ teams, totals }: PossessionProps): ReactNode {
  const palettes = useTeamPalettes(teams);
  const { isNarrow } = useContentLayout();

  function renderTeam(side: Side): ReactNode {
    const align = side === 1 ? 'left' : 'right';
    const share = formatPercentage(totals[side].possessionPct);
    const time = formatDuration(totals[side].possessionMs);
    return (
      <View
        accessible
        role="group"
        aria-label={`${getDistinctName(teams, side)} possession, ${share}, ${time}`}
        style={styles.side}
      >
        <Text variant="captionStrong" isMuted align={align} numberOfLines={1}>
          {teams[side].name}
        </Text>
        <Text
          variant="clock"
          size={isNarrow ? 24 : 33}
          color={palettes[side].text}
          align={align}
          maxFontSizeMultiplier={1}
          testID={`summary.possessionPct.${side}`}
        >
          {share}
        </Text>
        <Text
          variant="value"
          size={isNarrow ? 19 : 22}
          align={align}
          maxFontSizeMultiplier={1.3}
          testID={`summary.possessionTime.${side}`}
        >
          {time}
        </Text>
      </View>
    );
  }

  return (
    <Card
      title="Possession"
      accessory={<DefinitionsButton title="Possession" definitions={DEFINITIONS} />}
      testID="summary.card.possession"
    >
      <View style={styles.row}>
        {renderTeam(1)}
        <PossessionDonut teams={teams} totals={totals} size={isNarrow ? 120 : 138} />
        {renderTeam(2)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the chart's own padding.
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -6 },
  side: { flex: 1, gap: 2 },
  donutLabel: { alignItems: 'center', justifyContent: 'center' },
});
