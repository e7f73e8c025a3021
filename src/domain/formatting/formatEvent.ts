import type { EventInput } from '../game/events';
import type { GameFacts } from '../game/game';
import { getOpponent, type Side } from '../game/sides';
import { getEventDefinition } from '../sports/eventDefinitions';
import type { ScoreVariant } from '../sports/scoringSystem';
import { getScoringSystem } from '../sports/scoringSystems';
import { getDistinctName } from '../teams/names';

/** Formats as "Hawks Goal". */
export function formatEventName(game: GameFacts, { side, type }: EventInput): string {
  const { label } = getEventDefinition(getScoringSystem(game), type);
  return `${getDistinctName(game.teams, side)} ${label}`;
}

/** Formats a kind of score for `side` as "Own goal by Owls" or "Empty net". */
export function formatScoreKind(
  { teams }: GameFacts,
  side: Side,
  { label, shortLabel = label, isByOpponent }: ScoreVariant,
): string {
  return isByOpponent ? `${label} by ${getDistinctName(teams, getOpponent(side))}` : shortLabel;
}
