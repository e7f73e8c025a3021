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
import { useCardContentWidth } from '../../ui/layout/Card';
import { FittedText } from '../../ui/text/FittedText';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';

const SCORE_WIDTH = 48;
/** The width of the result badge, the score and the gaps beside the text. */
const TEXT_INSET = 28 + SCORE_WIDTH + 2 * SPACING.md;

interface PlayerGameRowProps extends PlayerGame {
  columns: BoxScoreColumn[];
}

/** Formats the figures before the score as "FG 8/15 · Reb 5", without any that is 0 or untracked. */
function formatFigures(columns: BoxScoreColumn[], figures: PlayerGame['figures']): string {
  const texts = columns.slice(0, -1).map(({ title }, index) => {
    const figure = figures[index];
    return figure && !isZeroFigure(figure)
      ? `${title} ${formatFigure(figure)}`.replaceAll(' ', '\u00A0')
      : null;
  });
  return joinDetails(...texts);
}

export function PlayerGameRow({ game, figures, columns }: PlayerGameRowProps): ReactNode {
  const { listing, side, result } = game;
  const navigation = useNavigation();
  const opponentName = listing.teams[getOpponent(side)].name;
  const gameText = joinDetails(
    formatGameScore(listing, side),
    formatDate(listing.playedAt, useDateStyle()),
  );
  const figuresText = formatFigures(columns, figures);
  const spokenFigures = columns.flatMap(({ spokenTitle }, index) =>
    figures[index] ? `${spokenTitle} ${formatFigure(figures[index])}` : [],
  );
  return (
    <Pressable
      label={[opponentName, `${RESULT_LABELS[result].word} ${gameText}`, ...spokenFigures].join(
        ', ',
      )}
      onPress={() => navigation.pushRoute({ name: 'summary', gameId: listing.id })}
      feedback="opacity"
      style={styles.row}
      testID="player.gameRow"
    >
      <ResultBadge result={result} />
      <View style={styles.text}>
        <FittedText
          text={opponentName}
          variant="label"
          width={useCardContentWidth() - TEXT_INSET}
          maxLines={2}
        />
        <Text variant="caption" isMuted>
          {gameText}
        </Text>
        {figuresText !== '' && <Text variant="caption">{figuresText}</Text>}
      </View>
      <View style={styles.score}>
        <FittedText
          text={formatFigure(figures.at(-1) ?? null)}
          variant="countMedium"
          width={SCORE_WIDTH}
        />
        <FittedText
          text={columns.at(-1)?.title ?? ''}
          variant="footnote"
          width={SCORE_WIDTH}
          isMuted
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  score: { width: SCORE_WIDTH, alignItems: 'flex-end' },
});
