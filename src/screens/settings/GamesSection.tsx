import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useSystemTask } from '../../components/useSystemTask';
import { useNavigation } from '../../navigation/NavigationContext';
import { useDataCounts } from '../../state/queries/useDataCounts';
import { useDateStyle, useSettings, useStores } from '../../state/StoresContext';
import { ActionRow } from '../../ui/controls/ListRow';
import { Card, Divider } from '../../ui/layout/Card';
import { Section } from '../../ui/layout/Section';
import { describeLastBackup } from './backupMessages';
import { DeleteAllSheet } from './DeleteAllSheet';
import { describeTransferError } from './errorMessages';
import { restoreBackup, saveBackup, shareAllTotals } from './importExport';

export function GamesSection(): ReactNode {
  const context = { stores: useStores(), navigation: useNavigation() };
  const { gameCount, newerGameCount, playerCount, competitionCount } = useDataCounts();
  const { lastBackupAt } = useSettings();
  const dateStyle = useDateStyle();
  const runTask = useSystemTask(describeTransferError);
  const isEmpty = gameCount + playerCount + competitionCount === 0;

  return (
    <Section title="Your games">
      <Card>
        <ActionRow
          icon={Download}
          title="Save a backup"
          subtitle={
            isEmpty ? undefined : describeLastBackup(lastBackupAt, newerGameCount, dateStyle)
          }
          isDisabled={isEmpty}
          onPress={() => runTask('Couldn’t save the backup', () => saveBackup(context))}
          testID="settings.saveBackup"
        />
        <Divider />
        <ActionRow
          icon={Upload}
          title="Restore from a backup"
          onPress={() => runTask('Couldn’t restore this file', () => restoreBackup(context))}
          testID="settings.restoreBackup"
        />
        <Divider />
        <ActionRow
          icon={FileSpreadsheet}
          title="Export all games"
          isDisabled={gameCount === 0}
          onPress={() => runTask('Couldn’t export your games', () => shareAllTotals(context))}
          testID="settings.exportAll"
        />
        <Divider />
        <ActionRow
          icon={Trash2}
          title="Delete all games"
          isDestructive
          isDisabled={isEmpty}
          onPress={() => context.navigation.openSheet(<DeleteAllSheet gameCount={gameCount} />)}
          testID="settings.deleteAll"
        />
      </Card>
    </Section>
  );
}
