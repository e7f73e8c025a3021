import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { useMemo, useState, type ReactNode } from 'react';
import { CollapsingHeaderList } from '../../components/CollapsingHeaderList';
import { CollapsedPageTitle, PAGE_EMBLEM_SIZE, PageTitle } from '../../components/PageTitle';
import { PlayerMenuSheet } from '../../components/player/PlayerMenuSheet';
import { Screen } from '../../components/Screen';
import { ShirtNumber } from '../../components/team/ShirtNumber';
import { TeamFilterChips } from '../../components/team/TeamFilterChips';
import { useCloseWhenMissing } from '../../components/useCloseWhenMissing';
import { formatCount, joinDetails } from '../../domain/formatting/format';
import type { Player } from '../../domain/players/player';
import {
  buildPlayerHistory,
  listPlayerGames,
  type PlayerGame,
} from '../../domain/players/playerHistory';
import { getNameKey, isolateName } from '../../domain/teams/names';
import {
  DEFAULT_TEAM_FILTER,
  filterTeamGames,
  type TeamFilter,
} from '../../domain/teams/teamFilter';
import { useNavigation } from '../../navigation/NavigationContext';
import { usePlayerCounts } from '../../state/queries/usePlayerCounts';
import { usePlayerDirectory, usePlayers } from '../../state/queries/usePlayers';
import { useTeamColor } from '../../state/queries/useTeamColor';
import { useTeamHistories } from '../../state/queries/useTeamHistories';
import { IconButton } from '../../ui/controls/IconButton';
import { EmptyState } from '../../ui/layout/EmptyState';
import { SchemeContext } from '../../ui/theme/theme';
import { PlayerGameRow } from './PlayerGameRow';
import { PlayerTotals } from './PlayerTotals';

interface PlayerPageProps {
  player: Player;
  initialFilter: TeamFilter;
}

function PlayerPage({ player, initialFilter }: PlayerPageProps): ReactNode {
  const { id, teamName, shirtNumber } = player;
  const navigation = useNavigation();
  const name = usePlayerDirectory().get(id)?.name ?? '';
  const color = useTeamColor(teamName);
  const histories = useTeamHistories();
  const countsByGame = usePlayerCounts();
  const [filter, setFilter] = useState(initialFilter);
  const games = useMemo(() => {
    const teamKey = getNameKey(teamName);
    const teamGames = histories.find(({ nameKey }) => nameKey === teamKey)?.games ?? [];
    return listPlayerGames(teamGames, countsByGame, id);
  }, [histories, teamName, countsByGame, id]);
  const history = useMemo(
    () => buildPlayerHistory(filterTeamGames(games, filter), countsByGame, id),
    [games, filter, countsByGame, id],
  );

  return (
    <CollapsingHeaderList<PlayerGame>
      topBar={{
        gradient: { leftColor: color },
        actions: (
          <IconButton
            icon={Pencil}
            label={`Edit ${name}`}
            onPress={() => navigation.openSheet(<PlayerMenuSheet player={player} />)}
            testID="player.menu"
          />
        ),
        collapsedTitle: <CollapsedPageTitle title={name} />,
        backTestID: 'player.back',
      }}
      header={
        <PageTitle
          emblem={
            // The header is dark in both themes, and only the light tint shows on it.
            <SchemeContext value="light">
              <ShirtNumber number={shirtNumber} color={color} size={PAGE_EMBLEM_SIZE} />
            </SchemeContext>
          }
          title={name}
          subtitle={joinDetails(
            isolateName(teamName),
            history && `Plays in ${formatCount(history.games.length, 'game')}`,
            player.isRetired ? 'Retired' : null,
          )}
          testID="player.title"
        />
      }
      sections={
        history
          ? [
              {
                key: 'games',
                title: `${history.columns.at(-1)?.spokenTitle}, game by game`,
                data: history.games,
              },
            ]
          : []
      }
      getItemKey={({ game }) => game.listing.id}
      renderItem={(playerGame) => (
        <PlayerGameRow {...playerGame} columns={history?.columns ?? []} />
      )}
      testID="player.list"
    >
      <TeamFilterChips games={games} filter={filter} onChange={setFilter} />
      {history ? (
        <PlayerTotals history={history} />
      ) : (
        <EmptyState
          icon={User}
          title="No totals yet"
          message="Tap “Who?” after a play to give it to this player. A game counts here once it has ended."
        />
      )}
    </CollapsingHeaderList>
  );
}

interface PlayerScreenProps {
  playerId: string;
  initialFilter?: TeamFilter;
}

export function PlayerScreen({
  playerId,
  initialFilter = DEFAULT_TEAM_FILTER,
}: PlayerScreenProps): ReactNode {
  const player = usePlayers().find(({ id }) => id === playerId);
  useCloseWhenMissing(player === undefined);
  return (
    <Screen hasDarkHeader testID="player">
      {player && <PlayerPage player={player} initialFilter={initialFilter} />}
    </Screen>
  );
}
