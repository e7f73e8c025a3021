import { useState, type ReactNode } from 'react';
import { NoticeSheet } from '../../components/sheets/NoticeSheet';
import { SheetCancelButton } from '../../components/sheets/SheetButtons';
import { formatCount } from '../../domain/formatting/format';
import { useSubmitSheet } from '../../navigation/NavigationContext';
import type { Backup } from '../../serialization/backup/backupFormat';
import {
  createRestoreSelection,
  listDefaultReplacedIds,
  type RestorePlan,
} from '../../state/actions/files/restorePlan';
import { useDateStyle } from '../../state/StoresContext';
import { Button } from '../../ui/controls/Button';
import { SheetHeading } from '../../ui/layout/SheetHeading';
import { describeRestorePlan, formatConflictCount, formatSelectionBriefly } from './backupMessages';
import { ConflictList } from './ConflictList';

interface RestoreSheetProps {
  plan: RestorePlan;
  onRestore(selection: Backup): void;
}

function getConfirmLabel(hasAdditions: boolean, replacedCount: number): string {
  if (hasAdditions) {
    return replacedCount === 0 ? 'Restore' : `Restore and replace ${replacedCount}`;
  }
  return replacedCount === 0 ? 'Keep what I have' : `Replace ${formatCount(replacedCount, 'game')}`;
}

/** Says what a backup would add, and asks which of the games that differ it should replace. */
export function RestoreSheet({ plan, onRestore }: RestoreSheetProps): ReactNode {
  const submitSheet = useSubmitSheet();
  const message = describeRestorePlan(plan, useDateStyle());
  const [replacedIds, setReplacedIds] = useState(() => listDefaultReplacedIds(plan));
  const { conflicts } = plan;
  const additions = formatSelectionBriefly(createRestoreSelection(plan, []));
  const hasAdditions = additions !== '';

  if (!hasAdditions && conflicts.length === 0) {
    return <NoticeSheet title="Nothing to restore" message={message} />;
  }

  function handleConfirm(): boolean {
    if (hasAdditions || replacedIds.length > 0) {
      onRestore(createRestoreSelection(plan, replacedIds));
    }
    return true;
  }

  const isDestructive = conflicts.some(
    ({ storedGame }) => storedGame && replacedIds.includes(storedGame.id),
  );
  return (
    <>
      <SheetHeading
        title={hasAdditions ? `Restore ${additions}?` : formatConflictCount(conflicts.length)}
        message={message}
      />
      {conflicts.length > 0 && (
        <ConflictList
          conflicts={conflicts}
          hasTitle={hasAdditions}
          replacedIds={replacedIds}
          onChange={setReplacedIds}
        />
      )}
      <Button
        label={getConfirmLabel(hasAdditions, replacedIds.length)}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => submitSheet(handleConfirm)}
        testID="dialog.confirm"
      />
      <SheetCancelButton />
    </>
  );
}
