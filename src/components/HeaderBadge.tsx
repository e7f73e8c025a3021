import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dot } from '../ui/layout/Dot';
import { Icon } from '../ui/theme/Icon';
import { Text } from '../ui/theme/Text';
import { FIXED_COLORS, RADIUS, SPACING } from '../ui/theme/tokens';

interface HeaderBadgeProps {
  label: string;
  kind?: 'waiting' | 'playing' | 'paused';
  testID: string;
}

export function HeaderBadge({ label, kind, testID }: HeaderBadgeProps): ReactNode {
  const isPaused = kind === 'paused';
  const color = isPaused ? FIXED_COLORS.onPaused : FIXED_COLORS.onHeader;
  return (
    <View style={[styles.badge, isPaused && styles.pausedBadge]}>
      {kind === 'playing' && <Dot color={FIXED_COLORS.live} />}
      {isPaused && <Icon glyph={Pause} size={13} color={color} isFilled />}
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        style={styles.label}
        testID={testID}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    minHeight: 28,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.headerControl,
  },
  pausedBadge: { backgroundColor: FIXED_COLORS.paused },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
