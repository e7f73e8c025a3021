import { useState, type ReactNode } from 'react';
import { DurationFields } from '../../../components/game/clock/DurationFields';
import { formatDurationInput } from '../../../components/game/clock/durationInput';
import { formatDuration } from '../../../domain/formatting/format';
import type { ClosedSegment, GameRecord } from '../../../domain/game/game';
import { formatPeriodTime } from '../../../domain/timeline/timeline';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import {
  editTimelineSegment,
  removeTimelineSegment,
} from '../../../state/actions/corrections/correctionActions';
import { readGameTimestamp } from '../../../state/clock';
import { useStores } from '../../../state/StoresContext';
import { InlineError } from '../../../ui/controls/InlineError';
import { CorrectionForm } from './CorrectionForm';
import { getDurationLimits, parseSegmentDuration } from './segmentDuration';

interface SegmentSheetProps {
  record: GameRecord;
  segment: ClosedSegment;
}

export function SegmentSheet({ record, segment }: SegmentSheetProps): ReactNode {
  const stores = useStores();
  const { game } = record;
  const [limits] = useState(() =>
    getDurationLimits(record, segment, readGameTimestamp(stores, game)),
  );
  const [side, setSide] = useState(segment.side);
  const [input, setInput] = useState(() => formatDurationInput(limits.recordedMs));
  const { durationMs, error } = parseSegmentDuration(input, limits);
  const isChanged = side !== segment.side || durationMs !== limits.recordedMs;
  useDiscardGuard(isChanged);

  function saveSegment(validDurationMs: number): boolean {
    if (!isChanged) {
      return true;
    }
    const correction = { side, durationMs: validDurationMs };
    return editTimelineSegment(stores, game.id, segment.sequence, correction);
  }

  return (
    <CorrectionForm
      title="Possession"
      game={game}
      period={segment.period}
      time={`from ${formatPeriodTime(game, segment.period, segment.startedAt)}`}
      selectedSide={side}
      onSelectSide={setSide}
      onRemove={() => removeTimelineSegment(stores, game.id, segment.sequence)}
      onSave={durationMs === null ? null : () => saveSegment(durationMs)}
    >
      <DurationFields
        label="Length"
        caption={`Up to ${formatDuration(limits.maxMs)}`}
        value={input}
        hasError={error !== null}
        onChange={setInput}
        testIDPrefix="timeline"
      />
      <InlineError message={error} />
    </CorrectionForm>
  );
}
