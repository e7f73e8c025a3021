import { useStore } from 'zustand';
import type { Player } from '../../domain/players/player';
import { createPlayerDirectory, type PlayerDirectory } from '../../domain/players/playerNames';
import type { Stores } from '../stores';
import { useSettings, useStores } from '../StoresContext';

/** Every row of a timeline reads the directory, so it is built once for each version of the players. */
const directoryCaches = {
  shown: new WeakMap<Player[], PlayerDirectory>(),
  hidden: new WeakMap<Player[], PlayerDirectory>(),
};

export function getPlayerDirectory(players: Player[], areNamesShown: boolean): PlayerDirectory {
  const cache = directoryCaches[areNamesShown ? 'shown' : 'hidden'];
  const directory = cache.get(players) ?? createPlayerDirectory(players, areNamesShown);
  cache.set(players, directory);
  return directory;
}

export function usePlayers(): Player[] {
  return useStore(useStores().rosterStore, (rosters) => rosters.players);
}

/** For the app's own screens. */
export function usePlayerDirectory(): PlayerDirectory {
  return getPlayerDirectory(usePlayers(), true);
}

/** For anything that leaves the phone. It follows "Include player names". */
export function useSharedPlayerDirectory(): PlayerDirectory {
  return getPlayerDirectory(usePlayers(), useSettings().arePlayerNamesShared);
}

/** As `useSharedPlayerDirectory`, for an action. */
export function getSharedPlayerDirectory({ rosterStore, settingsStore }: Stores): PlayerDirectory {
  return getPlayerDirectory(
    rosterStore.getState().players,
    settingsStore.getState().arePlayerNamesShared,
  );
}
