import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../theme/Icon';
import { Pressable, type PressableProps } from './Pressable';
import { useColors } from '../theme/theme';
import { MIN_TARGET_SIZE, RADIUS } from '../theme/tokens';

interface IconButtonProps extends Pick<PressableProps, 'label' | 'onPress' | 'testID'> {
  icon: LucideIcon;
  variant?: 'header' | 'filled' | 'plain';
}

export function IconButton({ icon, variant = 'header', ...props }: IconButtonProps): ReactNode {
  const colors = useColors();
  const { backgroundColor, color, size } = {
    header: { backgroundColor: colors.headerControl, color: colors.onHeader, size: 22 },
    filled: { backgroundColor: colors.surfaceMuted, color: colors.text, size: 22 },
    plain: { backgroundColor: 'transparent', color: colors.textMuted, size: 20 },
  }[variant];
  return (
    <Pressable {...props} style={styles.target}>
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon glyph={icon} size={size} color={color} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, padding: 4 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
