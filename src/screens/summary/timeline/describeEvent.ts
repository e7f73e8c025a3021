import type { StatEvent } from '../../../domain/game/events';
import type { Game } from '../../../domain/game/game';
import { findPlayer, type PlayerDirectory } from '../../../domain/players/playerNames';
import { getEventDefinition } from '../../../domain/sports/eventDefinitions';
import { getScoringSystem } from '../../../domain/sports/scoringSystems';
import { getDistinctName, isolateName } from '../../../domain/teams/names';
import { formatEventTime } from '../../../domain/timeline/timeline';

interface EventDescription {
  title: string;
  details: string[];
  time: string;
  /** What a screen reader says. */
  label: string;
}

/** A score is titled with its scorer, and any other event with its type. */
export function describeEvent(
  game: Game,
  event: StatEvent,
  scoreText: string | null,
  directory: PlayerDirectory,
): EventDescription {
  const system = getScoringSystem(game);
  const { label, role } = getEventDefinition(system, event.type);
  const playerName = findPlayer(directory, event.playerId)?.name ?? null;
  const assistName = findPlayer(directory, event.assistPlayerId)?.name ?? null;
  const assistText = assistName === null ? null : `Assist: ${isolateName(assistName)}`;

  const isTitledByPlayer = role === 'score' && playerName !== null && !event.isVoided;
  const isOnlyKindOfScore = system.events.every(
    (definition) => (definition.role === 'score') === (definition.type === event.type),
  );
  const kindText = isOnlyKindOfScore ? null : label;

  const time = formatEventTime(game, event);
  const teamName = getDistinctName(game.teams, event.side);
  return {
    title: isTitledByPlayer ? playerName : label,
    details: [isTitledByPlayer ? kindText : playerName, assistText].filter((text) => text !== null),
    time,
    label: [label, teamName, time, scoreText, playerName, assistText].filter(Boolean).join(', '),
  };
}
