import { memo, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';
import { TeamName } from '../../../components/team/TeamName';
import { useTeamPalettes } from '../../../components/team/useTeamPalettes';
import {
  formatDuration,
  formatDurationSum,
  formatPercentage,
} from '../../../domain/formatting/format';
import { getOpponent, mapSides, SIDES, type BySide, type Side } from '../../../domain/game/sides';
import { POSSESSION_PCT, POSSESSION_TIME } from '../../../domain/statistics/metrics';
import { describeMetricValues } from '../../../domain/statistics/metricValues';
import { getPossessionStatistics } from '../../../domain/statistics/possessionTally';
import { getDistinctName } from '../../../domain/teams/names';
import type { TeamIdentity } from '../../../domain/teams/team';
import { Card, useCardContentWidth } from '../../../ui/layout/Card';
import { ChartFigure, useChartTheme } from '../../../ui/layout/Chart';
import { useContentLayout } from '../../../ui/layout/layout';
import { estimateTextWidth } from '../../../ui/text/textWidth';
import { Text, TYPOGRAPHY } from '../../../ui/theme/Text';
import { useColors } from '../../../ui/theme/theme';
import { SPACING } from '../../../ui/theme/tokens';
import { CardNote } from './CardNote';
import { DefinitionsButton } from './DefinitionsButton';
import { TimestampContext } from './RunningClock';
import type { ScopeProps } from './ScopeProps';

const DEFINITIONS = [POSSESSION_PCT, POSSESSION_TIME];

interface DonutProps {
  teams: BySide<TeamIdentity>;
  /** A whole number, so that most ticks of the clock do not redraw the chart. */
  team1Pct: number | null;
  size: number;
}

const Donut = memo(function Donut({ teams, team1Pct, size }: DonutProps): ReactNode {
  const colors = useColors();
  const palettes = useTeamPalettes(teams);
  // Slices run clockwise from the top, so the reverse order puts each team on its own side.
  const slices =
    team1Pct === null
      ? [{ value: 1, color: colors.surfaceMuted }]
      : [
          { value: 100 - team1Pct, color: palettes[2].fill },
          { value: team1Pct, color: palettes[1].fill },
        ].filter((slice) => slice.value > 0);
  return (
    <DonutChart
      data={slices}
      valueKey="value"
      colorKey="color"
      width={size}
      height={size}
      innerRadiusRatio={0.73}
      legend={false}
      sliceSeparator={{ visible: slices.length === 2, color: colors.surface, width: 3 }}
      theme={useChartTheme()}
    />
  );
});

/** Returns the one font size at which each of `texts` fits on a line of `width`. */
function getShareSize(texts: string[], width: number): number {
  const textWidth = Math.max(...texts.map((text) => estimateTextWidth(text, TYPOGRAPHY.clock)));
  return Math.floor(TYPOGRAPHY.clock.fontSize * Math.min(1, width / textWidth));
}

/** Hidden from screen readers, because each side's figures have its name in their label. */
function TeamNames({ teams }: { teams: BySide<TeamIdentity> }): ReactNode {
  const width = (useCardContentWidth() - SPACING.lg) / 2;
  return (
    <View aria-hidden style={styles.names}>
      {SIDES.map((side) => (
        <TeamName
          key={side}
          name={teams[side].name}
          opponentName={teams[getOpponent(side)].name}
          variant="captionStrong"
          width={width}
          isMuted
        />
      ))}
    </View>
  );
}

function PossessionSplit({ analysis: { game }, scope }: ScopeProps): ReactNode {
  const { teams } = game;
  const possession = getPossessionStatistics(scope.possessionTally, use(TimestampContext));
  const shares = mapSides((side) => possession[side].possessionPct);
  const timeInPlay = formatDurationSum(SIDES.map((side) => possession[side].possessionMs));
  const palettes = useTeamPalettes(teams);
  const donutSize = useContentLayout().isNarrow ? 116 : 138;
  const sideWidth = (useCardContentWidth() - donutSize) / 2;
  const shareSize = getShareSize(
    SIDES.map((side) => formatPercentage(shares[side])),
    sideWidth,
  );

  function renderSide(side: Side): ReactNode {
    const share = formatPercentage(shares[side]);
    const time = formatDuration(possession[side].possessionMs);
    const align = side === 1 ? 'left' : 'right';
    return (
      <View
        accessible
        role="group"
        aria-label={`${getDistinctName(teams, side)} possession, ${share}, ${time}`}
        style={styles.side}
      >
        <Text
          variant="clock"
          size={shareSize}
          color={palettes[side].text}
          align={align}
          allowFontScaling={false}
          testID={`summary.possessionPct.${side}`}
        >
          {share}
        </Text>
        <Text
          variant="value"
          align={align}
          maxFontSizeMultiplier={1.1}
          testID={`summary.possessionTime.${side}`}
        >
          {time}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {renderSide(1)}
      <ChartFigure
        description={`Possession: ${describeMetricValues(POSSESSION_PCT, shares, teams)}, ${timeInPlay} in play`}
        testID="summary.possessionChart"
      >
        <Donut teams={teams} team1Pct={shares[1] && Math.round(shares[1])} size={donutSize} />
        <View style={[StyleSheet.absoluteFill, styles.donutLabel]}>
          <Text variant="value" maxFontSizeMultiplier={1.1}>
            {timeInPlay}
          </Text>
          <Text variant="footnote" isMuted maxFontSizeMultiplier={1.2}>
            in play
          </Text>
        </View>
      </ChartFigure>
      {renderSide(2)}
    </View>
  );
}

export function PossessionCard({ analysis, scope }: ScopeProps): ReactNode {
  const { teams, possessionMs, openSegment } = analysis.game;
  const [timedSide, otherTimedSide] = SIDES.filter(
    (side) => possessionMs[side] > 0 || openSegment?.side === side,
  );
  return (
    <Card
      title="Possession"
      accessory={<DefinitionsButton title="Possession" definitions={DEFINITIONS} />}
      testID="summary.card.possession"
    >
      {timedSide && !otherTimedSide && (
        <CardNote text={`The clock ran only for ${getDistinctName(teams, timedSide)}.`} />
      )}
      <TeamNames teams={teams} />
      <PossessionSplit analysis={analysis} scope={scope} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the chart's own padding.
  row: { flexDirection: 'row', alignItems: 'center', marginTop: -14, marginBottom: -6 },
  names: { flexDirection: 'row', justifyContent: 'space-between' },
  side: { flex: 1, gap: 2 },
  donutLabel: { alignItems: 'center', justifyContent: 'center' },
});
