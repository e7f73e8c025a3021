import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../domain/formatting/format';
import { formatDateTime } from '../../domain/formatting/formatDate';
import { formatScoreline, formatShootout } from '../../domain/formatting/formatScore';
import type { GameListing } from '../../domain/game/game';
import { getProgressLabel } from '../../domain/game/gameStatus';
import { getShootout, isDecidedAfterRegulation, isResult } from '../../domain/game/score';
import { useNavigation } from '../../navigation/NavigationContext';
import { useDateStyle } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { useCardContentWidth } from '../../ui/layout/Card';
import { FittedText } from '../../ui/text/FittedText';
import { estimateTextWidth } from '../../ui/text/textWidth';
import { Text, TYPOGRAPHY, useFontScale } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';
import { GameRowScore } from './GameRowScore';
import { useDeleteAction } from './useDeleteAction';

/** With less width beside the date, the competition and the sport move to the next line. */
const MIN_DETAIL_WIDTH = 96;

/** Returns what the score alone does not say, or null for a result in regulation. */
function getOutcomeNote(listing: GameListing): string | null {
  if (!isResult(listing)) {
    return getProgressLabel(listing);
  }
  return formatShootout(listing) ?? (isDecidedAfterRegulation(listing) ? 'After overtime' : null);
}

export const GameRow = memo(function GameRow({ listing }: { listing: GameListing }): ReactNode {
  const navigation = useNavigation();
  const { id, sport, competition } = listing;
  const date = formatDateTime(listing.playedAt, useDateStyle());
  const dateWidth = estimateTextWidth(date, TYPOGRAPHY.caption) * useFontScale();
  const note = getOutcomeNote(listing);
  // The scoreline already has the shootout.
  const spokenNote = getShootout(listing) ? null : note;
  return (
    <Pressable
      label={joinDetails(formatScoreline(listing), spokenNote, date, competition, sport)}
      onPress={() => navigation.pushRoute({ name: 'summary', gameId: id })}
      longPressAction={useDeleteAction(listing)}
      feedback="opacity"
      style={styles.row}
      testID="history.gameRow"
    >
      <View style={styles.details}>
        <Text variant="caption" isMuted>
          {date}
        </Text>
        <FittedText
          text={competition ?? sport ?? ''}
          width={Math.max(MIN_DETAIL_WIDTH, useCardContentWidth() - dateWidth - SPACING.md)}
          variant="caption"
          isMuted
        />
      </View>
      <GameRowScore listing={listing} />
      {note !== null && (
        <Text variant="captionStrong" isMuted align="right" testID="history.note">
          {note}
        </Text>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 5, paddingVertical: SPACING.md },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
