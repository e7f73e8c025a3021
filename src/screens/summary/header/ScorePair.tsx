import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScoreParts } from '../../../domain/formatting/formatScore';
import type { BySide, Side } from '../../../domain/game/sides';
import { estimateTextWidth } from '../../../ui/text/textWidth';
import { Text, TYPOGRAPHY } from '../../../ui/theme/Text';
import { FIXED_COLORS } from '../../../ui/theme/tokens';

// Fractions of the font size.
const SEPARATOR_GAP = 0.15;
const DASH_WIDTH = 0.18;
const DASH_HEIGHT = 0.06;
/** Without a height of its own, Yoga crops the text to the height of a shorter row. */
const PAIR_HEIGHT = 1.2;
const TOTAL_SIZE = 0.62;
/** A breakdown shares the height of a plain score with its total. */
const BREAKDOWN_SIZE = 0.56;

function getMainText({ breakdown, total }: ScoreParts): string {
  return breakdown ?? String(total);
}

function getFullSize(parts: BySide<ScoreParts>, maxSize: number): number {
  return maxSize * (parts[1].breakdown === null ? 1 : BREAKDOWN_SIZE);
}

/** Returns the width of a `ScorePair` that is not shrunk. */
export function estimateScorePairWidth(parts: BySide<ScoreParts>, maxSize: number): number {
  const fontSize = getFullSize(parts, maxSize);
  const text = getMainText(parts[1]) + getMainText(parts[2]);
  return (
    estimateTextWidth(text, { ...TYPOGRAPHY.score, fontSize }) +
    fontSize * (DASH_WIDTH + 2 * SEPARATOR_GAP)
  );
}

interface ScorePairProps {
  parts: BySide<ScoreParts>;
  /** The font size of a score that fits in `maxWidth`. */
  maxSize: number;
  maxWidth: number;
  testIDPrefix: string;
}

/** Both scores, in white. A score such as "1-08 (11)" has its total on a second line. */
export function ScorePair({ parts, maxSize, maxWidth, testIDPrefix }: ScorePairProps): ReactNode {
  const hasBreakdown = parts[1].breakdown !== null;
  const size = Math.floor(
    getFullSize(parts, maxSize) * Math.min(1, maxWidth / estimateScorePairWidth(parts, maxSize)),
  );
  // A dash between "1-08" and "0-09" would read as part of a score.
  const separatorSize = hasBreakdown
    ? { width: 1, height: size * 1.3, marginHorizontal: (size * DASH_WIDTH) / 2 }
    : { width: size * DASH_WIDTH, height: Math.ceil(size * DASH_HEIGHT), marginTop: size * 0.1 };

  function renderScore(side: Side): ReactNode {
    return (
      <View style={styles.score} testID={`${testIDPrefix}.${side}`}>
        <Text variant="score" size={size} color={FIXED_COLORS.onHeader} allowFontScaling={false}>
          {getMainText(parts[side])}
        </Text>
        {hasBreakdown && (
          <Text
            variant="clock"
            size={size * TOTAL_SIZE}
            color={FIXED_COLORS.onHeaderMuted}
            allowFontScaling={false}
          >
            {` (${parts[side].total})`}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View style={[styles.pair, { height: maxSize * PAIR_HEIGHT, gap: size * SEPARATOR_GAP }]}>
      {renderScore(1)}
      <View style={[styles.separator, separatorSize]} />
      {renderScore(2)}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', alignItems: 'center' },
  score: { alignItems: 'center' },
  separator: { backgroundColor: FIXED_COLORS.headerSeparator },
});
