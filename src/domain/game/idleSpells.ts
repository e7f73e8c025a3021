import { millisecondsInMinute } from 'date-fns/constants';
import { getScoringSystem } from '../sports/scoringSystems';
import type { GameFacts, GameRecord, PossessionSegment } from './game';
import { closeSegment, LONG_IDLE_MS } from './possession';

const DEFAULT_IDLE_MINUTES = 3;

/** A part of `segment` in which the clock ran with no tap. */
export interface IdleSpell {
  segment: PossessionSegment;
  startedAt: number;
  endedAt: number;
}

export function getIdleThresholdMs(game: GameFacts): number {
  return (getScoringSystem(game).idleMinutes ?? DEFAULT_IDLE_MINUTES) * millisecondsInMinute;
}

/**
 * Returns the spells of at least the system's threshold that the user has not kept, oldest first.
 * A voided event was a tap too.
 */
export function listIdleSpells(
  { game, events, segments }: GameRecord,
  timestamp: number,
): IdleSpell[] {
  const thresholdMs = getIdleThresholdMs(game);

  function listSegmentSpells(segment: PossessionSegment): IdleSpell[] {
    const { startedAt, endedAt } = closeSegment(segment, timestamp);
    if (segment.isVoided || endedAt - startedAt < thresholdMs) {
      return [];
    }
    const tapTimestamps = events
      .filter(
        (event) =>
          !event.isCorrection && event.occurredAt > startedAt && event.occurredAt < endedAt,
      )
      .map((event) => event.occurredAt);
    return [startedAt, ...tapTimestamps]
      .map((spellStart, index) => ({
        segment,
        startedAt: spellStart,
        endedAt: tapTimestamps[index] ?? endedAt,
      }))
      .filter((spell) => spell.endedAt - spell.startedAt >= thresholdMs);
  }

  return segments
    .flatMap(listSegmentSpells)
    .filter((spell) => !game.checkAnswers.keptIdleStarts.includes(spell.startedAt));
}

/** An unanswered spell of over 10 minutes keeps a game's possession out of shares and averages. */
export function hasLongIdleSpell(record: GameRecord, timestamp: number): boolean {
  return listIdleSpells(record, timestamp).some(
    ({ startedAt, endedAt }) => endedAt - startedAt > LONG_IDLE_MS,
  );
}
