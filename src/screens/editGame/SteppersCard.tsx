import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listEditableCounterTypes } from '../../domain/corrections/corrections';
import { countTypes, getEventCounts } from '../../domain/game/eventCounts';
import type { EventInput } from '../../domain/game/events';
import type { Game } from '../../domain/game/game';
import { SIDES } from '../../domain/game/sides';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import { getDistinctName } from '../../domain/teams/names';
import {
  decrementCount,
  incrementCount,
  type Decrement,
} from '../../state/actions/corrections/correctionActions';
import { useStores } from '../../state/StoresContext';
import { InlineError } from '../../ui/controls/InlineError';
import { Card, Divider, useCardContentWidth } from '../../ui/layout/Card';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';
import { CountStepper } from './CountStepper';
import { ScoreHeading } from './ScoreHeading';
import { findDecrementError, listSteppers } from './steppers';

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
  const contentWidth = useCardContentWidth();
  const [rejection, setRejection] = useState<(EventInput & { period: number | null }) | null>(null);
  // Kept while the screen is open, so that each + reverts the latest − of the same stepper.
  const [decrementsByStepper] = useState(() => new Map<string, Decrement[]>());
  const steppers = listSteppers(getScoringSystem(game), listEditableCounterTypes(game));
  const counts = getEventCounts(game, period);
  const stepperWidth = Math.min(
    MAX_STEPPER_WIDTH,
    Math.max(MIN_STEPPER_WIDTH, contentWidth * STEPPER_SHARE_OF_WIDTH),
  );

  // Stable across taps, so that a tap re-renders only the steppers whose count changed.
  const handleStep = useCallback(
    (input: EventInput, delta: 1 | -1) => {
      const key = `${period}.${input.side}.${input.type}`;
      const decrements = decrementsByStepper.get(key) ?? [];
      decrementsByStepper.set(key, decrements);
      setRejection(null);
      if (delta === 1) {
        incrementCount(stores, game.id, input, period, decrements);
      } else if (decrementCount(stores, game.id, input, period, decrements) === 'noSuchEvent') {
        setRejection({ ...input, period });
      }
    },
    [stores, game.id, period, decrementsByStepper],
  );

  return (
    <Card>
      <ScoreHeading game={game} period={period} />
      {steppers.map((stepper) => (
        <View key={stepper.key} style={styles.group}>
          <Divider />
          <Text variant="captionStrong" align="center" style={styles.title}>
            {stepper.label}
          </Text>
          <View style={styles.row}>
            {SIDES.map((side) => (
              <CountStepper
                key={side}
                label={`${getDistinctName(game.teams, side)} ${stepper.label}`}
                count={countTypes(counts[side], stepper.countedTypes)}
                color={game.teams[side].color}
                width={stepperWidth}
                side={side}
                type={stepper.type}
                onStep={handleStep}
                testID={`edit.${stepper.key}.${side}`}
              />
            ))}
          </View>
          {rejection?.type === stepper.type && rejection.period === period && (
            <InlineError
              message={findDecrementError(
                steppers,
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
