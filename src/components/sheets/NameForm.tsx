import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSubmitSheet } from '../../navigation/NavigationContext';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { InlineError } from '../../ui/controls/InlineError';
import { TextField, type TextFieldProps } from '../../ui/controls/TextField';
import { useContentLayout } from '../../ui/layout/layout';
import { SPACING } from '../../ui/theme/tokens';
import { SheetButtons } from './SheetButtons';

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
  const submitSheet = useSubmitSheet();
  const { isShort } = useContentLayout();
  const [initialValue] = useState(fieldProps.value);
  useDiscardGuard(fieldProps.value !== initialValue);

  function saveName(): boolean {
    if (error !== null) {
      return false;
    }
    return onSave();
  }

  return (
    <>
      {children}
      <View style={[styles.group, isShort && styles.row]}>
        <View style={[styles.group, isShort && styles.cell]}>
          <TextField
            {...fieldProps}
            hasError={error !== null}
            isOnSurface
            onSubmitEditing={() => submitSheet(saveName)}
            testID="dialog.name"
          />
          <InlineError message={error} />
        </View>
        <View style={isShort && styles.cell}>
          <SheetButtons
            confirmLabel={saveLabel}
            isConfirmDisabled={error !== null}
            onConfirm={saveName}
          />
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
