import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectEventCounts } from '../../database/eventQueries';
import type { Game } from '../../domain/game';
import { METRICS } from '../../domain/metrics';
import { getDistinctName } from '../../domain/names';
import { findDecrementError, STEPPERS, type Stepper } from '../../domain/steppers';
import { TEAMS, type Team } from '../../domain/team';
import { calculateEventTotals } from '../../domain/totals';
import { useFocusedQuery } from '../../navigation/useFocusedQuery';
import type { Database } from '../../services/Database';
import { decrementCount, incrementCount } from '../../state/correctionActions';
import { useStores } from '../../state/StoresContext';
import { Card, Divider, useCardContentWidth } from '../../ui/Card';
import { InlineError } from '../../ui/InlineError';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { CountStepper } from './CountStepper';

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
  const periodCounts = useFocusedQuery(
    useCallback(
      (database: Database) =>
        period === null ? null : selectEventCounts(database, game.id, period),
      [game.id, period],
    ),
  );
  const counts = periodCounts ?? game.eventCounts;
  const [rejection, setRejection] = useState<{
    stepper: Stepper;
    period: number | null;
    team: Team;
  } | null>(null);
  const stepperWidth = Math.min(
    MAX_STEPPER_WIDTH,
    Math.max(MIN_STEPPER_WIDTH, useCardContentWidth() * STEPPER_SHARE_OF_WIDTH),
  );

  // Stable across taps, so that a tap re-renders only the steppers whose count changed.
  const handleStep = useCallback(
    (stepper: Stepper, team: Team, delta: 1 | -1) => {
      const play = { team, type: stepper.type };
      setRejection(null);
      if (delta === 1) {
        incrementCount(stores, game.id, play, period);
      } else if (decrementCount(stores, game.id, play, period) === 'noSuchEvent') {
        setRejection({ stepper, team, period });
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
            {METRICS[stepper.total].label}
          </Text>
          <View style={styles.row}>
            {TEAMS.map((team) => (
              <CountStepper
                key={team}
                label={`${getDistinctName(game.teams, team)} ${METRICS[stepper.total].label}`}
                count={calculateEventTotals(counts[team])[stepper.total]}
                color={game.teams[team].color}
                width={stepperWidth}
                stepper={stepper}
                team={team}
                onStep={handleStep}
              />
            ))}
          </View>
          {rejection?.stepper === stepper && rejection.period === period && (
            <InlineError
              message={findDecrementError(
                stepper,
                counts[rejection.team],
                getDistinctName(game.teams, rejection.team),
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
