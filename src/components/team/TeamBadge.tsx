import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitial } from '../../domain/teams/names';
import type { TeamIdentity } from '../../domain/teams/team';
import { Text } from '../../ui/theme/Text';
import { useTeamPalette } from '../../ui/theme/theme';

interface TeamBadgeProps {
  identity: TeamIdentity;
  size: number;
}

/** A team's initial on its color. */
export function TeamBadge({ identity, size }: TeamBadgeProps): ReactNode {
  const palette = useTeamPalette(identity.color);
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: palette.fill },
      ]}
    >
      <Text
        variant="count"
        size={Math.round(size * 0.58)}
        color={palette.onFill}
        maxFontSizeMultiplier={1}
      >
        {getInitial(identity.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
