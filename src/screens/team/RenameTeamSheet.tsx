import { useState, type ReactNode } from 'react';
import { NameForm } from '../../components/sheets/NameForm';
import { findNameError, getNameKey, isFallbackName, sanitizeName } from '../../domain/teams/names';
import type { TeamHistory } from '../../domain/teams/teamHistory';
import { renameTeam } from '../../state/actions/teamActions';
import { useStores } from '../../state/StoresContext';
import { SheetHeading } from '../../ui/layout/SheetHeading';

function findRenameError(name: string): string | null {
  if (name === '') {
    return 'Enter a name.';
  }
  return isFallbackName(name)
    ? `“${name}” stands for an unnamed team. Choose another name.`
    : findNameError(name);
}

interface RenameTeamSheetProps {
  history: TeamHistory;
  allHistories: TeamHistory[];
  onRenamed(nameKey: string): void;
}

export function RenameTeamSheet({
  history,
  allHistories,
  onRenamed,
}: RenameTeamSheetProps): ReactNode {
  const stores = useStores();
  const [text, setText] = useState(history.identity.name);
  const name = sanitizeName(text);
  const nameKey = getNameKey(name);
  const mergedHistory = allHistories.find(
    (other) => other !== history && other.nameKey === nameKey,
  );
  const message = mergedHistory
    ? `${mergedHistory.identity.name} already exists. The two will become one team, and games between them won’t count. This can’t be undone.`
    : 'The new name is used in all of this team’s games.';

  function saveName(): boolean {
    const isSaved = renameTeam(stores, history.nameKey, name);
    if (isSaved) {
      onRenamed(nameKey);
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
        error={findRenameError(name)}
        saveLabel={mergedHistory ? 'Merge' : 'Rename'}
        onSave={saveName}
      />
    </>
  );
}
