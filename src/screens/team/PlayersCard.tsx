import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoxScoreTable } from '../../components/player/BoxScoreTable';
import { TableNote } from '../../components/player/TableNote';
import { formatCount } from '../../domain/formatting/format';
import { buildSeasonBoxScore, describeCoverage } from '../../domain/players/playerTotals';
import { listTeamPlayers } from '../../domain/players/roster';
import type { TeamIdentity } from '../../domain/teams/team';
import type { TeamFilter } from '../../domain/teams/teamFilter';
import type { GameSide } from '../../domain/teams/teamHistory';
import { useNavigation } from '../../navigation/NavigationContext';
import { usePlayerCounts } from '../../state/queries/usePlayerCounts';
import { usePlayerDirectory, usePlayers } from '../../state/queries/usePlayers';
import { ActionRow } from '../../ui/controls/ListRow';
import { Pressable } from '../../ui/controls/Pressable';
import { Card, Divider } from '../../ui/layout/Card';
import { Icon } from '../../ui/theme/Icon';
import { Text } from '../../ui/theme/Text';
import { useColors } from '../../ui/theme/theme';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';

const COLLAPSED_ROW_COUNT = 5;

interface PlayersCardProps {
  identity: TeamIdentity;
  /** The team's games of one sport, newest first. */
  games: GameSide[];
  /** The filter that gave `games`. A player's page opens with it. */
  filter: TeamFilter;
}

/** A team's players with their totals over `games`. Until they have any, it is one row that opens the roster. */
export function PlayersCard({ identity, games, filter }: PlayersCardProps): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const directory = usePlayerDirectory();
  const countsByGame = usePlayerCounts();
  const playerCount = listTeamPlayers(usePlayers(), identity.name).length;
  const [isExpanded, setIsExpanded] = useState(false);
  const boxScore = useMemo(
    () => buildSeasonBoxScore(games, countsByGame, directory),
    [games, countsByGame, directory],
  );
  const openRoster = (): void => navigation.pushRoute({ name: 'roster', teamName: identity.name });

  if (!boxScore) {
    return (
      <Card testID="team.players">
        <ActionRow
          icon={Users}
          title={playerCount === 0 ? 'Add players' : formatCount(playerCount, 'player')}
          subtitle={
            playerCount === 0
              ? 'Say who scored, and get their totals'
              : 'Their totals appear once a play has a player'
          }
          onPress={openRoster}
          testID="team.roster"
        />
      </Card>
    );
  }
  const { columns, rows } = boxScore;
  const isCollapsed = !isExpanded && rows.length > COLLAPSED_ROW_COUNT + 1;
  const expandLabel = `Show ${rows.length - COLLAPSED_ROW_COUNT} more`;
  return (
    <Card
      title="Players"
      accessory={
        <Pressable
          label={`All ${formatCount(playerCount, 'player')}`}
          onPress={openRoster}
          feedback="opacity"
          style={styles.link}
          testID="team.roster"
        >
          <Text
            variant="bodySmall"
            isMuted
            maxFontSizeMultiplier={1.3}
          >{`All ${playerCount}`}</Text>
          <Icon glyph={ChevronRight} size={18} color={colors.textMuted} />
        </Pressable>
      }
      style={styles.card}
      testID="team.players"
    >
      <View>
        <BoxScoreTable
          columns={columns}
          rows={isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
          color={identity.color}
          onPlayerPress={(playerId) => navigation.pushRoute({ name: 'player', playerId, filter })}
          rowTestID="team.playerRow"
        />
        {isCollapsed && (
          <>
            <Divider />
            <Pressable
              label={expandLabel}
              onPress={() => setIsExpanded(true)}
              feedback="opacity"
              style={styles.link}
              testID="team.morePlayers"
            >
              <Text variant="labelSmall">{expandLabel}</Text>
            </Pressable>
          </>
        )}
        <TableNote text={describeCoverage(columns)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  link: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 10,
  },
});
