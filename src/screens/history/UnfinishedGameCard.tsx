import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveClock, useLiveTimes } from '../../components/game/LiveClock';
import { PossessionSplitBar } from '../../components/game/PossessionSplitBar';
import { Scoreboard } from '../../components/game/Scoreboard';
import { HeaderBadge } from '../../components/HeaderBadge';
import { HeaderGradient } from '../../components/HeaderGradient';
import { joinDetails } from '../../domain/formatting/format';
import { formatDateTime } from '../../domain/formatting/formatDate';
import { formatPeriodScore, formatScoreline } from '../../domain/formatting/formatScore';
import type { Game, GameListing } from '../../domain/game/game';
import { getLiveStatus } from '../../domain/game/gameStatus';
import { getScoringSystem, isPlayedInSets } from '../../domain/sports/scoringSystems';
import { calculatePossessionPct } from '../../domain/statistics/totals';
import { useNavigation } from '../../navigation/NavigationContext';
import { useDateStyle, useLiveGame } from '../../state/StoresContext';
import { Pressable } from '../../ui/controls/Pressable';
import { useContentLayout } from '../../ui/layout/layout';
import { Icon } from '../../ui/theme/Icon';
import { Text } from '../../ui/theme/Text';
import { FIXED_COLORS, RADIUS, SPACING } from '../../ui/theme/tokens';
import { useDeleteAction } from './useDeleteAction';

function LivePossessionBar({ teams }: Pick<GameListing, 'teams'>): ReactNode {
  const possessionPct = calculatePossessionPct(useLiveTimes().possessionMs);
  return <PossessionSplitBar teams={teams} team1Pct={possessionPct[1]} />;
}

/** The score of a game in sets is the sets won, so the status adds the current set's points. */
function describeStatus(game: Game): string {
  const { kind, label } = getLiveStatus(game);
  const hasSetPoints = isPlayedInSets(game) && kind !== 'waiting';
  return joinDetails(label, hasSetPoints ? formatPeriodScore(game, game.currentPeriod) : null);
}

export function UnfinishedGameCard({ listing }: { listing: GameListing }): ReactNode {
  const navigation = useNavigation();
  const statusLabel = useLiveGame(describeStatus);
  const { isNarrow } = useContentLayout();
  const { teams } = listing;
  const date = formatDateTime(listing.playedAt, useDateStyle());
  return (
    <Pressable
      label={joinDetails(formatScoreline(listing), 'In progress', statusLabel, date)}
      onPress={() => navigation.pushRoute({ name: 'liveGame' })}
      longPressAction={useDeleteAction(listing)}
      testID="history.gameRow"
    >
      <View style={styles.card}>
        <HeaderGradient leftColor={teams[1].color} rightColor={teams[2].color} />
        <View style={styles.line}>
          <HeaderBadge label="In progress" kind="playing" testID="history.inProgress" />
          <Text variant="caption" color={FIXED_COLORS.onHeaderMuted}>
            {date}
          </Text>
        </View>
        <Scoreboard
          game={listing}
          scoreSize={isNarrow ? 44 : 56}
          nameSize={isNarrow ? 17 : 20}
          testIDPrefix="history"
        />
        {!getScoringSystem(listing).hasNoPossession && (
          <LiveClock>
            <LivePossessionBar teams={teams} />
          </LiveClock>
        )}
        <View style={styles.line}>
          <Text variant="caption" color={FIXED_COLORS.onHeaderMuted}>
            {statusLabel}
          </Text>
          <View style={styles.link}>
            <Text variant="captionStrong" color={FIXED_COLORS.onHeader}>
              Back to game
            </Text>
            <Icon glyph={ChevronRight} size={16} color={FIXED_COLORS.onHeader} />
          </View>
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 9, overflow: 'hidden', padding: SPACING.lg, borderRadius: RADIUS.lg },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
