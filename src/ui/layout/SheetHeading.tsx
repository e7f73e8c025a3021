import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { FittedText } from '../text/FittedText';
import { Text } from '../theme/Text';
import { SPACING } from '../theme/tokens';

export interface SheetHeadingProps {
  title: string;
  /** A few words of context, to the right of the title. */
  detail?: string;
  message?: string;
}

export function SheetHeading({ title, detail, message }: SheetHeadingProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <View>
      <View style={styles.titleRow}>
        <FittedText
          role="heading"
          variant="title"
          text={title}
          maxLines={detail === undefined ? 3 : 1}
          style={styles.cell}
        />
        {detail !== undefined && (
          <FittedText
            variant="caption"
            text={detail}
            maxLines={2}
            isMuted
            align="right"
            style={styles.cell}
          />
        )}
      </View>
      {message !== undefined && (
        <Text isMuted style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cell: { flex: 1 },
  message: { marginVertical: SPACING.sm, lineHeight: 21 },
});
