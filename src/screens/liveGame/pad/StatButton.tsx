import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { recordEvent } from '../../../state/actions/live/liveActions';
import { Pressable } from '../../../ui/controls/Pressable';
import type { TeamPalette } from '../../../ui/theme/teamColors';
import { useColors, useTeamPalette, type Colors } from '../../../ui/theme/theme';
import { RADIUS } from '../../../ui/theme/tokens';
import { useLiveTap } from '../useLiveTap';
import { BORDER_WIDTH } from './faceLayout';
import type { PadButton } from './padButtons';
import { FACE_STYLES, StatButtonFace, type FaceColors } from './StatButtonFace';
import type { StatButtonValues } from './statButtonValues';

/** A shorter button has smaller corners. */
const MIN_HEIGHT_WITH_LARGE_RADIUS = 60;

interface Appearance {
  style: ViewStyle;
  faceColors: FaceColors;
}

function getAppearance(
  { variant, frame, face }: PadButton,
  { fill, onFill, tint, text }: TeamPalette,
  colors: Colors,
): Appearance {
  const { backgroundColor, ...faceColors } = {
    filled: { backgroundColor: fill, label: onFill, count: onFill, caption: onFill },
    outlined: { backgroundColor: tint, label: colors.text, count: colors.text, caption: text },
    tinted: { backgroundColor: tint, label: colors.text, count: colors.text, caption: text },
    neutral: { backgroundColor: colors.surface, label: colors.text, count: text, caption: text },
  }[variant];
  const style = {
    ...frame,
    paddingHorizontal: face.paddingHorizontal,
    paddingVertical: face.paddingVertical,
    borderRadius: frame.height >= MIN_HEIGHT_WITH_LARGE_RADIUS ? RADIUS.lg : RADIUS.md,
    borderColor: variant === 'outlined' ? fill : backgroundColor,
    backgroundColor,
  };
  return { style, faceColors };
}

/** Memoized, so that a tap re-renders only the buttons whose figures it changes. */
export const StatButton = memo(function StatButton({
  button,
  count,
  detail,
}: StatButtonValues & { button: PadButton }): ReactNode {
  const { side, type, spokenName } = button;
  const runLiveTap = useLiveTap();
  const colors = useColors();
  const palette = useTeamPalette(button.teamColor);
  const { style, faceColors } = useMemo(
    () => getAppearance(button, palette, colors),
    [button, palette, colors],
  );

  return (
    <Pressable
      label={detail === null ? `${spokenName}, ${count}` : `${spokenName}, ${count}, ${detail}`}
      isRapid
      hasHitSlop
      onPress={() => runLiveTap((stores) => recordEvent(stores, { side, type }))}
      style={[styles.button, FACE_STYLES[button.face.arrangement], style]}
      testID={`live.stat.${side}.${type}`}
    >
      <StatButtonFace button={button} colors={faceColors} count={count} detail={detail} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  button: { position: 'absolute', borderWidth: BORDER_WIDTH },
});
