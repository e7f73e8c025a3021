import { createStore, type StoreApi } from 'zustand/vanilla';
import { selectUnfinishedGame } from '../database/queries/gameQueries';
import { selectSettings } from '../database/queries/settingsQueries';
import type { Game } from '../domain/game/game';
import type { IdleClock } from '../domain/game/gameChange';
import type { Side } from '../domain/game/sides';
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
  /** Increments after every committed change to any game. Queries rerun when it changes. */
  revision: number;
  idleClockNotice: IdleClockNotice | null;
}

export interface Toast {
  kind: 'undo' | 'success' | 'error';
  message: string;
}

/** The first parameter of every action. */
export interface Stores {
  services: Services;
  database: Database;
  gameStore: StoreApi<GameStoreState>;
  settingsStore: StoreApi<Settings>;
  toastStore: StoreApi<{ toast: Toast | null }>;
}

export function getInitialSelectedSide(liveGame: Game | null): Side {
  return liveGame?.possessionSide ?? 1;
}

export function createStores(services: Services, database: Database): Stores {
  const liveGame = selectUnfinishedGame(database);
  return {
    services,
    database,
    gameStore: createStore<GameStoreState>(() => ({
      liveGame,
      selectedSide: getInitialSelectedSide(liveGame),
      revision: 0,
      idleClockNotice: null,
    })),
    settingsStore: createStore(() => selectSettings(database)),
    toastStore: createStore<{ toast: Toast | null }>(() => ({ toast: null })),
  };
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
