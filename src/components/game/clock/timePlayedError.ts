import { formatDuration } from '../../../domain/formatting/format';
import type { Game } from '../../../domain/game/game';
import type { PeriodClock } from '../../../domain/periods/periodClock';
import { getPeriodPhrase } from '../../../domain/periods/periods';
import { INVALID_DURATION_MESSAGE } from './durationInput';

/** Returns a message that names the limit which `playedMs` breaks, or null if it is valid. */
export function findTimePlayedError(
  game: Game,
  period: number,
  { minPlayedMs, maxPlayedMs }: PeriodClock,
  playedMs: number | null,
): string | null {
  if (playedMs === null) {
    return INVALID_DURATION_MESSAGE;
  }
  // The fields have no milliseconds, and `setPeriodClock` clamps the remainder.
  if (minPlayedMs - playedMs >= 1000) {
    return `Enter ${formatDuration(minPlayedMs)} or more: ${getPeriodPhrase(game, period)} can’t start after your first tap in it. If that tap was a mistake, remove it in Timeline.`;
  }
  if (playedMs > maxPlayedMs) {
    return `Enter ${formatDuration(maxPlayedMs)} or less. Before that, ${getPeriodPhrase(game, period - 1)} was still being played.`;
  }
  return null;
}
