import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResultBadge } from '../../components/team/ResultBadge';
import { TeamBadge } from '../../components/team/TeamBadge';
import { formatCount, joinDetails } from '../../domain/formatting/format';
import {
  countResults,
  GAME_RESULTS,
  RESULT_LABELS,
  type TeamHistory,
} from '../../domain/teams/teamHistory';
import { useNavigation } from '../../navigation/NavigationContext';
import { useContentLayout, useHasLargeText } from '../../ui/layout/layout';
import { Pressable } from '../../ui/controls/Pressable';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';

const FORM_GAME_COUNT = 3;

export const TeamRow = memo(function TeamRow({
  history: { nameKey, identity, games },
}: {
  history: TeamHistory;
}): ReactNode {
  const navigation = useNavigation();
  const { isNarrow } = useContentLayout();
  const hasLargeText = useHasLargeText();
  const record = countResults(games);
  const results = GAME_RESULTS.filter((result) => record[result] > 0);
  const recentGames = games.slice(0, FORM_GAME_COUNT).reverse();
  const gameCount = formatCount(games.length, 'game');
  const spokenRecord = results.map((result) => `${record[result]} ${result}`).join(', ');
  const spokenForm = recentGames.map((game) => game.result).join(', ');
  const recordText = results
    .map((result) => `${record[result]}\u00A0${RESULT_LABELS[result].letter}`)
    .join(', ');

  const form = (
    <View style={styles.form}>
      {recentGames.map(({ listing, result }) => (
        <ResultBadge key={listing.id} result={result} />
      ))}
    </View>
  );

  return (
    <Pressable
      label={`${identity.name}, ${gameCount}, ${spokenRecord}. Recent form: ${spokenForm}`}
      onPress={() => navigation.pushRoute({ name: 'team', nameKey })}
      feedback="opacity"
      style={styles.row}
      testID="teams.teamRow"
    >
      <TeamBadge identity={identity} size={isNarrow ? 32 : 44} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {identity.name}
        </Text>
        <Text variant="caption" isMuted>
          {isNarrow ? recordText : joinDetails(gameCount, recordText)}
        </Text>
        {hasLargeText && form}
      </View>
      {!hasLargeText && form}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
  form: { flexDirection: 'row', gap: SPACING.xs },
});
