import { selectLatestClosedSegment } from '../../database/queries/segmentQueries';
import { getEventCounts, hasAnyEvent } from '../../domain/game/eventCounts';
import type { Game } from '../../domain/game/game';
import { voidEvent } from '../../domain/game/recording';
import { formatUndoMessage, undoEvent, type UndoTarget } from '../../domain/game/undo';
import type { Database } from '../../services/Database';
import type { Stores } from '../stores';
import { playHaptic, showToast } from './feedback';
import { changeLiveGame } from './gameChanges';

function selectUndoTarget(database: Database, game: Game): UndoTarget | null {
  const event = game.latestEvent;
  if (!event) {
    return null;
  }
  return {
    event,
    isOnlyEventInPeriod: !hasAnyEvent(getEventCounts(voidEvent(game, event).game, event.period)),
    latestClosedSegment: selectLatestClosedSegment(database, game.id),
  };
}

export function undoLastEvent(stores: Stores): void {
  const change = changeLiveGame(stores, (game, timestamp) => {
    const target = selectUndoTarget(stores.database, game);
    return target ? undoEvent(game, target, timestamp) : { game };
  });
  const event = change?.events?.[0];
  if (change && event) {
    showToast(stores, { kind: 'undo', message: formatUndoMessage(change.game, event) });
    playHaptic(stores, 'undo');
  }
}
