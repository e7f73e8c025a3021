import type { ReactNode } from 'react';
import { AddResultScreen } from './AddResultScreen';
import { EditResultScreen } from './EditResultScreen';

interface ResultScreenProps {
  gameId?: string;
  competitionName?: string;
}

/** Edits the entered result `gameId`, or adds one, to `competitionName` if that is set. */
export function ResultScreen({ gameId, competitionName }: ResultScreenProps): ReactNode {
  return gameId === undefined ? (
    <AddResultScreen competitionName={competitionName} />
  ) : (
    <EditResultScreen gameId={gameId} />
  );
}
