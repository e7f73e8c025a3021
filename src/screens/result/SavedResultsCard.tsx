import type { ReactNode } from 'react';
import { formatCount } from '../../domain/formatting/format';
import { formatScoreline } from '../../domain/formatting/formatScore';
import type { Game } from '../../domain/game/game';
import { Card } from '../../ui/layout/Card';
import { FittedText } from '../../ui/text/FittedText';

/** Shows how far through a round the user is. `games` are in the order of saving. */
export function SavedResultsCard({ games }: { games: Game[] }): ReactNode {
  return (
    <Card title={`${formatCount(games.length, 'result')} saved`} testID="result.saved">
      {[...games].reverse().map((game) => (
        <FittedText key={game.id} text={formatScoreline(game)} maxLines={3} isMuted />
      ))}
    </Card>
  );
}
