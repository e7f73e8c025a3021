import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactNode } from 'react';
import { useClockTick } from '../../../components/game/useClockTick';
import { NoticeSheet } from '../../../components/sheets/NoticeSheet';
import { restoreSegment } from '../../../domain/corrections/restoration';
import { formatDuration } from '../../../domain/formatting/format';
import type { GameRecord, PossessionSegment } from '../../../domain/game/game';
import { closeSegment, getDurationMs } from '../../../domain/game/possession';
import { getPeriodNoun } from '../../../domain/periods/periods';
import { getDistinctName } from '../../../domain/teams/names';
import { formatPeriodTime } from '../../../domain/timeline/timeline';
import { useNavigation } from '../../../navigation/NavigationContext';
import { putBackSegment } from '../../../state/actions/corrections/putBackActions';
import { readGameTimestamp } from '../../../state/clock';
import { useStores } from '../../../state/StoresContext';
import { RemovedRow } from './RemovedRow';
import { RowMarker } from './RowMarker';
import { RunningSegmentSheet } from './RunningSegmentSheet';
import { SegmentSheet } from './SegmentSheet';
import { TimelineRow } from './TimelineRow';

interface SegmentRowProps {
  record: GameRecord;
  segment: PossessionSegment;
}

export const SegmentRow = memo(function SegmentRow({
  record,
  segment,
}: SegmentRowProps): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const { game } = record;
  const isRunning = segment.endedAt === null;
  const closedSegment = closeSegment(segment, readGameTimestamp(stores, game));
  const durationMs = getDurationMs(closedSegment);
  useClockTick(isRunning ? durationMs : null);

  function handlePutBack(): void {
    if (restoreSegment(record, closedSegment, null).game === game) {
      navigation.openSheet(
        <NoticeSheet
          title="That time isn’t free"
          message={`Another possession now covers it, or it’s outside the ${getPeriodNoun(game)}. Shorten that possession or set the clock, then put this one back.`}
        />,
      );
    } else {
      putBackSegment(stores, game.id, segment.sequence);
    }
  }

  const time = formatPeriodTime(game, segment.period, segment.startedAt);
  const duration = formatDuration(durationMs);
  const label = ['Possession', getDistinctName(game.teams, segment.side), time, duration].join(
    ', ',
  );
  const rowProps = {
    side: segment.side,
    time,
    title: 'Possession',
    details: [isRunning ? `${duration} so far` : `for ${duration}`],
    label: isRunning ? `${label}, still running` : label,
    marker: (
      <RowMarker
        glyph={Timer}
        teamColor={game.teams[segment.side].color}
        isHighlighted={isRunning}
      />
    ),
  };
  if (segment.isVoided) {
    return <RemovedRow {...rowProps} onPress={handlePutBack} />;
  }
  const sheet = isRunning ? (
    <RunningSegmentSheet record={record} segment={segment} />
  ) : (
    <SegmentSheet record={record} segment={closedSegment} />
  );
  return <TimelineRow {...rowProps} onPress={() => navigation.openSheet(sheet)} />;
});
