import { useClockTick } from '../../../components/game/useClockTick';
import type { Game } from '../../../domain/game/game';
import {
  getPossessionStatistics,
  type PossessionTally,
} from '../../../domain/statistics/possessionTally';
import { readGameTimestamp } from '../../../state/clock';
import { useStores } from '../../../state/StoresContext';

/** Returns the game timestamp, and re-renders as each second of `tally`'s running time passes. */
export function useRunningTimestamp(game: Game, tally: PossessionTally | null): number {
  const timestamp = readGameTimestamp(useStores(), game);
  useClockTick(
    tally?.openSegment
      ? getPossessionStatistics(tally, timestamp)[tally.openSegment.side].possessionMs
      : null,
  );
  return timestamp;
}
