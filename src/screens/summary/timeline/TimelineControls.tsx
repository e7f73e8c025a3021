import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import type { TimelineFilter } from '../../../domain/game/timeline';
import { ChipChoice } from '../../../ui/controls/Chip';
import { EmptyState } from '../../../ui/layout/EmptyState';
import type { Option } from '../../../ui/controls/SegmentedControl';

const FILTER_OPTIONS: Option<TimelineFilter>[] = [
  { value: 'shots', label: 'Goals and shots' },
  { value: 'passes', label: 'Passes' },
  { value: 'possession', label: 'Possession' },
];

const EMPTY_TITLES: Record<TimelineFilter, string> = {
  shots: 'No goals or shots',
  passes: 'No passes',
  possession: 'No possession',
};

interface TimelineControlsProps {
  filter: TimelineFilter;
  onChangeFilter(filter: TimelineFilter): void;
  isEmpty: boolean;
}

export function TimelineControls({
  filter,
  onChangeFilter,
  isEmpty,
}: TimelineControlsProps): ReactNode {
  return (
    <>
      <ChipChoice
        label="Show"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={onChangeFilter}
        testIDPrefix="timeline.filter"
      />
      {isEmpty && (
        <EmptyState
          icon={List}
          title={EMPTY_TITLES[filter]}
          message="What you track appears here, newest first. Tap any line to correct it."
        />
      )}
    </>
  );
}
