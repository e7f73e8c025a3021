import { isPass, type EventType, type StatEvent } from '../game/events';
import type { Game } from '../game/game';
import type { GameChange } from '../game/gameChange';
import { updateEvent } from '../game/recording';
import { getEventDefinition } from '../sports/eventDefinitions';
import type { ScoreVariant, ScoringSystem } from '../sports/scoringSystem';
import { getScoringSystem } from '../sports/scoringSystems';

/** The two fields of an event that hold a player. */
export type PlayerField = 'playerId' | 'assistPlayerId';

function findVariant(system: ScoringSystem, type: EventType): ScoreVariant | undefined {
  return system.scoreVariants?.find((variant) => variant.type === type);
}

function getBaseType(system: ScoringSystem, type: EventType): EventType {
  return findVariant(system, type)?.baseType ?? type;
}

/** Returns the kinds of score that an event of `type` is or can become. */
export function listScoreKinds(system: ScoringSystem, type: EventType): ScoreVariant[] {
  const baseType = getBaseType(system, type);
  return system.scoreVariants?.filter((variant) => variant.baseType === baseType) ?? [];
}

export function canHavePlayer(system: ScoringSystem, type: EventType): boolean {
  return !isPass(type) && !findVariant(system, type)?.hasNoPlayer;
}

export function canHaveAssist(system: ScoringSystem, type: EventType): boolean {
  return system.assistedTypes?.includes(type) ?? false;
}

/** Returns the players that `event` keeps when it gets the side and the type of `next`. */
export function getKeptPlayers(
  system: ScoringSystem,
  event: StatEvent,
  next: Pick<StatEvent, 'side' | 'type'>,
): Pick<StatEvent, PlayerField> {
  const isSameSide = next.side === event.side;
  return {
    playerId: isSameSide && canHavePlayer(system, next.type) ? event.playerId : null,
    assistPlayerId: isSameSide && canHaveAssist(system, next.type) ? event.assistPlayerId : null,
  };
}

/**
 * Sets or clears one player of an event. Nobody assists their own score, and an own goal or a
 * penalty try that gets a scorer becomes an ordinary one.
 */
export function assignPlayer(
  game: Game,
  event: StatEvent,
  field: PlayerField,
  playerId: string | null,
): GameChange {
  const system = getScoringSystem(game);
  const otherField = field === 'playerId' ? 'assistPlayerId' : 'playerId';
  const getsScorer = field === 'playerId' && playerId !== null;
  const type =
    getsScorer && !canHavePlayer(system, event.type) ? getBaseType(system, event.type) : event.type;
  const nextEvent = {
    ...event,
    type,
    [field]: playerId,
    [otherField]: event[otherField] === playerId ? null : event[otherField],
  };
  const change = updateEvent(game, event, {
    type,
    ...getKeptPlayers(system, nextEvent, nextEvent),
  });
  // Unchanged counts keep their identity, so that a toast such as End set is not withdrawn.
  return type === event.type
    ? { ...change, game: { ...change.game, periodCounts: game.periodCounts } }
    : change;
}

/** Turns a score into another of its kinds, or back into an ordinary one. */
export function assignScoreKind(game: Game, event: StatEvent, type: EventType): GameChange {
  const system = getScoringSystem(game);
  if (getBaseType(system, type) !== getBaseType(system, event.type)) {
    return { game };
  }
  return updateEvent(game, event, { type, ...getKeptPlayers(system, event, { ...event, type }) });
}

interface TeamPromptSettings {
  hasPlayers: boolean;
  isAutoAsk: boolean;
}

/** Decides how Live Game asks who made an event of `type`, for which `canHavePlayer` is true. */
export function getPromptKind(
  system: ScoringSystem,
  type: EventType,
  { hasPlayers, isAutoAsk }: TeamPromptSettings,
): 'none' | 'toast' | 'sheet' {
  if (isAutoAsk) {
    return 'sheet';
  }
  const isRareScore = !system.isHighScoring && getEventDefinition(system, type).role === 'score';
  return hasPlayers || isRareScore ? 'toast' : 'none';
}
