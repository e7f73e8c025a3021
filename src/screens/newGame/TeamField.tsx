import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ColorGrid } from '../../components/team/ColorGrid';
import { TeamBadge } from '../../components/team/TeamBadge';
import { getOpponent, type BySide, type Side } from '../../domain/game/sides';
import { FALLBACK_NAMES, findNameError, sanitizeName } from '../../domain/teams/names';
import type { TeamIdentity } from '../../domain/teams/team';
import { useNavigation } from '../../navigation/NavigationContext';
import { Chip, ChipRow } from '../../ui/controls/Chip';
import { InlineError } from '../../ui/controls/InlineError';
import { Pressable } from '../../ui/controls/Pressable';
import { TextField, type TextFieldProps } from '../../ui/controls/TextField';
import { Card } from '../../ui/layout/Card';
import { SheetHeading } from '../../ui/layout/SheetHeading';
import { Icon } from '../../ui/theme/Icon';
import { TEAM_COLOR_TOKENS } from '../../ui/theme/teamColors';
import { Text } from '../../ui/theme/Text';
import { createStylesHook, useScheme } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

interface TeamFieldProps extends Pick<TextFieldProps, 'inputRef' | 'onFocus' | 'onSubmitEditing'> {
  side: Side;
  /** Both teams, with their names as typed. */
  teams: BySide<TeamIdentity>;
  suggestions: TeamIdentity[];
  onChange(identity: TeamIdentity): void;
}

export function TeamField({
  side,
  teams,
  suggestions,
  onChange,
  ...inputProps
}: TeamFieldProps): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const scheme = useScheme();
  const { name, color } = teams[side];
  const displayName = sanitizeName(name) || FALLBACK_NAMES[side];
  const error = findNameError(name);

  function openColorSheet(): void {
    navigation.openSheet(
      <>
        <SheetHeading title={`Colour for ${displayName}`} />
        <ColorGrid
          selectedColor={color}
          opponentColor={teams[getOpponent(side)].color}
          onSelect={(selectedColor) => {
            onChange({ name, color: selectedColor });
            navigation.closeSheet();
          }}
        />
      </>,
    );
  }

  return (
    <Card style={styles.card}>
      <Text variant="captionStrong" isMuted>{`Team ${side}`}</Text>
      <View style={styles.row}>
        <Pressable
          label={`Team ${side} colour, ${TEAM_COLOR_TOKENS[color].label}`}
          onPress={openColorSheet}
          testID={`newGame.team${side}Color`}
        >
          <TeamBadge identity={{ name: sanitizeName(name) || String(side), color }} size={52} />
          <View style={styles.paletteIcon}>
            <Icon glyph={Palette} size={14} />
          </View>
        </Pressable>
        <View style={styles.field}>
          <TextField
            {...inputProps}
            label={`Team ${side} name`}
            placeholder={FALLBACK_NAMES[side]}
            value={name}
            onChangeText={(text) => onChange({ name: text, color })}
            returnKeyType="next"
            hasError={error !== null}
            isOnSurface
            testID={`newGame.team${side}Name`}
          />
        </View>
      </View>
      <InlineError message={error} />
      {suggestions.length > 0 && (
        <ChipRow label="Recent teams">
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.name}
              label={suggestion.name}
              dotColor={TEAM_COLOR_TOKENS[suggestion.color][scheme].fill}
              isOnSurface
              onPress={() => onChange(suggestion)}
              testID={`newGame.recentTeam.${side}`}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  field: { flex: 1 },
  paletteIcon: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    padding: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
