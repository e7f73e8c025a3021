import { useStore } from 'zustand';
import { SIDES, type Side } from '../../domain/game/sides';
import { useLiveGame, useStores } from '../../state/StoresContext';

export type SideOrder = readonly [left: Side, right: Side];

const MIRRORED_SIDES: SideOrder = [2, 1];

/** Returns the sides in the order in which Live Game draws them, which Swap sides reverses. */
export function useLiveSides(): SideOrder {
  const mirroredGameId = useStore(useStores().settingsStore, (state) => state.mirroredGameId);
  return useLiveGame((game) => game.id === mirroredGameId) ? MIRRORED_SIDES : SIDES;
}
