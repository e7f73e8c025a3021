import { millisecondsInHour } from 'date-fns/constants';
import { isTimedEvent } from '../game/events';
import type { GameRecord, TimeRange } from '../game/game';
import { applyChange, chainChange, type GameChange } from '../game/gameChange';
import { getDurationMs } from '../game/possession';
import { findFirstActivity } from '../periods/periodClock';
import { mergePeriodEntries, reassignPeriods } from '../periods/periodMerge';
import { getPeriodStart, replacePeriod } from '../periods/periods';
import { clearPeriodStart } from '../periods/periodStart';
import { stopAndRemoveIdleSpells } from './idleAnswers';
import { listIdleSpells, type IdleSpell } from './idleSpells';

// An idle spell that was really the break between two periods.

export const MAX_BREAK_MS = millisecondsInHour;

/** Returns true if the user ended the period soon after the spell, so that both mark one break. */
function isEndedLate(record: GameRecord, spell: IdleSpell): boolean {
  const { period } = spell.segment;
  const entry = record.game.periods[period - 1];
  if (period >= record.game.currentPeriod || !entry?.endedAt) {
    return false;
  }
  return (
    findFirstActivity(record, period, spell.endedAt) === null ||
    entry.endedAt - spell.endedAt < (spell.startedAt - entry.startedAt) / 2
  );
}

/** Returns true if `spell` is short enough for a break, and a period is free for the later rows. */
function canSplitPeriod(record: GameRecord, spell: IdleSpell): boolean {
  const { game } = record;
  const { period } = spell.segment;
  const isAfterGame =
    game.state === 'finished' &&
    period === game.periods.length &&
    findFirstActivity(record, period, spell.endedAt) === null;
  return (
    period < game.regulationPeriodCount &&
    getDurationMs(spell) <= MAX_BREAK_MS &&
    !isAfterGame &&
    (game.periods.length < game.regulationPeriodCount || isEndedLate(record, spell))
  );
}

/**
 * Returns the period that would start after `spell` if it was a break, or null if it cannot be one.
 * That is the spell's own period when a stray possession tap started both of them.
 */
export function findPeriodAfterBreak(record: GameRecord, spell: IdleSpell): number | null {
  const { period } = spell.segment;
  if (spell.startedAt === getPeriodStart(record.game, period)) {
    const hasEvent = record.events.some(
      (event) =>
        isTimedEvent(event) && event.period === period && event.occurredAt === spell.startedAt,
    );
    return hasEvent ? null : period;
  }
  return canSplitPeriod(record, spell) ? period + 1 : null;
}

/** Starts the spell's period at its first remaining event or possession. */
function delayPeriodStart(record: GameRecord, { segment: { period } }: IdleSpell): GameChange {
  const { game } = record;
  const startedAt = findFirstActivity(record, period);
  if (startedAt === null) {
    return { game: clearPeriodStart(game, period) };
  }
  const endedAt = game.periods[period - 1]?.endedAt ?? null;
  return {
    game: { ...game, periods: replacePeriod(game, period, { startedAt, endedAt, origin: 'tap' }) },
  };
}

/** Ends the spell's period where the spell starts, and moves the rows after it to the next period. */
function splitPeriod(record: GameRecord, spell: IdleSpell): GameChange {
  const { game } = record;
  const { period } = spell.segment;
  const [entry, nextEntry] = game.periods.slice(period - 1);
  if (!entry) {
    return { game };
  }
  const insertsPeriod = !isEndedLate(record, spell);
  const periods = replacePeriod(game, period, { ...entry, endedAt: spell.startedAt });
  const startedAt = findFirstActivity(record, period, spell.endedAt);
  if (startedAt !== null && insertsPeriod) {
    periods.splice(period, 0, { startedAt, endedAt: entry.endedAt, origin: 'tap' });
  } else if (startedAt !== null) {
    periods[period] = { startedAt, endedAt: nextEntry?.endedAt ?? game.finishedAt, origin: 'tap' };
  }
  const currentPeriod = game.currentPeriod + (insertsPeriod ? 1 : 0);
  const hasLaterPossession = record.segments.some(
    (segment) => !segment.isVoided && segment.startedAt >= spell.endedAt,
  );
  const possessionSide = hasLaterPossession ? game.possessionSide : null;
  const splitGame = { ...game, periods, currentPeriod, possessionSide };
  // The break before the last period would otherwise become a break before overtime.
  const entersOvertime = insertsPeriod && currentPeriod > game.regulationPeriodCount;
  const nextGame = entersOvertime ? mergePeriodEntries(splitGame, currentPeriod) : splitGame;

  function getPeriod(rowPeriod: number, timestamp: number | null): number {
    const isMoved =
      rowPeriod === period
        ? timestamp !== null && timestamp >= spell.endedAt
        : insertsPeriod && rowPeriod > period && rowPeriod < nextGame.currentPeriod;
    return isMoved ? rowPeriod + 1 : rowPeriod;
  }

  return reassignPeriods({ ...record, game: nextGame }, getPeriod);
}

/** Answers that `spell` was a break: removes its time and moves the period boundary to it. */
export function convertSpellToBreak(
  record: GameRecord,
  { startedAt }: TimeRange,
  timestamp: number,
): GameChange {
  // Listed again, because a running spell has grown and an answered one is gone.
  const spell = listIdleSpells(record, timestamp).find((other) => other.startedAt === startedAt);
  const nextPeriod = spell && findPeriodAfterBreak(record, spell);
  if (!spell || !nextPeriod) {
    return { game: record.game };
  }
  const moveBoundary = nextPeriod === spell.segment.period ? delayPeriodStart : splitPeriod;
  const removal = stopAndRemoveIdleSpells(record, [spell], timestamp);
  return chainChange(removal, () => moveBoundary(applyChange(record, removal), spell));
}
