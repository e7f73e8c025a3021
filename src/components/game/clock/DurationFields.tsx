import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NumberField } from '../../../ui/controls/NumberField';
import type { TextFieldRef } from '../../../ui/controls/TextField';
import { useHasLargeText } from '../../../ui/layout/layout';
import { Text } from '../../../ui/theme/Text';
import type { DurationInput } from './durationInput';

interface DurationFieldsProps {
  label: string;
  caption?: string;
  value: DurationInput;
  hasError: boolean;
  onChange(value: DurationInput): void;
  testIDPrefix: string;
}

export function DurationFields({
  label,
  caption,
  value,
  hasError,
  onChange,
  testIDPrefix,
}: DurationFieldsProps): ReactNode {
  const secondsInputRef: TextFieldRef = useRef(null);
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      <View style={hasLargeText ? styles.fullWidthLabel : styles.label}>
        <Text variant="label">{label}</Text>
        {caption !== undefined && (
          <Text variant="caption" isMuted>
            {caption}
          </Text>
        )}
      </View>
      <NumberField
        label="Minutes"
        unit="min"
        returnKeyType="next"
        value={value.minutes}
        hasError={hasError}
        onChangeText={(minutes) => onChange({ ...value, minutes })}
        onSubmitEditing={() => secondsInputRef.current?.focus()}
        testID={`${testIDPrefix}.minutes`}
      />
      <NumberField
        label="Seconds"
        unit="sec"
        returnKeyType="done"
        value={value.seconds}
        hasError={hasError}
        onChangeText={(seconds) => onChange({ ...value, seconds })}
        inputRef={secondsInputRef}
        testID={`${testIDPrefix}.seconds`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
  fullWidthLabel: { width: '100%' },
});
