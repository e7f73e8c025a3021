import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MAX_CLOCK_DRIFT_MS } from '../domain/game/gameClock';
import { useIsForeground } from '../navigation/useIsForeground';
import { saveWallClockChange } from '../state/actions/live/clockActions';
import { getUnfinishedGame } from '../state/stores';
import { useGameStore, useStores } from '../state/StoresContext';

const POLL_INTERVAL_MS = 1000;

/** Watches for a change of the phone's clock while a game is unfinished. No event reports one. */
export function useClockSync(): void {
  const stores = useStores();
  const isForeground = useIsForeground();
  const hasUnfinishedGame = useGameStore((state) => getUnfinishedGame(state) !== null);

  useEffect(() => {
    // Saved in the listener itself, because the system can end the app before the next render.
    const subscription = AppState.addEventListener('change', () => saveWallClockChange(stores));
    return () => subscription.remove();
  }, [stores]);

  useEffect(() => {
    if (!hasUnfinishedGame || !isForeground) {
      return;
    }
    const { clock } = stores.services;
    let previousWallClockMs = clock.getWallClockMs();
    const timer = setInterval(() => {
      const wallClockMs = clock.getWallClockMs();
      if (Math.abs(wallClockMs - previousWallClockMs - POLL_INTERVAL_MS) > MAX_CLOCK_DRIFT_MS) {
        saveWallClockChange(stores);
      }
      previousWallClockMs = wallClockMs;
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [stores, hasUnfinishedGame, isForeground]);
}
