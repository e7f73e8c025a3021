import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResultBadge } from '../../components/team/ResultBadge';
import { joinDetails } from '../../domain/formatting/format';
import { formatDate } from '../../domain/formatting/formatDate';
import { formatGameScore } from '../../domain/formatting/formatScore';
import { getOpponent } from '../../domain/game/sides';
import { formatFigure, isZeroFigure } from '../../domain/players/boxScore';
import type { BoxScoreColumn } from '../../domain/players/boxScoreColumns';
import type { PlayerGame } from '../../domain/players/playerHistory';
import { RESULT_LABELS } from '../../domain/teams/teamHistory';
import { useNavigation } from '../../navigation/NavigationContext';
import { useDateStyle } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { FittedText } from '../../ui/text/FittedText';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';

/** Aligns the figures with the text beside the result badge. */
const FIGURES_INDENT = 40;

interface PlayerGameRowProps extends PlayerGame {
  columns: BoxScoreColumn[];
}

/** The player's score is at the right, and their other figures, unless 0 or untracked, below. */
export function PlayerGameRow({ game, figures, columns }: PlayerGameRowProps): ReactNode {
  const { listing, side, result } = game;
  const navigation = useNavigation();
  const dateStyle = useDateStyle();
  const opponentName = listing.teams[getOpponent(side)].name;
  const gameText = joinDetails(
    formatGameScore(listing, side),
    formatDate(listing.playedAt, dateStyle),
  );
  const score = formatFigure(figures.at(-1) ?? null);
  const cells = columns.slice(0, -1).flatMap((column, index) => {
    const figure = figures[index];
    return figure && !isZeroFigure(figure) ? { ...column, value: formatFigure(figure) } : [];
  });
  const label = [
    opponentName,
    `${RESULT_LABELS[result].word} ${gameText}`,
    `${columns.at(-1)?.spokenTitle} ${score}`,
    ...cells.map(({ spokenTitle, value }) => `${spokenTitle} ${value}`),
  ].join(', ');
  return (
    <Pressable
      label={label}
      onPress={() => navigation.pushRoute({ name: 'summary', gameId: listing.id })}
      feedback="opacity"
      style={styles.row}
      testID="player.gameRow"
    >
      <View style={styles.game}>
        <ResultBadge result={result} />
        <View style={styles.text}>
          <FittedText text={opponentName} variant="label" maxLines={2} />
          <Text variant="caption" isMuted>
            {gameText}
          </Text>
        </View>
        <Text variant="countMedium">{score}</Text>
      </View>
      <View style={styles.figures}>
        {cells.map(({ key, title, value }) => (
          <View key={key} style={styles.figure}>
            <Text variant="footnote" isMuted style={styles.title}>
              {title}
            </Text>
            <Text variant="valueSmall">{value}</Text>
          </View>
        ))}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  game: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    paddingLeft: FIGURES_INDENT,
  },
  figure: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.xs,
    paddingTop: 2,
  },
  title: { flexShrink: 1 },
});
