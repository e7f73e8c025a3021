import { createContext, use, type ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  useWindowDimensions,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useColors } from './theme';
import { FONTS } from './tokens';

export const WORD_LINE_HEIGHT = 1.3;
// iOS does not center text in a line shorter than the font's own, so margins tighten numbers.
const NUMBER_LINE_HEIGHT = 1.2;
const NUMBER_MARGIN = -0.05;

interface TypeStyle extends TextStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  marginVertical: number;
}

function defineWordStyle(fontFamily: string, fontSize: number): TypeStyle {
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * WORD_LINE_HEIGHT),
    marginVertical: 0,
  };
}

function defineNumberStyle(fontFamily: string, fontSize: number): TypeStyle {
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * NUMBER_LINE_HEIGHT),
    marginVertical: fontSize * NUMBER_MARGIN,
    fontVariant: ['tabular-nums'],
  };
}

function resizeStyle({ fontSize, lineHeight, marginVertical }: TypeStyle, size: number): TextStyle {
  const scale = size / fontSize;
  return {
    fontSize: size,
    lineHeight: Math.round(lineHeight * scale),
    marginVertical: marginVertical * scale,
  };
}

export const TYPOGRAPHY = {
  score: defineNumberStyle(FONTS.numberBold, 68),
  count: defineNumberStyle(FONTS.numberBold, 44),
  countMedium: defineNumberStyle(FONTS.numberBold, 30),
  countSmall: defineNumberStyle(FONTS.numberBold, 22),
  clock: defineNumberStyle(FONTS.numberSemiBold, 34),
  value: defineNumberStyle(FONTS.numberSemiBold, 23),
  valueSmall: defineNumberStyle(FONTS.numberSemiBold, 18),
  screenTitle: { ...defineWordStyle(FONTS.bold, 30), letterSpacing: -0.6 },
  title: { ...defineWordStyle(FONTS.bold, 22), letterSpacing: -0.2 },
  heading: defineWordStyle(FONTS.bold, 17),
  headingSmall: defineWordStyle(FONTS.bold, 15),
  labelLarge: defineWordStyle(FONTS.semiBold, 17),
  label: defineWordStyle(FONTS.semiBold, 16),
  labelMedium: defineWordStyle(FONTS.semiBold, 15),
  labelSmall: defineWordStyle(FONTS.semiBold, 14),
  body: defineWordStyle(FONTS.medium, 15),
  bodySmall: defineWordStyle(FONTS.medium, 14),
  caption: defineWordStyle(FONTS.medium, 13),
  captionStrong: defineWordStyle(FONTS.semiBold, 13),
  footnote: defineWordStyle(FONTS.medium, 12),
  footnoteStrong: defineWordStyle(FONTS.semiBold, 12),
};

export type TextVariant = keyof typeof TYPOGRAPHY;

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

/** The most that the system's text size enlarges the text inside the provider. 1 fixes the size. */
export const MaxFontScaleContext = createContext(2);

/** Returns the factor by which the system's text size scales text here, at most `maxScale`. */
export function useFontScale(maxScale: number = Infinity): number {
  const { fontScale } = useWindowDimensions();
  const scaleLimit = Math.min(maxScale, use(MaxFontScaleContext));
  return scaleLimit > 1 ? Math.min(fontScale, scaleLimit) : 1;
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** A calculated font size, which replaces the variant's. The line height scales with it. */
  size?: number;
  color?: string;
  isMuted?: boolean;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  size,
  color,
  isMuted = false,
  align = 'left',
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const scaleLimit = Math.min(maxFontSizeMultiplier ?? Infinity, use(MaxFontScaleContext));
  return (
    <NativeText
      allowFontScaling={scaleLimit > 1}
      maxFontSizeMultiplier={scaleLimit}
      {...props}
      style={[
        styles[variant],
        styles[align],
        { color: color ?? (isMuted ? colors.textMuted : colors.text) },
        size !== undefined && resizeStyle(TYPOGRAPHY[variant], size),
        style,
      ]}
    />
  );
}
