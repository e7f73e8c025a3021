import type { PropsWithChildren, ReactNode } from 'react';
import { useNavigation, useSubmitSheet } from '../navigation/NavigationContext';
import { Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';
import { InlineError } from '../ui/InlineError';
import { TextField, type TextFieldProps } from '../ui/TextField';

interface NameFormProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'value' | 'onChangeText' | 'autoFocus'
> {
  error: string | null;
  saveLabel?: string;
  /** Returns false to keep the sheet open with its text. */
  onSave(): boolean;
}

/** The body of a sheet that edits one name. `children` go between the field and the buttons. */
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
  return (
    <>
      <TextField
        {...fieldProps}
        hasError={error !== null}
        isOnSurface
        onSubmitEditing={handleSave}
        testID="dialog.name"
      />
      <InlineError message={error} />
      {children}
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
    </>
  );
}
