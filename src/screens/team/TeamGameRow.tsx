import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResultBadge } from '../../components/team/ResultBadge';
import { TeamName } from '../../components/team/TeamName';
import { joinDetails } from '../../domain/formatting/format';
import { formatDate, formatDateTime } from '../../domain/formatting/formatDate';
import { formatCompactResult } from '../../domain/formatting/formatResult';
import { formatGameScore } from '../../domain/formatting/formatScore';
import { getOpponent } from '../../domain/game/sides';
import { RESULT_LABELS, type TeamGame } from '../../domain/teams/teamHistory';
import { useNavigation } from '../../navigation/NavigationContext';
import { useDateStyle } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { FittedText } from '../../ui/text/FittedText';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';

export const TeamGameRow = memo(function TeamGameRow({ game }: { game: TeamGame }): ReactNode {
  const navigation = useNavigation();
  const dateStyle = useDateStyle();
  const { listing, side, result } = game;
  const { teams, playedAt, competition } = listing;
  const opponentName = teams[getOpponent(side)].name;
  const { totals, notes } = formatCompactResult(listing, side);
  const details =
    competition === null
      ? formatDateTime(playedAt, dateStyle)
      : joinDetails(formatDate(playedAt, dateStyle), competition);
  return (
    <Pressable
      label={`${RESULT_LABELS[result].word} ${formatGameScore(listing, side)} against ${opponentName}, ${details}`}
      onPress={() => navigation.pushRoute({ name: 'summary', gameId: listing.id })}
      feedback="opacity"
      style={styles.row}
      testID="team.gameRow"
    >
      <ResultBadge result={result} />
      <View style={styles.text}>
        <TeamName
          name={opponentName}
          opponentName={teams[side].name}
          variant="label"
          maxLines={2}
        />
        <FittedText text={details} variant="caption" maxLines={2} isMuted />
      </View>
      <View style={styles.score}>
        <Text variant="countSmall">{totals}</Text>
        {notes.map((note) => (
          <Text key={note} variant="footnote" isMuted>
            {note}
          </Text>
        ))}
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 11 },
  text: { flex: 1 },
  score: { alignItems: 'flex-end' },
});
