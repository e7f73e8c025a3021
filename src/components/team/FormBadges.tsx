import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameResult } from '../../domain/teams/teamHistory';
import { SPACING } from '../../ui/theme/tokens';
import { ResultBadge } from './ResultBadge';

export function describeForm(form: GameResult[]): string {
  return `Recent form: ${form.join(', ')}`;
}

/** Its parent's label says the results, with `describeForm`. */
export function FormBadges({ form }: { form: GameResult[] }): ReactNode {
  return (
    <View style={styles.form}>
      {form.map((result, index) => (
        <ResultBadge key={index} result={result} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', gap: SPACING.xs },
});
