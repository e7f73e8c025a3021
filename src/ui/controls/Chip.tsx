import type { LucideIcon } from 'lucide-react-native';
import {
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type LayoutChangeEvent, type ScrollView as NativeScrollView } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useContentLayout } from '../layout/layout';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';
import { createStylesHook, useColors } from '../theme/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { ControlGroup, type ControlGroupProps } from './ControlGroup';
import { Pressable, type PressableProps } from './Pressable';
import type { ChoiceProps } from './SegmentedControl';

interface ChipProps extends Pick<
  PressableProps,
  'label' | 'onPress' | 'role' | 'isSelected' | 'isDisabled' | 'testID'
> {
  /** What a screen reader says in place of `label`. */
  spokenLabel?: string;
  /** Drawn before the label, in its color. */
  icon?: LucideIcon;
  /** Drawn before the label, such as a crest. */
  leading?: ReactNode;
  /** True inside a card or a sheet, where the default background would not show. */
  isOnSurface?: boolean;
}

/** A radio button when `isSelected` is given, otherwise a plain button. */
export function Chip({
  spokenLabel,
  icon,
  leading,
  isOnSurface = false,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { label, isSelected } = props;
  const color = isSelected ? colors.onPrimary : colors.text;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      {...props}
      label={spokenLabel ?? label}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          isOnSurface && styles.pillOnSurface,
          isSelected && styles.selectedPill,
        ]}
      >
        {icon && <Icon glyph={icon} size={18} color={color} />}
        {leading}
        <Text variant="labelSmall" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Wraps its chips onto as many lines as they need. */
export function ChipGroup(props: PropsWithChildren<Omit<ControlGroupProps, 'style'>>): ReactNode {
  return <ControlGroup {...props} style={useStyles().group} />;
}

type ScrollViewInstance = ComponentRef<typeof NativeScrollView>;

interface ChipRowProps {
  label: string;
  ref?: Ref<ScrollViewInstance>;
}

/** Scrolls sideways, out to the edges of its screen or card. */
export function ChipRow({ label, ref, children }: PropsWithChildren<ChipRowProps>): ReactNode {
  const styles = useStyles();
  return (
    <ControlGroup label={label} style={styles.row}>
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rowContent}
      >
        {children}
      </ScrollView>
    </ControlGroup>
  );
}

export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
  testIDPrefix,
  isOnSurface,
}: ChoiceProps<Value> & Pick<ChipProps, 'isOnSurface'>): ReactNode {
  const rowRef = useRef<ScrollViewInstance>(null);
  const [initialValue] = useState(value);
  const rowWidth = useContentLayout().width;

  function revealInitialChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    rowRef.current?.scrollTo({
      x: Math.max(0, layout.x + layout.width - rowWidth),
      animated: false,
    });
  }

  return (
    <ChipRow ref={rowRef} label={label}>
      {options.map((option) => {
        const key = String(option.value ?? 'all');
        return (
          <View key={key} onLayout={option.value === initialValue ? revealInitialChip : undefined}>
            <Chip
              label={option.label}
              icon={option.icon}
              isOnSurface={isOnSurface}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
              testID={`${testIDPrefix}.${key}`}
            />
          </View>
        );
      })}
    </ChipRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minWidth: MIN_TARGET_SIZE, maxWidth: '100%', paddingVertical: SPACING.xs },
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  pillOnSurface: { backgroundColor: colors.surfaceMuted },
  selectedPill: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  row: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
