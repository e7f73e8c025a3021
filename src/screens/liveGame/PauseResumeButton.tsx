import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { canResume } from '../../domain/game/gameStatus';
import { pausePossession, resumePossession } from '../../state/actions/live/liveActions';
import { useLiveGame } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { Icon } from '../../ui/theme/Icon';
import { Text } from '../../ui/theme/Text';
import { useColors } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';
import type { LiveLayout } from './liveLayout';
import { useLiveTap } from './useLiveTap';

export function PauseResumeButton({ layout }: { layout: LiveLayout }): ReactNode {
  const { buttonScale: scale, pauseButtonWidth: width } = layout;
  const runLiveTap = useLiveTap();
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
      onPress={() => runLiveTap(isResume ? resumePossession : pausePossession)}
      style={[
        styles.button,
        { width, backgroundColor: isResume ? colors.paused : colors.surfaceMuted },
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
