import type { ReactNode } from 'react';
import { isSameName } from '../../domain/teams/names';
import type { TeamIdentity } from '../../domain/teams/team';
import { Chip, ChipGroup, ChipRow } from '../../ui/controls/Chip';
import { useContentLayout } from '../../ui/layout/layout';
import { Crest } from '../team/Crest';

interface RecentTeamChipsProps {
  recentTeams: TeamIdentity[];
  /** The name in the field that a chip does not fill. Its own chip is disabled. */
  opponentName: string;
  isWrapped: boolean;
  onSelect(identity: TeamIdentity): void;
  testID: string;
}

export function RecentTeamChips({
  recentTeams,
  opponentName,
  isWrapped,
  onSelect,
  testID,
}: RecentTeamChipsProps): ReactNode {
  // On the smallest phones most chips would take a line each.
  const { isNarrow } = useContentLayout();
  const Container = isWrapped && !isNarrow ? ChipGroup : ChipRow;
  return (
    recentTeams.length > 0 && (
      <Container label="Recent teams">
        {recentTeams.map((identity) => (
          <Chip
            key={identity.name}
            label={identity.name}
            leading={<Crest identity={identity} size={20} />}
            isDisabled={isSameName(identity.name, opponentName)}
            isOnSurface
            onPress={() => onSelect(identity)}
            testID={testID}
          />
        ))}
      </Container>
    )
  );
}
