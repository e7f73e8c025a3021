import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { useClockTick } from '../../../components/game/useClockTick';
import { getPossessionStatistics } from '../../../domain/statistics/possessionTally';
import { readGameTimestamp } from '../../../state/clock';
import { useStores } from '../../../state/StoresContext';
import type { ScopeProps } from './ScopeProps';

/** The current game timestamp. Only the components that read it re-render as the clock runs. */
export const TimestampContext = createContext(0);

/** Updates `TimestampContext` at each whole second of the scope's running possession time. */
export function RunningClock({
  analysis: { game },
  scope: { possessionTally },
  children,
}: PropsWithChildren<ScopeProps>): ReactNode {
  const timestamp = readGameTimestamp(useStores(), game);
  const { openSegment } = possessionTally;
  useClockTick(
    openSegment &&
      getPossessionStatistics(possessionTally, timestamp)[openSegment.side].possessionMs,
  );
  return <TimestampContext value={timestamp}>{children}</TimestampContext>;
}
