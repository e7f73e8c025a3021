import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { DateStyle } from '../domain/formatting/formatDate';
import type { Game } from '../domain/game/game';
import type { Settings } from '../domain/settings';
import { readDateStyle } from './clock';
import { requireLiveGame, type GameStoreState, type Stores, type Toast } from './stores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) {
    throw new Error('useStores requires a StoresContext provider');
  }
  return stores;
}

/** Re-renders when the selected value changes. An object is compared by its fields. */
export function useGameStore<Value>(selector: (state: GameStoreState) => Value): Value {
  return useStore(useStores().gameStore, useShallow(selector));
}

/** For components that are mounted only while `liveGame` is not null. */
export function useLiveGame<Value>(selector: (game: Game) => Value): Value {
  return useGameStore((state) => selector(requireLiveGame(state)));
}

export function useSettings(): Settings {
  return useStore(useStores().settingsStore);
}

export function useToast(): Toast | null {
  return useStore(useStores().toastStore).toast;
}

export function useDateStyle(): DateStyle {
  return readDateStyle(useStores());
}
