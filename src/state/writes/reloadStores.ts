import { selectGame } from '../../database/queries/gameQueries';
import { selectRosters } from '../../database/queries/playerQueries';
import { transferGamePlayers } from '../../database/queries/rosterWrites';
import { selectSettings } from '../../database/queries/settingsQueries';
import { runInTransaction } from '../../database/transaction';
import type { Game } from '../../domain/game/game';
import type { GameChange, GameTransition } from '../../domain/game/gameChange';
import { SIDES } from '../../domain/game/sides';
import type { Rosters } from '../../domain/players/player';
import type { Settings } from '../../domain/settings';
import type { Stores } from '../stores';
import { loadGame, publishChange, writeTransition } from './gameChanges';
import { runWrite } from './runWrite';

// A write that can change rosters, settings or any number of games ends by reloading the stores.

/** What the stores hold of the database. */
interface StoreSnapshot {
  liveGame: Game | null;
  settings: Settings;
  rosters: Rosters;
}

/** Call as the last step of the transaction, so that nothing can fail after the commit. */
function readStoreSnapshot({ database, gameStore }: Stores): StoreSnapshot {
  const { liveGame } = gameStore.getState();
  return {
    liveGame: liveGame && selectGame(database, liveGame.id),
    settings: selectSettings(database),
    rosters: selectRosters(database),
  };
}

/** The store's clock reference is newer than the row's if its write failed after a reboot. */
function keepClockReference(storedGame: Game, { updatedAt, clockReference }: Game): Game {
  return { ...storedGame, updatedAt, clockReference };
}

/** Call after the commit. It also reruns the screens' queries. */
function publishStoreSnapshot(
  { gameStore, settingsStore, rosterStore }: Stores,
  { liveGame, settings, rosters }: StoreSnapshot,
): void {
  rosterStore.setState(rosters);
  settingsStore.setState(settings);
  gameStore.setState((state) => ({
    liveGame:
      liveGame && state.liveGame?.id === liveGame.id
        ? keepClockReference(liveGame, state.liveGame)
        : liveGame,
    revision: state.revision + 1,
  }));
}

/** Commits `work` and reloads the stores. Throws on failure, for a caller that reports it itself. */
export function commitAndReload(stores: Stores, work: () => void): void {
  const snapshot = runInTransaction(stores.database, () => {
    work();
    return readStoreSnapshot(stores);
  });
  publishStoreSnapshot(stores, snapshot);
}

/** As `tryWrite`, and reloads the stores. `work` can refuse, before any change, by returning false. */
export function tryWriteAndReload(stores: Stores, work: () => boolean | void): boolean {
  const snapshot = runWrite(stores, () => {
    const result = work();
    return result === false ? null : readStoreSnapshot(stores);
  });
  if (snapshot) {
    publishStoreSnapshot(stores, snapshot);
  }
  return snapshot !== null;
}

/** As `changeGame`, for a transition that adds a player or can rename a team. */
export function changeGameAndReload(
  stores: Stores,
  gameId: string,
  transition: GameTransition,
): GameChange | null {
  const { database, services } = stores;
  const result = runWrite(stores, () => {
    const previousTeams = loadGame(stores, gameId).teams;
    const change = writeTransition(stores, gameId, transition);
    const { teams } = change.game;
    if (SIDES.some((side) => previousTeams[side].name !== teams[side].name)) {
      transferGamePlayers(database, previousTeams, change.game, services.createId);
    }
    return { change, snapshot: readStoreSnapshot(stores) };
  });
  if (!result) {
    return null;
  }
  publishChange(stores, result.change);
  publishStoreSnapshot(stores, result.snapshot);
  return result.change;
}
