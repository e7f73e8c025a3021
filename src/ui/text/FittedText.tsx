import { useMemo, type ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { useMeasuredWidth } from '../layout/layout';
import { Text, TYPOGRAPHY, useFontScale, type TextProps } from '../theme/Text';
import { MIN_FONT_SIZE } from '../theme/tokens';
import { fitText } from './fitText';

const NO_TEXTS: readonly string[] = [];

/** Keeps a floating-point error from adding a pixel when Android rounds a font size up. */
const PIXEL_EPSILON = 0.01;

export interface FittedTextProps extends Omit<
  TextProps,
  'children' | 'numberOfLines' | 'onLayout'
> {
  text: string;
  /**
   * The available width. Without it, the text fills its parent's width and measures itself, so the
   * parent's width must not depend on the text. In a row, also give it `flex: 1`.
   */
  width?: number;
  maxLines?: number;
  /** The font size below which the text is truncated instead of shrunk. */
  minSize?: number;
  /** The texts from which a truncation must stay distinguishable. */
  siblingTexts?: readonly string[];
}

/** Android rounds a font size up to whole pixels, which can make a fitted text overflow. */
function floorAndroidFontSize(fontSize: number): number {
  const pixelSize = fontSize * PixelRatio.get();
  return Platform.OS === 'android' && !Number.isInteger(pixelSize)
    ? (Math.floor(pixelSize) - PIXEL_EPSILON) / PixelRatio.get()
    : fontSize;
}

/** Short text that never breaks inside a word. A screen reader says all of it. See `fitText`. */
export function FittedText({
  text,
  width,
  maxLines = 1,
  minSize = MIN_FONT_SIZE,
  siblingTexts = NO_TEXTS,
  variant = 'body',
  size = TYPOGRAPHY[variant].fontSize,
  maxFontSizeMultiplier,
  allowFontScaling = true,
  style,
  ...props
}: FittedTextProps): ReactNode {
  const [measuredWidth, handleLayout] = useMeasuredWidth();
  const fontScale = useFontScale(maxFontSizeMultiplier ?? undefined);
  const fontSize = allowFontScaling ? size * fontScale : size;
  const availableWidth = width ?? measuredWidth ?? Infinity;
  const fit = useMemo(
    () =>
      fitText(text, {
        fontFamily: TYPOGRAPHY[variant].fontFamily,
        fontSize,
        minFontSize: Math.min(minSize, fontSize),
        width: availableWidth,
        maxLines,
        siblingTexts,
      }),
    [text, variant, fontSize, minSize, availableWidth, maxLines, siblingTexts],
  );
  const isSelfMeasured = width === undefined;
  return (
    <Text
      aria-label={fit.text === text ? undefined : text}
      {...props}
      variant={variant}
      size={floorAndroidFontSize(fit.fontSize)}
      // The fitted size already includes the system's text size.
      allowFontScaling={false}
      numberOfLines={maxLines}
      // Android then breaks lines greedily, as `fitText` does.
      textBreakStrategy="simple"
      onLayout={isSelfMeasured ? handleLayout : undefined}
      style={[
        isSelfMeasured && styles.fullWidth,
        Number.isFinite(width) && { maxWidth: width },
        style,
      ]}
    >
      {fit.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%', minWidth: 0 },
});
