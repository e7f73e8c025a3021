import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSystemTask } from '../../components/useSystemTask';
import { formatCount } from '../../domain/formatting/format';
import { useNavigation } from '../../navigation/NavigationContext';
import { showToast } from '../../state/actions/feedback';
import { removeAllGames } from '../../state/actions/gameActions';
import { useGameCount } from '../../state/queries/useGameCount';
import { useStores } from '../../state/StoresContext';
import { ActionRow } from '../../ui/controls/ListRow';
import { Card, Divider } from '../../ui/layout/Card';
import { Section } from '../../ui/layout/Section';
import { describeTransferError } from './backupMessages';
import { restoreBackup, saveBackup, shareAllTotals } from './importExport';

export function GamesSection(): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const gameCount = useGameCount();
  const runTask = useSystemTask(describeTransferError);
  const hasNoGames = gameCount === 0;

  function handleDeleteAll(): boolean {
    const isDeleted = removeAllGames(stores);
    if (isDeleted) {
      showToast(stores, { kind: 'success', message: 'All games deleted' });
    }
    return isDeleted;
  }

  function confirmDeleteAll(): void {
    navigation.openSheet(
      <ConfirmSheet
        title="Delete all games?"
        message={`${formatCount(gameCount, 'game')} will be removed from this phone. This can’t be undone, so save a backup first if you might want them.`}
        confirmLabel="Delete all games"
        isDestructive
        onConfirm={handleDeleteAll}
      />,
    );
  }

  return (
    <Section title="Your games">
      <Card>
        <ActionRow
          icon={Download}
          title="Save a backup"
          isDisabled={hasNoGames}
          onPress={() => runTask('Couldn’t save the backup', () => saveBackup(stores, navigation))}
          testID="settings.saveBackup"
        />
        <Divider />
        <ActionRow
          icon={Upload}
          title="Restore from a backup"
          onPress={() =>
            runTask('Couldn’t restore this file', () => restoreBackup(stores, navigation))
          }
          testID="settings.restoreBackup"
        />
        <Divider />
        <ActionRow
          icon={FileSpreadsheet}
          title="Export all games"
          isDisabled={hasNoGames}
          onPress={() =>
            runTask('Couldn’t export your games', () => shareAllTotals(stores, navigation))
          }
          testID="settings.exportAll"
        />
        <Divider />
        <ActionRow
          icon={Trash2}
          title="Delete all games"
          isDestructive
          isDisabled={hasNoGames}
          onPress={confirmDeleteAll}
          testID="settings.deleteAll"
        />
      </Card>
    </Section>
  );
}
