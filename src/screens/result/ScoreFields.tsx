import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TeamsCard } from '../../components/setup/TeamsCard';
import type { Side } from '../../domain/game/sides';
import type { ResultErrors } from '../../domain/setup/resultErrors';
import type { ResultForm } from '../../domain/setup/resultForm';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import type { TeamIdentity } from '../../domain/teams/team';
import { InlineError } from '../../ui/controls/InlineError';
import { NumberField } from '../../ui/controls/NumberField';
import type { TextFieldRef } from '../../ui/controls/TextField';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';
import { DecisionFields } from './DecisionFields';
import { GoalsAndPointsCard } from './GoalsAndPointsCard';

export interface TeamOffer {
  recentTeams: TeamIdentity[];
  wrappedChipCount?: number;
}

interface ScoreFieldsProps extends TeamOffer {
  form: ResultForm;
  errors: ResultErrors | null;
  autoFocus: boolean;
  onChange(changes: Partial<ResultForm>): void;
}

/** The teams, and the score in the sport's format. */
export function ScoreFields({ form, errors, onChange, ...cardProps }: ScoreFieldsProps): ReactNode {
  const { scoreFormat } = getScoringSystem(form);
  const hasOneField = scoreFormat.kind !== 'goalsAndPoints';
  const firstInputRef: TextFieldRef = useRef(null);
  const secondInputRef: TextFieldRef = useRef(null);
  const focusScore = (): void => firstInputRef.current?.focus();

  function renderScoreField(side: Side): ReactNode {
    return (
      <NumberField
        label={`Team ${side} score`}
        placeholder="–"
        value={form.scoreTexts[side]}
        onChangeText={(text) => onChange({ scoreTexts: { ...form.scoreTexts, [side]: text } })}
        isScore
        hasError={errors?.score?.sides.includes(side)}
        inputRef={side === 1 ? firstInputRef : secondInputRef}
        returnKeyType={side === 1 ? 'next' : 'done'}
        onSubmitEditing={side === 1 ? () => secondInputRef.current?.focus() : undefined}
        testID={`result.score.${side}`}
      />
    );
  }

  return (
    <>
      {scoreFormat.kind === 'sets' && (
        <Text variant="captionStrong" isMuted align="right" style={styles.scoreHeading}>
          Sets won
        </Text>
      )}
      <TeamsCard
        {...cardProps}
        teams={form.teams}
        onChange={(teams) => onChange({ teams })}
        error={errors?.teams ?? null}
        onSubmitNames={focusScore}
        onPickLastName={focusScore}
        renderAccessory={hasOneField ? renderScoreField : undefined}
        testIDPrefix="result"
      >
        {hasOneField && <InlineError message={errors?.score?.message ?? null} />}
      </TeamsCard>
      {!hasOneField && (
        <GoalsAndPointsCard
          form={form}
          errors={errors}
          pointsLabel={scoreFormat.pointsLabel}
          firstInputRef={firstInputRef}
          onChange={onChange}
        />
      )}
      {scoreFormat.kind !== 'sets' && (
        <DecisionFields form={form} error={errors?.shootout ?? null} onChange={onChange} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scoreHeading: { marginBottom: -SPACING.xs, paddingRight: 20 },
});
