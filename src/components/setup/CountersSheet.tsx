import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventType } from '../../domain/game/events';
import type { GameSetup } from '../../domain/game/game';
import {
  findCounterNameError,
  listOfferedCounterTypes,
  listShownCounterTypes,
  parseCounterName,
  toggleCounter,
  type CounterSetup,
} from '../../domain/setup/gameCounters';
import { MAX_COUNTER_COUNT } from '../../domain/sports/counters';
import { getCounterDefinition } from '../../domain/sports/eventDefinitions';
import { isBlankName } from '../../domain/teams/names';
import { useSubmitSheet } from '../../navigation/NavigationContext';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { Button } from '../../ui/controls/Button';
import { Chip, ChipGroup } from '../../ui/controls/Chip';
import { InlineError } from '../../ui/controls/InlineError';
import { TextField } from '../../ui/controls/TextField';
import { SheetHeading } from '../../ui/layout/SheetHeading';
import { SPACING } from '../../ui/theme/tokens';

const LIMIT_MESSAGE = `A game has up to ${MAX_COUNTER_COUNT} counters. Turn one off first.`;

export interface CountersSheetProps {
  setup: CounterSetup;
  /** Is called after each change. Returns false if the change was not saved. */
  onChange(changes: Pick<GameSetup, 'counters'>): boolean | void;
}

export function CountersSheet({ setup, onChange }: CountersSheetProps): ReactNode {
  const submitSheet = useSubmitSheet();
  const [counters, setCounters] = useState(setup.counters);
  const [text, setText] = useState('');
  const offeredTypes = listOfferedCounterTypes({ ...setup, counters });
  const shownTypes = listShownCounterTypes({ counters });
  const isFull = shownTypes.length >= MAX_COUNTER_COUNT;
  const typedType = isBlankName(text) ? null : parseCounterName(text, offeredTypes);
  const isTypedTypeNew = typedType !== null && !shownTypes.includes(typedType);
  const error =
    findCounterNameError(text, setup) ?? (isTypedTypeNew && isFull ? LIMIT_MESSAGE : null);
  useDiscardGuard(isTypedTypeNew);

  function toggleType(type: EventType): boolean {
    const nextCounters = toggleCounter(counters, type);
    const isSaved = onChange({ counters: nextCounters }) !== false;
    if (isSaved) {
      setCounters(nextCounters);
    }
    return isSaved;
  }

  /** Returns false if the field holds a name that was not added. */
  function addTypedCounter(): boolean {
    if (error !== null) {
      return false;
    }
    const isAdded = isTypedTypeNew ? toggleType(typedType) : true;
    if (isAdded) {
      setText('');
    }
    return isAdded;
  }

  return (
    <>
      <SheetHeading
        title="Extra counters"
        message={`Pick up to ${MAX_COUNTER_COUNT}. Each gets a button, and turning one off keeps its count.`}
      />
      <ChipGroup label="Counters">
        {offeredTypes.map((type) => {
          const isShown = shownTypes.includes(type);
          return (
            <Chip
              key={type}
              role="switch"
              label={getCounterDefinition(type).pluralLabel}
              icon={isShown ? Check : Plus}
              isSelected={isShown}
              isDisabled={isFull && !isShown}
              isOnSurface
              onPress={() => toggleType(type)}
              testID={`counters.${type}`}
            />
          );
        })}
      </ChipGroup>
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label="Counter name"
            placeholder="Name your own"
            value={text}
            onChangeText={setText}
            onSubmitEditing={addTypedCounter}
            hasError={error !== null}
            isOnSurface
            testID="dialog.name"
          />
        </View>
        <Button
          label="Add"
          variant="secondary"
          isDisabled={typedType === null || error !== null}
          onPress={addTypedCounter}
          style={styles.addButton}
          testID="counters.add"
        />
      </View>
      <InlineError message={error} />
      <Button label="Done" onPress={() => submitSheet(addTypedCounter)} testID="dialog.confirm" />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1 },
  addButton: { minHeight: 52 },
});
