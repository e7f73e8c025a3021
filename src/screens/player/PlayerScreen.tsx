import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import type { TeamFilter } from '../../domain/teams/teamFilter';

export function PlayerScreen({
  playerId,
}: {
  playerId: string;
  initialFilter?: TeamFilter;
}): ReactNode {
  return <Screen key={playerId} testID="player" />;
}
