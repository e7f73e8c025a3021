import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState, type ReactNode } from 'react';
import { CollapsingHeaderList } from '../../components/CollapsingHeaderList';
import { CollapsedPageTitle } from '../../components/PageTitle';
import { TeamFilterChips } from '../../components/team/TeamFilterChips';
import { DEFAULT_TEAM_FILTER, filterTeamGames } from '../../domain/teams/teamFilter';
import type { TeamHistory } from '../../domain/teams/teamHistory';
import { calculateTeamStatistics } from '../../domain/teams/teamStatistics';
import { useNavigation } from '../../navigation/NavigationContext';
import { IconButton } from '../../ui/controls/IconButton';
import { Columns } from '../../ui/layout/Columns';
import { IdleGamesCard } from './IdleGamesCard';
import { PlayersCard } from './PlayersCard';
import { RenameTeamSheet } from './RenameTeamSheet';
import { StatisticTiles } from './StatisticTiles';
import { TeamGameRow } from './TeamGameRow';
import { TeamHeader } from './TeamHeader';
import { TrendCard } from './TrendCard';

/** The games usually start below the window, after the statistics. */
const INITIAL_CELL_COUNT = 4;

interface TeamPageProps {
  history: TeamHistory;
  competitionName?: string;
  onRenamed(nameKey: string): void;
}

export function TeamPage({ history, competitionName, onRenamed }: TeamPageProps): ReactNode {
  const navigation = useNavigation();
  const { identity } = history;
  const [filter, setFilter] = useState({
    ...DEFAULT_TEAM_FILTER,
    competition: competitionName ?? null,
  });
  const games = useMemo(() => filterTeamGames(history.games, filter), [history, filter]);
  const sport = games[0]?.sport;
  const statistics = useMemo(
    () => sport && calculateTeamStatistics(sport.scoringSystemId, games),
    [sport, games],
  );
  if (!sport || !statistics) {
    return null;
  }
  return (
    <CollapsingHeaderList
      topBar={{
        gradient: { leftColor: identity.color },
        actions: (
          <IconButton
            icon={Pencil}
            label={`Rename ${identity.name}`}
            onPress={() =>
              navigation.openSheet(
                <RenameTeamSheet teamName={identity.name} onRenamed={onRenamed} />,
              )
            }
            testID="team.rename"
          />
        ),
        collapsedTitle: <CollapsedPageTitle title={identity.name} />,
        backTestID: 'team.back',
      }}
      header={<TeamHeader identity={identity} sport={sport} games={games} />}
      sections={[{ key: 'games', title: 'Games', data: games }]}
      getItemKey={(game) => game.listing.id}
      renderItem={(game) => <TeamGameRow game={game} />}
      initialNumToRender={INITIAL_CELL_COUNT}
      testID="team.list"
    >
      <TeamFilterChips games={history.games} filter={filter} onChange={setFilter} />
      {statistics.listings.length > 0 && <StatisticTiles figures={statistics.tiles} />}
      <IdleGamesCard listings={statistics.idleListings} />
      <Columns
        left={<PlayersCard identity={identity} games={games} filter={filter} />}
        right={<TrendCard statistics={statistics} color={identity.color} />}
      />
    </CollapsingHeaderList>
  );
}
