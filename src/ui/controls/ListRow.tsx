import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../theme/Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from '../theme/Text';
import { createStylesHook, useColors } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';

interface RowContent {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  testID?: string;
}

interface BaseRowProps extends RowContent, Omit<PressableProps, 'label'> {
  color?: string;
  accessory: ReactNode;
}

function BaseRow({ icon, title, subtitle, color, accessory, ...props }: BaseRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      label={subtitle ? `${title}, ${subtitle}` : title}
      feedback="opacity"
      style={styles.row}
    >
      <Icon glyph={icon} color={color} />
      <View style={styles.text}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" isMuted>
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
    </Pressable>
  );
}

interface ActionRowProps extends RowContent, Pick<PressableProps, 'onPress' | 'isDisabled'> {
  isDestructive?: boolean;
}

export function ActionRow({ isDestructive = false, ...props }: ActionRowProps): ReactNode {
  const colors = useColors();
  if (isDestructive) {
    return <BaseRow {...props} color={colors.danger} accessory={null} />;
  }
  return (
    <BaseRow
      {...props}
      accessory={<Icon glyph={ChevronRight} size={18} color={colors.textMuted} />}
    />
  );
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
  track: { width: 51, padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.switchOff },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.switchOn },
  thumb: { width: 27, height: 27, borderRadius: RADIUS.pill, backgroundColor: colors.switchThumb },
}));
