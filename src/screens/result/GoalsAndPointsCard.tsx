import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TeamName } from '../../components/team/TeamName';
import { getOpponent, mapSides, SIDES, type BySide } from '../../domain/game/sides';
import type { ResultErrors } from '../../domain/setup/resultErrors';
import type { ResultForm } from '../../domain/setup/resultForm';
import { parseTeamName } from '../../domain/teams/names';
import { InlineError } from '../../ui/controls/InlineError';
import { NumberField } from '../../ui/controls/NumberField';
import type { TextFieldRef } from '../../ui/controls/TextField';
import { Card } from '../../ui/layout/Card';
import { FittedText } from '../../ui/text/FittedText';
import { SPACING } from '../../ui/theme/tokens';

const FIELD_WIDTH = 72;

interface GoalsAndPointsCardProps {
  form: ResultForm;
  errors: ResultErrors | null;
  pointsLabel: string;
  firstInputRef: TextFieldRef;
  onChange(changes: Partial<ResultForm>): void;
}

/** The score of a sport that counts goals and points apart. A number pad has no separator key. */
export function GoalsAndPointsCard({
  form,
  errors,
  pointsLabel,
  firstInputRef,
  onChange,
}: GoalsAndPointsCardProps): ReactNode {
  const { goalTexts, scoreTexts } = form;
  const names = mapSides((side) => parseTeamName(form.teams[side].name, side));
  const goalRefs: BySide<TextFieldRef> = { 1: firstInputRef, 2: useRef(null) };
  const pointRefs: BySide<TextFieldRef> = { 1: useRef(null), 2: useRef(null) };
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        {['Goals', pointsLabel].map((heading) => (
          <FittedText
            key={heading}
            text={heading}
            variant="captionStrong"
            align="center"
            isMuted
            style={styles.heading}
          />
        ))}
      </View>
      {SIDES.map((side) => (
        <View key={side} style={styles.row}>
          <TeamName
            name={names[side]}
            opponentName={names[getOpponent(side)]}
            variant="label"
            maxLines={2}
            style={styles.name}
          />
          <NumberField
            label={`Team ${side} goals`}
            value={goalTexts[side]}
            onChangeText={(text) => onChange({ goalTexts: { ...goalTexts, [side]: text } })}
            isScore
            hasError={errors?.goals?.sides.includes(side)}
            inputRef={goalRefs[side]}
            returnKeyType="next"
            onSubmitEditing={() => pointRefs[side].current?.focus()}
            testID={`result.goals.${side}`}
          />
          <NumberField
            label={`Team ${side} ${pointsLabel.toLowerCase()}`}
            value={scoreTexts[side]}
            onChangeText={(text) => onChange({ scoreTexts: { ...scoreTexts, [side]: text } })}
            isScore
            hasError={errors?.score?.sides.includes(side)}
            inputRef={pointRefs[side]}
            returnKeyType={side === 1 ? 'next' : 'done'}
            onSubmitEditing={side === 1 ? () => goalRefs[2].current?.focus() : undefined}
            testID={`result.score.${side}`}
          />
        </View>
      ))}
      <InlineError message={(errors?.goals ?? errors?.score)?.message ?? null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    marginRight: -SPACING.xs,
  },
  heading: { width: FIELD_WIDTH },
  name: { flex: 1 },
});
