import * as v from 'valibot';
import { createEventTypeSchema } from '../../domain/fieldSchemas';
import { countEvents } from '../../domain/game/eventCounts';
import { findLatestEvent } from '../../domain/game/events';
import type { GameRecord } from '../../domain/game/game';
import { getScoringSystem } from '../../domain/sports/scoringSystems';
import type { Database } from '../../services/Database';
import { selectEvents } from './eventQueries';
import type { StoredGame } from './gameRows';
import { selectSegments } from './segmentQueries';

/**
 * Reads the rows of `game` once, and derives its other fields from them. Throws a ValiError for a
 * damaged row, or an event of a type that the game's system lacks.
 */
export function selectRecordOfGame(database: Database, game: StoredGame): GameRecord {
  const events = selectEvents(database, game.id);
  const segments = selectSegments(database, game.id);
  const eventTypes = new Set(events.map((event) => event.type));
  v.assert(v.set(createEventTypeSchema(getScoringSystem(game))), eventTypes);
  return {
    game: {
      ...game,
      periodCounts: countEvents(events),
      latestEvent: findLatestEvent(events),
      openSegment: segments.find((segment) => segment.endedAt === null) ?? null,
    },
    events,
    segments,
  };
}
