import { Fragment, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldError } from '../../domain/fieldErrors';
import { SIDES, type BySide } from '../../domain/game/sides';
import type { Decision, ResultForm } from '../../domain/setup/resultForm';
import { InlineError } from '../../ui/controls/InlineError';
import { NumberField } from '../../ui/controls/NumberField';
import { SegmentedControl, type Option } from '../../ui/controls/SegmentedControl';
import type { TextFieldRef } from '../../ui/controls/TextField';
import { Card } from '../../ui/layout/Card';
import { FittedText } from '../../ui/text/FittedText';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';

const DECISION_OPTIONS: Option<Decision>[] = [
  { value: 'fullTime', label: 'Full time' },
  { value: 'overtime', label: 'Overtime' },
  { value: 'shootout', label: 'Shootout' },
];

interface DecisionFieldsProps {
  form: ResultForm;
  error: FieldError | null;
  onChange(changes: Partial<ResultForm>): void;
}

export function DecisionFields({ form, error, onChange }: DecisionFieldsProps): ReactNode {
  const { decision, shootoutTexts } = form;
  const inputRefs: BySide<TextFieldRef> = { 1: useRef(null), 2: useRef(null) };

  function changeDecision(nextDecision: Decision): void {
    onChange({ decision: nextDecision });
    if (nextDecision === 'shootout') {
      // The field is mounted by the render that this change causes.
      requestAnimationFrame(() => inputRefs[1].current?.focus());
    }
  }

  return (
    <>
      <SegmentedControl
        label="How it was decided"
        options={DECISION_OPTIONS}
        value={decision}
        onChange={changeDecision}
        testIDPrefix="result.decision"
      />
      {decision === 'shootout' && (
        <Card style={styles.card}>
          <View style={styles.row}>
            <FittedText text="Shootout score" variant="label" maxLines={2} style={styles.label} />
            {SIDES.map((side) => (
              <Fragment key={side}>
                {side === 2 && (
                  <Text aria-hidden variant="label">
                    –
                  </Text>
                )}
                <NumberField
                  label={`Team ${side} shootout score`}
                  value={shootoutTexts[side]}
                  onChangeText={(text) =>
                    onChange({ shootoutTexts: { ...shootoutTexts, [side]: text } })
                  }
                  isScore
                  hasError={error?.sides.includes(side)}
                  inputRef={inputRefs[side]}
                  returnKeyType={side === 1 ? 'next' : 'done'}
                  onSubmitEditing={side === 1 ? () => inputRefs[2].current?.focus() : undefined}
                  testID={`result.shootout.${side}`}
                />
              </Fragment>
            ))}
          </View>
          <InlineError message={error?.message ?? null} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, marginRight: -SPACING.xs },
  label: { flex: 1 },
});
