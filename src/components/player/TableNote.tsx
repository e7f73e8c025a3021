import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';

/** A line of explanation below a table of players. Renders nothing when `text` is null. */
export function TableNote({ text }: { text: string | null }): ReactNode {
  return (
    text !== null && (
      <Text variant="footnote" isMuted align="center" style={styles.note} testID="players.note">
        {text}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
