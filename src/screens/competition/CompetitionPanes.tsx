import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import {
  listPanes,
  type CompetitionPane,
  type CompetitionReport,
} from '../../domain/competitions/competitionReport';
import { useNavigation } from '../../navigation/NavigationContext';
import { Button } from '../../ui/controls/Button';
import { Columns } from '../../ui/layout/Columns';
import { EmptyState } from '../../ui/layout/EmptyState';
import { useContentLayout } from '../../ui/layout/layout';
import { PaneSwitch } from './PaneSwitch';
import { ResultsPane } from './ResultsPane';
import { ScorersPane } from './ScorersPane';
import { StandingsCard } from './StandingsCard';

interface PaneProps {
  report: CompetitionReport;
  pane: CompetitionPane;
}

function Pane({ report, pane }: PaneProps): ReactNode {
  switch (pane) {
    case 'table':
      return <StandingsCard report={report} />;
    case 'results':
      return <ResultsPane results={report.results} />;
    case 'scorers':
      return <ScorersPane report={report} />;
  }
}

function NoResults({ competitionName }: { competitionName: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ListOrdered}
      title="No table yet"
      message="Add a result, finish a game of this competition, or bring in games that you already have."
    >
      <Button
        label="Add existing games"
        icon={ListChecks}
        variant="secondary"
        onPress={() => navigation.pushRoute({ name: 'competitionGames', competitionName })}
        testID="competition.addGames"
      />
    </EmptyState>
  );
}

/** A phone shows one pane. A tablet shows the table beside one of the others. */
export function CompetitionPanes({
  report,
  pane,
  onChange,
}: PaneProps & { onChange(pane: CompetitionPane): void }): ReactNode {
  const { isTablet } = useContentLayout();
  if (report.results.length === 0) {
    return <NoResults competitionName={report.competition.name} />;
  }
  const panes = listPanes(report).filter((candidate) => !isTablet || candidate !== 'table');
  const shownPane = panes.includes(pane) ? pane : 'results';
  return (
    <Columns
      left={isTablet && <Pane report={report} pane="table" />}
      right={
        <>
          <PaneSwitch
            panes={panes}
            value={shownPane}
            onChange={onChange}
            testIDPrefix="competition.pane"
          />
          <Pane report={report} pane={shownPane} />
        </>
      }
    />
  );
}
