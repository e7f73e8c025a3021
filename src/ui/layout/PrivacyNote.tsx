import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';
import { useColors } from '../theme/theme';

export function PrivacyNote({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.note}>
      <Icon glyph={Lock} size={14} color={useColors().textMuted} />
      <Text variant="footnote" isMuted style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
