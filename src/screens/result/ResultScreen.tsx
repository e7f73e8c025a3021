import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function ResultScreen({ gameId }: { gameId?: string; competitionName?: string }): ReactNode {
  return <Screen key={gameId} testID="result" />;
}
