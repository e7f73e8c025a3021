import {
  selectForeignSides,
  type ForeignSide,
} from '../../../database/queries/foreignPlayerQueries';
import { selectGame } from '../../../database/queries/gameQueries';
import { transferGamePlayers } from '../../../database/queries/rosterWrites';
import type { Stores } from '../../stores';
import { commitAndReload } from '../../writes/reloadStores';

function transferSidePlayers(
  { database, services }: Stores,
  { gameId, side, playerTeamName }: ForeignSide,
): void {
  const game = selectGame(database, gameId);
  if (game) {
    const previousTeams = { ...game.teams, [side]: { ...game.teams[side], name: playerTeamName } };
    transferGamePlayers(database, previousTeams, game, services.createId);
  }
}

/**
 * Call after a restore has written its games. A team that was renamed after the backup has its old
 * name in them, so its players follow as in any rename of one game's team. Throws if a write fails.
 */
export function transferRestoredPlayers(stores: Stores): void {
  const foreignSides = selectForeignSides(stores.database);
  if (foreignSides.length > 0) {
    commitAndReload(stores, () => {
      foreignSides.forEach((foreignSide) => transferSidePlayers(stores, foreignSide));
    });
  }
}
