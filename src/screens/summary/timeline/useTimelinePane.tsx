import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { GameRecord } from '../../../domain/game/game';
import { listTimelineFilters, type TimelineFilter } from '../../../domain/timeline/timelineFilters';
import {
  buildTimeline,
  getTimelineItemKey,
  type TimelineItem,
} from '../../../domain/timeline/timelineItems';
import type { CardListContent } from '../../../ui/layout/CardList';
import { EventRow } from './EventRow';
import { PeriodDivider } from './PeriodDivider';
import { SegmentRow } from './SegmentRow';
import { TimelineControls } from './TimelineControls';
import { MIN_ROW_HEIGHT } from './TimelineRow';

/** A lower bound of the height above the first row. */
const MIN_HEADER_HEIGHT = 200;
const MIN_INITIAL_ROW_COUNT = 10;

interface TimelinePane {
  /** Drawn above the list. */
  controls: ReactNode;
  /** The props of the screen's virtualized list. */
  listContent: Omit<CardListContent<TimelineItem>, 'testID'>;
}

function renderTimelineItem(record: GameRecord, item: TimelineItem): ReactElement {
  switch (item.kind) {
    case 'event':
      return <EventRow game={record.game} event={item.event} score={item.score} />;
    case 'segment':
      return <SegmentRow record={record} segment={item.segment} />;
    case 'divider':
      return <PeriodDivider game={record.game} item={item} />;
  }
}

/** While `isShown` is false, nothing is calculated, `controls` is null and the list is empty. */
export function useTimelinePane(record: GameRecord, isShown: boolean): TimelinePane {
  const [chosenFilter, setChosenFilter] = useState<TimelineFilter | null>(null);
  const options = listTimelineFilters(record.game);
  // A change of scoring system can take the chosen filter away.
  const option = options.find(({ value }) => value === chosenFilter) ?? options[0];
  const filter = option.value;
  const items = useMemo(
    () => (isShown ? buildTimeline(record, filter) : []),
    [isShown, record, filter],
  );
  const { height } = useSafeAreaFrame();
  return {
    controls: isShown ? (
      <TimelineControls
        options={options}
        selectedOption={option}
        onChangeFilter={setChosenFilter}
        hasRows={items.some(({ kind }) => kind !== 'divider')}
      />
    ) : null,
    listContent: {
      sections: items.length === 0 ? [] : [{ key: filter, data: items }],
      getItemKey: getTimelineItemKey,
      renderItem: (item) => renderTimelineItem(record, item),
      hasDividers: false,
      // Enough to fill a tall window in the first render.
      initialNumToRender: Math.max(
        MIN_INITIAL_ROW_COUNT,
        Math.ceil((height - MIN_HEADER_HEIGHT) / MIN_ROW_HEIGHT),
      ),
    },
  };
}
