import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEventCounts } from '../../domain/game/eventCounts';
import type { Game } from '../../domain/game/game';
import { SIDES, type Side } from '../../domain/game/sides';
import { getDistinctName } from '../../domain/teams/names';
import { decrementCount, incrementCount } from '../../state/actions/correctionActions';
import { useStores } from '../../state/StoresContext';
import { InlineError } from '../../ui/controls/InlineError';
import { Card, Divider, useCardContentWidth } from '../../ui/layout/Card';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';
import { CountStepper } from './CountStepper';
import {
  findDecrementError,
  getStepperCount,
  getStepperMetric,
  STEPPERS,
  type Stepper,
} from './steppers';

const MAX_STEPPER_WIDTH = 200;
const STEPPER_SHARE_OF_WIDTH = 0.46;
const MIN_STEPPER_WIDTH = 130;

interface SteppersCardProps {
  game: Game;
  /** Null for the full game. */
  period: number | null;
}

export function SteppersCard({ game, period }: SteppersCardProps): ReactNode {
  const stores = useStores();
  const counts = getEventCounts(game, period);
  const [rejection, setRejection] = useState<{
    stepper: Stepper;
    period: number | null;
    side: Side;
  } | null>(null);
  const stepperWidth = Math.min(
    MAX_STEPPER_WIDTH,
    Math.max(MIN_STEPPER_WIDTH, useCardContentWidth() * STEPPER_SHARE_OF_WIDTH),
  );

  // Stable across taps, so that a tap re-renders only the steppers whose count changed.
  const handleStep = useCallback(
    (stepper: Stepper, side: Side, delta: 1 | -1) => {
      const input = { side, type: stepper.type };
      setRejection(null);
      if (delta === 1) {
        incrementCount(stores, game.id, input, period);
      } else if (decrementCount(stores, game.id, input, period) === 'noSuchEvent') {
        setRejection({ stepper, side, period });
      }
    },
    [stores, game.id, period],
  );

  return (
    <Card>
      {STEPPERS.map((stepper, index) => (
        <View key={stepper.total} style={styles.group}>
          {index > 0 && <Divider />}
          <Text variant="captionStrong" align="center" style={styles.title}>
            {getStepperMetric(stepper.total).label}
          </Text>
          <View style={styles.row}>
            {SIDES.map((side) => (
              <CountStepper
                key={side}
                label={`${getDistinctName(game.teams, side)} ${getStepperMetric(stepper.total).label}`}
                count={getStepperCount(stepper, counts[side])}
                color={game.teams[side].color}
                width={stepperWidth}
                stepper={stepper}
                side={side}
                onStep={handleStep}
              />
            ))}
          </View>
          {rejection?.stepper === stepper && rejection.period === period && (
            <InlineError
              message={findDecrementError(
                stepper,
                counts[rejection.side],
                getDistinctName(game.teams, rejection.side),
              )}
            />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2, paddingBottom: SPACING.sm },
  title: { marginTop: 6 },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.xs,
    marginBottom: 2,
  },
});
