import { createStore, type StoreApi } from 'zustand/vanilla';
import { selectUnfinishedGame } from '../database/queries/gameQueries';
import { selectRosters } from '../database/queries/playerQueries';
import { selectSettings } from '../database/queries/settingsQueries';
import type { Game } from '../domain/game/game';
import type { IdleClock } from '../domain/game/gameChange';
import { findMinorChange, type MinorChange } from '../domain/game/minorChange';
import type { Side } from '../domain/game/sides';
import type { Rosters } from '../domain/players/player';
import type { Settings } from '../domain/settings';
import type { Database } from '../services/Database';
import type { Services } from '../services/Services';

export interface IdleClockNotice extends IdleClock {
  game: Game;
}

export interface GameStoreState {
  /** The unfinished game. It stays here once finished, so that its screen can animate out. */
  liveGame: Game | null;
  /** The team that the stat buttons log for in the One team layout. */
  selectedSide: Side;
  /** True when the user chose `selectedSide` while the clock was stopped, so Resume keeps it. */
  isSelectedDuringPause: boolean;
  /** Increments after every committed change to any game. Queries rerun when it changes. */
  revision: number;
  idleClockNotice: IdleClockNotice | null;
}

export interface ToastAction {
  label: string;
  onPress(): void;
  /** The changes of the live game that leave it on offer. Any other change of any game withdraws it. */
  survives?: MinorChange[];
}

export interface Toast {
  kind: 'info' | 'undo' | 'success' | 'error';
  message: string;
  action?: ToastAction;
}

/** The first parameter of every action. */
export interface Stores {
  services: Services;
  database: Database;
  gameStore: StoreApi<GameStoreState>;
  settingsStore: StoreApi<Settings>;
  /** Every team's players, so that a stat tap reads none from the database. */
  rosterStore: StoreApi<Rosters>;
  toastStore: StoreApi<{ toast: Toast | null }>;
}

export function getInitialSelectedSide(liveGame: Game | null): Side {
  return liveGame?.possessionSide ?? 1;
}

/** Hides a toast as soon as a change is published that its action does not survive. */
function withdrawStaleActions({ gameStore, toastStore }: Stores): void {
  gameStore.subscribe((state, previousState) => {
    const action = toastStore.getState().toast?.action;
    if (!action || state.revision === previousState.revision) {
      return;
    }
    const change = findMinorChange(previousState.liveGame, state.liveGame);
    if (!change || !action.survives?.includes(change)) {
      toastStore.setState({ toast: null });
    }
  });
}

export function createStores(services: Services, database: Database): Stores {
  const liveGame = selectUnfinishedGame(database);
  const stores = {
    services,
    database,
    gameStore: createStore<GameStoreState>(() => ({
      liveGame,
      selectedSide: getInitialSelectedSide(liveGame),
      isSelectedDuringPause: false,
      revision: 0,
      idleClockNotice: null,
    })),
    settingsStore: createStore(() => selectSettings(database)),
    rosterStore: createStore(() => selectRosters(database)),
    toastStore: createStore<{ toast: Toast | null }>(() => ({ toast: null })),
  };
  withdrawStaleActions(stores);
  return stores;
}

export function getUnfinishedGame({ liveGame }: GameStoreState): Game | null {
  return liveGame?.state === 'finished' ? null : liveGame;
}

export function requireLiveGame({ liveGame }: GameStoreState): Game {
  if (!liveGame) {
    throw new Error('Expected a non-null liveGame');
  }
  return liveGame;
}
