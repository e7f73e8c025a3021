import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TeamColor } from '../../../domain/teams/team';
import { Icon } from '../../../ui/theme/Icon';
import { useTeamPalette, useTintOnSurface } from '../../../ui/theme/theme';
import { RADIUS } from '../../../ui/theme/tokens';

export const MARKER_SIZE = 34;

interface RowMarkerProps {
  glyph: LucideIcon;
  teamColor: TeamColor;
  /** Fills the marker with the team's color, for a score or the running possession. */
  isHighlighted: boolean;
  /** Set for a referee's card. */
  cardColor?: string;
}

export function RowMarker({
  glyph,
  teamColor,
  isHighlighted,
  cardColor,
}: RowMarkerProps): ReactNode {
  const palette = useTeamPalette(teamColor);
  const tint = useTintOnSurface(teamColor);
  return (
    <View style={[styles.marker, { backgroundColor: isHighlighted ? palette.fill : tint }]}>
      <Icon
        glyph={glyph}
        size={isHighlighted ? 22 : 18}
        color={cardColor ?? (isHighlighted ? palette.onFill : palette.text)}
        isFilled={cardColor !== undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
