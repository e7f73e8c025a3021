import { getYear } from 'date-fns/getYear';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState, type ReactNode } from 'react';
import { CollapsingHeaderList } from '../../components/CollapsingHeaderList';
import { Screen } from '../../components/Screen';
import { calculateHistoryStatistics } from '../../domain/teams/historyStatistics';
import type { TeamGame, TeamHistory } from '../../domain/teams/teamHistory';
import { useCloseScreen, useNavigation } from '../../navigation/NavigationContext';
import { useIsFocused } from '../../state/FocusContext';
import { useTeamHistories } from '../../state/queries/useTeamHistories';
import { IconButton } from '../../ui/controls/IconButton';
import type { ListSection } from '../../ui/layout/CardList';
import { Text } from '../../ui/theme/Text';
import { FIXED_COLORS } from '../../ui/theme/tokens';
import { RenameTeamSheet } from './RenameTeamSheet';
import { StatisticTiles } from './StatisticTiles';
import { TeamGameRow } from './TeamGameRow';
import { TeamHeader } from './TeamHeader';
import { TrendCard } from './TrendCard';

/** A row's date has no year, so games from several years get a section for each. */
function listGameSections({ games }: TeamHistory): ListSection<TeamGame>[] {
  const years = Array.from(new Set(games.map((game) => getYear(game.listing.createdAt))));
  return years.map((year) => ({
    key: String(year),
    title: years.length === 1 ? 'Games' : `Games in ${year}`,
    data: games.filter((game) => getYear(game.listing.createdAt) === year),
  }));
}

interface TeamPageProps {
  history: TeamHistory;
  onRenamePress(): void;
}

function TeamPage({ history, onRenamePress }: TeamPageProps): ReactNode {
  const { name, color } = history.identity;
  return (
    <CollapsingHeaderList
      topBar={{
        gradient: { leftColor: color },
        actions: (
          <IconButton
            icon={Pencil}
            label={`Rename ${name}`}
            onPress={onRenamePress}
            testID="team.rename"
          />
        ),
        collapsedTitle: (
          <Text variant="heading" color={FIXED_COLORS.onHeader} align="center" numberOfLines={1}>
            {name}
          </Text>
        ),
        backTestID: 'team.back',
      }}
      header={<TeamHeader history={history} />}
      sections={listGameSections(history)}
      getItemKey={(game) => game.listing.id}
      renderItem={(game) => <TeamGameRow game={game} />}
      testID="team.list"
    >
      <StatisticTiles statistics={calculateHistoryStatistics(history.games)} />
      <TrendCard games={history.games} color={color} />
    </CollapsingHeaderList>
  );
}

export function TeamScreen({ initialNameKey }: { initialNameKey: string }): ReactNode {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const [nameKey, setNameKey] = useState(initialNameKey);
  const histories = useTeamHistories();
  const history = histories.find((candidate) => candidate.nameKey === nameKey);
  // The team no longer exists once its last game is deleted or given other names.
  const shouldClose = useIsFocused() && history === undefined;

  useEffect(() => {
    if (shouldClose) {
      closeScreen();
    }
  }, [shouldClose, closeScreen]);

  return (
    <Screen hasDarkHeader testID="team">
      {history && (
        <TeamPage
          history={history}
          onRenamePress={() =>
            navigation.openSheet(
              <RenameTeamSheet history={history} allHistories={histories} onRenamed={setNameKey} />,
            )
          }
        />
      )}
    </Screen>
  );
}
