import type { ReactNode } from 'react';
import { formatScoreKind } from '../../domain/formatting/formatEvent';
import type { EventType, StatEvent } from '../../domain/game/events';
import type { Game } from '../../domain/game/game';
import { listScoreKinds } from '../../domain/players/attribution';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import { Chip, ChipGroup } from '../../ui/controls/Chip';

interface ScoreKindChipsProps {
  game: Game;
  event: StatEvent;
  onSelect(type: EventType): void;
}

/** Own goal, Empty net and the like. Tapping the selected one makes the score ordinary again. */
export function ScoreKindChips({ game, event, onSelect }: ScoreKindChipsProps): ReactNode {
  const kinds = listScoreKinds(getScoringSystem(game), event.type);
  if (kinds.length === 0) {
    return null;
  }
  return (
    <ChipGroup label="Kind of score">
      {kinds.map((kind) => (
        <Chip
          key={kind.type}
          label={formatScoreKind(game, event.side, kind)}
          role="switch"
          isSelected={kind.type === event.type}
          isOnSurface
          onPress={() => onSelect(kind.type === event.type ? kind.baseType : kind.type)}
          testID={`player.${kind.type}`}
        />
      ))}
    </ChipGroup>
  );
}
