import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';
import { useColors } from '../theme/theme';
import { SPACING } from '../theme/tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  isWarning?: boolean;
}

/** Says why there is nothing to show and what to do next. `children` are its actions. */
export function EmptyState({
  icon,
  title,
  message,
  isWarning = false,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.iconTile,
          { backgroundColor: isWarning ? colors.warningMuted : colors.surfaceMuted },
        ]}
      >
        <Icon glyph={icon} size={34} color={isWarning ? colors.warning : colors.textMuted} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text isMuted align="center" style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  iconTile: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
  },
  message: { maxWidth: 340, lineHeight: 21 },
  actions: { minWidth: 232, gap: SPACING.sm, marginTop: SPACING.md },
});
