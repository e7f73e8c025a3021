import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated } from 'react-native';
import type { ScoreParts } from '../../domain/formatting/formatScore';
import { useIsFocused } from '../../state/FocusContext';
import { createTiming, useIsMotionReduced } from '../../ui/theme/motion';
import { Text } from '../../ui/theme/Text';
import { FIXED_COLORS } from '../../ui/theme/tokens';

const PULSE_SCALE = 1.25;
const PULSE_PHASE_MS = 120;
/** The size of the total in "1-08 (11)", relative to the breakdown's. */
const TOTAL_SCALE = 0.7;

interface ScoreTextProps extends ScoreParts {
  size: number;
  testID: string;
}

/** Pulses when `total` increases on the focused screen. */
function PulsingScore(props: ScoreTextProps): ReactNode {
  const { total } = props;
  const [scale] = useState(() => new Animated.Value(1));
  const previousTotal = useRef(total);
  const isMotionReduced = useIsMotionReduced();
  const canPulse = useIsFocused() && !isMotionReduced;

  useEffect(() => {
    if (total > previousTotal.current && canPulse) {
      Animated.sequence([
        createTiming(scale, PULSE_SCALE, PULSE_PHASE_MS),
        createTiming(scale, 1, PULSE_PHASE_MS),
      ]).start();
    }
    previousTotal.current = total;
  }, [total, canPulse, scale]);

  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <ScoreText {...props} />
    </Animated.View>
  );
}

function ScoreText({ total, breakdown, size, testID }: ScoreTextProps): ReactNode {
  return (
    <Text
      variant="score"
      size={size}
      color={FIXED_COLORS.onHeader}
      maxFontSizeMultiplier={1}
      style={{ marginVertical: -0.1 * size }}
      testID={testID}
    >
      {breakdown ?? total}
      {breakdown !== null && (
        <Text
          variant="clock"
          color={FIXED_COLORS.onHeaderMuted}
          maxFontSizeMultiplier={1}
          // A nested line height would replace the outer one on a phone.
          style={{ fontSize: Math.round(size * TOTAL_SCALE), lineHeight: undefined }}
        >
          {` (${total})`}
        </Text>
      )}
    </Text>
  );
}

/** One side's score. Memoized, because a tap changes only one side's. */
export const ScoreNumber = memo(function ScoreNumber({
  hasPulse,
  ...props
}: ScoreTextProps & { hasPulse: boolean }): ReactNode {
  return hasPulse ? <PulsingScore {...props} /> : <ScoreText {...props} />;
});
