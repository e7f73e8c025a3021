import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PlayerDetails } from '../../domain/players/player';
import type { TeamColor } from '../../domain/teams/team';
import { Pressable } from '../../ui/controls/Pressable';
import { FittedText } from '../../ui/text/FittedText';
import { Icon } from '../../ui/theme/Icon';
import { Text } from '../../ui/theme/Text';
import { useColors, useTeamPalette, useTintOnSurface } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

interface TileProps {
  size: { width: number; height: number };
  onPress(): void;
}

interface PlayerTileProps extends TileProps {
  /** The player as `getTileDetails` gives them. */
  details: PlayerDetails;
  /** The names on the other tiles, from which a cut name must stay distinguishable. */
  siblingNames: string[];
  color: TeamColor;
  isSelected: boolean;
  isDisabled: boolean;
}

export function PlayerTile({
  details,
  siblingNames,
  color,
  size,
  isSelected,
  ...props
}: PlayerTileProps): ReactNode {
  const palette = useTeamPalette(color);
  const tint = useTintOnSurface(color);
  const { shirtNumber, name } = details;
  const selectedColor = isSelected ? palette.onFill : undefined;
  const hasNumber = shirtNumber !== null;
  const textWidth = size.width - SPACING.sm;
  return (
    <Pressable
      {...props}
      label={[shirtNumber, name, isSelected ? 'selected' : null].filter(Boolean).join(', ')}
      isRapid
      style={[styles.tile, size, { backgroundColor: isSelected ? palette.fill : tint }]}
      testID="player.option"
    >
      {hasNumber && (
        <FittedText
          text={shirtNumber}
          variant="countMedium"
          width={textWidth}
          color={selectedColor}
        />
      )}
      {name !== null && (
        <FittedText
          text={name}
          siblingTexts={siblingNames}
          variant={hasNumber ? 'captionStrong' : 'label'}
          width={textWidth}
          maxLines={hasNumber ? 1 : 2}
          color={selectedColor ?? (hasNumber ? palette.text : undefined)}
          align="center"
        />
      )}
    </Pressable>
  );
}

interface ActionTileProps extends TileProps {
  icon: LucideIcon;
  label: string;
  spokenLabel: string;
  testID: string;
}

export function ActionTile({
  icon,
  label,
  spokenLabel,
  size,
  ...props
}: ActionTileProps): ReactNode {
  const backgroundColor = useColors().surfaceMuted;
  return (
    <Pressable {...props} label={spokenLabel} style={[styles.tile, size, { backgroundColor }]}>
      <Icon glyph={icon} />
      <Text variant="captionStrong">{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
});
