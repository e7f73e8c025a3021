import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TeamColor } from '../../../domain/teams/team';
import { Text } from '../../../ui/theme/Text';
import { useTeamPalette, useTintOnSurface } from '../../../ui/theme/theme';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';

/** The running score beside the column of times. Its tint keeps the two figures apart. */
export function ScorePill({ text, teamColor }: { text: string; teamColor: TeamColor }): ReactNode {
  // "1-08 (11) – 0-09 (9)" takes a line for each team.
  const wrappedText = text.replace(' – ', ' –\n');
  const backgroundColor = useTintOnSurface(teamColor);
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text
        variant={wrappedText === text ? 'countSmall' : 'valueSmall'}
        maxFontSizeMultiplier={1.2}
        color={useTeamPalette(teamColor).text}
      >
        {wrappedText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    marginHorizontal: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
  },
});
