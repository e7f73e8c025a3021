import type { ReactNode } from 'react';
import { formatDurationInWords } from '../domain/formatting/format';
import { getIdleRange } from '../domain/game/gameChange';
import { getDistinctName } from '../domain/teams/names';
import { useSubmitSheet } from '../navigation/NavigationContext';
import { keepIdleTime, removeIdleTime } from '../state/actions/corrections/checkActions';
import type { IdleClockNotice } from '../state/stores';
import { useGameStore, useStores } from '../state/StoresContext';
import { Button } from '../ui/controls/Button';
import { SheetHeading } from '../ui/layout/SheetHeading';

/** Answers the same check as Summary's card, which still asks if this sheet is only dismissed. */
export function IdleClockSheet({ notice }: { notice: IdleClockNotice }): ReactNode {
  const stores = useStores();
  const submitSheet = useSubmitSheet();
  const { game, segment, idleMs } = notice;
  const spells = [getIdleRange(notice)];
  const isPreviousGame = useGameStore((state) => state.liveGame?.id !== game.id);
  const subject = isPreviousGame ? 'In the game you just finished, it' : 'It';
  return (
    <>
      <SheetHeading
        title="The clock was left running"
        message={`${subject} ran for ${getDistinctName(game.teams, segment.side)} for ${formatDurationInWords(idleMs)} after your last tap.`}
      />
      <Button
        label="Remove that time"
        onPress={() => submitSheet(() => removeIdleTime(stores, game.id, spells))}
        testID="dialog.confirm"
      />
      <Button
        label="Keep it"
        variant="secondary"
        onPress={() => submitSheet(() => keepIdleTime(stores, game.id, spells))}
        testID="dialog.cancel"
      />
    </>
  );
}
