import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Side } from '../../../domain/game/sides';
import { ADDED_LATER } from '../../../domain/timeline/timeline';
import { Pressable, type PressableProps } from '../../../ui/controls/Pressable';
import { useCardContentWidth } from '../../../ui/layout/Card';
import { useHasLargeText } from '../../../ui/layout/layout';
import { FittedText } from '../../../ui/text/FittedText';
import { Text } from '../../../ui/theme/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { MARKER_SIZE } from './RowMarker';

/** How far a row extends into its card's padding. */
const ROW_OUTSET = SPACING.sm;
const TIME_WIDTH = 54;
export const MIN_ROW_HEIGHT = 54;
/** The least text width at which "Own goal 2–1" fits on one line. */
const MIN_INLINE_TEXT_WIDTH = 98;

interface RowLayout {
  /** The width on each side of the column of times. */
  sideWidth: number;
  textWidth: number;
  /** False with large text, when a row's text takes the other side's space too. */
  isCentered: boolean;
  canFitInlineScore: boolean;
}

export function useRowLayout(): RowLayout {
  const isCentered = !useHasLargeText();
  const freeWidth = useCardContentWidth() + 2 * ROW_OUTSET - TIME_WIDTH;
  const sideWidth = isCentered ? freeWidth / 2 : freeWidth;
  const textWidth = sideWidth - MARKER_SIZE - SPACING.sm;
  return {
    sideWidth,
    textWidth,
    isCentered,
    canFitInlineScore: textWidth >= MIN_INLINE_TEXT_WIDTH,
  };
}

export interface TimelineRowProps extends Pick<PressableProps, 'label' | 'onPress'> {
  side: Side;
  time: string;
  marker: ReactNode;
  title: string;
  isTitleLarge?: boolean;
  /** Drawn after the title, or below it if both do not fit. */
  titleSuffix?: ReactNode;
  details: string[];
  /** Drawn across the column of times, in the space that the other side leaves empty. */
  accessory?: ReactNode;
}

/** One event, on its team's side of a column of times. */
export function TimelineRow({
  side,
  time,
  marker,
  title,
  isTitleLarge = false,
  titleSuffix,
  details,
  accessory,
  ...pressableProps
}: TimelineRowProps): ReactNode {
  const { sideWidth, textWidth, isCentered } = useRowLayout();
  const isLeft = side === 1;
  const textProps = { width: textWidth, maxLines: 2, align: isLeft ? 'right' : 'left' } as const;
  return (
    <Pressable
      {...pressableProps}
      feedback="opacity"
      style={[styles.row, isLeft && styles.leftRow]}
      testID="timeline.row"
    >
      {isCentered && (
        <View style={[{ width: sideWidth }, isLeft ? styles.alignStart : styles.alignEnd]}>
          {accessory}
        </View>
      )}
      <Text
        variant={time === ADDED_LATER ? 'footnote' : 'valueSmall'}
        isMuted
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.time}
      >
        {time}
      </Text>
      {marker}
      <View style={[styles.text, isLeft ? styles.leftText : styles.rightText]}>
        <View style={[styles.titleLine, isLeft && styles.leftTitleLine]}>
          <FittedText {...textProps} text={title} variant={isTitleLarge ? 'label' : 'labelSmall'} />
          {titleSuffix}
        </View>
        {details.map((detail) => (
          <FittedText key={detail} {...textProps} text={detail} variant="caption" isMuted />
        ))}
        {!isCentered && accessory}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -ROW_OUTSET,
    paddingVertical: 6,
  },
  leftRow: { flexDirection: 'row-reverse' },
  alignStart: { alignItems: 'flex-start' },
  alignEnd: { alignItems: 'flex-end' },
  time: { width: TIME_WIDTH },
  text: { flex: 1 },
  leftText: { alignItems: 'flex-end', marginRight: SPACING.sm },
  rightText: { alignItems: 'flex-start', marginLeft: SPACING.sm },
  titleLine: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
  },
  leftTitleLine: { justifyContent: 'flex-end' },
});
