import { useCallback } from 'react';
import { selectEventCounts } from '../../database/queries/eventQueries';
import type { EventCounts } from '../../domain/game/events';
import type { Game } from '../../domain/game/game';
import type { BySide } from '../../domain/game/sides';
import type { Database } from '../../services/Database';
import { useFocusedQuery } from './useFocusedQuery';

/** Returns the counts of one period, or of the full game when `period` is null. */
export function useEventCounts(game: Game, period: number | null): BySide<EventCounts> {
  const periodCounts = useFocusedQuery(
    useCallback(
      (database: Database) =>
        period === null ? null : selectEventCounts(database, game.id, period),
      [game.id, period],
    ),
  );
  return periodCounts ?? game.eventCounts;
}
