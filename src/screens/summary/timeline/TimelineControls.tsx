import List from 'lucide-react-native/icons/list';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  TimelineFilter,
  TimelineFilterOption,
} from '../../../domain/timeline/timelineFilters';
import { ChipChoice } from '../../../ui/controls/Chip';
import { EmptyState } from '../../../ui/layout/EmptyState';
import { SPACING } from '../../../ui/theme/tokens';

interface TimelineControlsProps {
  options: TimelineFilterOption[];
  selectedOption: TimelineFilterOption;
  onChangeFilter(filter: TimelineFilter): void;
  hasRows: boolean;
}

export function TimelineControls({
  options,
  selectedOption: { value, emptyTitle },
  onChangeFilter,
  hasRows,
}: TimelineControlsProps): ReactNode {
  const emptyState =
    value === 'removed'
      ? { icon: Undo2, message: 'Whatever you undo or remove waits here, so you can put it back.' }
      : {
          icon: List,
          message: 'What you track appears here, newest first. Tap any line to correct it.',
        };
  return (
    <View style={styles.controls}>
      <ChipChoice
        label="Show"
        options={options}
        value={value}
        onChange={onChangeFilter}
        testIDPrefix="timeline.filter"
      />
      {!hasRows && <EmptyState {...emptyState} title={emptyTitle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, marginBottom: SPACING.sm },
});
