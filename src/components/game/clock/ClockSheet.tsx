import { useMemo, useState, type ReactNode } from 'react';
import type { GameRecord } from '../../../domain/game/game';
import { getPeriodClock } from '../../../domain/periods/periodClock';
import { getPeriodName, isLivePeriod } from '../../../domain/periods/periods';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { setTimePlayed } from '../../../state/actions/live/periodActions';
import { readGameTimestamp } from '../../../state/clock';
import { useGameRecord } from '../../../state/queries/useGameRecord';
import { useStores } from '../../../state/StoresContext';
import { InlineError } from '../../../ui/controls/InlineError';
import { SheetHeading } from '../../../ui/layout/SheetHeading';
import { SheetButtons } from '../../sheets/SheetButtons';
import { DurationFields } from './DurationFields';
import { formatDurationInput, parseDuration, type DurationInput } from './durationInput';
import { PeriodRepairRows } from './PeriodRepairRows';
import { findTimePlayedError } from './timePlayedError';

function ClockForm({ record, period }: { record: GameRecord; period: number }): ReactNode {
  const stores = useStores();
  const { game } = record;
  // The limits stand still while the sheet is open, so that a limit named in an error is accepted.
  const clock = useMemo(
    () => getPeriodClock(record, period, readGameTimestamp(stores, record.game)),
    [stores, record, period],
  );
  const [typedInput, setTypedInput] = useState<DurationInput | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  useDiscardGuard(typedInput !== null);

  const typedMs = typedInput && parseDuration(typedInput);
  const error = typedInput && findTimePlayedError(game, period, clock, typedMs);
  const shownError = isSubmitted ? error : null;
  const isLive = isLivePeriod(game, period);

  function handleSave(): boolean {
    setIsSubmitted(true);
    if (error !== null) {
      return false;
    }
    // With nothing typed, the user confirms the running clock, which has moved on since `clock`.
    const playedMs =
      typedMs ?? getPeriodClock(record, period, readGameTimestamp(stores, game)).playedMs;
    return setTimePlayed(stores, game.id, period, playedMs);
  }

  return (
    <>
      <SheetHeading
        title={getPeriodName(game, period)}
        message={`Joined late, or tapped too early? Set ${isLive ? 'the clock' : 'how long it lasted'} and the times of your plays follow.`}
      />
      <DurationFields
        label="Time played"
        value={typedInput ?? formatDurationInput(clock.playedMs)}
        hasError={shownError !== null}
        onChange={setTypedInput}
        testIDPrefix="clock"
      />
      <InlineError message={shownError} />
      <PeriodRepairRows record={record} period={period} />
      <SheetButtons confirmLabel="Set clock" onConfirm={handleSave} />
    </>
  );
}

/** Sets the time played in any period up to the current one, and offers the ways back from it. */
export function ClockSheet({ gameId, period }: { gameId: string; period: number }): ReactNode {
  // The first record is kept, so that the sheet does not change as it closes after a write.
  const [record] = useState(useGameRecord(gameId));
  return record && <ClockForm record={record} period={period} />;
}
