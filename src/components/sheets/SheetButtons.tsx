import type { ReactNode } from 'react';
import { useNavigation, useSubmitSheet } from '../../navigation/NavigationContext';
import { Button } from '../../ui/controls/Button';
import { ButtonPair } from '../../ui/controls/ButtonPair';

export function SheetCancelButton({ testID = 'dialog.cancel' }: { testID?: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button label="Cancel" variant="secondary" onPress={navigation.closeSheet} testID={testID} />
  );
}

interface SheetButtonsProps {
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  /** Returns false to keep the sheet open with what was entered. */
  onConfirm(): boolean;
}

/** Cancel and the button that saves a sheet's form, side by side. */
export function SheetButtons({
  confirmLabel,
  isConfirmDisabled,
  onConfirm,
}: SheetButtonsProps): ReactNode {
  const submitSheet = useSubmitSheet();
  return (
    <ButtonPair>
      <SheetCancelButton />
      <Button
        label={confirmLabel}
        isDisabled={isConfirmDisabled}
        onPress={() => submitSheet(onConfirm)}
        testID="dialog.confirm"
      />
    </ButtonPair>
  );
}
