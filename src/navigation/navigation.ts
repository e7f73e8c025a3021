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

interface SheetOptions {
  isDismissible: boolean;
  /** For a sheet that is answered between two stat taps. It appears and disappears with no slide. */
  isRapid: boolean;
}

interface SheetEntry extends SheetOptions {
  key: number;
  content: ReactNode;
  /** False while the sheet animates out. */
  isOpen: boolean;
}

/** The question before unsaved input is lost. It is not a `SheetEntry`, so the form stays mounted. */
interface DiscardPromptEntry {
  /** The key of the screen or sheet that Discard closes. */
  formKey: number;
  /** False while the prompt animates out. */
  isOpen: boolean;
}

export interface NavigationState {
  tab: TabName;
  stack: StackEntry[];
  sheet: SheetEntry | null;
  discardPrompt: DiscardPromptEntry | null;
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
  openSheet(content: ReactNode, options?: Partial<SheetOptions>): void;
  closeSheet(): void;
  unmountSheet(): void;
  /** Marks the screen or sheet `key` as holding unsaved input, until the result is called. */
  addDiscardGuard(key: number): () => void;
  /** Closes the screen or sheet `key`. If it holds unsaved input, asks instead and returns false. */
  requestClose(key: number): boolean;
  confirmDiscard(): void;
  closeDiscardPrompt(): void;
  unmountDiscardPrompt(): void;
  /** Closes a sheet, else a screen, else returns to History. Returns false if already there. */
  goBack(): boolean;
}

export function getTopEntry({ stack }: NavigationState): StackEntry | undefined {
  return stack.filter((entry) => entry.status === 'open').at(-1);
}

export function isLiveGameInStack({ stack }: NavigationState): boolean {
  return stack.some(({ route, status }) => route.name === 'liveGame' && status === 'open');
}

export function hasOpenSheet({ sheet, discardPrompt }: NavigationState): boolean {
  return sheet?.isOpen === true || discardPrompt?.isOpen === true;
}

export function createNavigation(initialRoutes: Route[]): Navigation {
  let lastKey = 0;
  const discardGuards = new Set<{ key: number }>();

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
    discardPrompt: null,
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

  function openSheet(content: ReactNode, options: Partial<SheetOptions> = {}): void {
    const { isDismissible = true, isRapid = false } = options;
    // A sheet would open behind a keyboard that is already showing.
    Keyboard.dismiss();
    closeDiscardPrompt();
    store.setState({ sheet: { key: createKey(), content, isOpen: true, isDismissible, isRapid } });
  }

  function closeSheet(): void {
    Keyboard.dismiss();
    closeDiscardPrompt();
    store.setState(({ sheet }) => ({ sheet: sheet && { ...sheet, isOpen: false } }));
  }

  function unmountSheet(): void {
    store.setState(({ sheet }) => ({ sheet: sheet?.isOpen ? sheet : null }));
  }

  function addDiscardGuard(key: number): () => void {
    const guard = { key };
    discardGuards.add(guard);
    return () => discardGuards.delete(guard);
  }

  function closeEntry(key: number): void {
    if (store.getState().sheet?.key === key) {
      closeSheet();
    } else {
      closeScreen(key);
    }
  }

  function requestClose(key: number): boolean {
    if ([...discardGuards].some((guard) => guard.key === key)) {
      Keyboard.dismiss();
      store.setState({ discardPrompt: { formKey: key, isOpen: true } });
      return false;
    }
    closeEntry(key);
    return true;
  }

  function confirmDiscard(): void {
    const { discardPrompt } = store.getState();
    if (discardPrompt?.isOpen) {
      closeDiscardPrompt();
      closeEntry(discardPrompt.formKey);
    }
  }

  function closeDiscardPrompt(): void {
    store.setState(({ discardPrompt }) => ({
      discardPrompt: discardPrompt && { ...discardPrompt, isOpen: false },
    }));
  }

  function unmountDiscardPrompt(): void {
    store.setState(({ discardPrompt }) => ({
      discardPrompt: discardPrompt?.isOpen ? discardPrompt : null,
    }));
  }

  function goBack(): boolean {
    const state = store.getState();
    const topEntry = getTopEntry(state);
    if (state.discardPrompt?.isOpen) {
      closeDiscardPrompt();
    } else if (state.sheet?.isOpen) {
      if (state.sheet.isDismissible) {
        requestClose(state.sheet.key);
      }
    } else if (topEntry) {
      requestClose(topEntry.key);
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
    addDiscardGuard,
    requestClose,
    confirmDiscard,
    closeDiscardPrompt,
    unmountDiscardPrompt,
    goBack,
  };
}
