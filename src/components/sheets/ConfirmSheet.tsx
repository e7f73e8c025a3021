import type { ReactNode } from 'react';
import { useSubmitSheet } from '../../navigation/NavigationContext';
import { Button } from '../../ui/controls/Button';
import { SheetHeading, type SheetHeadingProps } from '../../ui/layout/SheetHeading';
import { SheetCancelButton } from './SheetButtons';

interface ConfirmSheetProps extends SheetHeadingProps {
  confirmLabel: string;
  isDestructive?: boolean;
  /** Returns false to keep the sheet open, so that the user can try again. */
  onConfirm(): boolean;
}

export function ConfirmSheet({
  confirmLabel,
  isDestructive = false,
  onConfirm,
  ...heading
}: ConfirmSheetProps): ReactNode {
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
      <SheetCancelButton />
    </>
  );
}
