import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Dot } from '../ui/layout/Dot';
import { Icon } from '../ui/theme/Icon';
import { Text, TYPOGRAPHY } from '../ui/theme/Text';
import { FIXED_COLORS, MIN_FONT_SIZE, RADIUS, SPACING } from '../ui/theme/tokens';

const NEUTRAL_LOOK = {
  backgroundColor: FIXED_COLORS.headerControl,
  color: FIXED_COLORS.onHeader,
  icon: null,
};

const LOOKS = {
  waiting: NEUTRAL_LOOK,
  playing: NEUTRAL_LOOK,
  paused: { backgroundColor: FIXED_COLORS.paused, color: FIXED_COLORS.onPaused, icon: Pause },
  start: { backgroundColor: FIXED_COLORS.onHeader, color: FIXED_COLORS.headerBase, icon: Play },
};

interface HeaderBadgeProps {
  /** Text, or an element that renders text and can update without re-rendering the badge. */
  label: ReactNode;
  kind?: keyof typeof LOOKS;
  trailingIcon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function HeaderBadge({
  label,
  kind = 'waiting',
  trailingIcon,
  style,
  testID,
}: HeaderBadgeProps): ReactNode {
  const { backgroundColor, color, icon } = LOOKS[kind];
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {kind === 'playing' && <Dot color={FIXED_COLORS.live} />}
      {icon && <Icon glyph={icon} size={13} color={color} isFilled />}
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={MIN_FONT_SIZE / TYPOGRAPHY.captionStrong.fontSize}
        style={styles.label}
        testID={testID}
      >
        {label}
      </Text>
      {trailingIcon && <Icon glyph={trailingIcon} size={15} color={color} />}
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
  },
  // With a line height, adjustsFontSizeToFit on iOS can shrink a text that fits.
  label: { flexShrink: 1, lineHeight: undefined, fontVariant: ['tabular-nums'] },
});
