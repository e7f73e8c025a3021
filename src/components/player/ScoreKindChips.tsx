import type { ReactNode } from 'react';
import type { EventType, StatEvent } from '../../domain/game/events';
import type { Game } from '../../domain/game/game';
import { getOpponent } from '../../domain/game/sides';
import { listScoreKinds } from '../../domain/players/attribution';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import { getDistinctName } from '../../domain/teams/names';
import { Chip, ChipGroup } from '../../ui/controls/Chip';

interface ScoreKindChipsProps {
  game: Game;
  event: StatEvent;
  onSelect(type: EventType): void;
}

/** Own goal, Empty net and the like. Tapping the selected one makes the score ordinary again. */
export function ScoreKindChips({ game, event, onSelect }: ScoreKindChipsProps): ReactNode {
  const kinds = listScoreKinds(getScoringSystem(game), event.type);
  const opponentName = getDistinctName(game.teams, getOpponent(event.side));
  if (kinds.length === 0) {
    return null;
  }
  return (
    <ChipGroup label="Kind of score">
      {kinds.map(({ type, baseType, label, shortLabel = label, isByOpponent }) => (
        <Chip
          key={type}
          label={isByOpponent ? `${label} by ${opponentName}` : shortLabel}
          role="switch"
          isSelected={type === event.type}
          isOnSurface
          onPress={() => onSelect(type === event.type ? baseType : type)}
          testID={`player.${type}`}
        />
      ))}
    </ChipGroup>
  );
}
