import { classifyDatabaseError, type DatabaseErrorCause } from '../../../database/databaseErrors';
import {
  markGamesBackedUp,
  upsertCompetition,
  upsertPlayer,
} from '../../../database/queries/backupQueries';
import { linkCompetition } from '../../../database/queries/competitionQueries';
import {
  deleteGame,
  finishDamagedGame,
  insertGameRecord,
} from '../../../database/queries/gameWrites';
import { selectRosters } from '../../../database/queries/playerQueries';
import { updateSettings } from '../../../database/queries/settingsQueries';
import { runInTransaction } from '../../../database/transaction';
import type { Game } from '../../../domain/game/game';
import { setClockReference } from '../../../domain/game/gameClock';
import { closeAsIncomplete } from '../../../domain/game/lifecycle';
import { isAutoAskTeam, listTeamPlayers } from '../../../domain/players/roster';
import type { Settings } from '../../../domain/settings';
import type { Backup } from '../../../serialization/backup/backupFormat';
import { decodeGame } from '../../../serialization/backup/gameEncoding';
import type { BackupGame } from '../../../serialization/backup/version2Schema';
import { mapInBatches, TaskAbortedError, type Task } from '../../../serialization/task';
import { readClock } from '../../clock';
import { getInitialSelectedSide, getUnfinishedGame, type Stores } from '../../stores';
import { invalidateQueries } from '../../writes/gameChanges';
import { commitAndReload } from '../../writes/reloadStores';
import { transferRestoredPlayers } from './restoredPlayers';

export interface RestoreResult {
  restoredCount: number;
  /** Why the restore stopped early. Null if it wrote everything. */
  stopCause: DatabaseErrorCause | 'cancelled' | null;
}

/** A team that already has a roster on this phone keeps its "Ask after every play". */
function mergeSettings({ settingsStore, rosterStore }: Stores, selection: Backup): Settings {
  const settings = settingsStore.getState();
  const { players } = rosterStore.getState();
  const addedNames = selection.autoAskTeamNames.filter(
    (name) => !isAutoAskTeam(settings, name) && listTeamPlayers(players, name).length === 0,
  );
  return {
    ...settings,
    autoAskTeamNames: [...settings.autoAskTeamNames, ...addedNames],
    lastBackupAt: settings.lastBackupAt ?? selection.savedAt,
  };
}

/** Writes everything but the games, which refer to it. */
function restoreHeader(stores: Stores, selection: Backup): void {
  const { database } = stores;
  commitAndReload(stores, () => {
    selection.competitions.forEach((competition) => upsertCompetition(database, competition));
    selection.players.forEach((player) => upsertPlayer(database, player));
    updateSettings(database, mergeSettings(stores, selection));
  });
}

/** Only one game can be unfinished, so a second one arrives incomplete. It never becomes a result. */
function prepareUnfinishedGame(stores: Stores, game: Game): Game {
  const unfinishedGame = getUnfinishedGame(stores.gameStore.getState());
  return unfinishedGame && unfinishedGame.id !== game.id
    ? closeAsIncomplete(game, game.updatedAt).game
    : setClockReference(game, game.updatedAt, readClock(stores));
}

/** Replaces the stored game of the same id, if there is one. */
function restoreGame(stores: Stores, backupGame: BackupGame): void {
  const { database, gameStore } = stores;
  const record = decodeGame(backupGame);
  const preparedGame =
    record.game.state === 'finished' ? record.game : prepareUnfinishedGame(stores, record.game);
  const isLive = preparedGame.state !== 'finished';

  const game = runInTransaction(database, () => {
    const linkedGame = linkCompetition(database, preparedGame);
    deleteGame(database, linkedGame.id);
    if (isLive) {
      finishDamagedGame(database);
    }
    insertGameRecord(database, { ...record, game: linkedGame });
    markGamesBackedUp(database, [linkedGame.id]);
    return linkedGame;
  });

  if (isLive) {
    gameStore.setState({
      liveGame: game,
      selectedSide: getInitialSelectedSide(game),
      isSelectedDuringPause: false,
    });
  } else if (gameStore.getState().liveGame?.id === game.id) {
    gameStore.setState({ liveGame: null });
  }
}

/** The restored events decide which sports each player has played. */
function refreshRosters({ database, rosterStore, services }: Stores): void {
  try {
    rosterStore.setState(selectRosters(database));
  } catch (error) {
    services.logError(error);
  }
}

/**
 * Writes a result of `createRestoreSelection`. Each game has its own transaction, so a restore that
 * fails or is cancelled keeps whole games and can be repeated.
 */
export async function restoreSelection(
  stores: Stores,
  selection: Backup,
  task: Task,
): Promise<RestoreResult> {
  let restoredCount = 0;
  try {
    restoreHeader(stores, selection);
    await mapInBatches(selection.games, task, (game) => {
      restoreGame(stores, game);
      restoredCount += 1;
    });
    transferRestoredPlayers(stores);
    return { restoredCount, stopCause: null };
  } catch (error) {
    if (error instanceof TaskAbortedError) {
      return { restoredCount, stopCause: 'cancelled' };
    }
    stores.services.logError(error);
    return { restoredCount, stopCause: classifyDatabaseError(error) };
  } finally {
    refreshRosters(stores);
    invalidateQueries(stores);
  }
}
