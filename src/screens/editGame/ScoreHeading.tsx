import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCorrectionPeriod, getLastEditablePeriod } from '../../domain/corrections/corrections';
import { formatGameScore, formatPeriodScore } from '../../domain/formatting/formatScore';
import type { Game } from '../../domain/game/game';
import { getPeriodPhrase } from '../../domain/periods/periods';
import { useCardContentWidth } from '../../ui/layout/Card';
import { FittedText } from '../../ui/text/FittedText';
import { SPACING } from '../../ui/theme/tokens';

interface ScoreHeadingProps {
  game: Game;
  /** Null for the full game. */
  period: number | null;
}

/** The score that the steppers make, and the period that a new event goes in. */
export function ScoreHeading({ game, period }: ScoreHeadingProps): ReactNode {
  const width = useCardContentWidth();
  return (
    <View style={styles.heading}>
      <FittedText
        text={period === null ? formatGameScore(game) : formatPeriodScore(game, period)}
        variant="countMedium"
        width={width}
        maxFontSizeMultiplier={1}
        testID="edit.score"
      />
      {getLastEditablePeriod(game) > 1 && (
        <FittedText
          text={`New plays go in ${getPeriodPhrase(game, getCorrectionPeriod(game, period))}`}
          variant="caption"
          width={width}
          isMuted
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2, paddingVertical: SPACING.md },
});
