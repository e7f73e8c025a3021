import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getDistinctName } from '../../domain/teams/names';
import { TEAMS, type ByTeam, type Team, type TeamIdentity } from '../../domain/teams/team';
import { Dot } from '../../ui/layout/Dot';
import { Icon } from '../../ui/theme/Icon';
import { Segment, SegmentTrack } from '../../ui/controls/SegmentedControl';
import { Text } from '../../ui/theme/Text';
import { useTeamPalettes } from './useTeamPalettes';

interface TeamToggleProps {
  teams: ByTeam<TeamIdentity>;
  selectedTeam: Team;
  onSelect(team: Team): void;
  testIDPrefix: string;
}

export function TeamToggle({
  teams,
  selectedTeam,
  onSelect,
  testIDPrefix,
}: TeamToggleProps): ReactNode {
  const palettes = useTeamPalettes(teams);
  return (
    <SegmentTrack label="Team">
      {TEAMS.map((team) => {
        const { fill, onFill } = palettes[team];
        const isSelected = team === selectedTeam;
        return (
          <Segment
            key={team}
            label={getDistinctName(teams, team)}
            isSelected={isSelected}
            selectedColor={fill}
            onPress={() => onSelect(team)}
            style={styles.half}
            testID={`${testIDPrefix}.${team}`}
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
              {teams[team].name}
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
