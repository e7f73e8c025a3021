import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TeamBadge } from '../../components/team/TeamBadge';
import { joinDetails } from '../../domain/formatting/format';
import { formatDateTime } from '../../domain/formatting/formatDate';
import { formatScoreline } from '../../domain/formatting/formatScore';
import type { GameListing } from '../../domain/game/game';
import { getScore } from '../../domain/game/score';
import { getOpponent, SIDES } from '../../domain/game/sides';
import { useNavigation } from '../../navigation/NavigationContext';
import { useDateStyle } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { Text } from '../../ui/theme/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useDeleteAction } from './useDeleteAction';

export const GameRow = memo(function GameRow({ listing }: { listing: GameListing }): ReactNode {
  const navigation = useNavigation();
  const { id, teams, sport } = listing;
  const score = getScore(listing);
  const date = formatDateTime(listing.playedAt, useDateStyle());
  return (
    <Pressable
      label={joinDetails(formatScoreline(listing), date, sport)}
      onPress={() => navigation.pushRoute({ name: 'summary', gameId: id })}
      longPressAction={useDeleteAction(listing)}
      feedback="opacity"
      style={styles.row}
      testID="history.gameRow"
    >
      <View style={styles.line}>
        <Text variant="caption" isMuted>
          {date}
        </Text>
        <Text variant="caption" isMuted align="right" numberOfLines={1} style={styles.fill}>
          {sport}
        </Text>
      </View>
      {SIDES.map((side) => {
        const hasLost = score[side] < score[getOpponent(side)];
        return (
          <View key={side} style={styles.line}>
            <TeamBadge identity={teams[side]} size={24} />
            <Text variant="label" isMuted={hasLost} numberOfLines={1} style={styles.fill}>
              {teams[side].name}
            </Text>
            <Text variant="count" size={24} isMuted={hasLost}>
              {score[side]}
            </Text>
          </View>
        );
      })}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 5, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
});
