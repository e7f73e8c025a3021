import type { ReactNode } from 'react';
import { useNavigation, useSubmitSheet } from '../../navigation/NavigationContext';
import { Button } from '../../ui/controls/Button';
import { SheetHeading, type SheetHeadingProps } from '../../ui/layout/SheetHeading';

interface ConfirmSheetProps extends SheetHeadingProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Returns false to keep the sheet open, so that the user can try again. */
  onConfirm(): boolean;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  ...heading
}: ConfirmSheetProps): ReactNode {
  const navigation = useNavigation();
  const submitSheet = useSubmitSheet();
  return (
    <>
      <SheetHeading {...heading} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => submitSheet(onConfirm)}
        testID="dialog.confirm"
      />
      <Button
        label={cancelLabel}
        variant="secondary"
        onPress={navigation.closeSheet}
        testID="dialog.cancel"
      />
    </>
  );
}
