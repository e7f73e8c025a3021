import { useState, type ReactNode } from 'react';
import { NameForm } from '../../components/sheets/NameForm';
import { findNameError, getNameKey, isFallbackName, sanitizeName } from '../../domain/teams/names';
import type { Season } from '../../domain/teams/teamHistory';
import { renameTeam } from '../../state/actions/gameActions';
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
  season: Season;
  allSeasons: Season[];
  onRenamed(nameKey: string): void;
}

export function RenameTeamSheet({
  season,
  allSeasons,
  onRenamed,
}: RenameTeamSheetProps): ReactNode {
  const stores = useStores();
  const [text, setText] = useState(season.identity.name);
  const name = sanitizeName(text);
  const nameKey = getNameKey(name);
  const mergedSeason = allSeasons.find((other) => other !== season && other.nameKey === nameKey);
  const message = mergedSeason
    ? `${mergedSeason.identity.name} already exists. The two will become one team, and games between them won’t count. This can’t be undone.`
    : 'The new name is used in all of this team’s games.';

  function saveName(): boolean {
    const isSaved = renameTeam(stores, season.nameKey, name);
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
        saveLabel={mergedSeason ? 'Merge' : 'Rename'}
        onSave={saveName}
      />
    </>
  );
}
