import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { convertSpellToBreak } from '../../../domain/checks/breakAnswer';
import { setCheckAnswers, setShotsTracked } from '../../../domain/checks/checkAnswers';
import {
  keepIdleSpells,
  removeIdleSpells,
  stopAndRemoveIdleSpells,
} from '../../../domain/checks/idleAnswers';
import { restoreSegment } from '../../../domain/corrections/restoration';
import type { TimeRange } from '../../../domain/game/game';
import { chainRecordChanges, type RecordTransition } from '../../../domain/game/gameChange';
import { isClosedSegment, sumDurations } from '../../../domain/game/possession';
import type { Side } from '../../../domain/game/sides';
import { showToast } from '../../feedback';
import type { Stores } from '../../stores';
import { changeGame, changeGameRecord } from '../../writes/gameChanges';
import { offerPutBack } from './putBackActions';

// The answers to game checks. Each returns false if its write failed.

/** Commits a removal of idle time, and offers to put it back. */
function commitIdleRemoval(stores: Stores, gameId: string, removal: RecordTransition): boolean {
  const change = changeGameRecord(stores, gameId, removal);
  const voidedParts = (change?.segments ?? [])
    .filter(isClosedSegment)
    .filter((part) => part.isVoided);
  if (voidedParts.length > 0) {
    const removedMs = sumDurations(voidedParts);
    offerPutBack(stores, `Removed ${millisecondsToMinutes(removedMs)} min`, () =>
      changeGameRecord(stores, gameId, (record) =>
        chainRecordChanges(record, voidedParts, (nextRecord, part) =>
          restoreSegment(nextRecord, part, null),
        ),
      ),
    );
  }
  return change !== null;
}

/** Also stops the clock if no tap has ended one of `spells`. */
export function removeIdleTime(stores: Stores, gameId: string, spells: TimeRange[]): boolean {
  return commitIdleRemoval(stores, gameId, (record, timestamp) =>
    stopAndRemoveIdleSpells(record, spells, timestamp),
  );
}

/** Removes a spell that a tap has just ended. The clock stays as that tap left it. */
export function removeEndedIdleTime(stores: Stores, gameId: string, spell: TimeRange): boolean {
  return commitIdleRemoval(stores, gameId, (record) => removeIdleSpells(record, [spell]));
}

export function keepIdleTime(stores: Stores, gameId: string, spells: TimeRange[]): boolean {
  const change = changeGame(stores, gameId, (game, timestamp) =>
    keepIdleSpells(game, spells, timestamp),
  );
  return change !== null;
}

export function markIdleTimeAsBreak(stores: Stores, gameId: string, spell: TimeRange): boolean {
  const change = changeGameRecord(stores, gameId, (record, timestamp) =>
    convertSpellToBreak(record, spell, timestamp),
  );
  return change !== null;
}

/** Offers Undo, because no screen can change this answer later. */
export function answerShotsCheck(
  stores: Stores,
  gameId: string,
  side: Side,
  isTracked: boolean,
): boolean {
  const saveAnswer = (answer: boolean | null): boolean =>
    changeGame(stores, gameId, (game) => setShotsTracked(game, side, answer)) !== null;
  const isSaved = saveAnswer(isTracked);
  if (isSaved) {
    showToast(stores, {
      kind: 'info',
      message: isTracked ? 'Counted as none' : 'Not tracked',
      action: { label: 'Undo', onPress: () => saveAnswer(null) },
    });
  }
  return isSaved;
}

export function confirmScoreless(stores: Stores, gameId: string): boolean {
  const change = changeGame(stores, gameId, (game) =>
    setCheckAnswers(game, { isScorelessConfirmed: true }),
  );
  return change !== null;
}

export function clearIdleClockNotice({ gameStore }: Stores): void {
  gameStore.setState({ idleClockNotice: null });
}
