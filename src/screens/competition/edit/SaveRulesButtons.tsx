import type { ReactNode } from 'react';
import type { Competition, TableRules } from '../../../domain/competitions/competition';
import { useNavigation, useSubmitSheet } from '../../../navigation/NavigationContext';
import { changeTableRules } from '../../../state/actions/teams/competitionActions';
import { useStores } from '../../../state/StoresContext';
import { Button } from '../../../ui/controls/Button';
import { ButtonPair } from '../../../ui/controls/ButtonPair';

interface SaveRulesButtonsProps {
  competition: Competition;
  /** Null while the form has an error. */
  changes: Partial<TableRules> | null;
}

export function SaveRulesButtons({ competition, changes }: SaveRulesButtonsProps): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const submitSheet = useSubmitSheet();
  return (
    <ButtonPair>
      <Button
        label="Cancel"
        variant="secondary"
        onPress={navigation.closeSheet}
        testID="dialog.cancel"
      />
      <Button
        label="Save"
        isDisabled={changes === null}
        onPress={() =>
          submitSheet(() => changes !== null && changeTableRules(stores, competition, changes))
        }
        testID="dialog.confirm"
      />
    </ButtonPair>
  );
}
