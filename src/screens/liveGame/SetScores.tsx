import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, joinDetails } from '../../domain/formatting/format';
import { formatScore } from '../../domain/formatting/formatScore';
import type { Game } from '../../domain/game/game';
import { getPoints, getScore } from '../../domain/game/score';
import type { Side } from '../../domain/game/sides';
import { getDistinctName } from '../../domain/teams/names';
import { useLiveGame } from '../../state/StoresContext';
import { FittedText } from '../../ui/text/FittedText';
import { Text } from '../../ui/theme/Text';
import { FIXED_COLORS, SPACING } from '../../ui/theme/tokens';
import { useLiveSides, type SideOrder } from './useLiveSides';

/** Formats as "25–23 · 10–25". */
function formatEndedSets(game: Game, [leftSide, rightSide]: SideOrder): string {
  const scores = Array.from({ length: game.currentPeriod - 1 }, (_, index) => {
    const points = getPoints(game, index + 1);
    return formatScore({ 1: points[leftSide], 2: points[rightSide] });
  });
  return joinDetails(...scores);
}

/** Each side's sets won, around the scores of the ended sets. */
export function SetScores({ size }: { size: number }): ReactNode {
  const sides = useLiveSides();
  const teams = useLiveGame((game) => game.teams);
  const setsWon = useLiveGame(getScore);
  const endedSets = useLiveGame((game) => formatEndedSets(game, sides));

  function renderSetsWon(side: Side): ReactNode {
    return (
      <View
        accessible
        aria-label={`${getDistinctName(teams, side)}, ${formatCount(setsWon[side], 'set')} won`}
        style={styles.setsWon}
      >
        <Text
          variant="clock"
          size={size}
          color={FIXED_COLORS.onHeader}
          maxFontSizeMultiplier={1}
          testID={`live.sets.${side}`}
        >
          {setsWon[side]}
        </Text>
        <Text variant="captionStrong" color={FIXED_COLORS.onHeaderMuted}>
          {setsWon[side] === 1 ? 'set' : 'sets'}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {renderSetsWon(sides[0])}
      <FittedText
        text={endedSets}
        variant="value"
        size={Math.round(size * 0.62)}
        color={FIXED_COLORS.onHeaderMuted}
        align="center"
        style={styles.endedSets}
        testID="live.endedSets"
      />
      {renderSetsWon(sides[1])}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  setsWon: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  endedSets: { flex: 1 },
});
