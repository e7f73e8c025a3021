import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TeamColor } from '../../domain/teams/team';
import { FittedText } from '../../ui/text/FittedText';
import { Icon } from '../../ui/theme/Icon';
import { useTeamPalette, useTintOnSurface } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';

export const SHIRT_NUMBER_SIZE = 30;

interface ShirtNumberProps {
  /** Null for a player without a number. */
  number: string | null;
  color: TeamColor;
  size?: number;
}

/** A player's number on the team's tint. It is decorative: its row's label says the number. */
export function ShirtNumber({
  number,
  color,
  size = SHIRT_NUMBER_SIZE,
}: ShirtNumberProps): ReactNode {
  const palette = useTeamPalette(color);
  const backgroundColor = useTintOnSurface(color);
  const contentSize = Math.round(size * 0.56);
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      {number === null ? (
        <Icon glyph={User} size={contentSize} color={palette.text} />
      ) : (
        <FittedText
          text={number}
          variant="value"
          size={contentSize}
          width={size * 0.8}
          color={palette.text}
          allowFontScaling={false}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
