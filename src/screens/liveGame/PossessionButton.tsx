import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Side } from '../../domain/game/sides';
import { getDistinctName } from '../../domain/teams/names';
import { setPossession } from '../../state/actions/liveActions';
import { useLiveGame, useStores } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { Icon } from '../../ui/theme/Icon';
import { Text } from '../../ui/theme/Text';
import { useTeamPalette } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

interface PossessionButtonProps {
  side: Side;
  scale: number;
}

export function PossessionButton({ side, scale }: PossessionButtonProps): ReactNode {
  const stores = useStores();
  const teams = useLiveGame((game) => game.teams);
  const hasPossession = useLiveGame((game) => game.openSegment?.side === side);
  const palette = useTeamPalette(teams[side].color);
  const color = hasPossession ? palette.onFill : palette.text;
  const caption = hasPossession ? 'In possession' : 'Give possession';

  return (
    <Pressable
      role="radio"
      label={`${getDistinctName(teams, side)}, ${caption}`}
      isSelected={hasPossession}
      isRapid
      hasHitSlop
      onPress={() => setPossession(stores, side)}
      style={[
        styles.button,
        { borderColor: palette.fill },
        hasPossession && { backgroundColor: palette.fill },
      ]}
      testID={`live.possession.${side}`}
    >
      <Text
        variant="label"
        size={16 * scale}
        color={color}
        align="center"
        numberOfLines={1}
        style={styles.name}
      >
        {teams[side].name}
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
