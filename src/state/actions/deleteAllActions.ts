import { deleteAllCompetitions } from '../../database/queries/backupQueries';
import { selectGameIds } from '../../database/queries/gameQueries';
import { deleteGame } from '../../database/queries/gameWrites';
import { deleteAllRosters } from '../../database/queries/rosterWrites';
import {
  selectSettings,
  updateLastTeamNames,
  updateSettings,
} from '../../database/queries/settingsQueries';
import { runInTransaction } from '../../database/transaction';
import { mapInBatches, type Task } from '../../serialization/task';
import type { Stores } from '../stores';
import { invalidateQueries } from '../writes/gameChanges';
import { commitAndReload } from '../writes/reloadStores';

function deleteOneGame({ database, gameStore }: Stores, gameId: string): void {
  runInTransaction(database, () => deleteGame(database, gameId));
  if (gameStore.getState().liveGame?.id === gameId) {
    gameStore.setState({ liveGame: null });
  }
}

function deleteRemainingData(stores: Stores): void {
  const { database } = stores;
  commitAndReload(stores, () => {
    deleteAllRosters(database);
    deleteAllCompetitions(database);
    updateLastTeamNames(database, { 1: '', 2: '' });
    updateSettings(database, {
      ...selectSettings(database),
      mirroredGameId: null,
      lastBackupAt: null,
    });
  });
}

/**
 * Deletes every game, roster and competition, and the settings that name them. Each game has its
 * own transaction, which is short and needs little free storage. Returns false if one fails.
 */
export async function deleteAllData(stores: Stores, task: Task): Promise<boolean> {
  try {
    await mapInBatches(selectGameIds(stores.database), task, (id) => deleteOneGame(stores, id));
    deleteRemainingData(stores);
    return true;
  } catch (error) {
    stores.services.logError(error);
    invalidateQueries(stores);
    return false;
  }
}
