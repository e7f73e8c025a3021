import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { COLORS, useScheme, type Colors } from '../theme/theme';
import { FONTS } from '../theme/tokens';

function createChartTheme(colors: Colors): CartesianChartTheme {
  return {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.textMuted,
    typography: { fontFamily: FONTS.medium, axisLabelSize: 12 },
  };
}

const CHART_THEMES = { light: createChartTheme(COLORS.light), dark: createChartTheme(COLORS.dark) };

export function useChartTheme(): CartesianChartTheme {
  return CHART_THEMES[useScheme()];
}

interface ChartFigureProps {
  /** The chart's content in words, which a screen reader says in place of the drawing. */
  description: string;
  testID: string;
}

export function ChartFigure({
  description,
  testID,
  children,
}: PropsWithChildren<ChartFigureProps>): ReactNode {
  return (
    <View accessible role="img" aria-label={description} testID={testID}>
      <View aria-hidden style={styles.drawing}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
