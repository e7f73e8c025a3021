import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../domain/formatting/format';
import type { Game } from '../../../domain/game/game';
import { createDurationInput, parseDurationInput } from './segmentDuration';
import type { SegmentEntry } from '../../../domain/game/timeline';
import {
  editTimelineSegment,
  removeTimelineSegment,
} from '../../../state/actions/correctionActions';
import { useStores } from '../../../state/StoresContext';
import { InlineError } from '../../../ui/controls/InlineError';
import { useHasLargeText } from '../../../ui/layout/layout';
import { Text } from '../../../ui/theme/Text';
import type { TextFieldRef } from '../../../ui/controls/TextField';
import { SPACING } from '../../../ui/theme/tokens';
import { CorrectionForm } from './CorrectionForm';
import { NumberField } from '../../../ui/controls/NumberField';

interface SegmentSheetProps {
  game: Game;
  entry: SegmentEntry;
  recordedMs: number;
}

export function SegmentSheet({ game, entry, recordedMs }: SegmentSheetProps): ReactNode {
  const stores = useStores();
  const [side, setSide] = useState(entry.side);
  const [length, setLength] = useState(() => createDurationInput(recordedMs));
  const secondsInputRef: TextFieldRef = useRef(null);
  const { durationMs, error } = parseDurationInput(length, recordedMs);
  return (
    <CorrectionForm
      title="Possession"
      game={game}
      entry={entry}
      selectedSide={side}
      onSelectSide={setSide}
      onRemove={() => removeTimelineSegment(stores, game.id, entry.sequence)}
      onSave={
        durationMs === null
          ? null
          : () => editTimelineSegment(stores, game.id, entry.sequence, { side, durationMs })
      }
    >
      <View style={styles.row}>
        <View style={useHasLargeText() ? styles.fullWidthLabel : styles.label}>
          <Text variant="label">Length</Text>
          <Text variant="caption" isMuted>{`Recorded as ${formatDuration(recordedMs)}`}</Text>
        </View>
        <NumberField
          label="Minutes"
          unit="min"
          returnKeyType="next"
          value={length.minutes}
          onChangeText={(minutes) => setLength({ ...length, minutes })}
          onSubmitEditing={() => secondsInputRef.current?.focus()}
          testID="timeline.minutes"
        />
        <NumberField
          label="Seconds"
          unit="sec"
          returnKeyType="done"
          value={length.seconds}
          onChangeText={(seconds) => setLength({ ...length, seconds })}
          inputRef={secondsInputRef}
          testID="timeline.seconds"
        />
      </View>
      <InlineError message={error} />
    </CorrectionForm>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginBottom: SPACING.xs,
  },
  label: { flex: 1 },
  fullWidthLabel: { width: '100%' },
});
