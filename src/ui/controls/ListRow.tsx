import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FittedText } from '../text/FittedText';
import { Icon } from '../theme/Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from '../theme/Text';
import { createStylesHook, useColors } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

interface RowContent {
  icon?: LucideIcon;
  /** Drawn in place of an icon, such as a crest. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  testID?: string;
}

interface BaseRowProps extends RowContent, Omit<PressableProps, 'label'> {
  color?: string;
  value?: string;
  accessory: ReactNode;
}

function BaseRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  color,
  accessory,
  ...props
}: BaseRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      label={[title, value, subtitle].filter(Boolean).join(', ')}
      feedback="opacity"
      style={styles.row}
    >
      {icon && <Icon glyph={icon} color={color} />}
      {leading}
      <View style={value === undefined ? styles.text : styles.textBeforeValue}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" isMuted>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <FittedText text={value} maxLines={2} isMuted align="right" style={styles.value} />
      )}
      {accessory}
    </Pressable>
  );
}

function Chevron(): ReactNode {
  return <Icon glyph={ChevronRight} size={18} color={useColors().textMuted} />;
}

interface ActionRowProps extends RowContent, Pick<PressableProps, 'onPress' | 'isDisabled'> {
  isDestructive?: boolean;
}

export function ActionRow({ isDestructive = false, ...props }: ActionRowProps): ReactNode {
  const colors = useColors();
  if (isDestructive) {
    return <BaseRow {...props} color={colors.danger} accessory={null} />;
  }
  return <BaseRow {...props} accessory={<Chevron />} />;
}

interface ValueRowProps extends RowContent, Pick<PressableProps, 'onPress' | 'isDisabled'> {
  value: string;
}

/** Shows a setting's current value, and opens its picker. */
export function ValueRow(props: ValueRowProps): ReactNode {
  return <BaseRow {...props} accessory={<Chevron />} />;
}

interface OptionRowProps extends RowContent, Pick<PressableProps, 'onPress'> {
  isSelected: boolean;
}

/** One radio button of a list. */
export function OptionRow(props: OptionRowProps): ReactNode {
  const styles = useStyles();
  const mark = <View style={styles.mark}>{props.isSelected && <Icon glyph={Check} />}</View>;
  return <BaseRow {...props} role="radio" accessory={mark} />;
}

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so the track is drawn rather than being a second control. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <BaseRow
      {...props}
      role="switch"
      isSelected={isOn}
      onPress={() => onChange(!isOn)}
      accessory={track}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  textBeforeValue: { maxWidth: '60%' },
  value: { flex: 1, marginRight: -SPACING.sm },
  mark: { width: 22 },
  track: { width: 51, padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.switchOff },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.switchOn },
  thumb: { width: 27, height: 27, borderRadius: RADIUS.pill, backgroundColor: colors.switchThumb },
}));
