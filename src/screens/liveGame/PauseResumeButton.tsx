import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { canResume } from '../../domain/game/gameStatus';
import { pausePossession, resumePossession } from '../../state/actions/liveActions';
import { useLiveGame, useStores } from '../../state/StoresContext';
import { Icon } from '../../ui/theme/Icon';
import { Pressable } from '../../ui/controls/Pressable';
import { Text } from '../../ui/theme/Text';
import { useColors } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';

export function PauseResumeButton({ scale }: { scale: number }): ReactNode {
  const stores = useStores();
  const colors = useColors();
  const isResume = useLiveGame(canResume);
  const isDisabled = useLiveGame((game) => game.possessionSide === null);
  const label = isResume ? 'Resume' : 'Pause';
  const color = isResume ? colors.onPaused : colors.text;

  return (
    <Pressable
      label={label}
      isDisabled={isDisabled}
      isRapid
      hasHitSlop
      // The action is the one displayed, so a Pause after the 6-hour cap never resumes.
      onPress={() => (isResume ? resumePossession(stores) : pausePossession(stores))}
      style={[
        styles.button,
        { width: 70 * scale, backgroundColor: isResume ? colors.paused : colors.surfaceMuted },
      ]}
      testID="live.pauseResume"
    >
      <Icon glyph={isResume ? Play : Pause} size={21 * scale} color={color} isFilled />
      <Text variant="captionStrong" size={12.5 * scale} color={color}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: RADIUS.lg },
});
