import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ClockSheet } from '../../../components/game/clock/ClockSheet';
import { joinDetails } from '../../../domain/formatting/format';
import type { Game } from '../../../domain/game/game';
import { getPeriodPhrase } from '../../../domain/periods/periods';
import type { DividerItem } from '../../../domain/timeline/timelineItems';
import { useNavigation } from '../../../navigation/NavigationContext';
import { Pressable } from '../../../ui/controls/Pressable';
import { useCardContentWidth } from '../../../ui/layout/Card';
import { FittedText } from '../../../ui/text/FittedText';
import { Icon } from '../../../ui/theme/Icon';
import { createStylesHook, useColors } from '../../../ui/theme/theme';
import { MIN_TARGET_SIZE, SPACING } from '../../../ui/theme/tokens';

/** The width that the two lines and the chevron take at least. */
const DECORATION_WIDTH = 56;

interface PeriodDividerProps {
  game: Game;
  item: DividerItem;
}

/** The score at a break. It opens the clock of the period below it. */
export const PeriodDivider = memo(function PeriodDivider({
  game,
  item: { period, title, score },
}: PeriodDividerProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const colors = useColors();
  const textWidth = useCardContentWidth() - DECORATION_WIDTH;
  // Without a dot, "Set 2" and "25–23" would read as one number.
  const text = /\d$/.test(title) ? joinDetails(title, score) : `${title} ${score}`;
  const hasClock = period !== null && period <= game.currentPeriod;

  const content = (
    <>
      <View style={styles.line} />
      <View style={styles.label}>
        <FittedText
          text={text}
          variant="captionStrong"
          width={textWidth}
          maxLines={2}
          align="center"
        />
        {hasClock && <Icon glyph={ChevronDown} size={16} color={colors.textMuted} />}
      </View>
      <View style={styles.line} />
    </>
  );
  if (!hasClock) {
    return <View style={styles.divider}>{content}</View>;
  }
  return (
    <Pressable
      label={`${text}. Clock for ${getPeriodPhrase(game, period)}`}
      onPress={() => navigation.openSheet(<ClockSheet gameId={game.id} period={period} />)}
      feedback="opacity"
      style={styles.divider}
      testID={`timeline.divider.${period}`}
    >
      {content}
    </Pressable>
  );
});

const useStyles = createStylesHook((colors) => ({
  divider: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
