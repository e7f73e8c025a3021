import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isolateName } from '../../domain/teams/names';
import { Icon } from '../../ui/theme/Icon';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';

/** Sits beside Start, so that a friendly never enters a table unseen. */
export function CompetitionNote({ competition }: { competition: string }): ReactNode {
  return (
    <View style={styles.note}>
      <Icon glyph={Trophy} size={16} />
      <Text variant="labelSmall" style={styles.text} testID="newGame.competitionNote">
        {`Counts in ${isolateName(competition)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginBottom: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
