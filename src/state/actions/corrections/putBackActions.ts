import { restoreEventAndPossession, restoreSegment } from '../../../domain/corrections/restoration';
import { findClosedSegment } from '../../../domain/corrections/segmentCorrections';
import { formatEventName } from '../../../domain/formatting/formatEvent';
import type { ClosedSegment, Game } from '../../../domain/game/game';
import { getDistinctName } from '../../../domain/teams/names';
import { playHaptic, showToast } from '../../feedback';
import type { Stores } from '../../stores';
import { changeGameRecord } from '../../writes/gameChanges';

// `earlierGame` is the game just before the removal. See `restoration.ts`.

/** Reports a removal, and offers to revert it. */
export function offerPutBack(stores: Stores, message: string, onPress: () => void): void {
  showToast(stores, {
    kind: 'undo',
    message,
    action: { label: 'Put back', onPress, survives: ['clock'] },
  });
  playHaptic(stores, 'undo');
}

function confirmPutBack(stores: Stores, name: string): void {
  showToast(stores, { kind: 'success', message: `${name} is back` });
  playHaptic(stores, 'stat');
}

export function putBackEvent(
  stores: Stores,
  gameId: string,
  sequence: number,
  earlierGame: Game | null = null,
): void {
  const change = changeGameRecord(stores, gameId, (record) => {
    const event = record.events.find((candidate) => candidate.sequence === sequence);
    return event?.isVoided
      ? restoreEventAndPossession(record, event, earlierGame)
      : { game: record.game };
  });
  const event = change?.events?.[0];
  if (change && event) {
    confirmPutBack(stores, formatEventName(change.game, event));
  }
}

/** A segment and its game, as they were just before the segment was removed. */
export interface SegmentRemoval {
  earlierGame: Game;
  segment: ClosedSegment;
}

export function putBackSegment(
  stores: Stores,
  gameId: string,
  sequence: number,
  removal: SegmentRemoval | null = null,
): void {
  const change = changeGameRecord(stores, gameId, (record) => {
    const segment = findClosedSegment(record, sequence);
    if (!segment?.isVoided) {
      return { game: record.game };
    }
    const { openedBy } = removal?.segment ?? segment;
    return restoreSegment(record, { ...segment, openedBy }, removal?.earlierGame ?? null);
  });
  const segment = change?.segments?.find((candidate) => candidate.sequence === sequence);
  if (change && segment) {
    confirmPutBack(stores, `${getDistinctName(change.game.teams, segment.side)} possession`);
  }
}
