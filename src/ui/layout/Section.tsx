import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../theme/Text';
import { SPACING } from '../theme/tokens';

interface SectionProps {
  title: string;
}

export function SectionTitle({ title }: SectionProps): ReactNode {
  return (
    <Text role="heading" variant="captionStrong" isMuted style={styles.title}>
      {title}
    </Text>
  );
}

/** A titled group of controls. */
export function Section({ title, children }: PropsWithChildren<SectionProps>): ReactNode {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs },
  section: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
