import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventInput } from '../../domain/game/events';
import type { TeamColor } from '../../domain/teams/team';
import { Pressable, type PressableProps } from '../../ui/controls/Pressable';
import { Icon } from '../../ui/theme/Icon';
import { Text } from '../../ui/theme/Text';
import { useTeamPalette, useTintOnSurface } from '../../ui/theme/theme';
import { FONT_SIZE_PER_DIGIT_WIDTH, MIN_TARGET_SIZE, RADIUS } from '../../ui/theme/tokens';

const MAX_COUNT_SIZE = 28;

function StepButton({
  icon,
  color,
  ...props
}: PressableProps & { icon: LucideIcon; color: TeamColor }): ReactNode {
  const palette = useTeamPalette(color);
  const backgroundColor = useTintOnSurface(color);
  return (
    <Pressable {...props} isRapid style={styles.target}>
      <View style={[styles.button, { backgroundColor }]}>
        <Icon glyph={icon} color={palette.text} />
      </View>
    </Pressable>
  );
}

interface CountStepperProps extends EventInput {
  /** The team and the total, as a screen reader says them. */
  label: string;
  count: number;
  color: TeamColor;
  width: number;
  onStep(input: EventInput, delta: 1 | -1): void;
  testID: string;
}

export const CountStepper = memo(function CountStepper({
  label,
  count,
  color,
  width,
  side,
  type,
  onStep,
  testID,
}: CountStepperProps): ReactNode {
  const widthPerDigit = (width - 2 * MIN_TARGET_SIZE) / String(count).length;
  const countSize = Math.min(MAX_COUNT_SIZE, Math.floor(widthPerDigit * FONT_SIZE_PER_DIGIT_WIDTH));
  return (
    <View style={[styles.stepper, { width }]}>
      <StepButton
        icon={Minus}
        color={color}
        label={`Decrease ${label}, ${count}`}
        isDisabled={count === 0}
        onPress={() => onStep({ side, type }, -1)}
        testID={`${testID}.decrement`}
      />
      <Text variant="value" size={countSize} maxFontSizeMultiplier={1} testID={testID}>
        {count}
      </Text>
      <StepButton
        icon={Plus}
        color={color}
        label={`Increase ${label}, ${count}`}
        onPress={() => onStep({ side, type }, 1)}
        testID={`${testID}.increment`}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, padding: 2 },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
});
