import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useNavigation } from '../../navigation/NavigationContext';
import { Button } from '../../ui/controls/Button';
import { PrivacyNote } from '../../ui/layout/PrivacyNote';
import { ScreenScrollView } from '../../components/Screen';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';
import { FieldIllustration } from './FieldIllustration';
import { NewGameButton } from './NewGameButton';

const MAX_ILLUSTRATION_WIDTH = 230;
/** Of the window's longer side, so that a small phone still shows every button. */
const ILLUSTRATION_SHARE = 0.27;

export function EmptyHistory(): ReactNode {
  const navigation = useNavigation();
  const { width, height } = useSafeAreaFrame();
  return (
    <ScreenScrollView>
      <View style={[styles.container, width > height && styles.landscapeContainer]}>
        <FieldIllustration
          width={Math.min(MAX_ILLUSTRATION_WIDTH, Math.max(width, height) * ILLUSTRATION_SHARE)}
        />
        <View style={styles.text}>
          <Text variant="title" align="center" testID="history.empty">
            {'No games yet.\nTap New Game to start.'}
          </Text>
          <View style={styles.actions}>
            <NewGameButton />
            <Button
              label="Add a result"
              variant="secondary"
              onPress={() => navigation.pushRoute({ name: 'result' })}
              style={styles.resultButton}
              testID="history.addResult"
            />
            <Button
              label="How to track"
              variant="plain"
              onPress={() => navigation.pushRoute({ name: 'howToTrack' })}
              testID="history.howToTrack"
            />
          </View>
          <PrivacyNote text="No account. Everything stays on this phone." />
        </View>
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  landscapeContainer: { flexDirection: 'row' },
  text: { flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
  resultButton: { marginTop: 6 },
  actions: { minWidth: 232, gap: 2, marginTop: SPACING.md },
});
