import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TeamToggle } from '../../components/team/TeamToggle';
import { useTeamPalettes } from '../../components/team/useTeamPalettes';
import { SIDES, type BySide } from '../../domain/game/sides';
import type { TeamIdentity } from '../../domain/teams/team';
import { setSelectedSide } from '../../state/actions/liveActions';
import { useGameStore, useLiveGame, useStores } from '../../state/StoresContext';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';
import type { LiveLayout } from './liveLayout';
import { COLUMN_HEADING_HEIGHT, listPadRows } from './padRows';
import { StatButton } from './StatButton';

function ColumnHeadings({ teams }: { teams: BySide<TeamIdentity> }): ReactNode {
  const palettes = useTeamPalettes(teams);
  return (
    <View style={styles.headings}>
      {SIDES.map((side) => (
        <Text
          key={side}
          variant="label"
          size={15}
          color={palettes[side].text}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.heading}
        >
          {teams[side].name}
        </Text>
      ))}
    </View>
  );
}

export function StatPad({ layout }: { layout: LiveLayout }): ReactNode {
  const stores = useStores();
  const teams = useLiveGame((game) => game.teams);
  const buttonLayout = useLiveGame((game) => game.buttonLayout);
  const selectedSide = useGameStore((state) =>
    buttonLayout === 'oneTeam' ? state.selectedSide : null,
  );
  const { padSize, gap } = layout;
  const rows = listPadRows(buttonLayout, layout);
  const primaryType = rows.at(-1)?.types.at(-1);

  return (
    <View style={[styles.pad, padSize]}>
      {selectedSide ? (
        <TeamToggle
          teams={teams}
          selectedSide={selectedSide}
          onSelect={(side) => setSelectedSide(stores, side)}
          testIDPrefix="live.selectTeam"
        />
      ) : (
        <ColumnHeadings teams={teams} />
      )}
      {rows.map(({ types, height }) => {
        const inputs = (selectedSide ? [selectedSide] : SIDES).flatMap((side) =>
          types.map((type) => ({ side, type })),
        );
        const width = (padSize.width - gap * (inputs.length - 1)) / inputs.length;
        return (
          <View key={types.join()} style={styles.row}>
            {/* Keyed by position, so that a press in progress survives a change of team. */}
            {inputs.map((input, index) => (
              <StatButton
                key={index}
                {...input}
                teams={teams}
                isPrimary={input.type === primaryType}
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
