import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TeamName } from '../../../components/team/TeamName';
import { useTeamPalettes } from '../../../components/team/useTeamPalettes';
import { getOpponent, type BySide, type Side } from '../../../domain/game/sides';
import type { TeamIdentity } from '../../../domain/teams/team';
import { WORD_LINE_HEIGHT } from '../../../ui/theme/Text';
import { SPACING } from '../../../ui/theme/tokens';
import type { LiveLayout } from '../liveLayout';

interface PadHeadingProps {
  teams: BySide<TeamIdentity>;
  /** The sides of the buttons directly below, from left to right. */
  sides: readonly Side[];
  layout: LiveLayout;
  /** Follows each name. */
  suffix?: string;
}

export function PadHeading({ teams, sides, layout, suffix = '' }: PadHeadingProps): ReactNode {
  const palettes = useTeamPalettes(teams);
  return (
    <View style={[styles.row, { gap: layout.columnGap }]}>
      {sides.map((side) => (
        <View key={side} style={styles.cell}>
          <TeamName
            name={teams[side].name + suffix}
            opponentName={teams[getOpponent(side)].name + suffix}
            variant="label"
            size={Math.floor(layout.headingHeight / WORD_LINE_HEIGHT)}
            width={layout.padSize.width / sides.length - SPACING.lg}
            color={palettes[side].text}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
});
