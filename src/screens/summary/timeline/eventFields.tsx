import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  listEditableCounterTypes,
  listEditablePeriods,
} from '../../../domain/corrections/corrections';
import { formatScoreKind } from '../../../domain/formatting/formatEvent';
import type { EventType, StatEvent } from '../../../domain/game/events';
import type { Game } from '../../../domain/game/game';
import { getPeriodName, getPeriodNoun, getShortPeriodName } from '../../../domain/periods/periods';
import {
  canHaveAssist,
  canHavePlayer,
  listScoreKinds,
  type PlayerField,
} from '../../../domain/players/attribution';
import { findPlayer } from '../../../domain/players/playerNames';
import { getCounterDefinition } from '../../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../../domain/sports/scoringSystems';
import { usePlayerDirectory } from '../../../state/queries/usePlayers';
import { Chip, ChipChoice, ChipGroup } from '../../../ui/controls/Chip';
import { ValueRow } from '../../../ui/controls/ListRow';
import type { Option } from '../../../ui/controls/SegmentedControl';
import { Divider } from '../../../ui/layout/Card';
import { useContentLayout } from '../../../ui/layout/layout';
import { Text } from '../../../ui/theme/Text';
import { SPACING } from '../../../ui/theme/tokens';

interface FieldProps<Value> {
  game: Game;
  event: StatEvent;
  onSelect(value: Value): void;
}

/** Returns each button's type followed by its kinds of score, and then the counters. */
function listTypeOptions(game: Game, { side }: StatEvent): Option<EventType>[] {
  const system = getScoringSystem(game);
  return [
    ...system.events.flatMap(({ type, label }) => [
      { value: type, label },
      ...listScoreKinds(system, type).map((kind) => ({
        value: kind.type,
        label: formatScoreKind(game, side, kind),
      })),
    ]),
    ...listEditableCounterTypes(game).map((type) => ({
      value: type,
      label: getCounterDefinition(type).label,
    })),
  ];
}

export function TypeField({ game, event, onSelect }: FieldProps<EventType>): ReactNode {
  const { isNarrow, isShort } = useContentLayout();
  const options = listTypeOptions(game, event);
  // On a small screen, wrapped chips would push Remove and Done out of view.
  if (isNarrow || isShort) {
    return (
      <ChipChoice
        label="Play"
        options={options}
        value={event.type}
        onChange={onSelect}
        isOnSurface
        testIDPrefix="timeline.type"
      />
    );
  }
  return (
    <ChipGroup role="radiogroup" label="Play">
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === event.type}
          isOnSurface
          onPress={() => onSelect(value)}
          testID={`timeline.type.${value}`}
        />
      ))}
    </ChipGroup>
  );
}

export function PeriodField({ game, event, onSelect }: FieldProps<number>): ReactNode {
  const periods = listEditablePeriods(game);
  if (periods.length < 2) {
    return null;
  }
  return (
    <>
      <Divider />
      <View style={styles.periodRow}>
        <Text aria-hidden variant="label" style={styles.periodTitle}>
          {getPeriodNoun(game)}
        </Text>
        <View style={styles.periodChips}>
          <ChipGroup role="radiogroup" label="Period">
            {periods.map((period) => (
              <Chip
                key={period}
                label={getShortPeriodName(game, period)}
                spokenLabel={getPeriodName(game, period)}
                isSelected={period === event.period}
                isOnSurface
                onPress={() => onSelect(period)}
                testID={`timeline.period.${period}`}
              />
            ))}
          </ChipGroup>
        </View>
      </View>
    </>
  );
}

/** A row that the type does not allow is disabled, not hidden, so that no control above it moves. */
export function PlayerRows({ game, event, onSelect }: FieldProps<PlayerField>): ReactNode {
  const directory = usePlayerDirectory();
  const system = getScoringSystem(game);

  function renderRow(field: PlayerField, title: string, isAllowed: boolean): ReactNode {
    return (
      <>
        <Divider />
        <ValueRow
          title={title}
          value={findPlayer(directory, event[field])?.name ?? 'None'}
          isDisabled={!isAllowed}
          onPress={() => onSelect(field)}
          testID={`timeline.${title.toLowerCase()}`}
        />
      </>
    );
  }

  return (
    <View style={styles.playerRows}>
      {renderRow('playerId', 'Player', canHavePlayer(system, event.type))}
      {system.assistedTypes &&
        renderRow('assistPlayerId', 'Assist', canHaveAssist(system, event.type))}
    </View>
  );
}

const styles = StyleSheet.create({
  periodRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  periodTitle: { textTransform: 'capitalize' },
  periodChips: { flexShrink: 1 },
  playerRows: { marginBottom: -SPACING.sm },
});
