import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIDES, type BySide, type Side } from '../../domain/game/sides';
import type { TeamIdentity } from '../../domain/teams/team';
import { TEAM_COLOR_TOKENS } from '../../ui/theme/teamColors';
import { FIXED_COLORS } from '../../ui/theme/tokens';

interface PossessionSplitBarProps {
  teams: BySide<TeamIdentity>;
  team1Pct: number | null;
  /** The sides from left to right. */
  sides?: readonly Side[];
}

/** The possession split on the header gradient, which always uses the dark scheme's fills. */
export const PossessionSplitBar = memo(function PossessionSplitBar({
  teams,
  team1Pct,
  sides = SIDES,
}: PossessionSplitBarProps): ReactNode {
  if (team1Pct === null) {
    return <View style={[styles.part, styles.emptyTrack]} />;
  }
  const shares = { 1: team1Pct, 2: 100 - team1Pct };
  return (
    <View style={styles.bar}>
      {sides
        .filter((side) => shares[side] > 0)
        .map((side) => (
          <View
            key={side}
            style={[
              styles.part,
              {
                flexGrow: shares[side],
                backgroundColor: TEAM_COLOR_TOKENS[teams[side].color].dark.fill,
              },
            ]}
          />
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  part: { minWidth: 6, height: 6, borderRadius: 3 },
  emptyTrack: { backgroundColor: FIXED_COLORS.headerTrack },
});
