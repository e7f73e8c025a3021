import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TeamToggle } from '../../components/team/TeamToggle';
import { useTeamPalettes } from '../../components/team/useTeamPalettes';
import { TEAMS, type ByTeam, type TeamIdentity } from '../../domain/teams/team';
import { setSelectedTeam } from '../../state/actions/liveActions';
import { useGameStore, useLiveGame, useStores } from '../../state/StoresContext';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';
import type { LiveLayout } from './liveLayout';
import { COLUMN_HEADING_HEIGHT, listPadRows } from './padRows';
import { StatButton } from './StatButton';

function ColumnHeadings({ teams }: { teams: ByTeam<TeamIdentity> }): ReactNode {
  const palettes = useTeamPalettes(teams);
  return (
    <View style={styles.headings}>
      {TEAMS.map((team) => (
        <Text
          key={team}
          variant="label"
          size={15}
          color={palettes[team].text}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.heading}
        >
          {teams[team].name}
        </Text>
      ))}
    </View>
  );
}

export function StatPad({ layout }: { layout: LiveLayout }): ReactNode {
  const stores = useStores();
  const teams = useLiveGame((game) => game.teams);
  const buttonLayout = useLiveGame((game) => game.buttonLayout);
  const selectedTeam = useGameStore((state) =>
    buttonLayout === 'oneTeam' ? state.selectedTeam : null,
  );
  const { padSize, gap } = layout;
  const rows = listPadRows(buttonLayout, layout);
  const primaryType = rows.at(-1)?.types.at(-1);

  return (
    <View style={[styles.pad, padSize]}>
      {selectedTeam ? (
        <TeamToggle
          teams={teams}
          selectedTeam={selectedTeam}
          onSelect={(team) => setSelectedTeam(stores, team)}
          testIDPrefix="live.selectTeam"
        />
      ) : (
        <ColumnHeadings teams={teams} />
      )}
      {rows.map(({ types, height }) => {
        const plays = (selectedTeam ? [selectedTeam] : TEAMS).flatMap((team) =>
          types.map((type) => ({ team, type })),
        );
        const width = (padSize.width - gap * (plays.length - 1)) / plays.length;
        return (
          <View key={types.join()} style={styles.row}>
            {/* Keyed by position, so that a press in progress survives a change of team. */}
            {plays.map((play, index) => (
              <StatButton
                key={index}
                {...play}
                teams={teams}
                isPrimary={play.type === primaryType}
                width={width}
                height={height}
                scale={layout.buttonScale}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { justifyContent: 'space-between' },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  headings: {
    height: COLUMN_HEADING_HEIGHT,
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
  heading: { flex: 1 },
});
