import { millisecondsInHour } from 'date-fns/constants';
import type { GameRecord } from './game';
import { applyChange, chainChange, type GameChange } from './gameChange';
import { stopAndRemoveIdleSpells } from './idleAnswers';
import { listIdleSpells, type IdleSpell } from './idleSpells';
import { findFirstActivity } from './periodClock';
import { mergePeriodEntries, reassignPeriods } from './periodMerge';
import { getPeriodElapsedMs, replacePeriod } from './periods';
import { getDurationMs } from './possession';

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

/** Returns true if `spell` can have been a break, with a regulation period for the play after it. */
export function canEndPeriodAtSpell(record: GameRecord, spell: IdleSpell): boolean {
  const { game } = record;
  const { period } = spell.segment;
  const isAfterGame =
    game.state === 'finished' &&
    period === game.periods.length &&
    findFirstActivity(record, period, spell.endedAt) === null;
  return (
    period < game.regulationPeriodCount &&
    getDurationMs(spell) <= MAX_BREAK_MS &&
    getPeriodElapsedMs(game, period, spell.startedAt) > 0 &&
    !isAfterGame &&
    (game.periods.length < game.regulationPeriodCount || isEndedLate(record, spell))
  );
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
  const possessionSide = currentPeriod > periods.length ? null : game.possessionSide;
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

/** Answers that `spell` was a break: removes its time and ends its period there. */
export function endPeriodAtSpell(
  record: GameRecord,
  spell: IdleSpell,
  timestamp: number,
): GameChange {
  // Listed again, so that a second tap on the answer finds nothing to do.
  const currentSpell = listIdleSpells(record, timestamp).find(
    ({ startedAt }) => startedAt === spell.startedAt,
  );
  if (!currentSpell || !canEndPeriodAtSpell(record, currentSpell)) {
    return { game: record.game };
  }
  const removal = stopAndRemoveIdleSpells(record, [currentSpell], timestamp);
  return chainChange(removal, () => splitPeriod(applyChange(record, removal), currentSpell));
}
