import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../domain/formatting/format';
import { formatDate } from '../../domain/formatting/formatDate';
import { formatScoreline } from '../../domain/formatting/formatScore';
import type { GameListing } from '../../domain/game/game';
import { useDateStyle } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { FittedText } from '../../ui/text/FittedText';
import { Icon } from '../../ui/theme/Icon';
import { createStylesHook, useColors } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';

interface GameChoiceRowProps {
  listing: GameListing;
  isSelected: boolean;
  onToggle(gameId: string): void;
}

export const GameChoiceRow = memo(function GameChoiceRow({
  listing,
  isSelected,
  onToggle,
}: GameChoiceRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const scoreline = formatScoreline(listing);
  const details = joinDetails(
    formatDate(listing.playedAt, useDateStyle()),
    listing.competition ?? listing.sport,
  );
  return (
    <Pressable
      role="switch"
      label={`${scoreline}, ${details}`}
      isSelected={isSelected}
      onPress={() => onToggle(listing.id)}
      feedback="opacity"
      style={styles.row}
      testID="competitionGames.row"
    >
      <View style={[styles.box, isSelected && styles.selectedBox]}>
        {isSelected && <Icon glyph={Check} size={16} color={colors.onPrimary} />}
      </View>
      <View style={styles.text}>
        <FittedText text={scoreline} variant="labelMedium" maxLines={3} />
        <FittedText text={details} variant="caption" maxLines={2} isMuted />
      </View>
    </Pressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.switchOff,
    borderRadius: 7,
  },
  selectedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  text: { flex: 1 },
}));
