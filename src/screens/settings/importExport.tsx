import { NoticeSheet } from '../../components/sheets/NoticeSheet';
import { formatCount } from '../../domain/formatting/format';
import type { Backup } from '../../serialization/backup/backupFormat';
import { readBackup } from '../../serialization/backup/backupReader';
import {
  exportAllTotals,
  exportBackup,
  recordSavedBackup,
} from '../../state/actions/files/exportActions';
import { restoreSelection } from '../../state/actions/files/restoreActions';
import { planRestore } from '../../state/actions/files/restorePlan';
import { showToast } from '../../state/feedback';
import { describeStoppedRestore, formatSelectionBriefly } from './backupMessages';
import { RestoreSheet } from './RestoreSheet';
import { runWithProgress, type AppContext } from './runWithProgress';

// The steps, as the user sees them, of moving games into or out of the app.

function reportDamagedGames({ navigation }: AppContext, damagedCount: number): void {
  if (damagedCount > 0) {
    navigation.openSheet(
      <NoticeSheet
        title={`${formatCount(damagedCount, 'game')} left out`}
        message="Damaged games can’t be read. All your other games are in the file."
      />,
    );
  }
}

export async function saveBackup(context: AppContext): Promise<void> {
  const { stores } = context;
  const backup = await runWithProgress(context, 'Preparing your backup', (task) =>
    exportBackup(stores, task),
  );
  const isSaved = await stores.services.fileService.saveFile(backup.file);
  if (isSaved) {
    recordSavedBackup(stores, backup);
    showToast(stores, { kind: 'success', message: 'Backup saved' });
    reportDamagedGames(context, backup.damagedCount);
  }
}

export async function shareAllTotals(context: AppContext): Promise<void> {
  const { file, damagedCount } = await runWithProgress(
    context,
    'Preparing your spreadsheet',
    (task) => exportAllTotals(context.stores, task),
  );
  await context.stores.services.shareService.shareFile(file);
  reportDamagedGames(context, damagedCount);
}

async function writeSelection(context: AppContext, selection: Backup): Promise<void> {
  const { stores, navigation } = context;
  const result = await runWithProgress(context, 'Restoring your games', (task) =>
    restoreSelection(stores, selection, task),
  );
  if (result.stopCause === null) {
    showToast(stores, {
      kind: 'success',
      message: `Restored ${formatSelectionBriefly(selection)}`,
    });
    return;
  }
  navigation.openSheet(
    <NoticeSheet
      title={result.stopCause === 'cancelled' ? 'Restore cancelled' : 'Couldn’t finish restoring'}
      message={describeStoppedRestore(result, selection.games.length)}
    />,
  );
}

export async function restoreBackup(context: AppContext): Promise<void> {
  const { stores, navigation } = context;
  const file = await stores.services.fileService.pickFile();
  if (!file) {
    return;
  }
  const plan = await runWithProgress(context, 'Checking the backup', async (task) =>
    planRestore(stores, await readBackup(file, task), task),
  );
  navigation.openSheet(
    <RestoreSheet plan={plan} onRestore={(selection) => void writeSelection(context, selection)} />,
  );
}
