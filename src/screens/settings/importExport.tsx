import { createStore } from 'zustand/vanilla';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { NoticeSheet } from '../../components/sheets/NoticeSheet';
import { formatCount } from '../../domain/formatting/format';
import type { GameRecord } from '../../domain/game/game';
import type { Navigation } from '../../navigation/navigation';
import type { ProgressListener } from '../../serialization/batches';
import { exportAllTotals, exportBackup } from '../../state/actions/exportActions';
import { showToast } from '../../state/actions/feedback';
import { planRestore, restoreGames } from '../../state/actions/restoreActions';
import { readDateStyle } from '../../state/clock';
import type { Stores } from '../../state/stores';
import { describeInterruptedRestore, describeRestorePlan } from './backupMessages';
import { ProgressSheet, type Progress } from './ProgressSheet';

// The steps, as the user sees them, of moving games into or out of the app.

async function runWithProgress<Result>(
  navigation: Navigation,
  title: string,
  work: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const progressStore = createStore<Progress>(() => ({ completedCount: 0, totalCount: 0 }));
  navigation.openSheet(<ProgressSheet title={title} progressStore={progressStore} />, {
    isDismissible: false,
  });
  try {
    return await work((completedCount, totalCount) =>
      progressStore.setState({ completedCount, totalCount }),
    );
  } finally {
    navigation.closeSheet();
  }
}

function reportDamagedGames(navigation: Navigation, damagedCount: number): void {
  if (damagedCount > 0) {
    navigation.openSheet(
      <NoticeSheet
        title={`${formatCount(damagedCount, 'game')} left out`}
        message="Damaged games can’t be read. All your other games are in the file."
      />,
    );
  }
}

export async function saveBackup(stores: Stores, navigation: Navigation): Promise<void> {
  const { file, damagedCount } = await runWithProgress(
    navigation,
    'Preparing your backup',
    (onProgress) => exportBackup(stores, onProgress),
  );
  if (await stores.services.fileService.saveFile(file)) {
    showToast(stores, { kind: 'success', message: 'Backup saved' });
    reportDamagedGames(navigation, damagedCount);
  }
}

export async function shareAllTotals(stores: Stores, navigation: Navigation): Promise<void> {
  const { file, damagedCount } = await runWithProgress(
    navigation,
    'Preparing your spreadsheet',
    (onProgress) => exportAllTotals(stores, onProgress),
  );
  await stores.services.shareService.shareFile(file);
  reportDamagedGames(navigation, damagedCount);
}

async function writeRestoredGames(
  stores: Stores,
  navigation: Navigation,
  records: GameRecord[],
): Promise<void> {
  const result = await runWithProgress(navigation, 'Restoring your games', (onProgress) =>
    restoreGames(stores, records, onProgress),
  );
  if (result.failureCause === null) {
    showToast(stores, {
      kind: 'success',
      message: `Restored ${formatCount(records.length, 'game')}`,
    });
  } else {
    navigation.openSheet(
      <NoticeSheet
        title="Couldn’t finish restoring"
        message={describeInterruptedRestore(result, records.length)}
      />,
    );
  }
}

export async function restoreBackup(stores: Stores, navigation: Navigation): Promise<void> {
  const file = await stores.services.fileService.pickFile();
  if (!file) {
    return;
  }
  const plan = await runWithProgress(navigation, 'Checking the backup', (onProgress) =>
    planRestore(stores, file, onProgress),
  );
  const message = describeRestorePlan(plan, readDateStyle(stores));
  if (plan.newRecords.length === 0) {
    navigation.openSheet(<NoticeSheet title="Nothing to restore" message={message} />);
    return;
  }

  function handleConfirm(): boolean {
    void writeRestoredGames(stores, navigation, plan.newRecords);
    return true;
  }

  navigation.openSheet(
    <ConfirmSheet
      title={`Restore ${formatCount(plan.newRecords.length, 'game')}?`}
      message={message}
      confirmLabel="Restore"
      onConfirm={handleConfirm}
    />,
  );
}
