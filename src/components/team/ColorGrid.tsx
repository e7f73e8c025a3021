import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEAM_COLORS, type TeamColor } from '../../domain/teams/team';
import { Icon } from '../../ui/theme/Icon';
import { ControlGroup } from '../../ui/controls/ControlGroup';
import { Pressable } from '../../ui/controls/Pressable';
import { TEAM_COLOR_TOKENS } from '../../ui/theme/teamColors';
import { Text } from '../../ui/theme/Text';
import { useScheme } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';

interface ColorGridProps {
  selectedColor: TeamColor;
  /** Marked as a swap, which the caller makes with `replaceTeam`. */
  opponentColor: TeamColor;
  onSelect(color: TeamColor): void;
}

export function ColorGrid({ selectedColor, opponentColor, onSelect }: ColorGridProps): ReactNode {
  const scheme = useScheme();
  return (
    <ControlGroup role="radiogroup" label="Colour" style={styles.grid}>
      {TEAM_COLORS.map((color) => {
        const { label, [scheme]: palette } = TEAM_COLOR_TOKENS[color];
        const isSelected = color === selectedColor;
        const isOpponentColor = color === opponentColor;
        return (
          <Pressable
            key={color}
            role="radio"
            label={isOpponentColor ? `${label}, swaps with the other team` : label}
            isSelected={isSelected}
            onPress={() => onSelect(color)}
            style={styles.option}
            testID={`color.${color}`}
          >
            <View style={[styles.swatch, { backgroundColor: palette.fill }]}>
              {(isSelected || isOpponentColor) && (
                <Icon
                  glyph={isSelected ? Check : ArrowLeftRight}
                  size={24}
                  color={palette.onFill}
                />
              )}
            </View>
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </ControlGroup>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  option: { width: '19%', alignItems: 'center', gap: SPACING.xs },
  swatch: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
  },
});
