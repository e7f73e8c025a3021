import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';
import { useTeamPalettes } from '../../../components/team/useTeamPalettes';
import type { GameFacts } from '../../../domain/game/game';
import { SIDES, type Side } from '../../../domain/game/sides';
import { getPeriodName, getShortPeriodName } from '../../../domain/periods/periods';
import type { PeriodLead } from '../../../domain/statistics/lead';
import { useCardContentWidth } from '../../../ui/layout/Card';
import { MaxFontScaleContext, Text, TYPOGRAPHY } from '../../../ui/theme/Text';
import { useColors } from '../../../ui/theme/theme';
import { SPACING } from '../../../ui/theme/tokens';
import { createLeadPath } from './leadPaths';

const HEIGHT = 136;
const CENTER_Y = HEIGHT / 2;
const MAX_LEAD_HEIGHT = CENTER_Y - 8;
const AXIS_WIDTH = 26;
/** The biggest lead fills the plot, unless that would exaggerate a game closer than this. */
const MIN_FULL_LEAD = 4;
const MIN_WIDTH_FOR_PERIOD_NAME = 32;

interface LeadChartProps {
  game: GameFacts;
  periodLeads: PeriodLead[];
  biggestLead: number;
}

export function LeadChart({ game, periodLeads, biggestLead }: LeadChartProps): ReactNode {
  const colors = useColors();
  const palettes = useTeamPalettes(game.teams);
  const width = useCardContentWidth() - AXIS_WIDTH;
  const periodWidth = width / periodLeads.length;
  const fullLead = Math.max(MIN_FULL_LEAD, biggestLead);
  const plot = { width, centerY: CENTER_Y, unitHeight: MAX_LEAD_HEIGHT / fullLead };
  const tickLead = fullLead < 5 ? fullLead : fullLead - (fullLead % 5);

  function renderLeads(side: Side): ReactNode {
    const path = createLeadPath(periodLeads, side, plot);
    const { fill } = palettes[side];
    return (
      path !== '' && (
        <G key={side}>
          <Path d={`${path}V${CENTER_Y}`} fill={fill} fillOpacity={0.3} />
          <Path d={path} fill="none" stroke={fill} strokeWidth={2} strokeLinejoin="round" />
        </G>
      )
    );
  }

  return (
    <MaxFontScaleContext value={1}>
      <View style={styles.chart}>
        {[tickLead, 0, -tickLead].map((lead) => (
          <Text
            key={lead}
            variant="footnote"
            isMuted
            style={[styles.tick, { top: CENTER_Y - lead * plot.unitHeight }]}
          >
            {Math.abs(lead)}
          </Text>
        ))}
        <Svg width={width} height={HEIGHT}>
          <Line x1={0} x2={width} y1={CENTER_Y} y2={CENTER_Y} stroke={colors.border} />
          {periodLeads.slice(1).map(({ period }, index) => (
            <Line
              key={period}
              x1={(index + 1) * periodWidth}
              x2={(index + 1) * periodWidth}
              y1={0}
              y2={HEIGHT}
              stroke={colors.textMuted}
              strokeOpacity={0.45}
              strokeDasharray="3 3"
            />
          ))}
          {SIDES.map(renderLeads)}
        </Svg>
        {periodWidth >= MIN_WIDTH_FOR_PERIOD_NAME && (
          <View style={styles.periodNames}>
            {periodLeads.map(({ period }) => (
              <Text
                key={period}
                variant="footnote"
                isMuted
                align="center"
                style={styles.periodName}
              >
                {periodLeads.length > 3
                  ? getShortPeriodName(game, period)
                  : getPeriodName(game, period)}
              </Text>
            ))}
          </View>
        )}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs, paddingLeft: AXIS_WIDTH },
  tick: { position: 'absolute', left: 0, marginTop: -TYPOGRAPHY.footnote.lineHeight / 2 },
  periodNames: { flexDirection: 'row' },
  periodName: { flex: 1 },
});
