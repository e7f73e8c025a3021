import { countEvents } from '../game/eventCounts';
import type { StatEvent } from '../game/events';
import type { Game, GameFacts, GameRecord, PossessionSegment } from '../game/game';
import type { GameChange } from '../game/gameChange';

/**
 * Gives every row the period that `getPeriod` returns for it. Its `timestamp` parameter is null for
 * an event that was added later.
 */
export function reassignPeriods(
  { game, events, segments }: GameRecord,
  getPeriod: (period: number, timestamp: number | null) => number,
): GameChange {
  const moveEvent = (event: StatEvent): StatEvent => ({
    ...event,
    period: getPeriod(event.period, event.isCorrection ? null : event.occurredAt),
  });
  const moveSegment = (segment: PossessionSegment): PossessionSegment => ({
    ...segment,
    period: getPeriod(segment.period, segment.startedAt),
  });
  const nextEvents = events.map(moveEvent);
  return {
    game: {
      ...game,
      periodCounts: countEvents(nextEvents),
      latestEvent: game.latestEvent && moveEvent(game.latestEvent),
      openSegment: game.openSegment && moveSegment(game.openSegment),
    },
    events: nextEvents.filter(({ period }, index) => period !== events[index]?.period),
    segments: segments
      .map(moveSegment)
      .filter(({ period }, index) => period !== segments[index]?.period),
  };
}

/** Joins the entries of `period` and the period before it. The caller moves the rows. */
export function mergePeriodEntries(game: Game, period: number): Game {
  const entries = game.periods.slice(period - 2, period);
  const firstStarted = entries.find(({ origin }) => origin !== 'skipped');
  const endedAt = entries[1]?.endedAt ?? game.finishedAt;
  const mergedEntries = firstStarted ? [{ ...firstStarted, endedAt }] : entries.slice(1);
  return {
    ...game,
    currentPeriod: game.currentPeriod - 1,
    periods: [
      ...game.periods.slice(0, period - 2),
      ...mergedEntries,
      ...game.periods.slice(period),
    ],
  };
}

export function canMergeIntoPrevious(game: GameFacts, period: number): boolean {
  return period > 1 && period <= game.currentPeriod;
}

/**
 * Reverts the end of the period before `period`, which takes over its events and possession. Later
 * periods move down by one.
 */
export function mergeIntoPreviousPeriod(record: GameRecord, period: number): GameChange {
  const { game } = record;
  if (!canMergeIntoPrevious(game, period)) {
    return { game };
  }
  const getPeriod = (rowPeriod: number): number =>
    rowPeriod >= period && rowPeriod <= game.currentPeriod ? rowPeriod - 1 : rowPeriod;
  const mergedGame = mergePeriodEntries(game, period);
  // Resume continues with the side that had the ball when the period was ended.
  const lastSegment = record.segments
    .filter(
      (segment) => !segment.isVoided && getPeriod(segment.period) === mergedGame.currentPeriod,
    )
    .at(-1);
  const possessionSide = game.possessionSide ?? lastSegment?.side ?? null;
  return reassignPeriods({ ...record, game: { ...mergedGame, possessionSide } }, getPeriod);
}
