import {
  selectEvent,
  selectLatestMatchingEvent,
  selectVoidedEvent,
} from '../../../database/queries/eventQueries';
import {
  addCorrection,
  correctEvent,
  type EventCorrection,
} from '../../../domain/corrections/corrections';
import { restoreEvent } from '../../../domain/corrections/restoration';
import {
  correctSegment,
  findClosedSegment,
  voidSegment,
  type SegmentCorrection,
} from '../../../domain/corrections/segmentCorrections';
import { formatDuration } from '../../../domain/formatting/format';
import { formatEventName } from '../../../domain/formatting/formatEvent';
import type { EventInput, StatEvent } from '../../../domain/game/events';
import type { Game } from '../../../domain/game/game';
import { getDurationMs, isClosedSegment } from '../../../domain/game/possession';
import { voidEvent } from '../../../domain/game/recording';
import { listScoreKinds } from '../../../domain/players/attribution';
import { getScoringSystem } from '../../../domain/sports/scoringSystems';
import { getDistinctName } from '../../../domain/teams/names';
import { playHaptic } from '../../feedback';
import type { Stores } from '../../stores';
import { changeGame, changeGameRecord } from '../../writes/gameChanges';
import { offerPutBack, putBackEvent, putBackSegment, type SegmentRemoval } from './putBackActions';

// A null `period` stands for the full game. A boolean result is false if the write failed. An
// action on a row that is missing or already voided has no effect.

interface VoidResult {
  /** Null when `selectRow` found none. */
  event: StatEvent | null;
  earlierGame: Game;
}

/** Voids the event that `selectRow` reads inside the transaction. Returns null on failure. */
function voidStoredEvent(
  stores: Stores,
  gameId: string,
  selectRow: (game: Game) => StatEvent | null,
): VoidResult | null {
  let result: VoidResult | null = null;
  const change = changeGame(stores, gameId, (game) => {
    const event = selectRow(game);
    result = { event, earlierGame: game };
    return event ? voidEvent(game, event) : { game };
  });
  return change && result;
}

/** An event that a stepper voided, and its game as it was just before. */
export interface Decrement {
  sequence: number;
  earlierGame: Game;
}

/** Restores the event of the last of `decrements` and pops it. Without one, adds a new event. */
export function incrementCount(
  stores: Stores,
  gameId: string,
  input: EventInput,
  period: number | null,
  decrements: Decrement[] = [],
): void {
  const decrement = decrements.at(-1);
  const change = changeGame(stores, gameId, (game, timestamp) => {
    const event = decrement && selectVoidedEvent(stores.database, gameId, decrement.sequence);
    return event
      ? restoreEvent(game, event, decrement.earlierGame)
      : addCorrection(game, input, period, timestamp);
  });
  if (change) {
    decrements.pop();
    playHaptic(stores, 'stat');
  }
}

/**
 * Voids the latest event of `type` or of one of its kinds of score, and pushes it onto
 * `decrements`. The result is `noSuchEvent` when the period has none.
 */
export function decrementCount(
  stores: Stores,
  gameId: string,
  { side, type }: EventInput,
  period: number | null,
  decrements: Decrement[] = [],
): 'saved' | 'failed' | 'noSuchEvent' {
  const result = voidStoredEvent(stores, gameId, (game) => {
    const kinds = listScoreKinds(getScoringSystem(game), type);
    const types = [type, ...kinds.map((kind) => kind.type)];
    return selectLatestMatchingEvent(stores.database, gameId, { side, types, period });
  });
  if (!result) {
    return 'failed';
  }
  if (!result.event) {
    playHaptic(stores, 'error');
    return 'noSuchEvent';
  }
  decrements.push({ sequence: result.event.sequence, earlierGame: result.earlierGame });
  playHaptic(stores, 'undo');
  return 'saved';
}

export function editTimelineEvent(
  stores: Stores,
  gameId: string,
  sequence: number,
  correction: EventCorrection,
): boolean {
  const change = changeGame(stores, gameId, (game) => {
    const event = selectEvent(stores.database, gameId, sequence);
    return event ? correctEvent(game, event, correction) : { game };
  });
  return change !== null;
}

export function removeTimelineEvent(stores: Stores, gameId: string, sequence: number): boolean {
  const result = voidStoredEvent(stores, gameId, () =>
    selectEvent(stores.database, gameId, sequence),
  );
  if (result?.event) {
    const { event, earlierGame } = result;
    offerPutBack(stores, `Removed ${formatEventName(earlierGame, event)}`, () =>
      putBackEvent(stores, gameId, sequence, earlierGame),
    );
  }
  return result !== null;
}

export function editTimelineSegment(
  stores: Stores,
  gameId: string,
  sequence: number,
  correction: SegmentCorrection,
): boolean {
  const change = changeGameRecord(stores, gameId, (record, timestamp) => {
    const segment = findClosedSegment(record, sequence);
    return segment && !segment.isVoided
      ? correctSegment(record, segment, correction, timestamp)
      : { game: record.game };
  });
  return change !== null;
}

export function removeTimelineSegment(stores: Stores, gameId: string, sequence: number): boolean {
  let removal: SegmentRemoval | null = null;
  const change = changeGameRecord(stores, gameId, (record) => {
    const segment = findClosedSegment(record, sequence);
    if (!segment || segment.isVoided) {
      return { game: record.game };
    }
    removal = { segment, earlierGame: record.game };
    return voidSegment(record, segment);
  });
  const voidedSegment = change?.segments?.filter(isClosedSegment).find(({ isVoided }) => isVoided);
  if (change && voidedSegment) {
    const teamName = getDistinctName(change.game.teams, voidedSegment.side);
    offerPutBack(
      stores,
      `Removed ${teamName} ${formatDuration(getDurationMs(voidedSegment))}`,
      () => putBackSegment(stores, gameId, sequence, removal),
    );
  }
  return change !== null;
}
