import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation, useSubmitSheet } from '../../navigation/NavigationContext';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { Button } from '../../ui/controls/Button';
import { ButtonPair } from '../../ui/controls/ButtonPair';
import { InlineError } from '../../ui/controls/InlineError';
import { useContentLayout } from '../../ui/layout/layout';
import { TextField, type TextFieldProps } from '../../ui/controls/TextField';
import { SPACING } from '../../ui/theme/tokens';

interface NameFormProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'value' | 'onChangeText' | 'autoFocus'
> {
  error: string | null;
  saveLabel?: string;
  /** Returns false to keep the sheet open with its text. */
  onSave(): boolean;
}

/** The body of a sheet that edits one name. The buttons stay next to the field, above the keyboard. */
export function NameForm({
  error,
  saveLabel = 'Save',
  onSave,
  children,
  ...fieldProps
}: PropsWithChildren<NameFormProps>): ReactNode {
  const navigation = useNavigation();
  const submitSheet = useSubmitSheet();
  const handleSave = (): void => submitSheet(() => error === null && onSave());
  const { isShort } = useContentLayout();
  const [initialValue] = useState(fieldProps.value);
  useDiscardGuard(fieldProps.value !== initialValue);
  return (
    <>
      {children}
      <View style={[styles.group, isShort && styles.row]}>
        <View style={[styles.group, isShort && styles.cell]}>
          <TextField
            {...fieldProps}
            hasError={error !== null}
            isOnSurface
            onSubmitEditing={handleSave}
            testID="dialog.name"
          />
          <InlineError message={error} />
        </View>
        <View style={isShort && styles.cell}>
          <ButtonPair>
            <Button
              label="Cancel"
              variant="secondary"
              onPress={navigation.closeSheet}
              testID="dialog.cancel"
            />
            <Button
              label={saveLabel}
              isDisabled={error !== null}
              onPress={handleSave}
              testID="dialog.confirm"
            />
          </ButtonPair>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
