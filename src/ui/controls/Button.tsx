import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../theme/Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from '../theme/Text';
import { useColors } from '../theme/theme';
import { SPACING } from '../theme/tokens';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'dangerFill', foreground: 'onDangerFill' },
  dangerMuted: { background: 'dangerMuted', foreground: 'danger' },
  plain: { background: 'background', foreground: 'text' },
} as const;

interface ButtonProps extends Pick<
  PressableProps,
  'label' | 'onPress' | 'isDisabled' | 'style' | 'testID'
> {
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
}

export function Button({ variant = 'primary', icon, style, ...props }: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Pressable {...props} style={[styles.button, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon glyph={icon} size={21} color={colors[foreground]} />}
      <Text variant="labelLarge" color={colors[foreground]} align="center" style={styles.label}>
        {props.label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: 18,
  },
  label: { flexShrink: 1 },
});
