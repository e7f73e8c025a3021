import { getPossessionMs } from '../domain/possession';
import type { ByTeam } from '../domain/team';
import { readLiveTimestamp } from '../state/clock';
import { useLiveGame, useStores } from '../state/StoresContext';
import { useClockTick } from './useClockTick';

/** Returns the live game's possession times and keeps them current. A stat tap does not re-render. */
export function useLivePossessionMs(): ByTeam<number> {
  const stores = useStores();
  const clock = useLiveGame(({ possessionMs, openSegment }) => ({ possessionMs, openSegment }));
  const possessionMs = getPossessionMs(clock, readLiveTimestamp(stores));
  useClockTick(clock.openSegment && possessionMs[clock.openSegment.team]);
  return possessionMs;
}
