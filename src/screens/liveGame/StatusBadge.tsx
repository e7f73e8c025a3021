import type { ReactNode } from 'react';
import { HeaderBadge } from '../../components/HeaderBadge';
import { useClockTick } from '../../components/useClockTick';
import { formatDuration, joinDetails } from '../../domain/format';
import { getLiveStatus } from '../../domain/gameStatus';
import { readLiveTimestamp } from '../../state/clock';
import { useLiveGame, useStores } from '../../state/StoresContext';

export function StatusBadge(): ReactNode {
  const stores = useStores();
  const status = useLiveGame(getLiveStatus);
  const elapsedMs =
    status.kind === 'playing' ? readLiveTimestamp(stores) - status.periodStartedAt : null;
  useClockTick(elapsedMs);
  const label = joinDetails(status.label, elapsedMs === null ? null : formatDuration(elapsedMs));
  return <HeaderBadge label={label} kind={status.kind} testID="live.status" />;
}
