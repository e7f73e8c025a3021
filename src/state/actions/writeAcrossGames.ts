import { selectGame } from '../../database/queries/gameQueries';
import { selectSettings } from '../../database/queries/settingsQueries';
import type { Stores } from '../stores';
import { runWrite } from './runWrite';

/**
 * Commits `write`, which can change the row of any game and the settings, and publishes the live
 * game and the settings as it left them. `write` returns false when it refuses, before any change.
 * Returns true if it was applied.
 */
export function writeAcrossGames(stores: Stores, write: () => boolean): boolean {
  const { database, gameStore, settingsStore } = stores;
  const { liveGame, revision } = gameStore.getState();
  const result = runWrite(stores, () => {
    const isApplied = write();
    return {
      isApplied,
      liveGame: liveGame && selectGame(database, liveGame.id),
      settings: selectSettings(database),
    };
  });
  if (!result?.isApplied) {
    return false;
  }
  settingsStore.setState(result.settings);
  gameStore.setState({ liveGame: result.liveGame, revision: revision + 1 });
  return true;
}
