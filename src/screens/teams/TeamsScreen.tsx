import Shield from 'lucide-react-native/icons/shield';
import { useMemo, type ReactNode } from 'react';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';
import { sortByLatestGame, type Competition } from '../../domain/competitions/competition';
import type { TeamHistory } from '../../domain/teams/teamHistory';
import { useCompetitions } from '../../state/queries/useCompetitions';
import { useListings } from '../../state/queries/useListings';
import { useTeamHistories } from '../../state/queries/useTeamHistories';
import { CardList, type ListSection } from '../../ui/layout/CardList';
import { EmptyState } from '../../ui/layout/EmptyState';
import { SPACING } from '../../ui/theme/tokens';
import { CompetitionRow } from './CompetitionRow';
import { TeamRow } from './TeamRow';

type Item = Competition | TeamHistory;

function listSections(competitions: Competition[], histories: TeamHistory[]): ListSection<Item>[] {
  return [
    { key: 'competitions', title: 'Competitions', data: competitions },
    { key: 'teams', title: competitions.length > 0 ? 'Teams' : undefined, data: histories },
  ].filter(({ data }) => data.length > 0);
}

export function TeamsScreen(): ReactNode {
  const listings = useListings();
  const competitions = useCompetitions();
  const histories = useTeamHistories();
  const sections = useMemo(
    () => listSections(sortByLatestGame(competitions, listings), histories),
    [competitions, listings, histories],
  );
  return (
    <Screen testID="teams">
      <TabTitleBar title="Teams" />
      {sections.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon={Shield}
            title="No teams yet"
            message="Name the teams and finish a game. Each team’s record, form and trends will appear here, with a table for each competition."
          />
        </ScreenScrollView>
      ) : (
        <CardList
          sections={sections}
          getItemKey={(item) => ('rules' in item ? item.name : item.nameKey)}
          renderItem={(item) =>
            'rules' in item ? (
              <CompetitionRow competition={item} listings={listings} />
            ) : (
              <TeamRow history={item} />
            )
          }
          paddingBottom={SPACING.lg}
          testID="teams.list"
        />
      )}
    </Screen>
  );
}
