import { millisecondsInMinute } from 'date-fns/constants';
import type { Game, GameFacts, GameRecord, PossessionSegment, TimeRange } from '../game/game';
import {
  closeSegment,
  getDurationMs,
  getIdleStart,
  getPossessionMs,
  LONG_IDLE_MS,
} from '../game/possession';
import { getScoringSystem } from '../sports/scoringSystems';

const DEFAULT_IDLE_MINUTES = 3;

/** A part of `segment` in which the clock ran with no tap. */
export interface IdleSpell extends TimeRange {
  segment: PossessionSegment;
}

function getIdleThresholdMs(game: GameFacts): number {
  return (getScoringSystem(game).idleMinutes ?? DEFAULT_IDLE_MINUTES) * millisecondsInMinute;
}

function hasTimeForBothSides(game: Game, timestamp: number): boolean {
  const possessionMs = getPossessionMs(game, timestamp);
  return possessionMs[1] > 0 && possessionMs[2] > 0;
}

/** Returns the spell that a tap at `timestamp` would end, or null. It needs none of the rows. */
export function findRunningIdleSpell(game: Game, timestamp: number): IdleSpell | null {
  const segment = game.openSegment;
  if (segment === null) {
    return null;
  }
  const spell = {
    segment,
    startedAt: getIdleStart(game),
    endedAt: closeSegment(segment, timestamp).endedAt,
  };
  const isIdle = getDurationMs(spell) >= getIdleThresholdMs(game);
  return isIdle && hasTimeForBothSides(game, timestamp) ? spell : null;
}

/** Returns the spells of `segment` that reach the system's threshold. A voided event was a tap too. */
export function listSegmentSpells(
  { game, events }: GameRecord,
  segment: PossessionSegment,
  timestamp: number,
): IdleSpell[] {
  const thresholdMs = getIdleThresholdMs(game);
  const { startedAt, endedAt } = closeSegment(segment, timestamp);
  if (segment.isVoided || endedAt - startedAt < thresholdMs) {
    return [];
  }
  const tapTimestamps = events
    .filter(
      (event) => !event.isCorrection && event.occurredAt > startedAt && event.occurredAt < endedAt,
    )
    .map((event) => event.occurredAt);
  return [startedAt, ...tapTimestamps]
    .map((spellStart, index) => ({
      segment,
      startedAt: spellStart,
      endedAt: tapTimestamps[index] ?? endedAt,
    }))
    .filter((spell) => getDurationMs(spell) >= thresholdMs);
}

/**
 * Returns the spells that the user has not kept, oldest first. There are none until both sides
 * have time, because there is no share of possession to distort.
 */
export function listIdleSpells(record: GameRecord, timestamp: number): IdleSpell[] {
  const { game, segments } = record;
  if (getScoringSystem(game).hasNoPossession || !hasTimeForBothSides(game, timestamp)) {
    return [];
  }
  // A kept start lies inside its spell when the last tap was Undo, which leaves no timed row.
  const isKept = ({ startedAt, endedAt }: IdleSpell): boolean =>
    game.checkAnswers.keptIdleStarts.some((start) => start >= startedAt && start < endedAt);

  return segments
    .flatMap((segment) => listSegmentSpells(record, segment, timestamp))
    .filter((spell) => !isKept(spell));
}

/** An unanswered spell of over 10 minutes keeps a game's possession out of shares and averages. */
export function hasLongIdleSpell(record: GameRecord, timestamp: number): boolean {
  return listIdleSpells(record, timestamp).some((spell) => getDurationMs(spell) > LONG_IDLE_MS);
}
