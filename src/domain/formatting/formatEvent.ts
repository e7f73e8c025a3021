import type { EventInput } from '../game/events';
import type { GameFacts } from '../game/game';
import { getEventDefinition } from '../sports/eventDefinitions';
import { getScoringSystem } from '../sports/scoringSystems';
import { getDistinctName } from '../teams/names';

/** Formats as "Hawks Goal". */
export function formatEventName(game: GameFacts, { side, type }: EventInput): string {
  const { label } = getEventDefinition(getScoringSystem(game), type);
  return `${getDistinctName(game.teams, side)} ${label}`;
}
