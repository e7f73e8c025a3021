import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RESULT_LABELS, type GameResult } from '../../domain/teams/teamHistory';
import { Text } from '../../ui/theme/Text';
import { useColors } from '../../ui/theme/theme';

const RESULT_COLORS = {
  won: { background: 'successMuted', foreground: 'success' },
  drawn: { background: 'surfaceMuted', foreground: 'textMuted' },
  lost: { background: 'dangerMuted', foreground: 'danger' },
} as const;

export function ResultBadge({ result }: { result: GameResult }): ReactNode {
  const colors = useColors();
  const { background, foreground } = RESULT_COLORS[result];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="captionStrong" color={colors[foreground]} maxFontSizeMultiplier={1.4}>
        {RESULT_LABELS[result].letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: 9 },
});
