import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getOpponent, SIDES, type BySide, type Side } from '../../domain/game/sides';
import { getDistinctName } from '../../domain/teams/names';
import type { TeamIdentity } from '../../domain/teams/team';
import { Segment, SegmentTrack } from '../../ui/controls/SegmentedControl';
import { Dot } from '../../ui/layout/Dot';
import { useMeasuredWidth } from '../../ui/layout/layout';
import { Icon } from '../../ui/theme/Icon';
import { TeamName } from './TeamName';
import { useTeamPalettes } from './useTeamPalettes';

/** The part of each half that its padding and its check mark take. */
const NAME_INSET = 40;

interface TeamToggleProps {
  teams: BySide<TeamIdentity>;
  /** The sides from left to right. */
  sides?: readonly Side[];
  selectedSide: Side;
  onSelect(side: Side): void;
  testIDPrefix: string;
}

export function TeamToggle({
  teams,
  sides = SIDES,
  selectedSide,
  onSelect,
  testIDPrefix,
}: TeamToggleProps): ReactNode {
  const palettes = useTeamPalettes(teams);
  const [width = Infinity, handleLayout] = useMeasuredWidth();
  return (
    <View onLayout={handleLayout}>
      <SegmentTrack label="Team">
        {sides.map((side) => {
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
              <TeamName
                name={teams[side].name}
                opponentName={teams[getOpponent(side)].name}
                width={width / 2 - NAME_INSET}
                variant="labelMedium"
                isMuted
                color={isSelected ? onFill : undefined}
              />
            </Segment>
          );
        })}
      </SegmentTrack>
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flexBasis: 0 },
});
