import type { ReactNode } from 'react';
import { formatDurationInWords } from '../domain/formatting/format';
import { getDistinctName } from '../domain/teams/names';
import { removeIdleTime } from '../state/actions/correctionActions';
import type { IdleClockNotice } from '../state/stores';
import { useGameStore, useStores } from '../state/StoresContext';
import { ConfirmSheet } from '../components/sheets/ConfirmSheet';

export function IdleClockSheet({ notice }: { notice: IdleClockNotice }): ReactNode {
  const stores = useStores();
  const { game, segment, idleMs } = notice;
  const isPreviousGame = useGameStore((state) => state.liveGame?.id !== game.id);
  const subject = isPreviousGame ? 'In the game you just finished, it' : 'It';
  return (
    <ConfirmSheet
      title="The clock was left running"
      message={`${subject} ran for ${getDistinctName(game.teams, segment.side)} for ${formatDurationInWords(idleMs)} after your last tap.`}
      confirmLabel="Remove that time"
      cancelLabel="Keep it"
      onConfirm={() => removeIdleTime(stores, notice)}
    />
  );
}
