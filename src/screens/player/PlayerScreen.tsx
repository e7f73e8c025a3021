import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function PlayerScreen({ playerId }: { playerId: string }): ReactNode {
  return <Screen key={playerId} testID="player" />;
}
