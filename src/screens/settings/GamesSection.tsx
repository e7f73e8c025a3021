import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useSystemTask } from '../../components/useSystemTask';
import { selectGameIds } from '../../database/gameQueries';
import { formatCount } from '../../domain/format';
import { useNavigation } from '../../navigation/NavigationContext';
import { useFocusedQuery } from '../../navigation/useFocusedQuery';
import { showToast } from '../../state/feedback';
import { removeAllGames } from '../../state/gameActions';
import { useStores } from '../../state/StoresContext';
import { Card, Divider } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ActionRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { describeTransferError } from './backupMessages';
import { restoreBackup, saveBackup, shareAllTotals } from './transfers';

export function GamesSection(): ReactNode {
  const stores = useStores();
  const navigation = useNavigation();
  const gameCount = useFocusedQuery(selectGameIds).length;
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
