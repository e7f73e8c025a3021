import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTeamPalettes } from '../../../components/team/useTeamPalettes';
import type { Game } from '../../../domain/game/game';
import { getPeriodName, getShortPeriodName } from '../../../domain/game/periods';
import { SIDES } from '../../../domain/game/sides';
import type { PeriodFlow } from '../../../domain/statistics/gameFlow';
import { Card, useCardContentWidth } from '../../../ui/layout/Card';
import { ChartFigure } from '../../../ui/layout/Chart';
import { Dot } from '../../../ui/layout/Dot';
import { MaxFontScaleContext, Text } from '../../../ui/theme/Text';
import { createStylesHook } from '../../../ui/theme/theme';
import { SPACING } from '../../../ui/theme/tokens';
import { DefinitionsButton } from './DefinitionsButton';
import { describeGameFlow } from './describeGameFlow';
import { GameFlowChart } from './GameFlowChart';

const MIN_WIDTH_FOR_MINUTES = 104;
const MIN_WIDTH_FOR_FULL_NAME = 70;
const MIN_WIDTH_FOR_SHORT_NAME = 24;

const DEFINITIONS = [
  {
    label: 'Bars',
    definition:
      'Each bar covers the same number of minutes and shows which team had more of the ball. The longer the bar, the bigger the difference.',
  },
  {
    label: 'Rings',
    definition: 'A ring marks a goal. A number beside it means more than one in those minutes.',
  },
];

interface AxisLabelProps {
  game: Game;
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
      {hasMinutes && (
        <Text variant="caption" size={12} isMuted>{`${intervals[0]?.startMinute}′`}</Text>
      )}
      {width >= MIN_WIDTH_FOR_SHORT_NAME && (
        <Text variant="caption" size={12} isMuted numberOfLines={1}>
          {name}
        </Text>
      )}
      {hasMinutes && (
        <Text variant="caption" size={12} isMuted>{`${intervals.at(-1)?.endMinute}′`}</Text>
      )}
    </View>
  );
}

interface GameFlowCardProps {
  game: Game;
  flows: PeriodFlow[];
}

export function GameFlowCard({ game, flows }: GameFlowCardProps): ReactNode {
  const styles = useStyles();
  const palettes = useTeamPalettes(game.teams);
  const width = useCardContentWidth();
  const intervalCount = flows.reduce((sum, { intervals }) => sum + intervals.length, 0);
  return (
    <Card
      title="Game flow"
      accessory={<DefinitionsButton title="Game flow" definitions={DEFINITIONS} />}
      testID="summary.card.gameFlow"
    >
      <ChartFigure description={describeGameFlow(game, flows)} testID="summary.gameFlowChart">
        <GameFlowChart flows={flows} palettes={palettes} width={width} />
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
        <View style={styles.legend}>
          {SIDES.map((side) => (
            <View key={side} style={styles.legendItem}>
              <Dot color={palettes[side].fill} />
              <Text variant="caption" numberOfLines={1} style={styles.legendLabel}>
                {game.teams[side].name}
              </Text>
            </View>
          ))}
          <View style={styles.legendItem}>
            <View style={styles.goalRing} />
            <Text variant="caption" isMuted>
              Goal
            </Text>
          </View>
        </View>
      </ChartFigure>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  axis: { flexDirection: 'row' },
  axisLabel: { flexDirection: 'row', justifyContent: 'center' },
  axisLabelWithMinutes: { justifyContent: 'space-between', paddingHorizontal: SPACING.xs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    marginTop: SPACING.md,
  },
  legendItem: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  legendLabel: { flexShrink: 1 },
  goalRing: {
    width: 11,
    height: 11,
    borderWidth: 2.5,
    borderColor: colors.textMuted,
    borderRadius: 6,
  },
}));
