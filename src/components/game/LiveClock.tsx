import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { getShownClockStart } from '../../domain/game/gameStatus';
import { getPossessionMs } from '../../domain/game/possession';
import type { BySide } from '../../domain/game/sides';
import { readLiveTimestamp } from '../../state/clock';
import { useLiveGame, useStores } from '../../state/StoresContext';
import { useClockTick } from './useClockTick';

interface LiveTimes {
  possessionMs: BySide<number>;
  /** Null when the status badge shows no time. */
  periodElapsedMs: number | null;
}

const LiveTimesContext = createContext<LiveTimes>({
  possessionMs: { 1: 0, 2: 0 },
  periodElapsedMs: null,
});

/**
 * Keeps the live game's times current with one render a second, in step with the possession clock
 * while it runs. Only the components that call `useLiveTimes` re-render.
 */
export function LiveClock({ children }: PropsWithChildren): ReactNode {
  const clock = useLiveGame(({ possessionMs, openSegment }) => ({ possessionMs, openSegment }));
  const timestamp = readLiveTimestamp(useStores());
  const possessionMs = getPossessionMs(clock, timestamp);
  const clockStart = useLiveGame((game) => getShownClockStart(game, timestamp));
  const periodElapsedMs = clockStart === null ? null : timestamp - clockStart;
  useClockTick(clock.openSegment ? possessionMs[clock.openSegment.side] : periodElapsedMs);
  return <LiveTimesContext value={{ possessionMs, periodElapsedMs }}>{children}</LiveTimesContext>;
}

export function useLiveTimes(): LiveTimes {
  return use(LiveTimesContext);
}
