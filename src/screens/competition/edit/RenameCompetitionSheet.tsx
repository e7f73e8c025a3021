import { useState, type ReactNode } from 'react';
import { NameForm } from '../../../components/sheets/NameForm';
import {
  findCompetitionNameError,
  type Competition,
} from '../../../domain/competitions/competition';
import { sanitizeName } from '../../../domain/teams/names';
import { renameCompetition } from '../../../state/actions/teams/competitionActions';
import { useCompetitions } from '../../../state/queries/useCompetitions';
import { useStores } from '../../../state/StoresContext';
import { SheetHeading } from '../../../ui/layout/SheetHeading';

interface RenameCompetitionSheetProps {
  competition: Competition;
  onRenamed(name: string): void;
}

export function RenameCompetitionSheet({
  competition,
  onRenamed,
}: RenameCompetitionSheetProps): ReactNode {
  const stores = useStores();
  // Read once, so that the closing sheet does not find the saved name among the others.
  const [otherCompetitions] = useState(
    useCompetitions().filter(({ name }) => name !== competition.name),
  );
  const [text, setText] = useState(competition.name);

  function saveName(): boolean {
    const isSaved = renameCompetition(stores, competition, text);
    if (isSaved) {
      onRenamed(sanitizeName(text));
    }
    return isSaved;
  }

  return (
    <>
      <SheetHeading title="Rename competition" />
      <NameForm
        label="Competition name"
        value={text}
        onChangeText={setText}
        autoFocus
        error={findCompetitionNameError(text, otherCompetitions)}
        saveLabel="Rename"
        onSave={saveName}
      />
    </>
  );
}
