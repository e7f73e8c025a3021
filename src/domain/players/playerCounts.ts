import type { EventCounts } from '../game/eventCounts';
import type { StatEvent } from '../game/events';
import type { Side } from '../game/sides';

/** What one player did in one game. */
export interface PlayerCounts {
  playerId: string;
  side: Side;
  eventCounts: EventCounts;
  assistCount: number;
}

/** Returns an entry for each player and side that has a non-voided event or an assist. */
export function countPlayerEvents(events: StatEvent[]): PlayerCounts[] {
  const entriesByKey = new Map<string, PlayerCounts>();

  function getEntry(playerId: string, side: Side): PlayerCounts {
    const key = `${side}:${playerId}`;
    const entry = entriesByKey.get(key) ?? { playerId, side, eventCounts: {}, assistCount: 0 };
    entriesByKey.set(key, entry);
    return entry;
  }

  for (const { side, type, playerId, assistPlayerId } of events.filter(
    (event) => !event.isVoided,
  )) {
    if (playerId !== null) {
      const { eventCounts } = getEntry(playerId, side);
      eventCounts[type] = (eventCounts[type] ?? 0) + 1;
    }
    if (assistPlayerId !== null) {
      getEntry(assistPlayerId, side).assistCount += 1;
    }
  }
  return Array.from(entriesByKey.values());
}

/** Returns true when a non-voided event has a player or an assist. */
export function hasPlayerEvents(events: StatEvent[]): boolean {
  return events.some(
    (event) => !event.isVoided && (event.playerId ?? event.assistPlayerId) !== null,
  );
}
