import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEAMS, type ByTeam, type TeamIdentity } from '../../domain/teams/team';
import { TEAM_COLOR_TOKENS } from '../../ui/theme/teamColors';
import { FIXED_COLORS } from '../../ui/theme/tokens';

interface PossessionSplitBarProps {
  teams: ByTeam<TeamIdentity>;
  team1Pct: number | null;
}

/** The possession split on the header gradient, which always uses the dark scheme's fills. */
export const PossessionSplitBar = memo(function PossessionSplitBar({
  teams,
  team1Pct,
}: PossessionSplitBarProps): ReactNode {
  if (team1Pct === null) {
    return <View style={[styles.part, styles.emptyTrack]} />;
  }
  const shares = { 1: team1Pct, 2: 100 - team1Pct };
  return (
    <View style={styles.bar}>
      {TEAMS.filter((team) => shares[team] > 0).map((team) => (
        <View
          key={team}
          style={[
            styles.part,
            {
              flexGrow: shares[team],
              backgroundColor: TEAM_COLOR_TOKENS[teams[team].color].dark.fill,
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
