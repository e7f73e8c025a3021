import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTeamPalettes } from '../../../components/team/useTeamPalettes';
import { sumBy } from '../../../domain/collections';
import type { GameFacts } from '../../../domain/game/game';
import { getPeriodName, getShortPeriodName } from '../../../domain/periods/periods';
import { getScoringSystem } from '../../../domain/sports/scoringSystems';
import type { PeriodFlow } from '../../../domain/statistics/gameFlow';
import { hasLeadChart } from '../../../domain/statistics/lead';
import { filterByPeriod } from '../../../domain/statistics/statistics';
import { Card, useCardContentWidth } from '../../../ui/layout/Card';
import { ChartFigure } from '../../../ui/layout/Chart';
import { MaxFontScaleContext, Text } from '../../../ui/theme/Text';
import { createStylesHook } from '../../../ui/theme/theme';
import { SPACING } from '../../../ui/theme/tokens';
import { ChartLegend } from './ChartLegend';
import { DefinitionsButton } from './DefinitionsButton';
import { describeGameFlow } from './describeGameFlow';
import { GameFlowChart } from './GameFlowChart';
import type { ScopeProps } from './ScopeProps';

const MIN_WIDTH_FOR_MINUTES = 124;
const MIN_WIDTH_FOR_FULL_NAME = 70;
const MIN_WIDTH_FOR_SHORT_NAME = 32;

const BARS_DEFINITION = {
  label: 'Bars',
  definition:
    'Each bar covers the same number of minutes and shows which team had more possession. The longer the bar, the bigger the difference.',
};

interface AxisLabelProps {
  game: GameFacts;
  flow: PeriodFlow;
  width: number;
}

/** Labels one period with as much as fits in `width`. */
function AxisLabel({ game, flow: { period, intervals }, width }: AxisLabelProps): ReactNode {
  const styles = useStyles();
  const hasMinutes = width >= MIN_WIDTH_FOR_MINUTES;
  const name =
    width >= MIN_WIDTH_FOR_FULL_NAME
      ? getPeriodName(game, period)
      : getShortPeriodName(game, period);
  return (
    <View style={[styles.axisLabel, hasMinutes && styles.axisLabelWithMinutes, { width }]}>
      {hasMinutes && <Text variant="footnote" isMuted>{`${intervals[0]?.startMinute}′`}</Text>}
      {width >= MIN_WIDTH_FOR_SHORT_NAME && (
        <Text variant="footnote" isMuted>
          {name}
        </Text>
      )}
      {hasMinutes && <Text variant="footnote" isMuted>{`${intervals.at(-1)?.endMinute}′`}</Text>}
    </View>
  );
}

export function GameFlowCard({ analysis, scope }: ScopeProps): ReactNode {
  const { game } = analysis;
  const flows = filterByPeriod(analysis.flows, scope.period);
  const hasMarkers = !hasLeadChart(game);
  const markerLabel = getScoringSystem(game).scoreNoun === 'goal' ? 'Goal' : 'Score';
  const ringsDefinition = {
    label: 'Rings',
    definition: `A ring marks a ${markerLabel.toLowerCase()}. A number beside it means more than one in those minutes. One that was added later has no ring.`,
  };
  const styles = useStyles();
  const palettes = useTeamPalettes(game.teams);
  const width = useCardContentWidth();
  const intervalCount = sumBy(flows, ({ intervals }) => intervals.length);
  return (
    <Card
      title="Game flow"
      accessory={
        <DefinitionsButton
          title="Game flow"
          definitions={hasMarkers ? [BARS_DEFINITION, ringsDefinition] : [BARS_DEFINITION]}
        />
      }
      testID="summary.card.gameFlow"
    >
      <ChartFigure
        description={describeGameFlow(analysis, scope.period)}
        testID="summary.gameFlowChart"
      >
        <GameFlowChart flows={flows} palettes={palettes} width={width} hasMarkers={hasMarkers} />
        <MaxFontScaleContext value={1}>
          <View style={styles.axis}>
            {flows.map((flow) => (
              <AxisLabel
                key={flow.period}
                game={game}
                flow={flow}
                width={(width * flow.intervals.length) / intervalCount}
              />
            ))}
          </View>
        </MaxFontScaleContext>
        <ChartLegend teams={game.teams}>
          {hasMarkers && (
            <>
              <View style={styles.ring} />
              <Text variant="caption" isMuted>
                {markerLabel}
              </Text>
            </>
          )}
        </ChartLegend>
      </ChartFigure>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  axis: { flexDirection: 'row' },
  axisLabel: { flexDirection: 'row', justifyContent: 'center' },
  axisLabelWithMinutes: { justifyContent: 'space-between', paddingHorizontal: SPACING.xs },
  ring: {
    width: 11,
    height: 11,
    borderWidth: 2.5,
    borderColor: colors.textMuted,
    borderRadius: 6,
  },
}));
