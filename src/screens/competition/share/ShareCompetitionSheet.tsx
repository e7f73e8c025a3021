import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { ShareSheet } from '../../../components/share/ShareSheet';
import {
  listPanes,
  PANE_TITLES,
  type CompetitionPane,
} from '../../../domain/competitions/competitionReport';
import { createCompetitionCsvFile } from '../../../serialization/csv/competitionCsv';
import { getCompetitionFileName } from '../../../serialization/fileNames';
import { createCompetitionText } from '../../../serialization/text/competitionText';
import { useCompetitionReport } from '../../../state/queries/useCompetitionReport';
import { useSharedPlayerDirectory } from '../../../state/queries/usePlayers';
import { useStores } from '../../../state/StoresContext';
import { PaneSwitch } from '../PaneSwitch';
import { CompetitionPoster } from './CompetitionPoster';

interface ShareCompetitionSheetProps {
  name: string;
  initialPane: CompetitionPane;
}

export function ShareCompetitionSheet({
  name,
  initialPane,
}: ShareCompetitionSheetProps): ReactNode {
  const { locale } = useStores().services;
  const report = useCompetitionReport(name, useSharedPlayerDirectory());
  const [chosenPane, setPane] = useState(initialPane);
  if (!report) {
    return null;
  }
  const panes = listPanes(report);
  const pane = panes.includes(chosenPane) ? chosenPane : 'results';
  return (
    <ShareSheet
      title="Share"
      poster={<CompetitionPoster report={report} pane={pane} />}
      pictureFileName={getCompetitionFileName(name, pane, 'png')}
      createText={() => createCompetitionText(report, pane)}
      spreadsheets={[
        {
          icon: FileSpreadsheet,
          title: PANE_TITLES[pane],
          subtitle: 'For Excel, Numbers or Sheets',
          createFile: () => createCompetitionCsvFile(report, pane, locale),
          testID: 'share.csv',
        },
      ]}
      // Shown for every pane, so that choosing one moves no control.
      hasPlayers={report.scorers.length > 0}
    >
      <PaneSwitch panes={panes} value={pane} onChange={setPane} testIDPrefix="share.pane" />
    </ShareSheet>
  );
}
