import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import type { TeamColor } from '../../domain/teams/team';
import type { ColorScheme } from '../../services/device';
import { TEAM_COLOR_TOKENS, type TeamPalette } from './teamColors';
import { FIXED_COLORS, SCHEME_COLORS } from './tokens';

export type Colors = typeof FIXED_COLORS & typeof SCHEME_COLORS.light;

export const COLORS: Record<ColorScheme, Colors> = {
  light: { ...FIXED_COLORS, ...SCHEME_COLORS.light },
  dark: { ...FIXED_COLORS, ...SCHEME_COLORS.dark },
};

export const SchemeContext = createContext<ColorScheme>('light');

export function useScheme(): ColorScheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return COLORS[useScheme()];
}

export function useTeamPalette(color: TeamColor): TeamPalette {
  return TEAM_COLOR_TOKENS[color][useScheme()];
}

/** Returns a team's tint for use on a card. White's light tint is the card's own color. */
export function useTintOnSurface(color: TeamColor): string {
  const { tint } = useTeamPalette(color);
  const colors = useColors();
  return tint === colors.surface ? colors.surfaceMuted : tint;
}

/** Builds a style sheet for each scheme once, and returns the hook that selects the current one. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(getStyles(COLORS.light)),
    dark: StyleSheet.create(getStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useScheme()];
  };
}
