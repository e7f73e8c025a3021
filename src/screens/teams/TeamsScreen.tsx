import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTeamHistories } from '../../state/queries/useTeamHistories';
import { CardList } from '../../ui/layout/CardList';
import { EmptyState } from '../../ui/layout/EmptyState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabTitleBar } from '../../components/TitleBar';
import { SPACING } from '../../ui/theme/tokens';
import { TeamRow } from './TeamRow';

export function TeamsScreen(): ReactNode {
  const histories = useTeamHistories();
  return (
    <Screen testID="teams">
      <TabTitleBar title="Teams" />
      {histories.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon={Shield}
            title="No teams yet"
            message="Name the teams and finish a game. Each team’s record, form and trends will appear here."
          />
        </ScreenScrollView>
      ) : (
        <CardList
          sections={[{ key: 'teams', data: histories }]}
          getItemKey={(history) => history.nameKey}
          renderItem={(history) => <TeamRow history={history} />}
          paddingBottom={SPACING.lg}
          testID="teams.list"
        />
      )}
    </Screen>
  );
}
