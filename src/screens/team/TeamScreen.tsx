import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useCloseWhenMissing } from '../../components/useCloseWhenMissing';
import { useTeamHistories } from '../../state/queries/useTeamHistories';
import { TeamPage } from './TeamPage';

interface TeamScreenProps {
  initialNameKey: string;
  /** The competition by which the page is filtered at first. */
  competitionName?: string;
}

export function TeamScreen({ initialNameKey, competitionName }: TeamScreenProps): ReactNode {
  const [nameKey, setNameKey] = useState(initialNameKey);
  const history = useTeamHistories().find((candidate) => candidate.nameKey === nameKey);
  // The team no longer exists once its last game is deleted or given other names.
  useCloseWhenMissing(history === undefined);
  return (
    <Screen hasDarkHeader isWide testID="team">
      {history && (
        <TeamPage history={history} competitionName={competitionName} onRenamed={setNameKey} />
      )}
    </Screen>
  );
}
