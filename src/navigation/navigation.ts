import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Point } from '../ui/controls/Pressable';
import type { Route, TabName } from './routes';

export interface StackEntry {
  key: number;
  route: Route;
  /** A `closing` screen slides out. A `replaced` one stays until its successor has slid in. */
  status: 'open' | 'closing' | 'replaced';
  isInitial: boolean;
}

export interface SheetEntry {
  key: number;
  content: ReactNode;
  /** False while the sheet animates out. */
  isOpen: boolean;
  isDismissible: boolean;
}

export interface NavigationState {
  tab: TabName;
  stack: StackEntry[];
  sheet: SheetEntry | null;
  /** Where the tap that last navigated landed, in window coordinates. See `DoubleTapGuard`. */
  guardedPoint: Point | null;
}

export interface Navigation {
  store: StoreApi<NavigationState>;
  selectTab(tab: TabName): void;
  pushRoute(route: Route): void;
  /** Makes `route` the only screen of the stack. */
  replaceStack(route: Route): void;
  closeScreen(key: number): void;
  unmountScreen(key: number): void;
  /** Shows `content` in the bottom sheet, in place of any current content. */
  openSheet(content: ReactNode, options?: { isDismissible: boolean }): void;
  closeSheet(): void;
  unmountSheet(): void;
  /** Closes a sheet, else a screen, else returns to History. Returns false if already there. */
  goBack(): boolean;
}

export function getTopEntry({ stack }: NavigationState): StackEntry | undefined {
  return stack.filter((entry) => entry.status === 'open').at(-1);
}

export function isLiveGameInStack({ stack }: NavigationState): boolean {
  return stack.some(({ route, status }) => route.name === 'liveGame' && status === 'open');
}

export function hasOpenSheet({ sheet }: NavigationState): boolean {
  return sheet?.isOpen === true;
}

export function createNavigation(initialRoutes: Route[]): Navigation {
  let lastKey = 0;

  function createKey(): number {
    lastKey += 1;
    return lastKey;
  }

  function createEntry(route: Route, isInitial = false): StackEntry {
    return { key: createKey(), route, status: 'open', isInitial };
  }

  const store = createStore<NavigationState>(() => ({
    tab: 'history',
    stack: initialRoutes.map((route) => createEntry(route, true)),
    sheet: null,
    guardedPoint: null,
  }));

  function selectTab(tab: TabName): void {
    store.setState({ tab });
  }

  function pushRoute(route: Route): void {
    // No screen opens another of its own kind, so this is the second tap of a double tap.
    if (getTopEntry(store.getState())?.route.name === route.name) {
      return;
    }
    closeSheet();
    store.setState(({ stack }) => ({ stack: [...stack, createEntry(route)] }));
  }

  function replaceStack(route: Route): void {
    store.setState(({ stack }) => ({
      stack: stack.map((entry) =>
        entry.status === 'open' ? { ...entry, status: 'replaced' } : entry,
      ),
    }));
    pushRoute(route);
  }

  function closeScreen(key: number): void {
    store.setState(({ stack }) => ({
      stack: stack.map((entry) => (entry.key === key ? { ...entry, status: 'closing' } : entry)),
    }));
  }

  function unmountScreen(key: number): void {
    store.setState(({ stack }) => ({ stack: stack.filter((entry) => entry.key !== key) }));
  }

  function openSheet(content: ReactNode, { isDismissible } = { isDismissible: true }): void {
    // A sheet would open behind a keyboard that is already showing.
    Keyboard.dismiss();
    store.setState({ sheet: { key: createKey(), content, isOpen: true, isDismissible } });
  }

  function closeSheet(): void {
    Keyboard.dismiss();
    store.setState(({ sheet }) => ({ sheet: sheet && { ...sheet, isOpen: false } }));
  }

  function unmountSheet(): void {
    store.setState(({ sheet }) => ({ sheet: sheet?.isOpen ? sheet : null }));
  }

  function goBack(): boolean {
    const state = store.getState();
    const topEntry = getTopEntry(state);
    if (state.sheet?.isOpen) {
      if (state.sheet.isDismissible) {
        closeSheet();
      }
    } else if (topEntry) {
      closeScreen(topEntry.key);
    } else if (state.tab !== 'history') {
      selectTab('history');
    } else {
      return false;
    }
    return true;
  }

  return {
    store,
    selectTab,
    pushRoute,
    replaceStack,
    closeScreen,
    unmountScreen,
    openSheet,
    closeSheet,
    unmountSheet,
    goBack,
  };
}
