import type { Game, GameRecord, PossessionSegment, TimeRange } from '../game/game';
import { applyChange, chainChange, chainRecordChanges, type GameChange } from '../game/gameChange';
import {
  addSegmentTime,
  isClosedSegment,
  pauseClock,
  resumeClock,
  subtractSegmentTime,
} from '../game/possession';
import { setCheckAnswers } from './checkAnswers';

/** Splits `segment` around `range` and voids the part inside it, so that it can be put back. */
function voidSegmentRange(game: Game, segment: PossessionSegment, range: TimeRange): GameChange {
  const startedAt = Math.max(range.startedAt, segment.startedAt);
  const endedAt = Math.min(range.endedAt, segment.endedAt ?? Infinity);
  // Undo could not revert a segment that is in parts, so `openedBy` is cleared.
  const parts = [
    { ...segment, endedAt: startedAt },
    { ...segment, startedAt, endedAt, isVoided: true },
    { ...segment, startedAt: endedAt },
  ]
    .filter((part) => part.startedAt !== part.endedAt)
    .map((part, index) => ({
      ...part,
      sequence: index === 0 ? segment.sequence : game.lastSequence + index,
      openedBy: null,
    }));
  const otherSegmentsMs = isClosedSegment(segment)
    ? subtractSegmentTime(game.possessionMs, segment)
    : game.possessionMs;
  const countedParts: PossessionSegment[] = parts.filter((part) => !part.isVoided);
  return {
    game: {
      ...game,
      possessionMs: countedParts.filter(isClosedSegment).reduce(addSegmentTime, otherSegmentsMs),
      openSegment: parts.find((part) => part.endedAt === null) ?? game.openSegment,
      lastSequence: game.lastSequence + parts.length - 1,
    },
    segments: parts,
  };
}

function voidRange({ game, segments }: GameRecord, range: TimeRange): GameChange {
  const segment = segments.find(
    ({ isVoided, startedAt, endedAt }) =>
      !isVoided &&
      Math.max(startedAt, range.startedAt) < Math.min(endedAt ?? Infinity, range.endedAt),
  );
  return segment ? voidSegmentRange(game, segment, range) : { game };
}

/** Removes each spell from the segment that holds it. A running clock keeps running. */
export function removeIdleSpells(record: GameRecord, spells: TimeRange[]): GameChange {
  return chainRecordChanges(record, spells, voidRange);
}

/** Returns true if the clock runs and no tap has ended `spell`. */
function isSpellRunning({ openSegment, lastTapAt }: Game, spell: TimeRange): boolean {
  return (
    openSegment !== null && spell.startedAt >= openSegment.startedAt && spell.endedAt > lastTapAt
  );
}

/**
 * Records that the spells were real play. One that is still running ends here, with a new segment,
 * so that the answer does not cover a clock that is forgotten afterwards.
 */
export function keepIdleSpells(game: Game, spells: TimeRange[], timestamp: number): GameChange {
  const starts = [...game.checkAnswers.keptIdleStarts, ...spells.map((spell) => spell.startedAt)];
  const change = setCheckAnswers(game, { keptIdleStarts: [...new Set(starts)] });
  if (!spells.some((spell) => isSpellRunning(game, spell))) {
    return change;
  }
  return chainChange(pauseClock(change.game, timestamp), (pausedGame) =>
    resumeClock(pausedGame, timestamp),
  );
}

/** Removes the spells. If one is still running, it stops the clock and removes up to `timestamp`. */
export function stopAndRemoveIdleSpells(
  record: GameRecord,
  spells: TimeRange[],
  timestamp: number,
): GameChange {
  const runningSpell = spells.find((spell) => isSpellRunning(record.game, spell));
  if (!runningSpell) {
    return removeIdleSpells(record, spells);
  }
  const pauseChange = pauseClock(record.game, timestamp);
  return chainChange(pauseChange, () =>
    removeIdleSpells(
      applyChange(record, pauseChange),
      spells.map((spell) => (spell === runningSpell ? { ...spell, endedAt: timestamp } : spell)),
    ),
  );
}
