import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getOpponent, type BySide, type Side } from '../../domain/game/sides';
import { FALLBACK_NAMES, isolateName, sanitizeName } from '../../domain/teams/names';
import { replaceTeam, type TeamIdentity } from '../../domain/teams/team';
import { useNavigation } from '../../navigation/NavigationContext';
import { Pressable } from '../../ui/controls/Pressable';
import { SheetHeading } from '../../ui/layout/SheetHeading';
import { Icon } from '../../ui/theme/Icon';
import { TEAM_COLOR_TOKENS } from '../../ui/theme/teamColors';
import { createStylesHook } from '../../ui/theme/theme';
import { MIN_TARGET_SIZE, RADIUS } from '../../ui/theme/tokens';
import { ColorGrid } from '../team/ColorGrid';
import { Crest } from '../team/Crest';

interface CrestButtonProps {
  side: Side;
  /** Both teams, with their names as typed. */
  teams: BySide<TeamIdentity>;
  onChange(teams: BySide<TeamIdentity>): void;
  testID: string;
}

/** A team's crest, which opens the colors. Picking the other team's color swaps the two. */
export function CrestButton({ side, teams, onChange, testID }: CrestButtonProps): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const { color } = teams[side];
  const name = sanitizeName(teams[side].name);

  function openColorSheet(): void {
    navigation.openSheet(
      <>
        <SheetHeading title={`Colour for ${isolateName(name) || FALLBACK_NAMES[side]}`} />
        <ColorGrid
          selectedColor={color}
          opponentColor={teams[getOpponent(side)].color}
          onSelect={(selectedColor) => {
            onChange(replaceTeam(teams, side, { ...teams[side], color: selectedColor }));
            navigation.closeSheet();
          }}
        />
      </>,
    );
  }

  return (
    <Pressable
      label={`Team ${side} colour, ${TEAM_COLOR_TOKENS[color].label}`}
      onPress={openColorSheet}
      style={styles.target}
      testID={testID}
    >
      <Crest identity={{ name: name || String(side), color }} size={42} />
      <View style={styles.paletteIcon}>
        <Icon glyph={Palette} size={13} />
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  paletteIcon: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
