import { transferGamePlayers } from '../../database/queries/rosterWrites';
import type { GameChange, GameTransition } from '../../domain/game/gameChange';
import { SIDES } from '../../domain/game/sides';
import type { Stores } from '../stores';
import { loadGame, publishChange, writeTransition } from './gameChanges';
import { runWrite } from './runWrite';
import { publishStoreSnapshot, readStoreSnapshot } from './storeSnapshot';

/** As `commitChanges`, for a transaction that also writes to the rosters. */
export function commitRosterChanges(
  stores: Stores,
  writeChanges: () => GameChange[],
): GameChange[] | null {
  const result = runWrite(stores, () => {
    const changes = writeChanges();
    return { changes, snapshot: readStoreSnapshot(stores) };
  });
  if (!result) {
    return null;
  }
  result.changes.forEach((change) => publishChange(stores, change));
  publishStoreSnapshot(stores, result.snapshot);
  return result.changes;
}

/** As `tryWrite`, for `work` that writes to the rosters. */
export function tryRosterWrite(stores: Stores, work: () => void): boolean {
  const changes = commitRosterChanges(stores, () => {
    work();
    return [];
  });
  return changes !== null;
}

/** As `changeGame`, for a transition that can rename a team. See `transferGamePlayers`. */
export function changeGameAndRosters(
  stores: Stores,
  gameId: string,
  transition: GameTransition,
): GameChange | null {
  const { database, services } = stores;
  const changes = commitRosterChanges(stores, () => {
    const previousTeams = loadGame(stores, gameId).teams;
    const change = writeTransition(stores, gameId, transition);
    const { teams } = change.game;
    if (SIDES.some((side) => previousTeams[side].name !== teams[side].name)) {
      transferGamePlayers(database, previousTeams, change.game, services.createId);
    }
    return [change];
  });
  return changes?.[0] ?? null;
}
