import { formatDuration, NO_VALUE } from '../formatting/format';
import { calculateScoreParts, type ScoreParts } from '../formatting/formatScore';
import type { EventCounts } from '../game/eventCounts';
import type { StatEvent } from '../game/events';
import type { Game, GameRecord } from '../game/game';
import { mapSides, type BySide } from '../game/sides';
import { getPeriodElapsedMs, isWithinPeriod, listShownPeriods } from '../periods/periods';
import { listTypesWithRole } from '../sports/eventDefinitions';
import { getScoringSystem, isPlayedInSets } from '../sports/scoringSystems';

export const ADDED_LATER = 'Added later';

/** The score at one moment: the game's, or the set's when the game is played in sets. */
export type RunningScore = BySide<ScoreParts>;

interface EventEntry extends StatEvent {
  /** The time since the period started, or null for a correction. */
  elapsedMs: number | null;
  /** The totals of the running score after this event. */
  score: BySide<number>;
}

/**
 * Calls `visitEvent` with each non-voided event and the score after it, oldest first. A correction
 * is visited within its own period.
 */
export function forEachCountedEvent(
  { game, events }: GameRecord,
  visitEvent: (event: StatEvent, score: RunningScore) => void,
): void {
  const system = getScoringSystem(game);
  const scoreTypes = new Set(listTypesWithRole(system, 'score'));
  const initialScore = mapSides(() => calculateScoreParts(system, {}));
  let counts: BySide<EventCounts> = { 1: {}, 2: {} };
  let score = initialScore;

  for (const period of listShownPeriods(game)) {
    if (isPlayedInSets(game)) {
      counts = { 1: {}, 2: {} };
      score = initialScore;
    }
    for (const event of events) {
      if (event.period !== period || event.isVoided) {
        continue;
      }
      const { side, type } = event;
      if (scoreTypes.has(type)) {
        counts[side][type] = (counts[side][type] ?? 0) + 1;
        score = { ...score, [side]: calculateScoreParts(system, counts[side]) };
      }
      visitEvent(event, score);
    }
  }
}

/** Returns the non-voided events in the order of `forEachCountedEvent`. */
export function listEventEntries(record: GameRecord): EventEntry[] {
  const entries: EventEntry[] = [];
  forEachCountedEvent(record, (event, score) => {
    entries.push({
      ...event,
      elapsedMs: event.isCorrection
        ? null
        : getPeriodElapsedMs(record.game, event.period, event.occurredAt),
      score: mapSides((side) => score[side].total),
    });
  });
  return entries;
}

/** Formats the time since `period` started. A voided row can lie outside it, and then has none. */
export function formatPeriodTime(game: Game, period: number, timestamp: number): string {
  return isWithinPeriod(game, period, timestamp)
    ? formatDuration(getPeriodElapsedMs(game, period, timestamp))
    : NO_VALUE;
}

export function formatEventTime(game: Game, event: StatEvent): string {
  return event.isCorrection ? ADDED_LATER : formatPeriodTime(game, event.period, event.occurredAt);
}
