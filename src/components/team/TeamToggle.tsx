import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIDES, type BySide, type Side } from '../../domain/game/sides';
import { getDistinctName } from '../../domain/teams/names';
import type { TeamIdentity } from '../../domain/teams/team';
import { Segment, SegmentTrack } from '../../ui/controls/SegmentedControl';
import { Dot } from '../../ui/layout/Dot';
import { Icon } from '../../ui/theme/Icon';
import { Text } from '../../ui/theme/Text';
import { useTeamPalettes } from './useTeamPalettes';

interface TeamToggleProps {
  teams: BySide<TeamIdentity>;
  selectedSide: Side;
  onSelect(side: Side): void;
  testIDPrefix: string;
}

export function TeamToggle({
  teams,
  selectedSide,
  onSelect,
  testIDPrefix,
}: TeamToggleProps): ReactNode {
  const palettes = useTeamPalettes(teams);
  return (
    <SegmentTrack label="Team">
      {SIDES.map((side) => {
        const { fill, onFill } = palettes[side];
        const isSelected = side === selectedSide;
        return (
          <Segment
            key={side}
            label={getDistinctName(teams, side)}
            isSelected={isSelected}
            selectedColor={fill}
            onPress={() => onSelect(side)}
            style={styles.half}
            testID={`${testIDPrefix}.${side}`}
          >
            {isSelected ? <Icon glyph={Check} size={18} color={onFill} /> : <Dot color={fill} />}
            <Text
              variant="label"
              size={15}
              isMuted
              color={isSelected ? onFill : undefined}
              numberOfLines={1}
              style={styles.name}
            >
              {teams[side].name}
            </Text>
          </Segment>
        );
      })}
    </SegmentTrack>
  );
}

const styles = StyleSheet.create({
  half: { flexBasis: 0 },
  name: { flexShrink: 1 },
});
