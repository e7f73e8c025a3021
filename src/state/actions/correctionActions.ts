import { selectEvent, selectLatestMatchingEvent } from '../../database/queries/eventQueries';
import {
  selectClosedSegment,
  selectLatestClosedSegment,
} from '../../database/queries/segmentQueries';
import {
  addCorrection,
  correctEvent,
  correctSegment,
  removeSegment,
  type SegmentCorrection,
} from '../../domain/game/corrections';
import type { EventInput } from '../../domain/game/events';
import type { Game } from '../../domain/game/game';
import type { GameChange } from '../../domain/game/gameChange';
import { voidEvent } from '../../domain/game/recording';
import { getDurationMs } from '../../domain/game/possession';
import { playHaptic } from './feedback';
import { changeGame } from './gameChanges';
import type { IdleClockNotice, Stores } from '../stores';

// A null `period` stands for the full game. A boolean result is false if the write failed.

/** Reads a row inside the transaction and changes it. Does nothing if the row no longer exists. */
function changeRow<Row>(
  stores: Stores,
  gameId: string,
  selectRow: () => Row | null,
  getChange: (game: Game, row: Row) => GameChange,
): boolean {
  const change = changeGame(stores, gameId, (game) => {
    const row = selectRow();
    return row ? getChange(game, row) : { game };
  });
  return change !== null;
}

export function incrementCount(
  stores: Stores,
  gameId: string,
  input: EventInput,
  period: number | null,
): void {
  const change = changeGame(stores, gameId, (game, timestamp) =>
    addCorrection(game, input, period, timestamp),
  );
  if (change) {
    playHaptic(stores, 'stat');
  }
}

/** Voids the latest event of `play`. The result is `noSuchEvent` when the period has none. */
export function decrementCount(
  stores: Stores,
  gameId: string,
  input: EventInput,
  period: number | null,
): 'saved' | 'failed' | 'noSuchEvent' {
  const change = changeGame(stores, gameId, (game) => {
    const event = selectLatestMatchingEvent(stores.database, gameId, input, period);
    return event ? voidEvent(game, event) : { game };
  });
  if (!change) {
    return 'failed';
  }
  const isVoided = Boolean(change.events?.length);
  playHaptic(stores, isVoided ? 'undo' : 'error');
  return isVoided ? 'saved' : 'noSuchEvent';
}

export function editTimelineEvent(
  stores: Stores,
  gameId: string,
  sequence: number,
  input: EventInput,
): boolean {
  return changeRow(
    stores,
    gameId,
    () => selectEvent(stores.database, gameId, sequence),
    (game, event) => correctEvent(game, event, input),
  );
}

export function removeTimelineEvent(stores: Stores, gameId: string, sequence: number): boolean {
  return changeRow(stores, gameId, () => selectEvent(stores.database, gameId, sequence), voidEvent);
}

export function editTimelineSegment(
  stores: Stores,
  gameId: string,
  sequence: number,
  correction: SegmentCorrection,
): boolean {
  const { database } = stores;
  return changeRow(
    stores,
    gameId,
    () => selectClosedSegment(database, gameId, sequence),
    (game, segment) => {
      const isLatest = selectLatestClosedSegment(database, gameId)?.sequence === sequence;
      return correctSegment(game, segment, correction, isLatest);
    },
  );
}

export function removeTimelineSegment(stores: Stores, gameId: string, sequence: number): boolean {
  return changeRow(
    stores,
    gameId,
    () => selectClosedSegment(stores.database, gameId, sequence),
    removeSegment,
  );
}

/** Shortens the segment so that it ends at the last tap. */
export function removeIdleTime(
  stores: Stores,
  { game, segment, idleMs }: IdleClockNotice,
): boolean {
  const correction = { side: segment.side, durationMs: getDurationMs(segment) - idleMs };
  return editTimelineSegment(stores, game.id, segment.sequence, correction);
}

export function clearIdleClockNotice({ gameStore }: Stores): void {
  gameStore.setState({ idleClockNotice: null });
}
