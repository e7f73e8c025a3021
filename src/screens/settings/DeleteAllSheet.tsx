import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { NoticeSheet } from '../../components/sheets/NoticeSheet';
import { formatCount } from '../../domain/formatting/format';
import { useNavigation } from '../../navigation/NavigationContext';
import { deleteAllData } from '../../state/actions/deleteAllActions';
import { showToast } from '../../state/feedback';
import { useStores } from '../../state/StoresContext';
import { runWithProgress, type AppContext } from './runWithProgress';

async function deleteWithProgress(context: AppContext): Promise<void> {
  const { stores, navigation } = context;
  const isDeleted = await runWithProgress(
    context,
    'Deleting your games',
    (task) => deleteAllData(stores, task),
    { isCancellable: false },
  );
  if (isDeleted) {
    showToast(stores, { kind: 'success', message: 'All games deleted' });
  } else {
    navigation.openSheet(
      <NoticeSheet
        title="Couldn’t finish deleting"
        message="Not everything was deleted. Check that the phone has some free space, then try again."
      />,
    );
  }
}

function describeDeletion(gameCount: number): string {
  return gameCount === 0
    ? 'Every roster and competition will be removed from this phone.'
    : `${formatCount(gameCount, 'game')} will be removed from this phone, with all rosters and competitions.`;
}

export function DeleteAllSheet({ gameCount }: { gameCount: number }): ReactNode {
  const context = { stores: useStores(), navigation: useNavigation() };

  function handleConfirm(): boolean {
    void deleteWithProgress(context);
    return true;
  }

  return (
    <ConfirmSheet
      title="Delete all games?"
      message={`${describeDeletion(gameCount)} This can’t be undone, so save a backup first if you might want them.`}
      confirmLabel="Delete all games"
      isDestructive
      onConfirm={handleConfirm}
    />
  );
}
