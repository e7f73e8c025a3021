import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlayerDetails } from '../../domain/players/player';
import {
  BLANK_PLAYER_ERROR,
  EMPTY_PLAYER_FORM,
  findPlayerFormError,
  parsePlayerForm,
  type PlayerForm,
  type PlayerFormError,
} from '../../domain/players/playerForm';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { InlineError } from '../../ui/controls/InlineError';
import { NumberField } from '../../ui/controls/NumberField';
import { TextField, type TextFieldRef } from '../../ui/controls/TextField';
import { SPACING } from '../../ui/theme/tokens';

interface PlayerFormState {
  values: PlayerForm;
  error: PlayerFormError | null;
  setValues(values: PlayerForm): void;
  /** Returns the typed player. If there is none, shows why and returns null. */
  submit(): PlayerDetails | null;
}

/** Holds the typed text, and asks before Back or Close discards it. */
export function usePlayerForm(initialValues: PlayerForm = EMPTY_PLAYER_FORM): PlayerFormState {
  const [{ values, isSubmittedBlank }, setState] = useState({
    values: initialValues,
    isSubmittedBlank: false,
  });
  useDiscardGuard(
    values.shirtNumber !== initialValues.shirtNumber || values.name !== initialValues.name,
  );

  function submit(): PlayerDetails | null {
    const details = parsePlayerForm(values);
    setState({ values, isSubmittedBlank: details === null });
    return details;
  }

  return {
    values,
    error: findPlayerFormError(values) ?? (isSubmittedBlank ? BLANK_PLAYER_ERROR : null),
    setValues: (nextValues) => setState({ values: nextValues, isSubmittedBlank: false }),
    submit,
  };
}

/** The field to focus. A new object focuses it again. */
export interface FocusRequest {
  field: keyof PlayerForm;
}

interface PlayerFieldsProps {
  form: PlayerFormState;
  focusRequest: FocusRequest | null;
  /** With `next`, the name's return key submits and leaves the keyboard open. */
  returnKeyType: 'next' | 'done';
  onSubmit(): void;
}

/** A shirt number and a name, then `children`, in one row with the error below. */
export function PlayerFields({
  form: { values, error, setValues },
  focusRequest,
  returnKeyType,
  onSubmit,
  children,
}: PropsWithChildren<PlayerFieldsProps>): ReactNode {
  const numberRef: TextFieldRef = useRef(null);
  const nameRef: TextFieldRef = useRef(null);

  useEffect(() => {
    if (focusRequest) {
      (focusRequest.field === 'name' ? nameRef : numberRef).current?.focus();
    }
  }, [focusRequest]);

  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <NumberField
          label="Shirt number"
          placeholder="No."
          value={values.shirtNumber}
          onChangeText={(shirtNumber) => setValues({ ...values, shirtNumber })}
          hasError={error?.field === 'shirtNumber'}
          returnKeyType="next"
          onSubmitEditing={() => nameRef.current?.focus()}
          inputRef={numberRef}
          testID="player.number"
        />
        <View style={styles.name}>
          <TextField
            label="Player’s name"
            placeholder="Name"
            value={values.name}
            onChangeText={(name) => setValues({ ...values, name })}
            hasError={error?.field === 'name'}
            isOnSurface
            returnKeyType={returnKeyType}
            onSubmitEditing={onSubmit}
            inputRef={nameRef}
            testID="player.name"
          />
        </View>
        {children}
      </View>
      <InlineError message={error?.message ?? null} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
