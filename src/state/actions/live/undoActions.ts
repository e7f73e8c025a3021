import { selectLatestSegments } from '../../../database/queries/segmentQueries';
import { canRevertPossession, undoEvent } from '../../../domain/corrections/undo';
import { formatEventName } from '../../../domain/formatting/formatEvent';
import type { StatEvent } from '../../../domain/game/events';
import type { Game } from '../../../domain/game/game';
import { getPeriodName } from '../../../domain/periods/periods';
import type { Stores } from '../../stores';
import { changeLiveGame } from '../../writes/gameChanges';
import { offerPutBack, putBackEvent } from '../corrections/putBackActions';

function formatUndoMessage(game: Game, event: StatEvent): string {
  const message = `Undid ${formatEventName(game, event)}`;
  return event.period === game.currentPeriod
    ? message
    : `${message} (${getPeriodName(game, event.period)})`;
}

export function undoLastEvent(stores: Stores): void {
  const earlierGame = stores.gameStore.getState().liveGame;
  const change = changeLiveGame(stores, (game, timestamp) => {
    const segments = canRevertPossession(game)
      ? selectLatestSegments(stores.database, game.id, 2)
      : [];
    return undoEvent(game, segments, timestamp);
  });
  const event = change?.events?.[0];
  if (change && event) {
    offerPutBack(stores, formatUndoMessage(change.game, event), () =>
      putBackEvent(stores, change.game.id, event.sequence, earlierGame),
    );
  }
}
