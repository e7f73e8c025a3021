import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResultBadge } from '../../components/team/ResultBadge';
import { formatDateTime } from '../../domain/formatting/formatDate';
import { formatScore } from '../../domain/formatting/formatScore';
import { getOpponent } from '../../domain/game/sides';
import { RESULT_LABELS, type TeamGame } from '../../domain/teams/teamHistory';
import { useNavigation } from '../../navigation/NavigationContext';
import { useDateStyle } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';

export const TeamGameRow = memo(function TeamGameRow({ game }: { game: TeamGame }): ReactNode {
  const navigation = useNavigation();
  const { listing, result } = game;
  const opponentName = listing.teams[getOpponent(game.side)].name;
  const score = formatScore({ 1: game.goalsFor, 2: game.goalsAgainst });
  const date = formatDateTime(listing.playedAt, useDateStyle());
  return (
    <Pressable
      label={`${RESULT_LABELS[result].word} ${score} against ${opponentName}, ${date}`}
      onPress={() => navigation.pushRoute({ name: 'summary', gameId: listing.id })}
      feedback="opacity"
      style={styles.row}
      testID="team.gameRow"
    >
      <ResultBadge result={result} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={1}>
          {opponentName}
        </Text>
        <Text variant="caption" isMuted>
          {date}
        </Text>
      </View>
      <Text variant="count" size={23}>
        {score}
      </Text>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 11 },
  text: { flex: 1 },
});
