import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { CollapsingHeaderPage } from '../../components/CollapsingHeaderList';
import { CollapsedPageTitle, PageTitle } from '../../components/PageTitle';
import { Screen, ScreenFooter } from '../../components/Screen';
import { useCloseWhenMissing } from '../../components/useCloseWhenMissing';
import type {
  CompetitionPane,
  CompetitionReport,
} from '../../domain/competitions/competitionReport';
import { describeCompetition } from '../../domain/competitions/describeCompetition';
import { useNavigation } from '../../navigation/NavigationContext';
import { useCompetitionReport } from '../../state/queries/useCompetitionReport';
import { usePlayerDirectory } from '../../state/queries/usePlayers';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { useContentLayout } from '../../ui/layout/layout';
import { FIXED_COLORS } from '../../ui/theme/tokens';
import { CompetitionPanes } from './CompetitionPanes';
import { EditCompetitionSheet } from './edit/EditCompetitionSheet';
import { ShareCompetitionSheet } from './share/ShareCompetitionSheet';

interface CompetitionPageProps {
  report: CompetitionReport;
  onRenamed(name: string): void;
}

function CompetitionPage({ report, onRenamed }: CompetitionPageProps): ReactNode {
  const { openSheet, pushRoute } = useNavigation();
  const { isShort } = useContentLayout();
  const [pane, setPane] = useState<CompetitionPane>('table');
  const { competition, results } = report;
  const { name } = competition;
  const addResult = {
    icon: Plus,
    label: 'Add a result',
    onPress: () => pushRoute({ name: 'result', competitionName: name }),
    testID: 'competition.addResult',
  };
  const actions = (
    <>
      {/* A phone in landscape has no height for the footer. */}
      {isShort && <IconButton {...addResult} />}
      <IconButton
        icon={Pencil}
        label="Edit competition"
        onPress={() => openSheet(<EditCompetitionSheet report={report} onRenamed={onRenamed} />)}
        testID="competition.edit"
      />
      {results.length > 0 && (
        <IconButton
          icon={Share}
          label="Share"
          onPress={() => openSheet(<ShareCompetitionSheet name={name} initialPane={pane} />)}
          testID="competition.share"
        />
      )}
    </>
  );
  return (
    <>
      <CollapsingHeaderPage
        topBar={{
          gradient: {},
          actions,
          collapsedTitle: <CollapsedPageTitle title={name} />,
          backTestID: 'competition.back',
        }}
        header={
          <PageTitle
            emblem={
              <Trophy aria-hidden size={46} strokeWidth={1.6} color={FIXED_COLORS.onHeader} />
            }
            title={name}
            subtitle={describeCompetition(competition, results)}
            testID="competition.name"
          />
        }
        testID="competition.list"
      >
        <CompetitionPanes report={report} pane={pane} onChange={setPane} />
      </CollapsingHeaderPage>
      {!isShort && (
        <ScreenFooter>
          <Button {...addResult} />
        </ScreenFooter>
      )}
    </>
  );
}

export function CompetitionScreen({ initialName }: { initialName: string }): ReactNode {
  const [name, setName] = useState(initialName);
  const report = useCompetitionReport(name, usePlayerDirectory());
  useCloseWhenMissing(report === null);
  return (
    <Screen hasDarkHeader isWide testID="competition">
      {report && <CompetitionPage report={report} onRenamed={setName} />}
    </Screen>
  );
}
