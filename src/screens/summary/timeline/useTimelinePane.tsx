import { useMemo, useState, type ReactNode } from 'react';
import type { GameRecord } from '../../../domain/game/game';
import { getPeriodName } from '../../../domain/game/periods';
import {
  buildTimeline,
  type TimelineEntry,
  type TimelineFilter,
} from '../../../domain/game/timeline';
import type { CardListContent } from '../../../ui/layout/CardList';
import { TimelineControls } from './TimelineControls';
import { TimelineRow } from './TimelineRow';

export interface TimelinePane {
  /** Drawn above the list. */
  controls: ReactNode;
  /** The props of the screen's virtualized list. */
  listContent: Pick<CardListContent<TimelineEntry>, 'sections' | 'getItemKey' | 'renderItem'>;
}

/** While `isShown` is false, nothing is calculated, `controls` is null and the list is empty. */
export function useTimelinePane(record: GameRecord, isShown: boolean): TimelinePane {
  const [filter, setFilter] = useState<TimelineFilter>('shots');
  const sections = useMemo(
    () =>
      (isShown ? buildTimeline(record, filter) : []).map(({ period, entries }) => ({
        key: String(period),
        title: getPeriodName(record.game, period),
        data: entries,
      })),
    [isShown, record, filter],
  );
  return {
    controls: isShown ? (
      <TimelineControls
        filter={filter}
        onChangeFilter={setFilter}
        isEmpty={sections.length === 0}
      />
    ) : null,
    listContent: {
      sections,
      getItemKey: (entry) => `${entry.kind}.${entry.sequence}`,
      renderItem: (entry) => <TimelineRow game={record.game} entry={entry} />,
    },
  };
}
