import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDistinctName } from '../../domain/teams/names';
import type { Team } from '../../domain/teams/team';
import { setPossession } from '../../state/actions/liveActions';
import { useLiveGame, useStores } from '../../state/StoresContext';
import { Icon } from '../../ui/theme/Icon';
import { Pressable } from '../../ui/controls/Pressable';
import { Text } from '../../ui/theme/Text';
import { useTeamPalette } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

interface PossessionButtonProps {
  team: Team;
  scale: number;
}

export function PossessionButton({ team, scale }: PossessionButtonProps): ReactNode {
  const stores = useStores();
  const teams = useLiveGame((game) => game.teams);
  const hasPossession = useLiveGame((game) => game.openSegment?.team === team);
  const palette = useTeamPalette(teams[team].color);
  const color = hasPossession ? palette.onFill : palette.text;
  const caption = hasPossession ? 'In possession' : 'Give possession';

  return (
    <Pressable
      role="radio"
      label={`${getDistinctName(teams, team)}, ${caption}`}
      isSelected={hasPossession}
      isRapid
      hasHitSlop
      onPress={() => setPossession(stores, team)}
      style={[
        styles.button,
        { borderColor: palette.fill },
        hasPossession && { backgroundColor: palette.fill },
      ]}
      testID={`live.possession.${team}`}
    >
      <Text
        variant="label"
        size={16 * scale}
        color={color}
        align="center"
        numberOfLines={1}
        style={styles.name}
      >
        {teams[team].name}
      </Text>
      <View style={styles.caption}>
        {hasPossession && <Icon glyph={Timer} size={13 * scale} color={color} />}
        <Text variant="caption" size={12 * scale} color={color} numberOfLines={1}>
          {caption}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'center', borderWidth: 2, borderRadius: RADIUS.lg },
  name: { paddingHorizontal: SPACING.sm },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 3 },
});
