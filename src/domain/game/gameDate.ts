import { convertToLocalDateTime } from '../formatting/formatDate';
import { getPeriodStart } from '../periods/periods';
import type { ClockReading, Game } from './game';
import { isResult } from './score';

/** Calculates in UTC, so that the phone's time zone cannot affect the result. */
function shiftLocalDateTime(localDateTime: string, deltaMs: number): string {
  return new Date(Date.parse(`${localDateTime}Z`) + deltaMs).toISOString().slice(0, 19);
}

/**
 * Returns `game` with a date that follows its first period's start, if that has changed since
 * `previousGame`. Removing a row or putting one back never changes the date.
 */
export function updateGameDate(
  previousGame: Game,
  game: Game,
  timestamp: number,
  { wallClockMs }: ClockReading,
): Game {
  const previousStart = getPeriodStart(previousGame, 1);
  const [firstPeriod] = game.periods;
  if (game.isDateEdited || firstPeriod?.startedAt === previousStart) {
    return game;
  }
  if (!firstPeriod) {
    // A goalless game can pass without a tap. A reopened one is `paused`, and keeps its date.
    const isEndedWithNoTap = previousGame.state === 'setup' && isResult(game);
    return isEndedWithNoTap ? { ...game, playedAt: convertToLocalDateTime(wallClockMs) } : game;
  }
  const { startedAt, origin } = firstPeriod;
  const isRowPutBack = origin === 'tap' && startedAt < (previousStart ?? timestamp);
  const isLastRowRemoved = origin === 'skipped' && previousStart !== null;
  if (isRowPutBack || isLastRowRemoved) {
    return game;
  }
  if (previousStart !== null) {
    return { ...game, playedAt: shiftLocalDateTime(game.playedAt, startedAt - previousStart) };
  }
  // A finished game's time stands still, so the wall clock says nothing about its start.
  return game.state === 'finished'
    ? game
    : { ...game, playedAt: convertToLocalDateTime(wallClockMs - (timestamp - startedAt)) };
}
