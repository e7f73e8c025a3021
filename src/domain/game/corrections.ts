import { adjustEventCount, type Play, type StatEvent } from './events';
import type { ClosedSegment, Game } from './game';
import type { GameChange } from './gameChange';
import { addEvent } from './recording';
import { getLastShownPeriod } from './periods';
import { addSegmentTime, getDurationMs, subtractSegmentTime } from './possession';
import type { Team } from '../teams/team';

export interface SegmentCorrection {
  team: Team;
  durationMs: number;
}

/** Adds an event from a stepper. A null `period` stands for the full game. */
export function addCorrection(
  game: Game,
  { team, type }: Play,
  period: number | null,
  timestamp: number,
): GameChange {
  return addEvent(game, {
    team,
    type,
    period: period ?? getLastShownPeriod(game),
    occurredAt: timestamp,
    isCorrection: true,
  });
}

export function correctEvent(game: Game, event: StatEvent, { team, type }: Play): GameChange {
  const correctedEvent = { ...event, team, type };
  const countsWithoutEvent = adjustEventCount(game.eventCounts, event, -1);
  const eventCounts = adjustEventCount(countsWithoutEvent, correctedEvent, 1);
  return { game: { ...game, eventCounts }, event: correctedEvent };
}

export function removeSegment(game: Game, segment: ClosedSegment): GameChange {
  const possessionMs = subtractSegmentTime(game.possessionMs, segment);
  return { game: { ...game, possessionMs }, removedSegment: segment };
}

/** Reassigns a segment or shortens it from its end. Shortening it to 0 ms removes it. */
export function correctSegment(
  game: Game,
  segment: ClosedSegment,
  { team, durationMs }: SegmentCorrection,
  isLatestClosedSegment: boolean,
): GameChange {
  if (durationMs === 0 && getDurationMs(segment) > 0) {
    return removeSegment(game, segment);
  }
  const endedAt = Math.min(segment.endedAt, segment.startedAt + durationMs);
  const correctedSegment = { ...segment, team, endedAt };
  const possessionMs = addSegmentTime(
    subtractSegmentTime(game.possessionMs, segment),
    correctedSegment,
  );
  const isLastBeforePause =
    isLatestClosedSegment && game.openSegment === null && segment.period === game.currentPeriod;
  const possessionTeam = isLastBeforePause ? team : game.possessionTeam;
  return { game: { ...game, possessionMs, possessionTeam }, segments: [correctedSegment] };
}
