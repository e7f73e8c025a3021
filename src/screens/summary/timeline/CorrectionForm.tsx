import Trash2 from 'lucide-react-native/icons/trash-2';
import type { PropsWithChildren, ReactNode } from 'react';
import { TeamToggle } from '../../../components/team/TeamToggle';
import type { Game } from '../../../domain/game/game';
import type { Side } from '../../../domain/game/sides';
import { getPeriodName } from '../../../domain/periods/periods';
import { useSubmitSheet } from '../../../navigation/NavigationContext';
import { Button } from '../../../ui/controls/Button';
import { ButtonPair } from '../../../ui/controls/ButtonPair';
import { SheetHeading } from '../../../ui/layout/SheetHeading';

interface CorrectionFormProps {
  title: string;
  game: Game;
  period: number;
  time: string;
  selectedSide: Side;
  onSelectSide(side: Side): void;
  onRemove(): boolean;
  /** Null while the form is invalid. */
  onSave: (() => boolean) | null;
}

/** What the event and possession sheets share: the heading, the team, Remove and Done. */
export function CorrectionForm({
  title,
  game,
  period,
  time,
  selectedSide,
  onSelectSide,
  onRemove,
  onSave,
  children,
}: PropsWithChildren<CorrectionFormProps>): ReactNode {
  const submitSheet = useSubmitSheet();
  return (
    <>
      <SheetHeading title={title} detail={`${getPeriodName(game, period)}, ${time}`} />
      <TeamToggle
        teams={game.teams}
        selectedSide={selectedSide}
        onSelect={onSelectSide}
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
