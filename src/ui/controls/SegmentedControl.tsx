import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../theme/Icon';
import { useContentLayout } from '../layout/layout';
import { ControlGroup } from './ControlGroup';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from '../theme/Text';
import { createStylesHook, useColors } from '../theme/theme';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';

export function SegmentTrack({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <ControlGroup role="radiogroup" label={label} style={useStyles().track}>
      {children}
    </ControlGroup>
  );
}

interface SegmentProps extends Pick<PressableProps, 'label' | 'onPress' | 'style' | 'testID'> {
  isSelected: boolean;
  selectedColor: string;
}

export function Segment({
  selectedColor,
  style,
  children,
  ...props
}: PropsWithChildren<SegmentProps>): ReactNode {
  const styles = useStyles();
  return (
    <Pressable {...props} role="radio" style={[styles.target, style]}>
      <View style={[styles.pill, props.isSelected && { backgroundColor: selectedColor }]}>
        {children}
      </View>
    </Pressable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

export interface ChoiceProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Each option's testID is this prefix, a dot and the option's value. */
  testIDPrefix: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  testIDPrefix,
}: ChoiceProps<Value>): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const variant = useContentLayout().isNarrow ? 'captionStrong' : 'labelMedium';
  return (
    <SegmentTrack label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.text : colors.textMuted;
        return (
          <Segment
            key={option.value}
            label={option.label}
            isSelected={isSelected}
            selectedColor={colors.surfaceRaised}
            onPress={() => onChange(option.value)}
            style={options.length === 2 && styles.half}
            testID={`${testIDPrefix}.${option.value}`}
          >
            {option.icon && <Icon glyph={option.icon} size={16} color={color} />}
            <Text variant={variant} color={color} numberOfLines={1}>
              {option.label}
            </Text>
          </Segment>
        );
      })}
    </SegmentTrack>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Wraps onto more lines when the system's text is large.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: 16,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, paddingVertical: SPACING.xs },
  half: { flexBasis: 0 },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: 12,
  },
}));
