import { selectGame } from '../../database/queries/gameQueries';
import { selectRosters } from '../../database/queries/playerQueries';
import { selectSettings } from '../../database/queries/settingsQueries';
import type { Game } from '../../domain/game/game';
import type { Rosters } from '../../domain/players/player';
import type { Settings } from '../../domain/settings';
import type { Stores } from '../stores';

/** What the stores hold of the database, for a write that can change any of it. */
export interface StoreSnapshot {
  liveGame: Game | null;
  settings: Settings;
  rosters: Rosters;
}

/** Call as the last step of the transaction, so that nothing can fail after the commit. */
export function readStoreSnapshot({ database, gameStore }: Stores): StoreSnapshot {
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
export function publishStoreSnapshot(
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
