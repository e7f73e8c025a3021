import type { ReactNode } from 'react';
import { HeaderBadge } from '../../components/HeaderBadge';
import { useLiveTimes } from '../../components/game/LiveClock';
import { formatDuration, joinDetails } from '../../domain/formatting/format';
import { getLiveStatus } from '../../domain/game/gameStatus';
import { useLiveGame } from '../../state/StoresContext';

export function StatusBadge(): ReactNode {
  const status = useLiveGame(getLiveStatus);
  const { periodElapsedMs } = useLiveTimes();
  const time = periodElapsedMs === null ? null : formatDuration(periodElapsedMs);
  return (
    <HeaderBadge label={joinDetails(status.label, time)} kind={status.kind} testID="live.status" />
  );
}
