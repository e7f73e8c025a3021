import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails } from '../../domain/formatting/format';
import {
  countResults,
  GAME_RESULTS,
  RESULT_LABELS,
  type TeamHistory,
} from '../../domain/teams/teamHistory';
import { Text } from '../../ui/theme/Text';
import { FIXED_COLORS, SPACING } from '../../ui/theme/tokens';

const LONG_NAME_LENGTH = 10;

export function TeamHeader({ history: { identity, games } }: { history: TeamHistory }): ReactNode {
  const record = countResults(games);
  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <Text
          role="heading"
          variant="screenTitle"
          size={identity.name.length > LONG_NAME_LENGTH ? 22 : 30}
          color={FIXED_COLORS.onHeader}
          testID="team.name"
        >
          {identity.name}
        </Text>
        <Text variant="caption" color={FIXED_COLORS.onHeaderMuted}>
          {joinDetails(
            formatCount(games.length, 'game'),
            `${record.goalsFor} for, ${record.goalsAgainst}\u00A0against`,
          )}
        </Text>
      </View>
      <View style={styles.record}>
        {GAME_RESULTS.map((result) => (
          <View key={result} accessible style={styles.result}>
            <Text
              variant="count"
              color={FIXED_COLORS.onHeader}
              maxFontSizeMultiplier={1.2}
              testID={`team.${result}`}
            >
              {record[result]}
            </Text>
            <Text variant="caption" color={FIXED_COLORS.onHeaderMuted}>
              {RESULT_LABELS[result].word}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  record: { flexDirection: 'row', gap: SPACING.lg },
  result: { alignItems: 'center' },
});
