import Trash2 from 'lucide-react-native/icons/trash-2';
import type { PropsWithChildren, ReactNode } from 'react';
import { TeamToggle } from '../../../components/team/TeamToggle';
import type { Game } from '../../../domain/game/game';
import { getDistinctName } from '../../../domain/teams/names';
import { getPeriodName } from '../../../domain/game/periods';
import type { Team } from '../../../domain/teams/team';
import { formatEntryTime, type TimelineEntry } from '../../../domain/game/timeline';
import { useSubmitSheet } from '../../../navigation/NavigationContext';
import { Button } from '../../../ui/controls/Button';
import { ButtonPair } from '../../../ui/controls/ButtonPair';
import { SheetHeading } from '../../../ui/layout/SheetHeading';

interface CorrectionFormProps {
  title: string;
  game: Game;
  entry: TimelineEntry;
  selectedTeam: Team;
  onSelectTeam(team: Team): void;
  onRemove(): boolean;
  /** Null while the form is invalid. */
  onSave: (() => boolean) | null;
}

/** What the event and possession sheets share: the heading, the team, Remove and Done. */
export function CorrectionForm({
  title,
  game,
  entry,
  selectedTeam,
  onSelectTeam,
  onRemove,
  onSave,
  children,
}: PropsWithChildren<CorrectionFormProps>): ReactNode {
  const submitSheet = useSubmitSheet();
  const time = `${entry.kind === 'segment' ? 'from ' : ''}${formatEntryTime(entry).toLowerCase()}`;
  return (
    <>
      <SheetHeading
        title={title}
        message={`${getDistinctName(game.teams, entry.team)} · ${getPeriodName(game, entry.period)}, ${time}`}
      />
      <TeamToggle
        teams={game.teams}
        selectedTeam={selectedTeam}
        onSelect={onSelectTeam}
        testIDPrefix="timeline.team"
      />
      {children}
      <ButtonPair>
        <Button
          label="Remove"
          icon={Trash2}
          variant="dangerMuted"
          onPress={() => submitSheet(onRemove)}
          testID="timeline.remove"
        />
        <Button
          label="Done"
          isDisabled={onSave === null}
          onPress={() => onSave && submitSheet(onSave)}
          testID="dialog.confirm"
        />
      </ButtonPair>
    </>
  );
}
