import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { MAX_SEGMENT_MS } from '../domain/game/possession';
import { hasOpenSheet, isLiveGameInStack } from '../navigation/navigation';
import { useNavigation, useNavigationState } from '../navigation/NavigationContext';
import { useIsForeground } from '../navigation/useIsForeground';
import { clearIdleClockNotice } from '../state/actions/corrections/checkActions';
import { enforceSegmentCap } from '../state/actions/live/liveActions';
import { readLiveTimestamp } from '../state/clock';
import { hideToast } from '../state/feedback';
import { getUnfinishedGame } from '../state/stores';
import { useGameStore, useStores, useToast } from '../state/StoresContext';
import { IdleClockSheet } from './IdleClockSheet';
import { useClockSync } from './useClockSync';

const TOAST_DURATION_MS = { info: 3000, undo: 2000, success: 3000, error: 4000 };
const ACTION_TOAST_DURATION_MS = 8000;
/** A timer can fire slightly before the uptime clock reaches its deadline. */
const CAP_TIMER_MARGIN_MS = 500;

function useSystemBack(): void {
  const { backHandler } = useStores().services;
  const navigation = useNavigation();
  useEffect(() => backHandler.addListener(navigation.goBack), [backHandler, navigation]);
}

function useKeepAwake(): void {
  const { keepAwake } = useStores().services;
  const hasUnfinishedGame = useGameStore((state) => getUnfinishedGame(state) !== null);
  const isTracking = useNavigationState(isLiveGameInStack) && hasUnfinishedGame;
  useEffect(() => {
    if (!isTracking) {
      return;
    }
    keepAwake.setEnabled(true);
    return () => keepAwake.setEnabled(false);
  }, [keepAwake, isTracking]);
}

/** Applies the 6-hour cap on return to the foreground, and when it is reached in the foreground. */
function useSegmentCap(): void {
  const stores = useStores();
  const isForeground = useIsForeground();
  const segmentStartedAt = useGameStore((state) => state.liveGame?.openSegment?.startedAt);
  useEffect(() => {
    if (segmentStartedAt === undefined || !isForeground) {
      return;
    }
    const remainingMs = segmentStartedAt + MAX_SEGMENT_MS - readLiveTimestamp(stores);
    if (remainingMs <= 0) {
      enforceSegmentCap(stores);
      return;
    }
    const timer = setTimeout(() => enforceSegmentCap(stores), remainingMs + CAP_TIMER_MARGIN_MS);
    return () => clearTimeout(timer);
  }, [stores, segmentStartedAt, isForeground]);
}

/** Waits for any other sheet to close, so that it never discards typed text or hides progress. */
function useIdleClockSheet(): void {
  const stores = useStores();
  const navigation = useNavigation();
  const notice = useGameStore((state) => state.idleClockNotice);
  const isSheetOpen = useNavigationState(hasOpenSheet);
  useEffect(() => {
    if (notice && !isSheetOpen) {
      navigation.openSheet(<IdleClockSheet notice={notice} />);
      clearIdleClockNotice(stores);
    }
  }, [stores, navigation, notice, isSheetOpen]);
}

function useToastLifetime(): void {
  const stores = useStores();
  const toast = useToast();
  useEffect(() => {
    if (!toast) {
      return;
    }
    const { kind, message, action } = toast;
    AccessibilityInfo.announceForAccessibility(action ? `${message}. ${action.label}` : message);
    const durationMs = action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS[kind];
    const timer = setTimeout(() => hideToast(stores), durationMs);
    return () => clearTimeout(timer);
  }, [stores, toast]);
}

/** Runs the effects that belong to no single screen. As a leaf, it re-renders nothing else. */
export function AppEffects(): null {
  useSystemBack();
  useKeepAwake();
  useClockSync();
  useSegmentCap();
  useIdleClockSheet();
  useToastLifetime();
  return null;
}
