import {
  deletePlayer,
  writeNewPlayer,
  writePlayerChange,
} from '../../../database/queries/rosterWrites';
import type { Game } from '../../../domain/game/game';
import type { Side } from '../../../domain/game/sides';
import type { Player, PlayerDetails } from '../../../domain/players/player';
import { changeSetup } from '../../../domain/setup/setupChanges';
import { isSameName } from '../../../domain/teams/names';
import { replaceTeam } from '../../../domain/teams/team';
import type { Stores } from '../../stores';
import { changeGameAndReload, tryWriteAndReload } from '../../writes/reloadStores';
import { saveSettings } from '../settingsActions';

// Each action returns false or null if its write failed.

export function addPlayer(stores: Stores, teamName: string, details: PlayerDetails): Player | null {
  const player = { ...details, id: stores.services.createId(), teamName, isRetired: false };
  const isSaved = tryWriteAndReload(stores, () => writeNewPlayer(stores.database, player));
  return isSaved ? player : null;
}

export function editPlayer(
  stores: Stores,
  player: Player,
  changes: Partial<Pick<Player, 'shirtNumber' | 'name' | 'isRetired'>>,
): boolean {
  return tryWriteAndReload(stores, () =>
    writePlayerChange(stores.database, { ...player, ...changes }),
  );
}

/** Gives every event of `duplicate` to `player`, and deletes `duplicate`. */
export function mergePlayers(stores: Stores, duplicate: Player, player: Player): boolean {
  return tryWriteAndReload(stores, () => {
    deletePlayer(stores.database, duplicate, player.id);
    writePlayerChange(stores.database, {
      ...player,
      shirtNumber: player.shirtNumber ?? duplicate.shirtNumber,
      name: player.name ?? duplicate.name,
      isRetired: player.isRetired && duplicate.isRetired,
    });
  });
}

/** Deletes the player and keeps their events. */
export function removePlayer(stores: Stores, player: Player): boolean {
  return tryWriteAndReload(stores, () => deletePlayer(stores.database, player, null));
}

export function setAutoAsk(stores: Stores, teamName: string, isAutoAsk: boolean): boolean {
  const otherNames = stores.settingsStore
    .getState()
    .autoAskTeamNames.filter((name) => !isSameName(name, teamName));
  return saveSettings(stores, {
    autoAskTeamNames: isAutoAsk ? [...otherNames, teamName] : otherNames,
  });
}

/** Renames one side of one game, and returns that game. */
export function nameGameTeam(
  stores: Stores,
  gameId: string,
  side: Side,
  name: string,
): Game | null {
  const change = changeGameAndReload(stores, gameId, (game) =>
    changeSetup(game, { teams: replaceTeam(game.teams, side, { ...game.teams[side], name }) }),
  );
  return change?.game ?? null;
}
