import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TeamName } from '../../../components/team/TeamName';
import { useTeamPalettes } from '../../../components/team/useTeamPalettes';
import { getOpponent, SIDES, type BySide } from '../../../domain/game/sides';
import type { TeamIdentity } from '../../../domain/teams/team';
import { useCardContentWidth } from '../../../ui/layout/Card';
import { Dot } from '../../../ui/layout/Dot';
import { SPACING } from '../../../ui/theme/tokens';

/** Names the color of each team. `children` are one more entry. */
export function ChartLegend({
  teams,
  children,
}: PropsWithChildren<{ teams: BySide<TeamIdentity> }>): ReactNode {
  const palettes = useTeamPalettes(teams);
  const nameWidth = useCardContentWidth() - SPACING.lg;
  return (
    <View style={styles.legend}>
      {SIDES.map((side) => (
        <View key={side} style={styles.entry}>
          <Dot color={palettes[side].fill} />
          <TeamName
            name={teams[side].name}
            opponentName={teams[getOpponent(side)].name}
            variant="caption"
            width={nameWidth}
          />
        </View>
      ))}
      {children && <View style={styles.entry}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    marginTop: SPACING.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
