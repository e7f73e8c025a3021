import { useState, type ReactNode } from 'react';
import { NameForm } from '../../components/sheets/NameForm';
import { getNameKey, isolateName } from '../../domain/teams/names';
import { planTeamRename } from '../../domain/teams/teamRename';
import { renameTeam } from '../../state/actions/teams/teamActions';
import { useListings } from '../../state/queries/useListings';
import { useStores } from '../../state/StoresContext';
import { SheetHeading } from '../../ui/layout/SheetHeading';

interface RenameTeamSheetProps {
  teamName: string;
  onRenamed(nameKey: string): void;
}

export function RenameTeamSheet({ teamName, onRenamed }: RenameTeamSheetProps): ReactNode {
  const stores = useStores();
  // Read once, so that the closing sheet does not call the saved name an existing team.
  const [listings] = useState(useListings());
  const [text, setText] = useState(teamName);
  const nameKey = getNameKey(teamName);
  const { name, isMerge, error } = planTeamRename(listings, nameKey, text);
  const message =
    isMerge && error === null
      ? `${isolateName(name)} already exists. The two will become one team, with the games and players of both. This can’t be undone.`
      : 'The new name is used in all of this team’s games.';

  function saveName(): boolean {
    const isSaved = renameTeam(stores, nameKey, name);
    if (isSaved) {
      onRenamed(getNameKey(name));
    }
    return isSaved;
  }

  return (
    <>
      <SheetHeading title="Rename team" message={message} />
      <NameForm
        label="Team name"
        value={text}
        onChangeText={setText}
        autoFocus
        error={error}
        saveLabel={isMerge && error === null ? 'Merge' : 'Rename'}
        onSave={saveName}
      />
    </>
  );
}
