import type { ReactNode } from 'react';
import { SheetButtons } from '../../../components/sheets/SheetButtons';
import type { Competition, TableRules } from '../../../domain/competitions/competition';
import { changeTableRules } from '../../../state/actions/teams/competitionActions';
import { useStores } from '../../../state/StoresContext';

interface SaveRulesButtonsProps {
  competition: Competition;
  /** Null while the form has an error. */
  changes: Partial<TableRules> | null;
}

export function SaveRulesButtons({ competition, changes }: SaveRulesButtonsProps): ReactNode {
  const stores = useStores();

  function saveRules(): boolean {
    if (changes === null) {
      return false;
    }
    return changeTableRules(stores, competition, changes);
  }

  return (
    <SheetButtons confirmLabel="Save" isConfirmDisabled={changes === null} onConfirm={saveRules} />
  );
}
