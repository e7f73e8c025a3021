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
import { Dot } from '../layout/Dot';
import { useContentLayout } from '../layout/layout';
import { Pressable, type PressableProps } from './Pressable';
import type { ChoiceProps } from './SegmentedControl';
import { Text } from '../theme/Text';
import { createStylesHook, useColors } from '../theme/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme/tokens';

interface ChipProps extends Pick<PressableProps, 'label' | 'onPress' | 'isSelected' | 'testID'> {
  dotColor?: string;
  /** True inside a card or a sheet, where the default background would not show. */
  isOnSurface?: boolean;
}

/** A radio button when `isSelected` is given, otherwise a plain button. */
export function Chip({ dotColor, isOnSurface = false, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { label, isSelected } = props;
  return (
    <Pressable
      {...props}
      role={isSelected === undefined ? 'button' : 'radio'}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          isOnSurface && styles.pillOnSurface,
          isSelected && styles.selectedPill,
        ]}
      >
        {dotColor !== undefined && <Dot color={dotColor} />}
        <Text variant="label" size={14} color={isSelected ? colors.onPrimary : colors.text}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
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
    <View role="group" aria-label={label} style={styles.row}>
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rowContent}
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
  testIDPrefix,
}: ChoiceProps<Value>): ReactNode {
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
  target: { minWidth: MIN_TARGET_SIZE, paddingVertical: SPACING.xs },
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  pillOnSurface: { backgroundColor: colors.surfaceMuted },
  selectedPill: { backgroundColor: colors.primary },
  row: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
