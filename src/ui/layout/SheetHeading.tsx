import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from '../theme/Text';
import { SPACING } from '../theme/tokens';

export interface SheetHeadingProps {
  title: string;
  message?: string;
}

export function SheetHeading({ title, message }: SheetHeadingProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <View>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message !== undefined && (
        <Text isMuted style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { marginVertical: SPACING.sm, lineHeight: 21 },
});
