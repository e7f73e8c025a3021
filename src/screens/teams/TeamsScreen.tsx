import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useSeasons } from '../../components/useSeasons';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { TabTitleBar } from '../../ui/TitleBar';
import { SPACING } from '../../ui/tokens';
import { TeamRow } from './TeamRow';

export function TeamsScreen(): ReactNode {
  const seasons = useSeasons();
  return (
    <Screen testID="teams">
      <TabTitleBar title="Teams" />
      {seasons.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon={Shield}
            title="No teams yet"
            message="Name the teams and finish a game. Each team’s record, form and trends will appear here."
          />
        </ScreenScrollView>
      ) : (
        <CardList
          sections={[{ key: 'teams', data: seasons }]}
          getItemKey={(season) => season.nameKey}
          renderItem={(season) => <TeamRow season={season} />}
          paddingBottom={SPACING.lg}
          testID="teams.list"
        />
      )}
    </Screen>
  );
}
