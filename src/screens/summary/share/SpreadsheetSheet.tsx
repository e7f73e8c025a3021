import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSystemTask } from '../../../components/useSystemTask';
import type { GameRecord } from '../../../domain/game/game';
import { createEventsCsv, createTotalsCsv, listTotalsRows } from '../../../serialization/csv/csv';
import { getGameFileName } from '../../../serialization/fileNames';
import { useStores } from '../../../state/StoresContext';
import { Divider } from '../../../ui/layout/Card';
import { ActionRow } from '../../../ui/controls/ListRow';
import { SheetHeading } from '../../../ui/layout/SheetHeading';

export interface SharedGame {
  record: GameRecord;
  /** The game timestamp at which a running game is shared. */
  timestamp: number;
}

export function SpreadsheetSheet({ record, timestamp }: SharedGame): ReactNode {
  const { shareService } = useStores().services;
  const runTask = useSystemTask();

  function shareTotals(): Promise<void> {
    return shareService.shareFile(
      createTotalsCsv(
        getGameFileName(record.game, 'totals', 'csv'),
        listTotalsRows(record, timestamp),
      ),
    );
  }

  function shareEvents(): Promise<void> {
    return shareService.shareFile(
      createEventsCsv(getGameFileName(record.game, 'events', 'csv'), record),
    );
  }

  return (
    <>
      <SheetHeading
        title="Share a spreadsheet"
        message="A CSV file opens in Excel, Numbers and Google Sheets."
      />
      <View>
        <ActionRow
          icon={ChartNoAxesColumn}
          title="Totals"
          subtitle="A row for each team and period"
          onPress={() => runTask('Couldn’t share the spreadsheet', shareTotals)}
          testID="share.totalsCsv"
        />
        <Divider />
        <ActionRow
          icon={List}
          title="Every event"
          subtitle="A row for each goal, shot and pass"
          onPress={() => runTask('Couldn’t share the spreadsheet', shareEvents)}
          testID="share.eventsCsv"
        />
      </View>
    </>
  );
}
